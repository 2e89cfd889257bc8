/** Functions for `page.evaluate`. Playwright serializes each one, so it cannot refer to anything outside its body. */

/** Returns the text that is cut off or lies outside the viewport. Horizontal scroll views and ellipses are exempt. */
export function findHorizontalOverflow(): string[] {
  const tolerance = 1;
  return [...document.querySelectorAll<HTMLElement>('[dir="auto"]')]
    .filter(element => element.checkVisibility() && !element.closest('[aria-hidden="true"], input'))
    .filter(element => {
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        if (getComputedStyle(parent).overflowX === 'auto') {
          return false;
        }
      }
      const {left, right} = element.getBoundingClientRect();
      const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
      const isCutOff = !hasEllipsis && element.scrollWidth > element.clientWidth + 4 * tolerance;
      return isCutOff || left < -tolerance || right > window.innerWidth + tolerance;
    })
    .map(element => element.innerText);
}

/** Returns the height that the tallest scroll view needs beyond its own. */
export function getHiddenContentHeight(): number {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    element => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollViews.map(element => element.scrollHeight - element.clientHeight));
}

/** Waits for the frames in which a resize or a theme change is measured, rendered and measured again. */
export async function waitForLayout(): Promise<void> {
  for (let frameCount = 0; frameCount < 6; frameCount++) {
    await new Promise(requestAnimationFrame);
  }
}
