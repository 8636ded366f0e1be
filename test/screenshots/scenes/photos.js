import {
  chooseFromLibrary,
  createPngFile,
  DAMAGED_FILE,
  pressTakePhoto,
  returnItem,
  takePhotos,
} from '../../e2e/photoActions';
import { getButton, openReturn, pressButton } from '../../e2e/preview';
import { buildItemPhoto } from '../../support/recordBuilders';

const buildMissingPhotos = (photoCount, overrides) =>
  Array.from({ length: photoCount }, () =>
    buildItemPhoto({ returnId: returnItem.id, ...overrides }),
  );

function createScene(name, { itemPhotos = [], query }, prepareDetail) {
  return {
    name,
    query,
    records: { returnItems: [returnItem], itemPhotos },
    async prepare(page) {
      await openReturn(page, returnItem.title);
      await prepareDetail(page);
    },
  };
}

const scrollToPhotos = (page) =>
  getButton(page, 'Add photo').evaluate((button) => button.scrollIntoView({ block: 'center' }));

async function openSecondPhoto(page) {
  await takePhotos(page, 3);
  await pressButton(page, 'Photo 2 of 3');
}

export const scenes = [
  createScene('photos-empty', {}, scrollToPhotos),
  createScene('photos-grid', {}, async (page) => {
    await takePhotos(page, 4);
    await scrollToPhotos(page);
  }),
  createScene('photos-source-sheet', {}, (page) => pressButton(page, 'Add photo')),
  createScene(
    'photos-not-synced',
    {
      itemPhotos: [...buildMissingPhotos(1), ...buildMissingPhotos(1, { uploadState: 'failed' })],
      query: { cloudFault: 'off' },
    },
    scrollToPhotos,
  ),
  createScene('photos-limit', { itemPhotos: buildMissingPhotos(10) }, (page) =>
    pressButton(page, 'Add photo'),
  ),
  createScene('photos-camera-denied', { query: { cameraPermission: 'denied' } }, pressTakePhoto),
  createScene('photos-unreadable', {}, async (page) => {
    await chooseFromLibrary(page, [createPngFile(300, 900), DAMAGED_FILE]);
    await page.getByRole('alertdialog').waitFor();
  }),
  createScene('photo-viewer', {}, openSecondPhoto),
  createScene('photo-viewer-delete', {}, async (page) => {
    await openSecondPhoto(page);
    await pressButton(page, 'Delete photo');
  }),
  createScene('photo-viewer-missing', { itemPhotos: buildMissingPhotos(1) }, (page) =>
    pressButton(page, /^Photo 1 of 1/),
  ),
];
