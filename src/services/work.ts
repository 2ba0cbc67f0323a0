import { v4 as newId } from 'uuid';
import { z } from 'zod';
import type { Send } from './api/client';
import { openCertificates } from './certificates/certificates.service';
import { openDrafts } from './drafts/drafts.service';
import { derive } from './observable';
import { openPictures } from './pictures/pictures.service';
import { deletionChange } from './sync/changes';
import { openSync } from './sync/sync.service';
import { openJourney } from './travel/journey.service';
import { openSharing } from './travel/sharing.service';
import type { WorkTools } from './workTools';

/** All of one engineer's work on this phone, from their sign-in to their sign-out. */
export function openWork(tools: WorkTools) {
  const sync = openSync(tools);
  const journey = openJourney(tools, sync);
  const sharing = openSharing(tools, sync, journey);
  const drafts = openDrafts(tools.storage, sync);
  const pictures = openPictures(tools, sync, drafts.noAccess.photos);
  const certificates = openCertificates(tools, sync);
  const flags = tools.storage.shelf('cache', 'flags', z.boolean());
  sync.onDelivered(deletionChange, () =>
    flags.put({ deletionRequested: true }),
  );

  return {
    sync,
    journey,
    sharing,
    drafts,
    pictures,
    certificates,
    deletionRequested: derive([flags.items], () =>
      flags.get('deletionRequested'),
    ),
    unsent: derive([sync.queue.entries], () => sync.queue.entries.get().length),

    /** The id and time of a change that is being made now. */
    stamp: () => ({ id: newId(), at: tools.serverTime().toISOString() }),

    /** Resolves once the jobs have been fetched, or that has failed. */
    resume() {
      sharing.resume().catch(tools.report);
      drafts.resume();
      pictures.resume();
      return sync.resume();
    },

    async takeLeave(send: Send) {
      await Promise.all([pictures.takeLeave(), sharing.takeLeave(send)]);
    },

    stop() {
      [sharing, journey, pictures, certificates, sync].forEach(service =>
        service.stop(),
      );
      tools.storage.close();
    },
  };
}

export type Work = ReturnType<typeof openWork>;
