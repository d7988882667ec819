export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

export type SharedFile = {name: string; mimeType: string; text: string};

/** Cancelling the share sheet is not an error. */
export type Sharing = {
  /** `name` is the file's name where text cannot be shared as a message. */
  shareText(text: string, name: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
};

/** Everything that the app needs from the device. */
export type Device = {
  store: KeyValueStore;
  sharing: Sharing;
};
