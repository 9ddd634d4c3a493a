// Checks the screen in view for what would shut an athlete out.
import axe from 'axe-core';
import { Size } from '../../src/constants/theme.js';

function findLayoutFaults(touch) {
  const controls =
    'input, textarea, select, [role=button], [role=radio], [role=checkbox], [role=tab], [role=link], [role=slider], [role=switch]';
  const inView = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  const small = [...document.querySelectorAll(controls)].filter(inView).flatMap((element) => {
    // A text input's target is the box drawn around it.
    const target = element.matches('input, textarea') ? element.parentElement : element;
    const { width, height } = target.getBoundingClientRect();
    const size = `${Math.round(width)}×${Math.round(height)}`;
    return Math.min(width, height) < touch - 0.5 ? `target of ${size}: ${nameOf(element)}` : [];
  });
  const outside = [...document.querySelectorAll(`[dir=auto], ${controls}`)]
    .filter((element) => inView(element) && !scrollsSideways(element))
    .filter((element) => element.getBoundingClientRect().right > window.innerWidth + 1)
    .map((element) => `off the side: ${nameOf(element)}`);
  const cut = [...document.querySelectorAll('input:not([type=date])')]
    .filter((input) => inView(input) && /^[\d:.]{1,7}$/.test(input.value))
    .filter((input) => input.scrollWidth > input.clientWidth + 1)
    .map((input) => `figure cut off: ${nameOf(input)} ${input.value}`);
  return [...small, ...outside, ...cut];
}

/** Serious axe-core findings, targets under 44 points, and content cut off, each as a line. */
export async function audit(page) {
  if (!(await page.evaluate('Boolean(window.axe)'))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const options = { resultTypes: ['violations'], preload: false, selectors: false };
    return (await window.axe.run(options)).violations;
  });
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${failureSummary.split('\n')[1]} ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
  return [...serious, ...(await page.evaluate(findLayoutFaults, Size.touch))];
}
