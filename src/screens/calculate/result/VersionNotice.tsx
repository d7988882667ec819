import type {ReactElement} from 'react';
import {Button} from '../../../components/base/Button';
import {Failure, Notice} from '../../../components/base/Notice';
import {Changes} from '../../../components/record/Facts';
import {
  differencesToday,
  recordOf,
  type Calculation,
} from '../../../services/calculation/calculation';
import {APP_VERSION} from '../../../services/calculation/version';
import {useServices} from '../../shared/services';
import {useAction} from '../../shared/useAction';

/** Says where this version would work out something else. The saved figures stay until the user chooses. */
export function VersionNotice({calculation}: {calculation: Calculation}): ReactElement | null {
  const {calculations, preferences} = useServices().database;
  const {run, busy, failure} = useAction();
  const differences = differencesToday(calculation);
  if (differences.length === 0) return null;
  const recalculate = (): void => {
    const signature = {at: new Date().toISOString(), operator: preferences.items[0]?.operator};
    run('Not changed.', () =>
      calculations.replace(calculation.id, stored => recordOf(stored, signature, stored)),
    );
  };
  return (
    <Notice
      tone="caution"
      title="This version would work it out differently"
      text={`The figures shown and shared are the saved ones, from version ${calculation.outcome.version}. Version ${APP_VERSION} gives:`}
    >
      <Changes changes={differences} />
      <Button label="Use this version’s figures" disabled={busy} onPress={recalculate} />
      <Failure text={failure} />
    </Notice>
  );
}
