import {useCallback, type ReactElement} from 'react';
import {Button} from '../../components/base/Button';
import {Failure} from '../../components/base/Notice';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import {ResultFigures} from '../../components/check/ResultFigures';
import {NumberField} from '../../components/form/NumberField';
import {Segments} from '../../components/form/Segments';
import {Select} from '../../components/form/Select';
import {basisSchema, type ConditionField, type FlowBasis} from '../../services/records/calculation';
import {copyOfPitot} from '../../services/records/edits';
import {BASIS_WORDS} from '../../services/records/figures';
import {
  describeNozzle,
  describePitot,
  KP_FORMULA,
  type Pitot,
} from '../../services/records/library';
import {QUANTITIES} from '../../services/records/quantities';
import {copyOfNozzle, pickedNozzle} from '../../services/records/results';
import {readNumber} from '../../services/records/typedNumber';
import {figure} from '../../services/text/numbers';
import {capitalised} from '../../services/text/words';
import {useServices} from '../shared/services';
import {useRecords} from '../shared/useRecord';
import {useAction} from '../shared/useAction';
import type {DraftProps} from './useDraft';
import {NONE, useLibraryOptions} from './useLibraryOptions';

const BASES = basisSchema.options.map(value => ({value, label: capitalised(BASIS_WORDS[value])}));
const nameOf = (pitot: Pitot): string => pitot.name;

/** The pitot, the gas and the target flow, with the results that follow from them. */
export function SamplingPanels({
  draft,
  state: {problems, results},
  edit,
  onAddPitot,
}: DraftProps & {onAddPitot: () => void}): ReactElement {
  const {pitots, nozzles, preferences} = useServices().database;
  const picked = pickedNozzle(draft);
  const pitotChoice = useLibraryOptions(useRecords(pitots), nameOf, 'Not chosen', draft.pitot);
  const nozzleChoice = useLibraryOptions(
    useRecords(nozzles),
    describeNozzle,
    'Nearest to the ideal',
    picked && {...picked, name: describeNozzle(picked)},
  );
  const remembering = useAction();
  const type = useCallback(
    (id: ConditionField, text: string) =>
      edit(old => ({...old, conditions: {...old.conditions, [id]: text}})),
    [edit],
  );
  const field = (id: ConditionField, next?: ConditionField, hint?: string): ReactElement => (
    <NumberField<ConditionField>
      field={id}
      next={next}
      hint={hint}
      value={draft.conditions[id]}
      problem={problems.get(id)}
      onChange={type}
    />
  );
  const pickPitot = (id: string): void => {
    const pitot = pitots.find(id);
    if (pitot || id === NONE) edit(old => ({...old, pitot: pitot && copyOfPitot(pitot)}));
  };
  const pickNozzle = (id: string): void => {
    const nozzle = nozzles.find(id);
    if (nozzle || id === NONE) edit(old => ({...old, nozzle: nozzle && copyOfNozzle(nozzle)}));
  };
  const setBasis = (basis: FlowBasis): void => {
    edit(old => ({...old, basis}));
    remembering.run('This basis will not be remembered.', () =>
      preferences.save({id: 'preferences', basis}),
    );
  };
  const staticHPa = readNumber(draft.conditions.staticHPa, QUANTITIES.staticHPa).value;
  return (
    <>
      <Panel title="Pitot and gas">
        <Select label="Pitot" {...pitotChoice} onChange={pickPitot} />
        {draft.pitot && (
          <Text face="small" tone="muted">{`${describePitot(draft.pitot)}. ${KP_FORMULA}`}</Text>
        )}
        <Button kind="quiet" icon="add" label="Add a pitot" onPress={onAddPitot} />
        {field('tempC', 'staticHPa')}
        {field(
          'staticHPa',
          'baroHPa',
          staticHPa === undefined ? 'Against the air outside' : `${figure(staticHPa * 100)} Pa`,
        )}
        {field('baroHPa', 'molarMass')}
        {field('molarMass', 'moisturePct')}
        {field('moisturePct', 'targetFlowLmin')}
      </Panel>
      <Panel title="Nozzle">
        {field('targetFlowLmin')}
        <Segments
          stacked
          label="The target flow is"
          value={draft.basis}
          options={BASES}
          onChange={setBasis}
        />
        <Failure text={remembering.failure} />
        {draft.basis === 'meter-dry' &&
          field('meterTempC', undefined, 'At the barometric pressure')}
        {results?.sizing?.kind === 'sized' && (
          <Select label="Nozzle" {...nozzleChoice} onChange={pickNozzle} />
        )}
        {results && <ResultFigures results={results} />}
      </Panel>
    </>
  );
}
