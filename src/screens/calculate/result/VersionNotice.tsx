import type {ReactElement} from 'react';
import {
  differencesToday,
  recordOf,
  type Calculation,
} from '../../../services/calculation/calculation';
import {DifferenceNotice} from '../../shared/DifferenceNotice';
import {useServices} from '../../shared/services';

export function VersionNotice({calculation}: {calculation: Calculation}): ReactElement {
  const {calculations} = useServices().database;
  return (
    <DifferenceNotice
      differences={differencesToday(calculation)}
      savedVersion={calculation.outcome.version}
      onRecalculate={signature =>
        calculations.replace(calculation.id, stored => recordOf(stored, signature, stored))
      }
    />
  );
}
