import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from '../../src/services/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shareText opens the share sheet with the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await sharing.shareText('Hello');
  expect(share).toHaveBeenCalledWith({ message: 'Hello' });
});

test('shareFile passes the type in the form of each platform', async () => {
  const type = { mimeType: 'image/jpeg', uti: 'public.jpeg', title: 'Photo' };
  await sharing.shareFile('file:///photo.jpg', type);
  expect(shareAsync).toHaveBeenCalledWith('file:///photo.jpg', {
    mimeType: 'image/jpeg',
    UTI: 'public.jpeg',
    dialogTitle: 'Photo',
  });
});
