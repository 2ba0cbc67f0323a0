import Share from 'react-native-share';
import { files } from '../../src/services/device/native/files';
import { shareSheet } from '../../src/services/device/native/shareSheet';
import * as disk from './support/phoneDisk';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/phoneDisk'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(disk.emptyDisk);
afterAll(disk.removeDisk);

const notSaved = /couldn't be saved on the phone/;
const pdf = { name: 'pdfs/a/1.pdf', fileName: 'FB 1.pdf', subject: 'Record' };

test('a kept photo leaves the cache for a folder that is not backed up', async () => {
  await files.keep(disk.putFile('Caches/new.jpg'), 'work/a/1.jpg');

  expect(disk.everyFile()).toEqual(['Documents/fluebook/work/a/1.jpg']);
  expect(disk.mkdir).toHaveBeenLastCalledWith(expect.any(String), {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(await files.formFile('work/a/1.jpg')).toMatchObject({
    uri: encodeURI(`file://${disk.phoneRoot}/Documents/fluebook/work/a/1.jpg`),
    type: 'image/jpeg',
  });
});

test('keeping the same photo twice fails without losing it', async () => {
  const uri = disk.putFile('Caches/new.jpg');
  await files.keep(uri, 'work/1.jpg');

  await expect(files.keep(uri, 'work/1.jpg')).rejects.toThrow(notSaved);
  expect(await files.exists('work/1.jpg')).toBe(true);
});

test('a write replaces a file whole, or on a full disk not at all', async () => {
  await files.writeBase64(pdf.name, btoa('first'));
  await files.writeBase64(pdf.name, btoa('second'));
  disk.writeFile.mockImplementationOnce(async path => {
    await disk.writeFile(path, 'thi');
    throw new Error('ENOSPC');
  });

  await expect(files.writeBase64(pdf.name, btoa('third'))).rejects.toThrow(
    notSaved,
  );
  expect(atob(await files.readBase64(pdf.name))).toBe('second');
  expect(disk.everyFile()).toHaveLength(1);
});

test('a listing names files only, and an absent folder is empty', async () => {
  await files.writeBase64('work/1.jpg', '');
  await files.writeBase64('work/deeper/2.jpg', '');

  expect(await files.list('work')).toEqual(['work/1.jpg']);
  expect(await files.list('elsewhere')).toEqual([]);
});

test('a missing upload is a fault of its own', async () => {
  await expect(files.formFile('gone.jpg')).rejects.toThrow(
    'no longer on the phone',
  );
});

test('a PDF is shared from the cache under its own name, as often as asked', async () => {
  await files.writeBase64(pdf.name, btoa('%PDF'));
  await shareSheet.sharePdf({ ...pdf, fileName: 'FB/2027 #1.pdf' });
  await shareSheet.sharePdf({ ...pdf, fileName: 'FB/2027 #1.pdf' });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: expect.stringMatching(/^file:.*\/Caches\/.*\/FB-2027%20-1\.pdf$/),
    type: 'application/pdf',
    subject: 'Record',
    failOnCancel: false,
  });
});

test('removing a folder takes its shared copies too, and can be repeated', async () => {
  await files.writeBase64(pdf.name, btoa('%PDF'));
  await shareSheet.sharePdf(pdf);
  expect(disk.everyFile()).toHaveLength(2);

  await files.remove('pdfs');
  await files.remove('pdfs');
  expect(disk.everyFile()).toEqual([]);
});

test('a share sheet that fails to open says so', async () => {
  await files.writeBase64(pdf.name, btoa('%PDF'));
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(shareSheet.sharePdf(pdf)).rejects.toThrow("couldn't be shared");
});
