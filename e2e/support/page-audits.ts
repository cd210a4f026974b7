// These functions run in the page, so they can use nothing from outside their own bodies.

/** Describes each control whose width or height is less than `minSize`. */
export function findSmallTargets(minSize) {
  const roles = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
  const selector = ['input', ...roles.map((role) => `[role="${role}"]`)].join();
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
    .map((control) => `${control.ariaLabel}: ${control.offsetWidth} x ${control.offsetHeight}`);
}

/**
 * Lists the texts that do not fit, each as `{ text, fault }`. `truncated` is an ellipsis or a line
 * limit, `split` a word that is broken across lines, and `overflow` text that reaches outside the
 * window or an ancestor that clips it.
 */
export function findTextFaults() {
  const TOLERANCE_PX = 1;

  function createRange(textNode, start, end) {
    const range = document.createRange();
    range.setStart(textNode, start);
    range.setEnd(textNode, end);
    return range;
  }

  function isTruncated(element) {
    const halfLinePx = parseFloat(getComputedStyle(element).fontSize) / 2;
    return (
      element.scrollWidth > element.clientWidth + TOLERANCE_PX ||
      element.scrollHeight > element.clientHeight + halfLinePx
    );
  }

  function hasSplitWord(textNode) {
    return [...textNode.data.matchAll(/\p{Script=Latin}+/gu)].some(({ 0: word, index }) => {
      const rects = [...createRange(textNode, index, index + word.length).getClientRects()];
      return rects.some(({ top }) => top !== rects[0].top);
    });
  }

  function isOverflowing(element) {
    const box = element.getBoundingClientRect();
    let isInVerticalScroller = false;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      if (overflowX === 'auto') return false;
      if (overflowX === 'visible') continue;
      isInVerticalScroller ||= overflowY === 'auto';
      const bounds = parent.getBoundingClientRect();
      const excessX = Math.max(bounds.left - box.left, box.right - bounds.right);
      const excessY = Math.max(bounds.top - box.top, box.bottom - bounds.bottom);
      if (excessX > TOLERANCE_PX || (!isInVerticalScroller && excessY > TOLERANCE_PX)) return true;
    }
    return false;
  }

  const faults = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    const { parentElement: element, data: text } = textNode;
    if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) continue;
    if (text.trim() === '') continue;
    if (isTruncated(element)) faults.push({ text, fault: 'truncated' });
    if (hasSplitWord(textNode)) faults.push({ text, fault: 'split' });
    if (isOverflowing(element)) faults.push({ text, fault: 'overflow' });
  }
  return faults;
}
