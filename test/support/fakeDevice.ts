import { couldNotSave, DeviceFault } from '../../src/services/device';

/** A phone's hardware in memory. What it stores outlives any one run of the app. */
export function createFakeDevice() {
  const stored = { secret: null, keyValues: new Map(), files: new Map() };
  const listeners = {
    connectivity: new Set(),
    fixes: new Set(),
    push: new Set(),
  };
  const listen = set => listener => {
    set.add(listener);
    return () => set.delete(listener);
  };
  const tell = set => value => [...set].forEach(listener => listener(value));
  const filesUnder = folder =>
    [...stored.files.keys()].filter(name => name.startsWith(`${folder}/`));

  async function writeFile(name, content) {
    if (device.full) {
      throw couldNotSave(new Error('ENOSPC'));
    }
    stored.files.set(name, content);
  }

  const device = {
    stored,
    reported: [],
    shared: [],
    awake: false,
    full: false,
    setConnected: tell(listeners.connectivity),
    moveTo: tell(listeners.fixes),
    sendPush: tell(listeners.push),
    isLocating: () => listeners.fixes.size > 0,

    keychain: {
      read: async () => stored.secret,
      write: async secret => Object.assign(stored, { secret }),
      clear: async () => Object.assign(stored, { secret: null }),
    },
    keyValues: {
      getAllKeys: async () => [...stored.keyValues.keys()].sort(),
      getMany: async keys =>
        Object.fromEntries(
          keys.map(key => [key, stored.keyValues.get(key) ?? null]),
        ),
      async setMany(entries) {
        if (device.full) {
          throw new Error('SQLITE_FULL');
        }
        Object.entries(entries).forEach(([key, text]) =>
          stored.keyValues.set(key, text),
        );
      },
      removeMany: async keys =>
        keys.forEach(key => stored.keyValues.delete(key)),
    },
    files: {
      // A temporary file here is a data: address.
      keep: (uri, name) => writeFile(name, uri.split(',')[1]),
      writeBase64: writeFile,
      readBase64: async name => stored.files.get(name),
      exists: async name => stored.files.has(name),
      list: async folder => filesUnder(folder),
      uri: async name => `file:///${name}`,
      async formFile(name) {
        if (!stored.files.has(name)) {
          throw new DeviceFault('This picture is no longer on the phone.');
        }
        return new Blob([Buffer.from(stored.files.get(name), 'base64')], {
          type: 'image/jpeg',
        });
      },
      remove: async name =>
        [name, ...filesUnder(name)].forEach(file => stored.files.delete(file)),
    },
    connectivity: { onChange: listen(listeners.connectivity) },
    locator: {
      isAllowed: async () => true,
      askPermission: async () => true,
      watch: listen(listeners.fixes),
    },
    handset: { keepAwake: awake => Object.assign(device, { awake }) },
    shareSheet: { sharePdf: async pdf => device.shared.push(pdf) },
    push: { register: async () => {}, onMessage: listen(listeners.push) },
    crashReports: { capture: error => device.reported.push(error) },
  };
  return device;
}
