import type {ReactElement} from 'react';
import type {Calculation} from '../../services/calculation/calculation';
import {useServices} from './services';
import {useRecord} from './useRecord';

type Props = {id: string; children: (calculation: Calculation) => ReactElement};

/** Gives a screen a whole calculation, kept up to date, or shows why there is none. */
export function WithCalculation({id, children}: Props): ReactElement | undefined {
  const calculation = useRecord(useServices().database.calculations, id);
  return calculation && children(calculation);
}
