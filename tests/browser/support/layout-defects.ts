/**
 * Runs in the page, so it may use nothing outside itself. Describes each visible text that leaves the viewport
 * sideways, is cut off by an ancestor, or has an amount broken across lines.
 */
export function findLayoutDefects() {
  const TOLERANCE_PX = 1;

  function measureText(node: Text, startIndex: number, endIndex: number) {
    const range = document.createRange();
    range.setStart(node, startIndex);
    range.setEnd(node, endIndex);
    return [...range.getClientRects()];
  }

  function isClipped(rect: DOMRect, element: Element | null) {
    if (!element) return rect.left < -TOLERANCE_PX || rect.right > innerWidth + TOLERANCE_PX;
    const box = element.getBoundingClientRect();
    const { overflowX, overflowY } = getComputedStyle(element);
    const overflowsSideways = rect.left < box.left - TOLERANCE_PX || rect.right > box.right + TOLERANCE_PX;
    if (overflowX !== "visible" && overflowsSideways) return true;
    // Text above or below a scroll view's viewport can be scrolled to.
    if (overflowY === "auto" || overflowY === "scroll") return false;
    if (overflowY === "hidden" && rect.bottom > box.bottom + rect.height / 4) return true;
    return isClipped(rect, element.parentElement);
  }

  const defects = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement!;
    if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) continue;
    for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
      const rects = measureText(node, index, index + word.length);
      if (rects.some((rect) => isClipped(rect, element))) defects.add(`clipped text: ${node.data}`);
      if (word.includes("₱") && rects.some((rect) => rect.top >= rects[0].bottom - rect.height / 2))
        defects.add(`amount broken across lines: ${node.data}`);
    }
  }
  return [...defects];
}
