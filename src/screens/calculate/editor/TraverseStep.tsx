import type {ReactElement} from 'react';
import {Panel} from '../../../components/base/Panel';
import {Text} from '../../../components/base/Text';
import {FindingRow} from '../../../components/check/FindingRow';
import {NumberField} from '../../../components/form/NumberField';
import {Segments} from '../../../components/form/Segments';
import {sameTraverseGrid, traverseOn} from '../../../services/calculation/traverse';
import {readingField} from '../../../services/editor/readingFields';
import {isFlowRule} from '../../../services/en15259';
import {GAS_FIELDS} from '../../../services/input/quantities';
import {ConditionInputs} from './ConditionInputs';
import {EarlierReadings} from './EarlierReadings';
import {PitotPicker} from './PitotPicker';
import {ReadingNoticesPanel} from './ReadingNotices';
import {Readings} from './Readings';
import type {DraftProps} from './useDraft';

const REVERSE = [
  {value: 'undefined', label: 'Not checked'},
  {value: 'false', label: 'None'},
  {value: 'true', label: 'Seen'},
];

/** The flow check comes last, so that its growing and shrinking never moves the field being typed in. */
export function TraverseStep({
  draft,
  state,
  dispatch,
  onAddPitot,
}: DraftProps & {onAddPitot: (id: string) => void}): ReactElement {
  const {grid, section, plan, problems, assessment} = state;
  const earlier = draft.traverses.filter(traverse => !grid || !sameTraverseGrid(traverse, grid));
  const firstReading = grid && readingField(grid, 0);
  return (
    <>
      <ReadingNoticesPanel
        key={`${firstReading} ${earlier.length}`}
        {...{draft, state, dispatch}}
      />
      <Panel title="Pitot and gas">
        <PitotPicker pitot={draft.pitot} dispatch={dispatch} onAddPitot={onAddPitot} />
        <ConditionInputs
          fields={GAS_FIELDS}
          nextAfterLast={firstReading ?? 'swirlDeg'}
          conditions={draft.conditions}
          problems={problems}
          dispatch={dispatch}
        />
      </Panel>
      <Panel title="Flow readings">
        {grid ? (
          <Readings
            {...{grid, section, plan, problems, dispatch}}
            rows={traverseOn(draft.traverses, grid)?.rows}
          />
        ) : (
          <Text tone="muted">Enter the duct under Section, and each point gets a field here.</Text>
        )}
        {earlier.map(traverse => (
          <EarlierReadings key={readingField(traverse, 0)} {...{traverse, problems, dispatch}} />
        ))}
        <NumberField
          field="swirlDeg"
          value={draft.swirlDeg}
          problem={problems.get('swirlDeg')}
          onChange={swirlDeg => dispatch({type: 'set', values: {swirlDeg}})}
        />
        <Segments
          label="Reverse flow"
          value={String(draft.reverseFlow)}
          options={REVERSE}
          onChange={value => {
            const reverseFlow = value === 'undefined' ? undefined : value === 'true';
            dispatch({type: 'set', values: {reverseFlow}});
          }}
        />
      </Panel>
      {assessment && (
        <Panel title="Flow check">
          {assessment.verdict.findings
            .filter(({rule}) => isFlowRule(rule))
            .map(finding => (
              <FindingRow key={finding.rule} finding={finding} section={assessment.section} />
            ))}
        </Panel>
      )}
    </>
  );
}
