import { test as base, expect } from '@playwright/test';
import axe from 'axe-core';
import { createDriver } from './driver';

async function listSeriousViolations(page) {
  const { violations } = await page.evaluate(() => window.axe.run('#phone', { iframes: false }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  // Polled, because text has too little contrast while it fades in.
  await expect.poll(() => listSeriousViolations(page)).toEqual([]);
}

/** Every test starts on a fresh install, and fails on a console error or a serious axe finding. */
export const test = base.extend({
  async app({ page }, runTest) {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(String(error)));
    const driver = createDriver(page);
    await page.goto(process.env.JOTBACK_URL);
    await driver.getButton('New chat').waitFor();

    await runTest(driver);

    expect(errors).toEqual([]);
    await expectAccessible(page);
  },
});

export { expect };
