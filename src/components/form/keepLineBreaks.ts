import type {TextInputInstance} from 'react-native';

/** `offer` is shown what is about to go in, and says whether it took it. Gives the way to stop. */
export type KeepLineBreaks = (
  input: TextInputInstance,
  offer: (text: string) => boolean,
) => (() => void) | undefined;

/** A phone's input hands over pasted text only after the system has dealt with it. */
export const keepLineBreaks: KeepLineBreaks = () => undefined;
