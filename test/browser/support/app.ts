import { expect } from '@playwright/test';
import { review } from './review';

/** The app as an engineer uses it. Screens further down the stack are ignored. */
export function drive(page) {
  const shown = locator => locator.filter({ visible: true });
  const role = (kind, name) => page.getByRole(kind, { name, exact: true });

  const app = {
    page,
    text: words => shown(page.getByText(words, { exact: true })),
    field: label => shown(page.getByLabel(label, { exact: true })),
    /** A dialog's button comes after the one that opened it. */
    button: name => role('button', name).last(),
    heading: name => role('heading', name),
    jobRow: (text = '') =>
      role('button', /\d\d:\d\d/).filter({ hasText: text }),

    pill: (question, answer) =>
      role('radiogroup', question).getByRole('radio', {
        name: answer,
        exact: true,
      }),
    tap: name => app.button(name).click(),
    sees: words => expect(app.text(words).first()).toBeVisible(),
    seesNo: words => expect(app.text(words)).toHaveCount(0),
    isOn: title => expect(app.heading(title)).toBeVisible(),
    openTab: name => role('tab', name).click(),
    review: name => review(page, name),

    simulate: conditions =>
      page.evaluate(changes => globalThis.simulator.set(changes), conditions),
    simulated: name =>
      page.evaluate(key => globalThis.simulator[key].get(), name),
    push: () =>
      page.evaluate(() =>
        globalThis.simulator.push.set({ title: 'Jobs changed' }),
      ),

    async submitSignIn({ email, password }) {
      await app.field('E-mail address').fill(email);
      await app.field('Password').fill(password);
      await app.tap('Sign in');
    },

    async signIn(engineer) {
      await app.submitSignIn(engineer);
      await app.sees('today');
    },

    async openJob(text?) {
      await app.jobRow(text).first().click();
      await app.sees('History');
    },

    async backToTabs() {
      while (await app.button('Back').isVisible()) {
        await app.tap('Back');
      }
    },

    async startTravel(choice = 'Start without sharing') {
      await app.tap('Start travel');
      await app.tap(choice);
      await app.isOn('Travelling');
    },

    async addPhoto(kind) {
      await app.tap(`Add ${kind} photo`);
      await app.tap('Take a photo');
      await app.seesNo('Take a photo');
    },

    async signOut() {
      await app.backToTabs();
      await app.openTab('Profile');
      await app.tap('Sign out');
    },

    async requestDeletion() {
      await app.openTab('Profile');
      await app.tap('Request data deletion');
      await app.tap('Send request');
    },
  };
  return app;
}
