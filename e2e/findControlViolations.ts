/**
 * Returns one message for each accessibility rule that a rendered control breaks. It runs in the
 * page, so it cannot use anything outside its body.
 */
export function findControlViolations(minTargetSize: number) {
  const stateAttributesByRole: Record<string, string | null> = {
    button: null,
    searchbox: null,
    textbox: null,
    checkbox: 'aria-checked',
    radio: 'aria-checked',
    switch: 'aria-checked',
    tab: 'aria-selected',
    slider: 'aria-valuetext',
  };

  function getAccessibleName(node: Node): string {
    if (!(node instanceof Element)) return node.textContent ?? '';
    if (node.ariaHidden === 'true') return '';
    return node.ariaLabel ?? [...node.childNodes].map(getAccessibleName).join('');
  }

  function findViolations(control: HTMLElement) {
    const role = control.role ?? (control instanceof HTMLInputElement ? 'textbox' : 'generic');
    const name = getAccessibleName(control).trim();
    const stateAttribute = stateAttributesByRole[role];
    const { offsetWidth: width, offsetHeight: height } = control;
    const violations = [];
    if (!(role in stateAttributesByRole)) violations.push('has no control role');
    if (name === '') violations.push('has no accessible name');
    if (stateAttribute && !control.getAttribute(stateAttribute)) {
      violations.push(`has no ${stateAttribute}`);
    }
    if (Math.min(width, height) < minTargetSize) violations.push(`is ${width} x ${height} dp`);
    return violations.map((violation) => `${role} "${name}" ${violation}`);
  }

  // react-native-web gives every enabled Pressable a tabindex of 0, with or without a role.
  const roleSelectors = Object.keys(stateAttributesByRole).map((role) => `[role=${role}]`);
  const selector = ['[tabindex="0"]', 'input', ...roleSelectors].join();
  const controls = [...document.querySelectorAll<HTMLElement>(selector)].filter(
    (control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'),
  );
  return controls.length > 0 ? controls.flatMap(findViolations) : ['the page has no control'];
}
