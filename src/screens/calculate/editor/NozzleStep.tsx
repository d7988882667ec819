import type {ReactElement} from 'react';
import {Button} from '../../../components/base/Button';
import {Panel} from '../../../components/base/Panel';
import {Text} from '../../../components/base/Text';
import {PointFlows} from '../../../components/check/PointFlows';
import {ResultFigures} from '../../../components/check/ResultFigures';
import {Segments} from '../../../components/form/Segments';
import {BASIS_WORDS} from '../../../services/calculation/figures';
import {basisSchema} from '../../../services/calculation/inputs';
import {METER_FIELDS, TARGET_FIELDS} from '../../../services/input/quantities';
import {capitalised} from '../../../services/text/words';
import {ConditionInputs} from './ConditionInputs';
import {NozzlePicker} from './NozzlePicker';
import type {DraftProps} from './useDraft';

const BASES = basisSchema.options.map(value => ({value, label: capitalised(BASIS_WORDS[value])}));

/** The target flow, and the figures that follow from all three steps. */
export function NozzleStep({
  draft: {basis, nozzle, conditions},
  state: {results, problems},
  dispatch,
  onAddNozzle,
}: DraftProps & {onAddNozzle: () => void}): ReactElement {
  const inputs = {conditions, problems, dispatch};
  const meterFields = basis === 'meter-dry' ? METER_FIELDS : [];
  return (
    <>
      <Panel>
        <ConditionInputs {...inputs} fields={TARGET_FIELDS} nextAfterLast={meterFields[0]} />
        <Segments
          stacked
          label="The target flow is"
          value={basis}
          options={BASES}
          onChange={next => dispatch({type: 'set', values: {basis: next}})}
        />
        <ConditionInputs {...inputs} fields={meterFields} />
        {results?.sizing?.kind === 'sized' && (
          <NozzlePicker held={nozzle} sized={results.sizing} dispatch={dispatch} />
        )}
        <Button kind="quiet" icon="add" label="Add a nozzle" onPress={onAddNozzle} />
      </Panel>
      <Panel title="Figures">
        {results ? (
          <ResultFigures results={results} />
        ) : (
          <Text tone="muted">The figures appear once the entries are complete and valid.</Text>
        )}
      </Panel>
      {results && <PointFlows results={results} />}
    </>
  );
}
