import type {TextInputInstance} from 'react-native';

/** A phone's input hands over pasted text only after the system has dealt with it. */
export const keepLineBreaks: (input: TextInputInstance) => void = () => undefined;
