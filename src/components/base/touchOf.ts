import type {GestureResponderEvent} from 'react-native';
import type {Touch} from './doubleTap';

/** A press by keyboard or screen reader has no touch. The time is the event's own, so a busy app does not shift it. */
export function touchOf(event: GestureResponderEvent | undefined): Touch | undefined {
  const {pageX, pageY, timestamp} = event?.nativeEvent ?? {};
  if (pageX === undefined || pageY === undefined || timestamp === undefined) return undefined;
  return {pageX, pageY, atMs: timestamp};
}
