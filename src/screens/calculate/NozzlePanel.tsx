import type {ReactElement} from 'react';
import {Button} from '../../components/base/Button';
import {Panel} from '../../components/base/Panel';
import {ResultFigures} from '../../components/check/ResultFigures';
import {Segments} from '../../components/form/Segments';
import {basisSchema, type FlowBasis, type NozzleCopy} from '../../services/calculation/inputs';
import {BASIS_WORDS} from '../../services/calculation/figures';
import {chosenNozzle, type Results} from '../../services/calculation/results';
import {capitalised} from '../../services/text/words';
import {ConditionInput, type ConditionProps} from './ConditionInput';
import {NozzlePicker} from './NozzlePicker';

const BASES = basisSchema.options.map(value => ({value, label: capitalised(BASIS_WORDS[value])}));

type Props = ConditionProps & {
  basis?: FlowBasis;
  nozzle?: NozzleCopy;
  results?: Results;
  onAddNozzle: () => void;
};

/** The target flow, and the results that follow from everything above. */
export function NozzlePanel({basis, nozzle, results, onAddNozzle, ...inputs}: Props): ReactElement {
  const {dispatch} = inputs;
  return (
    <Panel title="Nozzle">
      <ConditionInput {...inputs} field="targetFlowLmin" />
      <Segments
        stacked
        label="The target flow is"
        value={basis}
        options={BASES}
        onChange={next => dispatch({type: 'set', values: {basis: next}})}
      />
      {basis === 'meter-dry' && (
        <ConditionInput {...inputs} field="meterTempC" hint="At the barometric pressure" />
      )}
      {results?.sizing?.kind === 'sized' && (
        <NozzlePicker held={nozzle} chosen={chosenNozzle(results)} dispatch={dispatch} />
      )}
      <Button kind="quiet" icon="add" label="Add a nozzle" onPress={onAddNozzle} />
      {results && <ResultFigures results={results} />}
    </Panel>
  );
}
