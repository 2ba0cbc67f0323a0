import {
  exists,
  moveFile,
  readDir,
  readFile,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { couldNotSave, DeviceFault } from '../fault';
import type { FileStore } from '../storage';
import {
  discardTemporary,
  makeRoomFor,
  removePath,
  scratchPath,
  sharedPath,
  storedPath,
  toPath,
  toUri,
} from './disk';

async function moveIntoStore(path: string, name: string) {
  // Fails on a missing source before the file that it would replace is gone.
  await stat(path);
  await makeRoomFor(storedPath(name));
  await moveFile(path, storedPath(name));
}

export const files: FileStore = {
  async keep(temporaryUri, name) {
    try {
      await moveIntoStore(toPath(temporaryUri), name);
    } catch (error) {
      throw couldNotSave(error);
    }
  },

  async writeBase64(name, content) {
    // Written aside first, so that a full disk leaves no half of a file.
    const scratch = scratchPath();
    try {
      await writeFile(scratch, content, 'base64');
      await moveIntoStore(scratch, name);
    } catch (error) {
      await discardTemporary(scratch);
      throw couldNotSave(error);
    }
  },

  readBase64: name => readFile(storedPath(name), 'base64'),

  exists: name => exists(storedPath(name)),

  async list(folder) {
    const path = storedPath(folder);
    const entries = (await exists(path)) ? await readDir(path) : [];
    return entries
      .filter(entry => entry.isFile())
      .map(entry => `${folder}/${entry.name}`);
  },

  uri: async name => toUri(storedPath(name)),

  async formFile(name) {
    const path = storedPath(name);
    // Android reports the upload of a missing file as a network failure.
    if (!(await exists(path))) {
      throw new DeviceFault('This picture is no longer on the phone.');
    }
    return { uri: toUri(path), name: 'photo.jpg', type: 'image/jpeg' };
  },

  async remove(name) {
    await removePath(storedPath(name));
    await removePath(sharedPath(name));
  },
};
