import { test as base, expect } from '@playwright/test';
import { startStack } from '../../support/stack';
import { drive } from './app';
import { builtApp } from './buildApp';
import { hostApp } from './host';
import { watchConsole } from './review';

export { expect };

export const test = base.extend({
  stack: [
    async ({}, provide) => {
      const clock = { fixedAt: undefined };
      const stack = await startStack({
        now: () => new Date(clock.fixedAt ?? Date.now()),
      });
      const host = await hostApp(builtApp(), stack.url);
      await provide({ ...stack, clock, appUrl: host.url });
      await host.close();
      await stack.close();
    },
    { scope: 'worker' },
  ],

  /** Fails the test if the app, or any page opened beside it, logs an error. */
  async app({ page, context, stack }, provide) {
    const logs = [watchConsole(page)];
    context.on('page', other => logs.push(watchConsole(other)));
    stack.clock.fixedAt = undefined;
    await page.goto(stack.appUrl);
    await provide(drive(page));
    expect(logs.flat()).toEqual([]);
  },

  /** Opens the link in the latest mail to an address, beside the app. */
  openMailedLink: ({ context, stack }, provide) =>
    provide(async address => {
      await expect.poll(() => stack.mailTo(address)).not.toEqual([]);
      const page = await context.newPage();
      await page.goto(
        (await stack.mailTo(address)).at(-1).text.match(/http\S+/)[0],
      );
      return drive(page);
    }),
});
