/** Holds one secret. */
export interface Keychain {
  /** Null means that there is no item. A rejection says nothing either way. */
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of the entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** What `FormData` takes as a file: a Blob in a browser, a reference on a phone. */
export type FormFile = Blob | { uri: string; name: string; type: string };

/**
 * Files that outlive a restart. A name is a relative path such as
 * `work/<engineer>/<photo>.jpg`, since iOS moves the app's folder on update.
 * Writing makes the folders that a name needs.
 */
export interface FileStore {
  /** Takes over a temporary file, such as a photo's `uri`. */
  keep(temporaryUri: string, name: string): Promise<void>;
  writeBase64(name: string, content: string): Promise<void>;
  readBase64(name: string): Promise<string>;
  exists(name: string): Promise<boolean>;
  /** The full names of the files directly inside a folder, which may be absent. */
  list(folder: string): Promise<string[]>;
  /** An address that `Image` can show until the app closes. */
  uri(name: string): Promise<string>;
  /** A stored JPEG, ready to append to an upload. */
  formFile(name: string): Promise<FormFile>;
  /** Removes a file or a whole folder, if it is there. */
  remove(name: string): Promise<void>;
}
