import type {Touch} from './doubleTap';

type PressEvent = {timeStamp: number; nativeEvent: Partial<MouseEvent>};

/** A press by keyboard or screen reader has no position, or is a click whose count is 0. */
export function touchOf({timeStamp, nativeEvent}: PressEvent): Touch | undefined {
  const {pageX, pageY, type, detail} = nativeEvent;
  if (pageX === undefined || pageY === undefined) return undefined;
  return type === 'click' && detail === 0 ? undefined : {pageX, pageY, atMs: timeStamp};
}
