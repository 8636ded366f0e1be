// Gives react-native-web the phone behavior that the app relies on.
import { BackHandler, Dimensions, TextInput } from 'react-native';

const DRAG_DISTANCE = 10;

/** Escape closes a sheet, as Android's back button does. */
function emulateBackButton() {
  const handlers = [];
  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  };
  window.addEventListener('keydown', (event) => {
    if (event.key === 'Escape') {
      handlers.some((handler) => handler());
    }
  });
}

/** On a phone, a swipe cancels the press that began under it. */
function cancelClickAfterDrag() {
  let startEvent;
  window.addEventListener('pointerdown', (event) => (startEvent = event), true);
  window.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      if (
        isPointerClick &&
        Math.hypot(event.x - startEvent.x, event.y - startEvent.y) > DRAG_DISTANCE
      ) {
        event.stopPropagation();
      }
    },
    true,
  );
}

function addStyles(css) {
  document.head.append(Object.assign(document.createElement('style'), { textContent: css }));
}

/** Chromium applies `text-size-adjust` under mobile emulation only. Icons do not scale. */
function applyFontScale(fontScale) {
  const setFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
  addStyles(`
    body, input, textarea { text-size-adjust: ${fontScale * 100}% !important; }
    [style*="material-community"], [data-testid="system calendar"] { text-size-adjust: 100%; }
  `);
}

/** A covered screen keeps its layout on a phone. Without one, FlashList mounts hundreds of rows. */
function keepCoveredScreensLaidOut() {
  addStyles(`
    [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
  `);
}

export function emulatePhoneBehavior({ fontScale }) {
  emulateBackButton();
  cancelClickAfterDrag();
  keepCoveredScreensLaidOut();
  applyFontScale(fontScale);
  // The bottom sheet's text input calls these two.
  HTMLInputElement.prototype.getScrollableNode = function getScrollableNode() {
    return this;
  };
  TextInput.State.currentlyFocusedInput = () => null;
  // Fields draw their own focus ring, and switches take a phone's shape.
  addStyles(`
    input, textarea { outline: none; }
    div:has(> input[role="switch"]) { width: 48px !important; height: 28px !important; }
    div:has(+ div + input[role="switch"]) { height: 100%; border-radius: 14px !important; }
    div:has(+ input[role="switch"]) {
      width: 24px !important; height: 24px !important; margin: 2px !important;
      inset-inline-start: 0 !important; background-color: white !important;
    }
    div:has(+ input[role="switch"]:checked) { inset-inline-start: 20px !important; }
  `);
}
