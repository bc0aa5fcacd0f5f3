/**
 * Runs in the page. Lists the visible controls without a role or a label, and the text that
 * overflows its own box or the screen's width.
 */
export function findScreenDefects() {
  const defects: string[] = [];
  const describeElement = (element: HTMLElement) =>
    element.textContent.slice(0, 60) || element.outerHTML.slice(0, 120);
  const findVisible = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const isInHorizontalScroller = (element: HTMLElement | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));

  for (const control of findVisible('input, textarea, button, [tabindex="0"]')) {
    // React Native Web's Modal adds empty focus traps, and a backdrop is not a control.
    if (control.matches('[role=none], [role=presentation], .bg-scrim')) continue;
    if (!control.matches('input, textarea, button, [role]'))
      defects.push(`no role: ${describeElement(control)}`);
    if (!control.ariaLabel && !control.textContent)
      defects.push(`no label: ${describeElement(control)}`);
  }

  for (const text of findVisible('div[dir=auto], h1')) {
    const { left, right } = text.getBoundingClientRect();
    const isEllipsized = getComputedStyle(text).textOverflow === 'ellipsis';
    if (!isEllipsized && text.scrollWidth > text.clientWidth + 1)
      defects.push(`wider than its box: ${describeElement(text)}`);
    if ((left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(text))
      defects.push(`past the screen's edge: ${describeElement(text)}`);
  }
  return defects;
}
