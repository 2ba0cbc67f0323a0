import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { camera } from '../../src/services/device/native/camera';
import { grantOnly } from './support/permissions';
import { emptyDisk, everyFile, putFile, removeDisk } from './support/phoneDisk';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/phoneDisk'));
jest.mock('react-native-permissions', () => require('./support/permissions'));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const picked = (...names) => ({
  assets: names.map(name => ({ uri: putFile(name) })),
});

beforeEach(() => {
  jest.clearAllMocks();
  emptyDisk();
  grantOnly('ios camera');
  ImageResizer.createResizedImage.mockImplementation(async original => {
    const name = original.split('/').pop();
    if (name === 'broken') {
      throw new Error('Unable to load source image');
    }
    return { uri: putFile(`Caches/${name}.jpg`), width: 2048, height: 1536 };
  });
});
afterAll(removeDisk);

test('a photo becomes a JPEG within 2048 px at quality 70, without metadata', async () => {
  launchCamera.mockResolvedValue(picked('tmp/shot'));

  expect(await camera.take()).toEqual({
    uri: expect.stringMatching(/shot\.jpg$/),
    width: 2048,
    height: 1536,
  });
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    expect.stringMatching(/tmp\/shot$/),
    2048,
    2048,
    'JPEG',
    70,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
  expect(launchCamera.mock.calls[0][0].saveToPhotos).toBe(false);
  expect(everyFile()).toEqual(['Caches/shot.jpg']);
});

test('backing out is no failure', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await camera.take()).toBeNull();
  expect(await camera.pickFromGallery(3)).toEqual([]);
});

test('with the camera denied it stays shut, and the gallery still works', async () => {
  grantOnly();
  launchImageLibrary.mockResolvedValue(picked('tmp/a'));

  expect(await camera.askPermission()).toBe(false);
  await expect(camera.take()).rejects.toThrow('in Settings');
  expect(launchCamera).not.toHaveBeenCalled();
  expect(await camera.pickFromGallery(1)).toHaveLength(1);
});

test.each([
  ['camera_unavailable', "isn't available"],
  ['permission', 'in Settings'],
  ['others', "couldn't be added"],
])("the picker's %s is put in words", async (errorCode, message) => {
  launchCamera.mockResolvedValue({ errorCode });
  await expect(camera.take()).rejects.toThrow(message);
});

test('the gallery gives no more than there is room for', async () => {
  launchImageLibrary.mockResolvedValue(picked('tmp/a', 'tmp/b', 'tmp/c'));

  expect(await camera.pickFromGallery(0)).toEqual([]);
  expect(await camera.pickFromGallery(2)).toHaveLength(2);
  expect(launchImageLibrary.mock.calls).toEqual([
    [{ mediaType: 'photo', selectionLimit: 2 }],
  ]);
  expect(everyFile()).toEqual(['Caches/a.jpg', 'Caches/b.jpg']);
});

test("an unreadable picture leaves no litter, and the gallery's own files alone", async () => {
  launchImageLibrary.mockResolvedValue(picked('Gallery/a', 'tmp/broken'));

  await expect(camera.pickFromGallery(2)).rejects.toThrow(
    "couldn't be prepared",
  );
  expect(everyFile()).toEqual(['Gallery/a']);
});
