import type {ReactElement} from 'react';
import {Panel} from '../../../components/base/Panel';
import {Text} from '../../../components/base/Text';
import {FindingRow} from '../../../components/check/FindingRow';
import {VelocityProfile} from '../../../components/diagram/VelocityProfile';
import {NumberField} from '../../../components/form/NumberField';
import {Segments} from '../../../components/form/Segments';
import {sameTraverseGrid, traverseOn} from '../../../services/calculation/traverse';
import {readingField} from '../../../services/editor/readingFields';
import {isFlowRule} from '../../../services/en15259';
import {EarlierReadings} from './EarlierReadings';
import {GasFields} from './GasFields';
import {PitotPicker} from './PitotPicker';
import {ReadingNoticesPanel} from './ReadingNotices';
import {Readings} from './Readings';
import type {DraftProps} from './useDraft';
import {usePlan} from './usePlan';

const REVERSE = [
  {value: 'undefined', label: 'Not checked'},
  {value: 'false', label: 'None'},
  {value: 'true', label: 'Seen'},
];

/** The profile and the flow check come after the rows, so that their growing never moves the field being typed in. */
export function TraverseStep({
  draft,
  state,
  dispatch,
  onAddPitot,
}: DraftProps & {onAddPitot: (id: string) => void}): ReactElement {
  const {grid, section, plan, places} = usePlan(draft);
  const {problems, conditions, velocities, assessment} = state;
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
        <GasFields
          nextAfterLast={firstReading ?? 'swirlDeg'}
          texts={draft.conditions}
          values={conditions}
          problems={problems}
          dispatch={dispatch}
        />
      </Panel>
      <Panel title="Flow readings">
        {grid ? (
          <Readings
            {...{grid, places, problems, velocities, dispatch}}
            hasMarks={section?.portLengthMm !== undefined}
            gasTempC={conditions.tempC}
            rows={traverseOn(draft.traverses, grid)?.rows}
          />
        ) : (
          <Text tone="muted">Enter the duct under Section, and each point gets a field here.</Text>
        )}
        {section && plan && velocities.size > 0 && (
          <VelocityProfile {...{section, plan, velocities}} />
        )}
        {grid && velocities.size === 0 && (
          <Text face="small" tone="muted">
            Velocities and their profile appear once the pitot, the gas and a Δp are given.
          </Text>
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
