// react-native-fs over a real temporary folder, as strict as it is on iOS.
/* eslint-env jest */
import fs from 'node:fs';
import os from 'node:os';

export const phoneRoot = fs.mkdtempSync(`${os.tmpdir()}/phone disk `);
export const DocumentDirectoryPath = `${phoneRoot}/Documents`;
export const CachesDirectoryPath = `${phoneRoot}/Caches`;
export const TemporaryDirectoryPath = `${phoneRoot}/tmp/`;

export const exists = async path => fs.existsSync(path);
export const stat = fs.promises.stat;
export const readFile = fs.promises.readFile;
export const writeFile = jest.fn(fs.promises.writeFile);
export const unlink = path => fs.promises.rm(path, { recursive: true });
export const readDir = path =>
  fs.promises.readdir(path, { withFileTypes: true });
export const mkdir = jest.fn(path =>
  fs.promises.mkdir(path, { recursive: true }),
);
export const copyFile = (from, to) =>
  fs.promises.copyFile(from, to, fs.constants.COPYFILE_EXCL);
export const moveFile = (from, to) =>
  copyFile(from, to).then(() => unlink(from));

export const removeDisk = () =>
  fs.rmSync(phoneRoot, { recursive: true, force: true });

export function emptyDisk() {
  removeDisk();
  for (const folder of ['Documents', 'Caches', 'tmp', 'Gallery']) {
    fs.mkdirSync(`${phoneRoot}/${folder}`, { recursive: true });
  }
}

/** Returns the new file's address. */
export function putFile(name, content = 'picture') {
  fs.writeFileSync(`${phoneRoot}/${name}`, content);
  return encodeURI(`file://${phoneRoot}/${name}`);
}

export const everyFile = () =>
  [...fs.readdirSync(phoneRoot, { recursive: true })]
    .filter(name => fs.statSync(`${phoneRoot}/${name}`).isFile())
    .sort();
