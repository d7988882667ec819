import type {ReactElement} from 'react';
import {NumberField} from '../../../components/form/NumberField';
import {molarMassOf} from '../../../services/calculation/gas';
import type {Conditions} from '../../../services/calculation/inputs';
import type {Draft} from '../../../services/editor/draft';
import type {Problems} from '../../../services/input/form';
import {GAS_FIELDS} from '../../../services/input/quantities';
import {ConditionInputs} from './ConditionInputs';
import type {Dispatch} from './useDraft';

const MOLAR_MASS_AT = GAS_FIELDS.indexOf('molarMass');
const BEFORE = GAS_FIELDS.slice(0, MOLAR_MASS_AT);
const AFTER = GAS_FIELDS.slice(MOLAR_MASS_AT + 1);

const SOURCE_HINTS = {
  air: 'Air assumed',
  typed: 'Or give both O₂ and CO₂',
  analysis: 'From O₂ and CO₂',
};

type Props = {
  texts: Draft['conditions'];
  values: Conditions;
  problems: Problems;
  nextAfterLast: string;
  dispatch: Dispatch;
};

/** While O₂ and CO₂ give the molar mass, its field shows that, and the typed one waits unseen. */
export function GasFields({texts, values, problems, nextAfterLast, dispatch}: Props): ReactElement {
  const {molarMass, source} = molarMassOf(values);
  const derived = source === 'analysis' ? molarMass?.toFixed(2) : undefined;
  const inputs = {conditions: texts, problems, dispatch};
  return (
    <>
      <ConditionInputs
        {...inputs}
        fields={BEFORE}
        nextAfterLast={derived ? AFTER[0] : 'molarMass'}
      />
      <NumberField
        field="molarMass"
        hint={SOURCE_HINTS[source]}
        value={derived ?? texts.molarMass}
        readOnly={derived !== undefined}
        problem={problems.get('molarMass')}
        next={AFTER[0]}
        onChange={text => dispatch({type: 'typeCondition', field: 'molarMass', text})}
      />
      <ConditionInputs {...inputs} fields={AFTER} nextAfterLast={nextAfterLast} />
    </>
  );
}
