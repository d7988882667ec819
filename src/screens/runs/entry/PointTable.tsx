import {useContext, useEffect, useState, type ReactElement} from 'react';
import {PageContext} from '../../../components/base/pageController';
import {Panel} from '../../../components/base/Panel';
import {Text} from '../../../components/base/Text';
import {CellHeading, CellRow, CellRows} from '../../../components/form/CellRow';
import {QuantityHeading} from '../../../components/form/QuantityHeading';
import {Segments} from '../../../components/form/Segments';
import {
  cellId,
  fallbackOf,
  fieldLabel,
  POINT_FIELDS,
  type PointField,
} from '../../../services/runs/entries';
import {PointRow} from './PointRow';
import type {RunForm} from './WithKeeper';

/** A phone has room for two columns at a time. Together they are in the order of `POINT_FIELDS`. */
const PAIRS = {
  readings: ['deltaPPa', 'meterL'],
  temperatures: ['pointTempC', 'meterTempC'],
  others: ['meterHPa', 'minutes'],
} as const satisfies Record<string, [PointField, PointField]>;
type Pair = keyof typeof PAIRS;

const OPTIONS = [
  {value: 'readings', label: 'Δp, meter'},
  {value: 'temperatures', label: 'Temperatures'},
  {value: 'others', label: 'Pressure, time'},
] as const;

/** Where the label is too long for its column. */
const HEADINGS: Partial<Record<PointField, string>> = {
  meterL: 'Meter',
  pointTempC: 'Gas',
  meterTempC: 'Meter',
};

function pairHolding(id: string, count: number): Pair | undefined {
  const positions = Array.from({length: count}, (_, position) => position);
  const field = POINT_FIELDS.find(each =>
    positions.some(position => cellId({field: each, position}) === id),
  );
  return OPTIONS.find(({value}) => PAIRS[value].some(each => each === field))?.value;
}

/** One row for each point. Next walks down a column, and on to the top of the following one. */
export function PointTable({run, reading, edit}: RunForm): ReactElement {
  const {section, plan, entries} = run;
  const count = plan.points.length;
  const page = useContext(PageContext);
  const [pair, setPair] = useState<Pair>('readings');
  useEffect(
    () => page?.whenAbsent(id => setPair(shown => pairHolding(id, count) ?? shown)),
    [page, count],
  );
  const {values, problems, figures} = reading;
  const [left, right] = PAIRS[pair];
  return (
    <Panel title="Points">
      <Segments label="Columns" hideLabel value={pair} options={OPTIONS} onChange={setPair} />
      {pair !== 'readings' && (
        <Text face="small" tone="muted">
          A blank takes the run’s value, shown in grey.
        </Text>
      )}
      <CellRows>
        <CellRow
          lead={<CellHeading>Point</CellHeading>}
          first={<QuantityHeading id={left} label={HEADINGS[left] ?? fieldLabel(left)} />}
          second={<QuantityHeading id={right} label={HEADINGS[right] ?? fieldLabel(right)} />}
          result={<CellHeading>Ratio, %</CellHeading>}
        />
        {entries.points.map((texts, position) => (
          <PointRow
            key={`${pair} ${position}`}
            {...{section, plan, position, texts, left, right, edit}}
            leftProblem={problems.get(cellId({field: left, position}))}
            rightProblem={problems.get(cellId({field: right, position}))}
            leftFallback={fallbackOf(values, left)}
            rightFallback={fallbackOf(values, right)}
            ratioPct={figures?.results.points[position]?.isokineticPct}
          />
        ))}
      </CellRows>
    </Panel>
  );
}
