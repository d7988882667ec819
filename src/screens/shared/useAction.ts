import {useState} from 'react';
import {messageOf} from '../../services/text/words';

type Action = {
  busy: boolean;
  failure?: string;
  run: (failurePrefix: string, job: () => Promise<unknown>) => void;
};

/** Runs a job, and keeps its failure as a message for the screen to show. */
export function useAction(): Action {
  const [state, setState] = useState<Omit<Action, 'run'>>({busy: false});
  const run: Action['run'] = (failurePrefix, job) => {
    setState({busy: true});
    job().then(
      () => setState({busy: false}),
      error => setState({busy: false, failure: `${failurePrefix} ${messageOf(error)}`}),
    );
  };
  return {...state, run};
}
