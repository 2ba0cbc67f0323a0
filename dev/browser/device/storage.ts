import * as idb from 'idb-keyval';
import {
  couldNotSave,
  DeviceFault,
  type FileStore,
  type Keychain,
  type KeyValueStore,
} from '../../../src/services/device';
import { simulator } from '../simulator';

const values = idb.createStore('fluebook-values', 'values');
const blobs = idb.createStore('fluebook-files', 'files');

function requireRoom() {
  if (simulator.conditions.get().storageFull) {
    throw couldNotSave('Storage is full');
  }
}

export const keychain: Keychain = {
  read: async () => localStorage.getItem('keychain'),
  write: async secret => localStorage.setItem('keychain', secret),
  clear: async () => localStorage.removeItem('keychain'),
};

export const keyValues: KeyValueStore = {
  getAllKeys: () => idb.keys(values),
  async getMany(keys) {
    const found = await idb.getMany<string>(keys, values);
    return Object.fromEntries(
      keys.map((key, index) => [key, found[index] ?? null]),
    );
  },
  async setMany(entries) {
    requireRoom();
    await idb.setMany(Object.entries(entries), values);
  },
  removeMany: keys => idb.delMany(keys, values),
};

async function read(name: string): Promise<Blob> {
  const blob = await idb.get<Blob>(name, blobs);
  if (!blob) {
    throw new DeviceFault('This file is no longer on the phone.');
  }
  return blob;
}

async function keep(uri: string, name: string) {
  requireRoom();
  await idb.set(name, await (await fetch(uri)).blob(), blobs);
}

const list = async (folder: string) =>
  (await idb.keys<string>(blobs)).filter(name => name.startsWith(`${folder}/`));

export const files: FileStore = {
  keep,
  list,
  writeBase64: (name, content) => keep(`data:;base64,${content}`, name),
  async readBase64(name) {
    const bytes = new Uint8Array(await (await read(name)).arrayBuffer());
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  },
  exists: async name => (await idb.get(name, blobs)) !== undefined,
  uri: async name => URL.createObjectURL(await read(name)),
  formFile: async name =>
    new File([await read(name)], 'photo.jpg', { type: 'image/jpeg' }),
  remove: async name => idb.delMany([name, ...(await list(name))], blobs),
};
