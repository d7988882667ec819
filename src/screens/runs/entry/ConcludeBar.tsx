import {useState, type ReactElement} from 'react';
import {Dialog} from '../../../components/base/Dialog';
import {SaveBar} from '../../../components/form/SaveBar';
import type {CellProblem} from '../../../services/runs/readEntries';
import {judgementOf, type RunReading} from '../../../services/runs/readRun';
import {isFinished, type Run} from '../../../services/runs/run';
import type {RunKeeper} from '../../../services/runs/keeper';
import {describeGap} from '../../../services/runs/verdictWords';
import {useServices} from '../../shared/services';
import {useAction} from '../../shared/useAction';
import {runSignature} from './signature';

type Props = {
  keeper: RunKeeper;
  run: Run;
  reading: RunReading;
  onShowProblem: (problem: CellProblem) => void;
  onConcluded?: () => void;
};

/** Finishes a run, or ends a sitting of changes to a finished one. */
export function ConcludeBar({
  keeper,
  run,
  reading,
  onShowProblem,
  onConcluded,
}: Props): ReactElement {
  const {database} = useServices();
  const action = useAction();
  const [lacking, setLacking] = useState<string>();
  const [problem] = reading.problems.values();
  const wasFinished = isFinished(run);
  const conclude = (): void => {
    setLacking(undefined);
    action.run(wasFinished ? 'Not saved.' : 'Not finished.', async () => {
      const stored = await keeper.conclude(runSignature(database, keeper));
      // Otherwise another tab has typed something that needs mending, which is now on show.
      if (isFinished(stored) && !stored.hasUnappliedEntries) onConcluded?.();
    });
  };
  const askOrConclude = (): void => {
    const gaps = !wasFinished && reading.figures ? judgementOf(reading.figures).gaps : [];
    if (gaps.length > 0) setLacking(gaps.map(describeGap).join(' '));
    else conclude();
  };
  return (
    <>
      <SaveBar
        label={wasFinished ? 'Save' : 'Finish run'}
        problem={problem}
        busy={action.busy}
        failure={action.failure}
        onSave={askOrConclude}
        onShowProblem={() => problem && onShowProblem(problem)}
      />
      {lacking && (
        <Dialog
          title="Finish an incomplete run?"
          text={`${lacking} It cannot pass like this. You can add what is missing later, and the history will show it.`}
          actions={[{kind: 'primary', label: 'Finish anyway', onPress: conclude}]}
          onClose={() => setLacking(undefined)}
        />
      )}
    </>
  );
}
