import { SAMPLE_PHOTO_SVGS } from './samplePhotoSvgs';

const WIDTH = 1200;
const HEIGHT = 900;

export const SAMPLE_SUBJECTS = Object.keys(SAMPLE_PHOTO_SVGS);

/** Resolves a JPEG blob. `subject` is one of SAMPLE_SUBJECTS. */
export async function drawSamplePhoto(subject) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${SAMPLE_PHOTO_SVGS[subject]}</svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  canvas.getContext('2d').drawImage(image, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}
