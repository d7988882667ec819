import type {ReactElement, ReactNode, Ref} from 'react';
import type {ViewInstance} from 'react-native';
import {Panel} from '../../../components/base/Panel';
import {Text} from '../../../components/base/Text';
import {fieldAfter} from '../../../services/input/quantities';
import {copiedValuesOf, gasAndPitotOf} from '../../../services/runs/copiedValues';
import {
  AFTER_FIELDS,
  BEFORE_FIELDS,
  COPIED_FIELDS,
  WEIGHT_FIELDS,
  type WholeRunField,
} from '../../../services/runs/entries';
import {flowToSetAt} from '../../../services/runs/guidance';
import {suggestedMinutes} from '../../../services/runs/newRun';
import {figure} from '../../../services/text/numbers';
import {EntryField} from './EntryField';
import {RunNozzlePicker} from './RunNozzlePicker';
import type {RunForm} from './WithKeeper';

type FieldsProps = RunForm & {
  fields: readonly WholeRunField[];
  hints: Partial<Record<WholeRunField, string>>;
  fallbacks: Partial<Record<WholeRunField, number>>;
};

function Fields({fields, hints, fallbacks, run, reading, edit}: FieldsProps): ReactNode {
  return fields.map(field => (
    <EntryField
      key={field}
      {...{field, edit}}
      text={run.entries.whole[field]}
      problem={reading.problems.get(field)}
      hint={hints[field]}
      fallback={fallbacks[field]}
      next={fieldAfter(fields, field)}
    />
  ));
}

/** Tells whether the pump can do what this nozzle asks, before the probe goes in. */
function FlowRange({run, reading}: RunForm): ReactElement | undefined {
  const flows = run.plan.points.flatMap(
    (_, position) => flowToSetAt(run, reading, position)?.lmin ?? [],
  );
  if (flows.length === 0) return undefined;
  const range = new Set([Math.min(...flows), Math.max(...flows)].map(lmin => figure(lmin, 1)));
  return (
    <Text face="smallStrong">{`Flow to set with this nozzle: ${[...range].join(' to ')} L/min`}</Text>
  );
}

export function BeforePanel(form: RunForm): ReactElement {
  const {run, reading, edit} = form;
  const count = run.plan.points.length;
  const hints = {
    minutesPerPoint: `Suggested: ${figure(suggestedMinutes(count))}`,
    meterTempC: 'Unless a point has its own',
    meterHPa: 'Against the air',
    tempC: 'Unless a point has its own',
  };
  return (
    <Panel title="Before">
      <RunNozzlePicker picked={run.nozzle} diameterMm={reading.values.whole.nozzleMm} edit={edit} />
      <Fields {...form} fields={BEFORE_FIELDS} hints={hints} fallbacks={{meterHPa: 0}} />
      {run.position === undefined && <FlowRange {...form} />}
    </Panel>
  );
}

export function AfterPanel({children, ...form}: RunForm & {children?: ReactNode}): ReactElement {
  const {sampledCount, values} = form.reading;
  const hints = {meterEndL: sampledCount > 0 ? `At the end of point ${sampledCount}` : undefined};
  const fallbacks = {meterEndL: values.points[sampledCount - 1]?.meterL};
  return (
    <Panel title="After">
      <Fields {...form} fields={AFTER_FIELDS} {...{hints, fallbacks}} />
      {children}
    </Panel>
  );
}

export function WeightsPanel({ref, ...form}: RunForm & {ref: Ref<ViewInstance>}): ReactElement {
  const {o2Pct} = gasAndPitotOf(form.run, form.reading.values.whole);
  const hints = {
    waterG: 'Replaces the assumed moisture',
    measuredO2Pct:
      o2Pct === undefined ? 'Dry. A reference needs it' : 'Dry. A blank takes the calculation’s',
  };
  return (
    <Panel ref={ref} title="Weights and O₂">
      <Text face="small" tone="muted">
        All optional. They can be added days later.
      </Text>
      <Fields {...form} fields={WEIGHT_FIELDS} hints={hints} fallbacks={{measuredO2Pct: o2Pct}} />
    </Panel>
  );
}

const COPIED_HINTS = {
  o2Pct: '',
  co2Pct: '',
  molarMass: 'If typed, it counts instead of O₂ and CO₂',
};

export function CopiedPanel(form: RunForm): ReactElement {
  return (
    <Panel title="From the calculation">
      <Text face="small" tone="muted">
        Copied when the run began, and shown in grey. Type over one that was wrong. That changes
        only this run.
      </Text>
      <Fields
        {...form}
        fields={COPIED_FIELDS}
        hints={COPIED_HINTS}
        fallbacks={copiedValuesOf(form.run, form.reading.values.whole)}
      />
    </Panel>
  );
}
