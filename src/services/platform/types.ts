import type {StoreApi} from 'zustand/vanilla';

export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction: all are written, or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
};

/** The other copies of the app that use the same store, which only a browser has. */
export type Tabs = {
  /** Runs the job while no other tab runs one. `hadLastTurn` is true only if the job before was this tab's. */
  exclusively<T>(job: (hadLastTurn: boolean) => Promise<T>): Promise<T>;
  /** Tells the other tabs which keys were written. */
  announce(keys: string[]): void;
  onAnnounced(then: (keys: string[]) => void): void;
  /** Marks a name as in use until the tab closes or the function given back is called. */
  claim(name: string): () => void;
  /** The names in use in any tab. Empty where the browser cannot tell. */
  claims(): Promise<string[]>;
  released(name: string): Promise<void>;
  /**
   * A reload does not wait for the store. So `lastText` is asked as the page goes, and the same call
   * gives that text back after the reload, once.
   */
  acrossReload(name: string, lastText: () => string): string | undefined;
};

export type SharedFile = {name: string; mimeType: string} & ({text: string} | {bytes: Uint8Array});

/** The typeface of a PDF, as files in base64. */
export type Fonts = {regular: string; strong: string};

/** Cancelling the share sheet is not an error. */
export type Sharing = {
  /** `name` is the file's name where text cannot be shared as a message. */
  shareText(text: string, name: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
};

/** Text files that the app keeps, under names that it makes. */
export type Files = {
  list(): Promise<string[]>;
  read(name: string): Promise<string>;
  /** The file appears whole or not at all. The name must be new: iOS does not replace. */
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Removes what a run that was cut off left behind. */
  tidy(): Promise<void>;
};

/** A file that the user chose. Nothing of it is read before the first `read`, if its size is known. */
export type PickedFile = {
  size: number;
  read(position: number, length: number): Promise<Uint8Array>;
  /** Never rejects. */
  release(): Promise<void>;
};

export type OutgoingFile = {
  append(text: string): Promise<void>;
  /** False if the user closed the share sheet without choosing. */
  share(): Promise<boolean>;
  /** Never rejects. */
  discard(): Promise<void>;
};

/** Files that enter or leave the app, in pieces, since they may be too large for memory. */
export type Transfer = {
  /** Undefined if the user cancels. */
  pick(): Promise<PickedFile | undefined>;
  create(name: string): Promise<OutgoingFile>;
};

/** `text` is absent when the body is not UTF-8, or the status is not a success. */
export type Downloaded = {status: number; bytes: number; text?: string};

/** Rejects when the transfer breaks off or is aborted, and leaves nothing behind either way. */
export type Download = (
  url: string,
  signal: AbortSignal,
  onProgress: (bytesDone: number) => void,
) => Promise<Downloaded>;

/** A GET, or with `json` a POST. Rejects when it breaks off or is aborted. */
export type Request = (
  url: string,
  json: string | undefined,
  signal: AbortSignal,
  onProgress: (bytesDone: number) => void,
) => Promise<{status: number; text: string}>;

/** Both tell `onProgress` the size of a body before they resolve with it. */
export type Http = {request: Request; download: Download};

export type Network = {name: string; secured: boolean};

/** Its errors are in words for the user. */
export type Wifi = {
  /** The most that the platform lets an app do: list networks, join one by name, or neither. */
  ability: 'scan' | 'join' | 'none';
  /** As much as can be told without asking for a permission. */
  current(): Promise<{name?: string; gateway?: string}>;
  /** The strongest first. */
  scan(): Promise<Network[]>;
  join(name: string, password: string): Promise<void>;
  /** Keeps requests on Wi-Fi, even without internet, until `signal` is aborted. */
  holdRoute(signal: AbortSignal): Promise<void>;
};

export type BrowserState = {
  /** Whether the app opens without its server. Plain HTTP, other than localhost, is `unsupported`. */
  offline: 'unsupported' | 'preparing' | 'ready' | 'failed';
  /** A newer version is downloaded, and waits to be started. */
  hasUpdate: boolean;
  /** Whether the browser has agreed not to clear the stored data when it runs short of space. */
  persistence: 'unsupported' | 'unasked' | 'refused' | 'granted';
};

/** What the app needs only where it runs as a web page. */
export type Browser = {
  state: StoreApi<BrowserState>;
  /** A page that came over HTTPS may not contact an instrument, which speaks plain HTTP. */
  isOnHttps: boolean;
  /** Never rejects: the answer shows in `state`. */
  askToPersist(): Promise<void>;
  hasOtherTabs(): Promise<boolean>;
  /** Starts the newer version, which reloads the page. */
  startUpdate(): void;
};

/** Everything that the app needs from the device. */
export type Device = {
  store: KeyValueStore;
  tabs: Tabs;
  sharing: Sharing;
  readFonts(): Promise<Fonts>;
  files: Files;
  download: Download;
  request: Request;
  transfer: Transfer;
  wifi: Wifi;
  /** Absent on a phone. */
  browser?: Browser;
  /** Keeps the screen on until the function given back is called. */
  keepAwake(): () => void;
  vibrate(): void;
  /** Calls back whenever the app returns to the foreground. */
  onForeground(then: () => void): void;
};
