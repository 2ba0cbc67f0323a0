import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { recordedFor } from '../phone/realServer';
import { mailFor } from './engineer';

/** Each throws unless what its name says is true. */
export async function checksOf(ground, servers, engineers) {
  const done = engineers.flatMap(engineer => engineer.done);
  const phones = engineers.map(({ phone }) => phone);
  const issued = await ground.sql(
    `select job_id as "jobId", serial, pdf_key as "pdfKey"
     from gas_safety_record where state = 'issued' order by serial`,
  );
  const serials = issued.map(({ serial }) => serial);

  return {
    'The faults reached the phones'() {
      assert.ok(servers.counts.cutOff > 0, 'No request was cut off');
      assert.ok(servers.counts.serverErrors > 0, 'No request met an outage');
    },

    'Nothing crashed, and nobody was signed out'() {
      assert.deepEqual(servers.crashes, []);
      for (const { session, device } of phones) {
        assert.equal(session.status, 'active');
        assert.deepEqual(device.reported, []);
      }
    },

    async 'Every saved change is there exactly once'() {
      for (const { job, saved } of done) {
        assert.deepEqual(await recordedFor(ground, job), saved);
      }
    },

    [`The ${serials.length} serials have no gaps, and are the ones on the phones`]() {
      const usedInYear = {};
      for (const serial of serials) {
        const [, year, number] = serial.split('-');
        usedInYear[year] = (usedInYear[year] ?? 0) + 1;
        assert.equal(Number(number), usedInYear[year]);
      }
      const onPhones = phones.flatMap(({ work }) =>
        work.certificates.list.get(),
      );
      assert.deepEqual(onPhones.map(({ serial }) => serial).sort(), serials);
    },

    // SMTP has no way to send exactly once, so a second copy is no failure.
    async 'Every certificate reached its customer'() {
      for (const { jobId, serial, pdfKey } of issued) {
        const { job } = done.find(finished => finished.job.id === jobId);
        const [mail] = mailFor(ground, job, serial);
        const pdf = await readFile(join(ground.mediaDir, pdfKey));
        assert.ok(
          mail?.attachments[0].content.equals(pdf),
          `${serial} was lost`,
        );
      }
    },
  };
}
