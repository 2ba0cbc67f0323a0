import { copyFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { ShareSheet } from '../documents';
import { couldNotSave, DeviceFault } from '../fault';
import { makeRoomFor, sharedPath, storedPath, toUri } from './disk';

export const shareSheet: ShareSheet = {
  async sharePdf({ name, fileName, subject }) {
    // A mail app reads the copy after the sheet closes, so it stays until
    // `files.remove` takes it with the original.
    const copy = `${sharedPath(name)}/${fileName.replace(/[\\/:?#]/g, '-')}`;
    try {
      await makeRoomFor(copy);
      await copyFile(storedPath(name), copy);
    } catch (error) {
      throw couldNotSave(error);
    }

    try {
      await Share.open({
        url: toUri(copy),
        type: 'application/pdf',
        subject,
        failOnCancel: false,
      });
    } catch (error) {
      throw new DeviceFault("This couldn't be shared. Try again.", error);
    }
  },
};
