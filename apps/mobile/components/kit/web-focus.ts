const isShown = (element: Element | null | undefined): element is HTMLElement =>
  element instanceof HTMLElement &&
  element.offsetParent !== null &&
  getComputedStyle(element).visibility === 'visible';

/**
 * If nothing on screen has the focus once the next frame is laid out, gives it to `preferred`, or else
 * to the page's title. From there Tab carries on, and a screen reader names the page.
 */
export function rescueFocus(preferred: Element | null): void {
  requestAnimationFrame(() => {
    const { activeElement, body } = document;
    if (activeElement !== body && isShown(activeElement)) return;
    const title = [...document.querySelectorAll('h1')].find(isShown);
    title?.setAttribute('tabindex', '-1');
    (preferred !== body && isShown(preferred) ? preferred : title)?.focus({ preventScroll: true });
  });
}
