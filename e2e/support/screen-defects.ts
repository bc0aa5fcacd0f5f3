/**
 * Runs in the page. Lists the visible controls without a role or a label, the text that overflows its
 * own box, and the text and buttons that pass the screen's edge.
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

  for (const element of findVisible('div[dir=auto], h1, button')) {
    const { left, right } = element.getBoundingClientRect();
    const canOverflow =
      element.matches('button') || getComputedStyle(element).textOverflow === 'ellipsis';
    if (!canOverflow && element.scrollWidth > element.clientWidth + 1)
      defects.push(`wider than its box: ${describeElement(element)}`);
    if ((left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element))
      defects.push(`past the screen's edge: ${describeElement(element)}`);
  }
  return defects;
}
