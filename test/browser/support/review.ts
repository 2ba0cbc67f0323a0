import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const views = [
  { width: 320, height: 568, colorScheme: 'dark' },
  { width: 390, height: 844, colorScheme: 'light' },
];

const textOffScreen = page =>
  page
    .locator('body')
    .evaluate(body =>
      [...body.querySelectorAll('[dir=auto], input, button, p, h1')]
        .filter(
          element =>
            element.getBoundingClientRect().right > body.clientWidth + 1,
        )
        .map(element => element.textContent),
    );

/**
 * Checks what is showing on a small dark phone and a larger light one, and
 * leaves a picture of each in test-results/screens.
 */
export async function review(page, name: string) {
  for (const { colorScheme, ...size } of views) {
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    await page.screenshot({
      path: `test-results/screens/${name}-${size.width}.png`,
    });

    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ iframes: false })
      .analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(serious, `${name} at ${size.width}`).toEqual([]);
    expect
      .soft(await textOffScreen(page), `${name} at ${size.width}`)
      .toEqual([]);
  }
}

/** Gives the errors that a page has logged so far. A refused request is not one. */
export function watchConsole(page) {
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !message.text().startsWith('Failed to load resource')
    ) {
      errors.push(message.text());
    }
  });
  return errors;
}
