import { randomUUID } from 'node:crypto';
import { createClient } from '../../src/services/api/client';
import { postLogin } from '../../src/services/api/endpoints/auth.api';
import { postMove } from '../../src/services/api/endpoints/jobs.api';
import { postPhoto } from '../../src/services/api/endpoints/visit.api';
import { createMemoryApi } from '../memory-api';
import { jpeg, samplePhoto } from '../support/samples';
import { stackForFile } from '../support/stackForFile';

/** `ok`, or the code of the refusal. */
export const verdict = request =>
  request.then(
    () => 'ok',
    error => error.code ?? error.message,
  );

function drive(name, office, network) {
  const { send: stranger } = createClient(network, () => {});
  const under =
    ({ accessToken }) =>
    request =>
      stranger({ ...request, accessToken });

  async function signedIn({ status = 'assigned', ...columns } = {}) {
    const engineer = await office.addEngineer(columns);
    const job = await office.addJob(engineer, { status });
    const grant = await postLogin(stranger, engineer);
    const send = under(grant);
    const move = (toStatus, { id = randomUUID(), jobId = job.id } = {}) =>
      verdict(
        postMove(send, jobId, { id, toStatus, at: new Date().toISOString() }),
      );
    const upload = (photo, bytes = jpeg) =>
      postPhoto(send, photo, new Blob([bytes], { type: 'image/jpeg' }));
    async function addPhoto(kind, to = job) {
      const photo = samplePhoto(to, kind);
      await upload(photo);
      return photo;
    }
    return { engineer, job, grant, send, move, upload, addPhoto };
  }

  return { name, office, stranger, under, signedIn };
}

/** The real server and the in-memory API, each behind the app's own client. */
export async function bothBackends() {
  const stack = await stackForFile();
  const memory = createMemoryApi();
  return [
    drive('real server', stack, { apiUrl: stack.url }),
    drive('in-memory API', memory, memory.network),
  ];
}
