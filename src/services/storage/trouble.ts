import {v4 as uuid} from 'uuid';
import {byteLength, messageOf} from '../text/words';

/** Android stores a value over about 2 MB and then cannot read it back. */
export const MOST_BYTES = 1_900_000;

/** What can be wrong with a collection's stored text. */
export type Trouble = {
  /** Set while the collection must not be written: it could not be read, or a newer version wrote it. */
  locked?: 'unreadable' | 'newer';
  /** Keys that hold text which could not be opened, until the user dismisses the notice. */
  setAside: readonly string[];
};

/** The ways out of trouble, which both kinds of collection offer. */
export type Recoverable = {
  /** Plural, for messages. */
  readonly label: string;
  /** Never rejects: a failure shows in the collection's state. */
  load(): Promise<void>;
  /** Writes over a locked key, after setting aside its text if that can be read. */
  startAfresh(): Promise<void>;
  /** Ends the notice about damaged text. The text itself stays where it was put. */
  dismissSetAside(): Promise<void>;
  setAsideText(): Promise<string>;
};

export const newSetAsideKey = (collectionKey: string): string =>
  `${collectionKey}.set-aside.${uuid()}`;

export const unreadableError = (label: string, cause: unknown): Error =>
  new Error(`The saved ${label} could not be read (${messageOf(cause)}).`);

export const newerError = (label: string): Error =>
  new Error(`The saved ${label} are from a newer version of the app.`);

export function isTooLarge(text: string): boolean {
  // A UTF-16 unit is at most three bytes, which spares small writes the count.
  return text.length * 3 > MOST_BYTES && byteLength(text) > MOST_BYTES;
}
