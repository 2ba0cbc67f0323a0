import { expect, test } from './support/fixtures';

const deletionRequests = (stack, engineer) =>
  stack.office.sql(
    'select state, reason from deletion_request where engineer_id = $1',
    [engineer.id],
  );

/** Start travel and Arrived, both still on the phone. */
async function workOffline(app, stack) {
  const { engineer, job } = await stack.engineerWithJob();
  await app.signIn(engineer);
  await app.simulate({ offline: true });
  await app.openJob();
  await app.startTravel();
  await app.tap('Arrived');
  await app.isOn('Visit report');
  await app.backToTabs();
  return { engineer, job };
}

test('three changes outlive the end of a session and a restart, and land once, in order', async ({
  app,
  page,
  stack,
}) => {
  const { engineer, job } = await workOffline(app, stack);
  await app.requestDeletion();
  await app.sees("Your deletion request will be sent when you're online.");
  await app.sees('Offline. 3 changes will be sent later.');
  await stack.endSessions(engineer);
  await app.simulate({ offline: false });

  for (const next of [() => page.reload(), () => app.review('sign-in-again')]) {
    await app.isOn('Sign in again');
    await app.sees('3 changes are waiting to be sent.');
    await expect(app.button('Sign out')).toBeDisabled();
    await expect(app.field('E-mail address')).toHaveValue(engineer.email);
    await next();
  }

  await app.submitSignIn(await stack.addEngineer());
  await app.sees(/has unsent changes on this phone/);

  await app.signIn(engineer);
  await expect.poll(() => deletionRequests(stack, engineer)).toHaveLength(1);
  expect(await stack.historyOf(job)).toEqual(['travelling', 'on_site']);
});

test('fault 15 and acceptance 11: a half-typed reason is there after signing in, and opens a deletion request', async ({
  app,
  stack,
}) => {
  const engineer = await stack.addEngineer();
  await app.signIn(engineer);
  await app.openTab('Profile');
  await app.tap('Request data deletion');
  await app.field('Reason (optional)').fill('I am leaving in');
  await app.review('deletion-prompt');

  await stack.endSessions(engineer);
  await app.push();
  await app.isOn('Sign in again');
  await app.seesNo('Request data deletion?');
  await expect(app.button('Sign out')).toBeEnabled();
  await app.submitSignIn(engineer);

  await expect(app.field('Reason (optional)')).toHaveValue('I am leaving in');
  await app.tap('Send request');
  await app.sees('Request sent; the office will contact you.');
  expect(await deletionRequests(stack, engineer)).toEqual([
    { state: 'open', reason: 'I am leaving in' },
  ]);
});

test('a deactivated engineer’s work is set aside, and sent once they are restored', async ({
  app,
  stack,
}) => {
  const { engineer, job } = await workOffline(app, stack);
  await stack.setActive(engineer, false);
  await app.simulate({ offline: false });
  await app.sees("This account isn't on the engineer roster.");
  await app.sees(
    /2 unsent changes, to be sent if the office restores your account/,
  );
  await app.review('sign-in-deactivated');

  await stack.setActive(engineer, true);
  await app.signIn(engineer);
  await expect
    .poll(() => stack.historyOf(job))
    .toEqual(['travelling', 'on_site']);
});

test('a second engineer on the phone neither sees nor sends the first one’s work', async ({
  app,
  stack,
}) => {
  const { engineer, job } = await workOffline(app, stack);
  await app.openTab('Profile');
  await app.tap('Sign out');
  await app.sees(/^2 changes are waiting to be sent/);
  await app.review('sign-out-warning');
  await app.tap('Sign out');
  await app.isOn('Fluebook');
  await app.simulate({ offline: false });

  await app.signIn(await stack.addEngineer());
  await app.sees('No jobs assigned.');
  await app.openTab('Profile');
  await app.sees('Nothing to send');
  await app.tap('Sign out');
  expect(await stack.historyOf(job)).toEqual([]);

  await app.signIn(engineer);
  await expect
    .poll(() => stack.historyOf(job))
    .toEqual(['travelling', 'on_site']);
});

test('in a session’s last three days, Jobs offers to sign in again', async ({
  app,
  stack,
}) => {
  const { engineer } = await stack.engineerWithJob();
  await app.signIn(engineer);
  await stack.sql(
    `update auth.session set ends_at = now() + interval '71 hours' where engineer_id = $1`,
    [engineer.id],
  );
  await stack.expireAccessTokens(engineer);
  await app.tap('Refresh');
  await app.sees(/^Your session ends on/);
  await app.review('jobs-session-ending');

  await app.tap('Sign in again');
  await app.signIn(engineer);
  await app.seesNo(/^Your session ends/);
});

test('a rejected change is shown, and can be retried or discarded with what depends on it', async ({
  app,
  stack,
}) => {
  const { job } = await workOffline(app, stack);
  await stack.cancelJob(job);
  await app.simulate({ offline: false });
  await app.sees('Not accepted: Start travel');
  await app.seesNo('Not accepted: Start travel');
  await app.tap('1 change needs your attention.');
  await app.sees('The office has cancelled this job.');
  await app.sees('Held up by an earlier change.');
  await app.review('sync-queue');

  await app.tap('Retry');
  await app.sees('Not accepted: Start travel');
  await app.tap('Discard');
  await app.sees(`Arrived · ${job.reference} · LS8 1NT`);
  await app.seesNo('Not accepted: Start travel');
  await app.review('sync-discard');
  await app.tap('Discard');
  await app.sees('Everything has been sent.');
  await app.review('sync-empty');
});
