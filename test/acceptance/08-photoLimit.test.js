import { screen } from '@testing-library/react-native';
import {
  buildReturnPhotos,
  chooseFromLibrary,
  renderDetailWithPhotos,
} from '../support/renderPhotos';
import { answerDialog, getDialog, pressButton } from '../support/userActions';

test('adding an eleventh photo shows the limit', async () => {
  await renderDetailWithPhotos(buildReturnPhotos(10));
  await pressButton('Add photo');
  expect(getDialog().getByText('Up to 10 photos per return')).toBeOnTheScreen();
});

test('adding an eleventh photo opens no picker and adds nothing', async () => {
  const app = await renderDetailWithPhotos(buildReturnPhotos(10));
  app.services.imagePicker.selectImages([{}]);
  await pressButton('Add photo');
  await answerDialog('OK');
  expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
  expect(app.services.imagePicker.requests).toEqual([]);
  expect(app.readStoredRecords('itemPhotos')).toHaveLength(10);
});

test('the tenth photo can be added', async () => {
  const app = await renderDetailWithPhotos(buildReturnPhotos(9));
  app.services.imagePicker.selectImages([{}]);
  await chooseFromLibrary();
  expect(screen.getByRole('button', { name: 'Photo 10 of 10' })).toBeOnTheScreen();
});
