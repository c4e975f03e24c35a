/** Runs in the page. Returns a description of each layout fault on the topmost screen or sheet. */
export function findLayoutFaults() {
  const MIN_TOUCH_SIZE = 44;
  const TOLERANCE = 1;
  const root = document.querySelector('[data-testid="sheet"]') ?? document.getElementById('root');
  const faults = [];

  function findScrollParent(element) {
    const parent = element.parentElement;
    return !parent || /auto|scroll/.test(getComputedStyle(parent).overflowY)
      ? parent
      : findScrollParent(parent);
  }

  const words = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (!element.checkVisibility()) continue;
    if (/\{\{|^[a-z]+(\.[a-zA-Z]+)+$/.test(node.textContent))
      faults.push(`Untranslated: ${node.textContent}`);

    const container = element.closest('div, h1').getBoundingClientRect();
    for (const match of node.textContent.matchAll(/[\p{L}\p{N}]+/gu)) {
      const range = document.createRange();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const box = range.getBoundingClientRect();
      const scrollParent = findScrollParent(element);
      const isClipped =
        box.left < Math.max(0, container.left) - TOLERANCE ||
        box.right > Math.min(innerWidth, container.right) + TOLERANCE ||
        (scrollParent === null && box.bottom > innerHeight + TOLERANCE);
      if (isClipped) faults.push(`Clipped: ${match[0]}`);
      if (range.getClientRects().length > 1 && node.textContent[match.index - 1] !== '\u00AD') {
        faults.push(`Broken across lines: ${match[0]}`);
      }
      words.push({ text: match[0], box, node, scrollParent });
    }
  }

  words.forEach((first, index) => {
    for (const second of words.slice(index + 1)) {
      if (first.node === second.node || first.scrollParent !== second.scrollParent) continue;
      const width =
        Math.min(first.box.right, second.box.right) - Math.max(first.box.left, second.box.left);
      const height =
        Math.min(first.box.bottom, second.box.bottom) - Math.max(first.box.top, second.box.top);
      if (width > TOLERANCE && height > 3 * TOLERANCE)
        faults.push(`Overlap: ${first.text}, ${second.text}`);
    }
  });

  const controlSelector = 'button, input, [role="radio"], [role="switch"], [role="slider"]';
  for (const control of root.querySelectorAll(controlSelector)) {
    if (!control.checkVisibility() || control.closest('[aria-hidden="true"]')) continue;
    const label = control.getAttribute('aria-label');
    const { width, height } = control.getBoundingClientRect();
    if (!label) faults.push(`No label: ${control.outerHTML.slice(0, 80)}`);
    if (Math.min(width, height) < MIN_TOUCH_SIZE - 0.5)
      faults.push(`Touch target of ${width}×${height}: ${label}`);
  }
  return faults;
}
