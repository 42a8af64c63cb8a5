/** Runs in the page. Returns a description of each unlabeled or small control, and of each horizontal overflow. */
export function findLayoutFaults(): string[] {
  const MIN_TOUCH_SIZE = 48;
  const ROUNDING_TOLERANCE = 0.5;
  const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  const CONTROL_SELECTOR = [
    'input',
    'textarea',
    '[tabindex="0"]',
    ...CONTROL_ROLES.map(role => `[role=${role}]`),
  ].join();

  function isClipped(element: Element): boolean {
    const parent = element.parentElement;
    if (parent === null) {
      return false;
    }
    const { overflowX } = getComputedStyle(parent);
    const isNarrowerThanWindow = parent.getBoundingClientRect().width < innerWidth;
    return (
      ['auto', 'scroll'].includes(overflowX) || (overflowX === 'hidden' && isNarrowerThanWindow) || isClipped(parent)
    );
  }

  return [...document.querySelectorAll('#root *')]
    .filter(element => element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]'))
    .flatMap(element => {
      const { left, right, width, height } = element.getBoundingClientRect();
      const label = element.getAttribute('aria-label');
      const name = label ?? element.textContent?.slice(0, 40);
      const isControl = element.matches(CONTROL_SELECTOR);
      const faults: string[] = [];

      if (isControl && !label) {
        faults.push(`control without a label: "${name}"`);
      }
      if (isControl && Math.min(width, height) < MIN_TOUCH_SIZE - ROUNDING_TOLERANCE) {
        faults.push(`control of ${Math.round(width)}x${Math.round(height)}: "${name}"`);
      }
      if ((left < -ROUNDING_TOLERANCE || right > innerWidth + ROUNDING_TOLERANCE) && !isClipped(element)) {
        faults.push(`overflow from ${Math.round(left)} to ${Math.round(right)}: "${name}"`);
      }
      return faults;
    });
}
