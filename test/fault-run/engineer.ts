import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { metresOn } from '../phone/phone';
import { signedInPhone, workJob } from '../phone/realServer';
import { times } from '../support/http';
import { until } from '../support/stack';

export const JOBS_EACH = 6;

/** Mail that a killed server held is freed after two minutes, by a chore that runs every minute. */
export const PATIENCE_SECONDS = 360;

export const mailFor = ({ inbox }, job, subject: string) =>
  inbox.mail.filter(
    mail =>
      mail.to.includes(job.customerEmail) && mail.subject.includes(subject),
  );

export async function hireEngineer(ground, network, number: number) {
  const engineer = await ground.addEngineer();
  const jobs = await times(JOBS_EACH, () => ground.addJob(engineer));
  const phone = await signedInPhone(network, engineer);
  /** Each job that has been finished on the phone, with what was saved for it. */
  const done = [];

  // A link is rightly dropped once its journey is over, so only a journey that waits can show one lost.
  const drivesUntilLinkArrives = number % 4 === 0;

  const pauseOn = job => async tap => {
    await sleep(randomInt(200, 1400));
    phone.device.moveTo(metresOn(randomInt(3000)));
    if (tap === 'Arrived' && drivesUntilLinkArrives) {
      await retryUntil(
        () => mailFor(ground, job, 'on the way').length > 0,
        `the tracking link of ${job.reference}`,
      );
    }
  };

  /** Presses Retry on what has failed. No fault of the run is a reason for a rejection. */
  const retryUntil = (check, what) =>
    until(
      async () => {
        const rejected = phone
          .changes()
          .find(({ state }) => state === 'rejected');
        if (rejected) {
          throw new Error(
            `${rejected.change.title} was rejected: ${rejected.problem}`,
          );
        }
        await phone.retryAll();
        return check();
      },
      what,
      PATIENCE_SECONDS,
    );

  async function workDay() {
    for (const [index, job] of jobs.entries()) {
      const noAccess = index === number % JOBS_EACH;
      const saved = await workJob(phone, job, {
        pause: pauseOn(job),
        photos: 4,
        noAccess,
      });
      done.push({ job, saved });
    }
    await retryUntil(() => phone.changes().length === 0, 'a queue to drain');
  }

  return { phone, done, workDay };
}
