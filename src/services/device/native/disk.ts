import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as uuid } from 'uuid';

export const storedPath = (name: string) =>
  `${DocumentDirectoryPath}/fluebook/${name}`;

/** Mirrors the store in the cache, the only place that Android shares from. */
export const sharedPath = (name: string) =>
  `${CachesDirectoryPath}/shared/${name}`;

export const scratchPath = () => `${CachesDirectoryPath}/${uuid()}`;

export const toUri = (path: string) => `file://${encodeURI(path)}`;

export const toPath = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

export async function removePath(path: string) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** iOS refuses to move or copy onto a file that exists. */
export async function makeRoomFor(path: string) {
  await mkdir(path.slice(0, path.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
  await removePath(path);
}

/**
 * Touches only our temporary folders, since a picker may name the gallery's own
 * file. Never fails: the system empties those folders in the end.
 */
export async function discardTemporary(path: string) {
  const folders = [CachesDirectoryPath, TemporaryDirectoryPath];
  if (folders.some(folder => path.startsWith(folder))) {
    await unlink(path).catch(() => {});
  }
}
