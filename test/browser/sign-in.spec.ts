import { newEmail, newPassword } from '../support/roster';
import { expect, test } from './support/fixtures';

test('acceptance 1: an unknown address sees the roster message, and no way to register', async ({
  app,
  page,
}) => {
  await app.isOn('Fluebook');
  await app.review('sign-in');
  const stranger = { email: newEmail(), password: newPassword() };
  await app.submitSignIn(stranger);

  await expect(page.getByRole('alert')).toContainText(
    "This account isn't on the engineer roster.",
  );
  await app.sees('Check the address, or ask the office.');
  await expect(app.field('E-mail address')).toHaveValue(stranger.email);
  await expect(app.field('Password')).toHaveValue(stranger.password);
  await expect(page.getByRole('link')).toHaveCount(0);
  const buttons = await page
    .getByRole('button')
    .evaluateAll(all => all.map(button => button.ariaLabel));
  expect(buttons).toEqual(['Show password', 'Sign in', 'Forgot password?']);
  await app.review('sign-in-roster');
});

test('from the office’s insert to a mailed link, a password and Jobs', async ({
  app,
  stack,
  openMailedLink,
}) => {
  const engineer = await stack.addEngineer({ password: null });
  await stack.addJob(engineer);
  await app.field('E-mail address').fill(` ${engineer.email.toUpperCase()}`);
  await app.tap('Forgot password?');
  await app.review('forgot-password');
  await app.tap('Send the link');
  await app.isOn('Check your e-mail');
  await app.review('forgot-password-sent');

  const reset = await openMailedLink(engineer.email);
  await reset.field('New password').fill('passwordpassword');
  await reset.tap('Set password');
  await reset.sees(/too easy to guess/);
  await reset.review('page-reset');

  const password = newPassword();
  await reset.field('New password').fill(password);
  await reset.tap('Set password');
  await reset.isOn('Your password is set');
  await reset.review('page-reset-done');
  await reset.page.goto(reset.page.url());
  await reset.isOn('This link no longer works');
  await reset.review('page-reset-dead');

  await app.tap('Back to sign in');
  await app.signIn({ ...engineer, password });
  await expect(app.jobRow('Okoro')).toBeVisible();
});

test('the reset page works without JavaScript', async ({ browser, stack }) => {
  const page = await browser.newPage({ javaScriptEnabled: false });
  await page.goto(
    stack.url + (await stack.resetPath(await stack.addEngineer())),
  );
  await page.getByLabel('New password').fill(newPassword());
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading')).toHaveText('Your password is set');
  await page.close();
});

test('the form explains blanks, a wrong password, no connection and a throttle', async ({
  app,
  stack,
}) => {
  await app.tap('Sign in');
  await app.sees('Enter your e-mail address.');
  await app.sees('Enter your password.');
  await app.review('sign-in-blank');

  const guess = {
    email: (await stack.addEngineer()).email,
    password: newPassword(),
  };
  await app.submitSignIn(guess);
  await app.sees("That password isn't right. Try again or reset it.");
  await app.tap('Show password');
  await expect(app.field('Password')).not.toHaveAttribute('type', 'password');

  await app.simulate({ offline: true });
  await app.tap('Sign in');
  await app.sees(
    "Can't reach the server. Check your connection and try again.",
  );

  await app.simulate({ offline: false });
  for (let failure = 2; failure <= 10; failure++) {
    await stack.stranger({ source: '127.0.0.1' }).post('/auth/login', guess);
  }
  await app.tap('Sign in');
  await app.sees(/Too many attempts. Try again in 15 minutes./);
});

test('Enter signs in, and taps on top of it send nothing more', async ({
  app,
  page,
  stack,
}) => {
  const engineer = await stack.addEngineer();
  const held = [];
  await page.route('**/auth/login', route => held.push(route));
  await app.field('E-mail address').fill(engineer.email);
  await page.keyboard.press('Enter');
  await expect(app.field('Password')).toBeFocused();
  await page.keyboard.insertText(engineer.password);
  await page.keyboard.press('Enter');
  await expect.poll(() => held.length).toBe(1);
  await app.button('Sign in').dblclick();
  await held[0].continue();

  await app.isOn('Jobs');
  expect(held).toHaveLength(1);
});

test('a session survives a restart and an expired access token, until Sign out', async ({
  app,
  page,
  stack,
}) => {
  const engineer = await stack.addEngineer();
  await app.signIn(engineer);
  await stack.expireAccessTokens(engineer);
  await stack.addJob(engineer);
  await page.reload();
  await expect(app.jobRow()).toBeVisible();

  await app.openTab('Profile');
  for (const detail of [
    'Morgan Tranter',
    '000417',
    '5012345',
    '30 June 2099',
  ]) {
    await app.sees(detail);
  }
  await app.review('profile');

  await app.tap('Sign out');
  await app.isOn('Fluebook');
  await expect
    .poll(() =>
      stack.sql(
        'select from auth.session where engineer_id = $1 and ended_at is null',
        [engineer.id],
      ),
    )
    .toEqual([]);
  await page.reload();
  await app.isOn('Fluebook');
});
