/** Runs in the page. Returns the visible text that is cut off or broken inside a word, and the controls under 44 pt. */
export function findLayoutFaults() {
  const MIN_TARGET_SIZE = 44;
  const MAX_UNBREAKABLE_LENGTH = 20;
  const root =
    [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const faults = [];

  function getClipBounds(element) {
    for (let node = element; node; node = node.parentElement) {
      const {overflowX, textOverflow, webkitLineClamp} = getComputedStyle(node);
      const isDeliberate =
        overflowX === 'auto' ||
        textOverflow === 'ellipsis' ||
        webkitLineClamp !== 'none';
      if (isDeliberate) {
        return null;
      }
      if (overflowX === 'hidden') {
        return node.getBoundingClientRect();
      }
    }
    return {left: 0, right: window.innerWidth};
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (
      !node.parentElement.checkVisibility() ||
      node.parentElement.closest('script')
    ) {
      continue;
    }
    const bounds = getClipBounds(node.parentElement);
    for (const {0: word, index} of node.data.matchAll(/[\p{L}\p{N}]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const {left, right} = range.getBoundingClientRect();
      if (bounds && (left < bounds.left - 1 || right > bounds.right + 1)) {
        faults.push(`"${word}" is clipped in "${node.data}"`);
      }
      const lineCount = new Set([...range.getClientRects()].map(({top}) => top))
        .size;
      if (lineCount > 1 && word.length <= MAX_UNBREAKABLE_LENGTH) {
        faults.push(`"${word}" is broken across lines in "${node.data}"`);
      }
    }
  }

  const controls = root.querySelectorAll(
    '[role=button], [role=radio], [role=checkbox], [role=tab]',
  );
  for (const control of controls) {
    const {width, height} = control.getBoundingClientRect();
    if (width > 0 && Math.min(width, height) < MIN_TARGET_SIZE - 0.5) {
      const name = control.ariaLabel ?? control.textContent;
      faults.push(`"${name}" measures ${width} × ${height}`);
    }
  }
  return faults;
}

/** Runs in the page. Scales all text as the OS text size setting does; 1 restores it. */
export function scaleText(scale) {
  document.getElementById('text-scale')?.remove();
  if (scale === 1) {
    return;
  }
  const rules = [...document.querySelectorAll('[dir=auto]')].map(
    (element, index) => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      element.dataset.textIndex = index;
      return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
    },
  );
  const style = document.createElement('style');
  style.id = 'text-scale';
  style.textContent = rules.join('');
  document.head.append(style);
}
