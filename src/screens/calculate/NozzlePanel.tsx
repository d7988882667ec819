import type {ReactElement} from 'react';
import {Failure} from '../../components/base/Notice';
import {Panel} from '../../components/base/Panel';
import {steady} from '../../components/base/steady';
import {ResultFigures} from '../../components/check/ResultFigures';
import {Segments} from '../../components/form/Segments';
import {Select} from '../../components/form/Select';
import {basisSchema, type FlowBasis, type NozzleCopy} from '../../services/records/calculation';
import {BASIS_WORDS} from '../../services/records/figures';
import {describeNozzle} from '../../services/records/library';
import {copyOfNozzle, pickedNozzle, type Results} from '../../services/records/results';
import {capitalised} from '../../services/text/words';
import {useServices} from '../shared/services';
import {useAction} from '../shared/useAction';
import {useRecords} from '../shared/useRecord';
import {ConditionInput, type ConditionProps} from './ConditionInput';
import {NONE, useLibraryOptions} from './useLibraryOptions';

const BASES = basisSchema.options.map(value => ({value, label: capitalised(BASIS_WORDS[value])}));

type Props = ConditionProps & {basis?: FlowBasis; nozzle?: NozzleCopy; results?: Results};

/** The target flow, and the results that follow from everything above. */
export const NozzlePanel = steady(function NozzlePanel({
  basis,
  nozzle,
  results,
  ...inputs
}: Props): ReactElement {
  const {nozzles, preferences} = useServices().database;
  const picked = pickedNozzle({nozzle});
  const choice = useLibraryOptions(
    useRecords(nozzles),
    describeNozzle,
    'Nearest to the ideal',
    picked && {...picked, name: describeNozzle(picked)},
  );
  const remembering = useAction();
  const pick = (id: string): void => {
    const found = nozzles.find(id);
    if (found || id === NONE) inputs.edit(old => ({...old, nozzle: found && copyOfNozzle(found)}));
  };
  const setBasis = (next: FlowBasis): void => {
    inputs.edit(old => ({...old, basis: next}));
    remembering.run('This basis will not be remembered.', () =>
      preferences.save({id: 'preferences', basis: next}),
    );
  };
  return (
    <Panel title="Nozzle">
      <ConditionInput {...inputs} field="targetFlowLmin" />
      <Segments
        stacked
        label="The target flow is"
        value={basis}
        options={BASES}
        onChange={setBasis}
      />
      <Failure text={remembering.failure} />
      {basis === 'meter-dry' && (
        <ConditionInput {...inputs} field="meterTempC" hint="At the barometric pressure" />
      )}
      {results?.sizing?.kind === 'sized' && <Select label="Nozzle" {...choice} onChange={pick} />}
      {results && <ResultFigures results={results} />}
    </Panel>
  );
});
