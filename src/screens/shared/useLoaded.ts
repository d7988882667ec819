import {useEffect, useState} from 'react';
import {messageOf} from '../../services/text/words';

type Question<T> = (signal: AbortSignal) => Promise<T>;
type Answer<T> = {value?: T; failure?: string};

/**
 * Asks while the screen is shown, and again when `ask` or `trigger` changes. The last value stays until there is a
 * new one, and a failure goes with its question. With neither a value nor a failure, the answer is on its way.
 */
export function useLoaded<T>(
  ask: Question<T> | undefined,
  trigger?: unknown,
): Answer<T> & {askAgain: () => void} {
  const [answer, setAnswer] = useState<Answer<T>>({});
  const [round, setRound] = useState(0);
  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    ask?.(signal).then(
      value => signal.aborted || setAnswer({value}),
      error => signal.aborted || setAnswer(({value}) => ({value, failure: messageOf(error)})),
    );
    return () => {
      controller.abort();
      setAnswer(last => (last.failure === undefined ? last : {value: last.value}));
    };
  }, [ask, trigger, round]);
  const askAgain = (): void => setRound(last => last + 1);
  return {...answer, askAgain};
}
