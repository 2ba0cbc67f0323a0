import {
  enforce,
  limits,
  parseOrRefuse,
  photoSchema,
  Refusal,
  refusePhoto,
  refuseRemoval,
  storageKeyOf,
} from '@fluebook/contract';

/** Only the markers at its two ends are checked, where the server decodes it all. */
async function readJpeg(file: Blob) {
  if (file.size > limits.photoBytes) {
    throw new Refusal('photo_too_large');
  }
  const bytes = Buffer.from(await file.arrayBuffer());
  if (!/^ffd8.*ffd9$/.test(bytes.toString('hex'))) {
    throw new Refusal('not_a_jpeg');
  }
  return bytes;
}

const byTime = (a, b) => (a.takenAt + a.id < b.takenAt + b.id ? -1 : 1);

export function photos(book, visitOf) {
  const stored = new Map();
  /** Whether each photo that an engineer removed had arrived by then. */
  const removals = new Map();

  function ownPhoto(engineer, id) {
    const found = stored.get(id);
    return found?.job.engineerId === engineer.id ? found : undefined;
  }

  function remove({ photo, job }) {
    const visit = visitOf(job);
    enforce(refuseRemoval(photo, job.status, visit));
    visit.photos = visit.photos.filter(other => other !== photo);
    return stored.delete(photo.id);
  }

  return {
    routes: {
      async 'POST /photos'({ engineer, body }) {
        const photo = parseOrRefuse(photoSchema, body);
        const bytes = await readJpeg(body.file);
        const job = book.own(engineer, photo.jobId);
        const earlier = stored.get(photo.id);
        const resent =
          earlier?.job === job && earlier.photo.kind === photo.kind;
        if (!resent && !removals.has(engineer.id + photo.id)) {
          const visit = visitOf(job);
          enforce(refusePhoto(visit.photos, photo));
          enforce(earlier && new Refusal('id_taken'));
          stored.set(photo.id, { photo, job, bytes });
          visit.photos = [...visit.photos, photo].sort(byTime);
        }
        return { storageKey: storageKeyOf(photo) };
      },

      'GET /photos/:id'({ engineer, id }) {
        const found = ownPhoto(engineer, id);
        if (!found) {
          throw new Refusal('photo_not_found');
        }
        return found.bytes;
      },

      'DELETE /photos/:id'({ engineer, id }) {
        if (!removals.has(engineer.id + id)) {
          const found = ownPhoto(engineer, id);
          removals.set(engineer.id + id, found && remove(found));
        }
        if (!removals.get(engineer.id + id)) {
          throw new Refusal('photo_not_found');
        }
      },
    },

    office: { bytesOf: ({ id }) => stored.get(id)?.bytes },
  };
}
