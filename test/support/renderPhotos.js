import { buildPhotos, createFilesWithPhotos } from './photoFixtures';
import { buildReturnItem } from './recordBuilders';
import { renderApp } from './renderApp';
import { openReturn, pressButton } from './userActions';

export const returnItem = buildReturnItem();

/** Opens Return Detail of a return whose `photos` have their files. `services` overrides fakes. */
export async function renderDetailWithPhotos(photos, services) {
  const app = await renderApp({
    returnItems: [returnItem],
    itemPhotos: photos,
    services: { files: createFilesWithPhotos(photos), ...services },
  });
  await openReturn(returnItem.title);
  return app;
}

export const buildReturnPhotos = (photoCount) => buildPhotos(returnItem.id, photoCount);

export async function chooseFromLibrary() {
  await pressButton('Add photo');
  await pressButton(/^Choose from library/);
}

export async function takePhoto() {
  await pressButton('Add photo');
  await pressButton('Take a photo');
}
