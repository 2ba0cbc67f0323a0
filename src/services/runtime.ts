import { createClient, type Network } from './api/client';
import type { Device } from './device';
import { createSession } from './session/session.service';
import { openVault } from './session/vault';
import { openDisk } from './storage/disk';
import { loadServerTime } from './storage/serverTime';
import { openEngineerStorage, wipeCaches } from './storage/storage.service';
import type { Clock } from './timing';
import { openWork } from './work';

/** The whole app but its screens. Starting it waits on the phone's storage alone. */
export async function startRuntime(
  device: Device,
  network: Network,
  clock: Clock,
) {
  const report = (error: unknown) => device.crashReports.capture(error);
  const disk = openDisk(device.keyValues);
  const { now: serverTime, observe } = await loadServerTime(disk, clock);
  const client = createClient(network, observe);

  const session = createSession({
    send: client.send,
    vault: openVault(device.keychain, disk, clock),
    report,
    wipeCaches: () => wipeCaches(disk, device.files),
    async openWork(line) {
      const storage = await openEngineerStorage(disk, line.engineerId);
      device.push?.register(line.engineerId).catch(report);
      return openWork({
        device,
        clock,
        client,
        line,
        storage,
        serverTime,
        report,
      });
    },
  });
  await session.restore();

  /** Fetches the jobs and sends whatever is waiting. */
  function catchUp() {
    const state = session.state.get();
    if (state.status === 'active') {
      state.work.resume();
    }
  }

  const subscriptions = [
    device.push?.onMessage(catchUp),
    device.connectivity.onChange(connected => {
      if (!connected) {
        client.online.set(false);
      } else if (!client.online.get()) {
        catchUp();
      }
    }),
  ];

  return {
    device,
    client,
    session,
    serverTime,
    catchUp,
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe?.());
      session.stop();
    },
  };
}

export type Runtime = Awaited<ReturnType<typeof startRuntime>>;
