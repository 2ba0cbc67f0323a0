import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { couldNotSave } from '../fault';
import type { KeyValueStore } from '../storage';

export function createKeyValues(): KeyValueStore {
  const database = createAsyncStorage('fluebook');
  return {
    getAllKeys: () => database.getAllKeys(),
    getMany: keys => database.getMany(keys),
    setMany: entries =>
      database.setMany(entries).catch(error => {
        throw couldNotSave(error);
      }),
    removeMany: keys => database.removeMany(keys),
  };
}
