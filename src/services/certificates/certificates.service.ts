import { certificateSchema, type Certificate } from '@fluebook/contract';
import { z } from 'zod';
import { getCertificates, getRecordPdf } from '../api/endpoints/records.api';
import { cell, derive } from '../observable';
import { issueChange } from '../sync/changes';
import type { Sync } from '../sync/sync.service';
import { oneAtATime } from '../timing';
import type { WorkTools } from '../workTools';

const LATEST = 'latest';

const newestFirst = (a: Certificate, b: Certificate) =>
  a.issuedAt + a.serial < b.issuedAt + b.serial ? 1 : -1;

/** The phone keeps the newest page of the list, and each certificate that it has issued or opened. */
export function openCertificates(
  { storage, line, device: { files, shareSheet } }: WorkTools,
  sync: Sync,
) {
  const pages = storage.shelf(
    'cache',
    'certificate-pages',
    z.array(certificateSchema),
  );
  const held = storage.shelf('cache', 'certificates', certificateSchema);
  const older = cell<Certificate[]>([]);
  const inTurn = oneAtATime();
  let next: string | null = null;
  let stopped = false;

  const hold = (certificate: Certificate) =>
    held.put({ [certificate.id]: certificate });
  const fileOf = ({ id }: Certificate) =>
    `${storage.folder('cache')}/${id}.pdf`;

  /** A write may outlast the wipe at sign-out. */
  async function store(name: string, pdf: string) {
    await files.writeBase64(name, pdf);
    if (stopped) {
      await files.remove(name);
    }
  }

  /** As base64. A full phone can still show it. */
  async function pdfOf(certificate: Certificate) {
    const name = fileOf(certificate);
    if (await files.exists(name)) {
      return files.readBase64(name);
    }
    const pdf = await getRecordPdf(line.send, certificate.id);
    await Promise.allSettled([store(name, pdf), hold(certificate)]);
    return pdf;
  }

  sync.onDelivered(issueChange, (_change, reply) =>
    hold(certificateSchema.parse(reply)),
  );

  return {
    /** Undefined until there is a list to show, even an empty one. */
    list: derive([pages.items, held.items, older], () => {
      const all = [
        ...(pages.get(LATEST) ?? []),
        ...held.items.get().values(),
        ...older.get(),
      ];
      const once = [
        ...new Map(
          all.map(certificate => [certificate.id, certificate]),
        ).values(),
      ];
      return pages.get(LATEST) || once.length > 0
        ? once.sort(newestFirst)
        : undefined;
    }),

    refresh: () =>
      inTurn(async () => {
        const page = await getCertificates(line.send);
        const shifted =
          page.certificates.at(-1)?.id !== pages.get(LATEST)?.at(-1)?.id;
        if (shifted || older.get().length === 0) {
          older.set([]);
          next = page.next;
        }
        await pages.put({ [LATEST]: page.certificates });
      }),

    loadMore: () =>
      inTurn(async () => {
        if (next) {
          const page = await getCertificates(line.send, next);
          next = page.next;
          older.set([...older.get(), ...page.certificates]);
        }
      }),

    pdfOf,

    async share(certificate: Certificate) {
      const name = fileOf(certificate);
      if (!(await files.exists(name))) {
        await store(name, await pdfOf(certificate));
      }
      await shareSheet.sharePdf({
        name,
        fileName: `${certificate.serial}.pdf`,
        subject: `Gas safety record ${certificate.serial}`,
      });
    },

    previewOf: (jobId: string) => getRecordPdf(line.send, jobId),

    stop() {
      stopped = true;
    },
  };
}
