import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Page} from '../../../components/base/Page';
import {Panel} from '../../../components/base/Panel';
import type {RunEdit} from '../../../services/runs/edits';
import type {RunReading} from '../../../services/runs/readRun';
import type {Run} from '../../../services/runs/run';
import type {RunKeeper} from '../../../services/runs/keeper';
import {MissingRecord} from '../../shared/MissingRecord';
import {useServices} from '../../shared/services';

/** What each part of a run's form is given. */
export type RunForm = {run: Run; reading: RunReading; edit: (edit: RunEdit) => void};

type Props = {id: string; children: (keeper: RunKeeper, run: Run) => ReactElement};

/** Gives a screen a run to enter, or shows why there is none. */
export function WithKeeper({id, children}: Props): ReactElement | undefined {
  const keeper = useServices().runKeepers.open(id);
  const {run, missing} = useStore(keeper.state);
  if (run) return children(keeper, run);
  return (
    missing && (
      <Page>
        <Panel>
          <MissingRecord noun="run" reading={missing} />
        </Panel>
      </Page>
    )
  );
}
