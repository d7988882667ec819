import {useState} from 'react';
import {messageOf} from '../../services/text/words';

type Action = {
  busy: boolean;
  failure?: string;
  run: (lead: string, job: () => Promise<unknown>) => void;
};

/** Runs a job and keeps its failure, after the words `lead`, for the screen to show. */
export function useAction(): Action {
  const [state, setState] = useState<Omit<Action, 'run'>>({busy: false});
  const run: Action['run'] = (lead, job) => {
    setState({busy: true});
    job().then(
      () => setState({busy: false}),
      error => setState({busy: false, failure: `${lead} ${messageOf(error)}`}),
    );
  };
  return {...state, run};
}
