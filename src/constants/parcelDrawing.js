// The brand drawing, shared by ParcelIllustration and scripts/renderBrandImages.js.
// It fits the circle inscribed in its square view box.
export const PARCEL_VIEW_BOX_SIZE = 120;

export const PARCEL_FACES = [
  { path: 'M25 56.5 60 41.5 95 56.5V93L60 109 25 93Z', color: '#D9BE94' },
  { path: 'M60 71.5 95 56.5V93L60 109Z', color: '#C4A574' },
  { path: 'M25 56.5 60 41.5 95 56.5 60 71.5Z', color: '#E9D5B3' },
];

export const PARCEL_TAPE = { path: 'M39 50.5 46.7 47.2 81.7 62.2 74 65.5Z', color: '#817A94' };

export const RETURN_ARROW = {
  path: 'M96.5 38.5C93 13 53.5 2.5 29 28.5M29.7 13 29 28.5 44.5 27.7',
  strokeWidth: 5,
};
