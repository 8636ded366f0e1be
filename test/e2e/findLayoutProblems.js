/**
 * Runs in the page. Returns a description of each clipped or overlapping text, and of each control
 * that is unnamed, too small or unreachable, in the top layer (a dialog, a sheet or the screen).
 */
export function findLayoutProblems() {
  const TOLERANCE = 1.5;
  const MIN_TARGET_SIZE = 44;
  const root = document.querySelector('[role="alertdialog"]') ?? document.body;
  const problems = [];

  const listAncestors = (element) =>
    element.parentElement ? [element.parentElement, ...listAncestors(element.parentElement)] : [];
  const isScrollable = (overflow) => overflow === 'auto' || overflow === 'scroll';
  const isSwipedAside = (element) =>
    Math.abs(new DOMMatrix(getComputedStyle(element).transform).e) > TOLERANCE;
  const isOffscreenPage = (element) => {
    const { left, right } = element.getBoundingClientRect();
    return left >= window.innerWidth || right <= 0;
  };
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !isOffscreenPage(element) &&
    !listAncestors(element).some(
      (ancestor) =>
        ancestor.ariaHidden === 'true' ||
        ancestor.dataset.testid === 'system calendar' ||
        isSwipedAside(ancestor),
    );

  function listTextElements() {
    return [...root.querySelectorAll('[dir="auto"]:not(input, textarea)')].filter(
      (element) => element.textContent && !element.style.fontFamily.includes('material-community'),
    );
  }

  // Glyph boxes can be taller than their line, so only their horizontal extent is used.
  function getTextBox(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const lines = [...range.getClientRects()];
    const { top, bottom, left, right } = element.getBoundingClientRect();
    // A space at the end of a line may hang outside the element.
    const hangingWidth = parseFloat(getComputedStyle(element).fontSize) / 3;
    const lineRight = Math.max(...lines.map((line) => line.right));
    return {
      top,
      bottom,
      left: Math.max(left, Math.min(...lines.map((line) => line.left))),
      right: lineRight > right + hangingWidth ? lineRight : Math.min(right, lineRight),
    };
  }

  function isClipped(element, box) {
    let isInScroller = false;
    return listAncestors(element).some((ancestor) => {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      const bounds = ancestor.getBoundingClientRect();
      const isOutsideX = box.left < bounds.left - TOLERANCE || box.right > bounds.right + TOLERANCE;
      const isOutsideY = box.top < bounds.top - TOLERANCE || box.bottom > bounds.bottom + TOLERANCE;
      isInScroller ||= isScrollable(overflowY);
      return (
        (overflowX !== 'visible' && isOutsideX) ||
        (overflowY === 'hidden' && !isInScroller && isOutsideY)
      );
    });
  }

  const isOverlapping = (first, second) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE;

  // Texts in different scrollers, or in the snackbar, pass over each other by design.
  const getLayer = (element) =>
    listAncestors(element).find(
      (ancestor) =>
        isScrollable(getComputedStyle(ancestor).overflowY) ||
        ancestor.dataset.testid === 'snackbar',
    );

  const texts = listTextElements()
    .filter(isShown)
    .map((element) => ({ element, box: getTextBox(element), layer: getLayer(element) }));
  texts.forEach(({ element, box, layer }, index) => {
    const isTruncated = element.scrollWidth > element.clientWidth + TOLERANCE;
    if (isClipped(element, box) || isTruncated) {
      problems.push(`Clipped text: ${element.textContent}`);
    }
    for (const other of texts.slice(index + 1)) {
      if (other.layer === layer && isOverlapping(box, other.box)) {
        problems.push(`Overlapping texts: ${element.textContent} / ${other.element.textContent}`);
      }
    }
  });

  function isReachable(control) {
    control.scrollIntoView({ block: 'center' });
    const { left, top, width, height } = control.getBoundingClientRect();
    const centerY = (Math.max(top, 0) + Math.min(top + height, window.innerHeight)) / 2;
    const target = document.elementFromPoint(left + width / 2, centerY);
    // A snackbar covers controls only until it times out.
    return control.contains(target) || Boolean(target?.closest('[data-testid="snackbar"]'));
  }

  const CONTROLS = 'button, input, textarea, [role="tab"], [role="radio"], [role="checkbox"]';
  for (const control of [...root.querySelectorAll(CONTROLS)].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    // The platform sets the size of a switch.
    const isTooSmall = control.role !== 'switch' && Math.min(width, height) < MIN_TARGET_SIZE;
    const isEnabled = getComputedStyle(control).pointerEvents !== 'none';
    if (!control.ariaLabel) {
      problems.push(`Control without a label: ${control.textContent}`);
    }
    if (isTooSmall) {
      problems.push(`Control of ${width} x ${height} points: ${control.ariaLabel}`);
    }
    if (isEnabled && !isReachable(control)) {
      problems.push(`Hidden control: ${control.ariaLabel}`);
    }
  }
  return problems;
}
