import type {ReactElement} from 'react';
import {Button} from '../../../components/base/Button';
import {FigureGrid} from '../../../components/base/Figure';
import {Panel} from '../../../components/base/Panel';
import {Text} from '../../../components/base/Text';
import {useUnitOnShow} from '../../../components/form/UnitSwitch';
import {Countdown} from '../../../components/runs/Countdown';
import {FlowToSet} from '../../../components/runs/FlowToSet';
import {PointPlace} from '../../../components/runs/PointPlace';
import {RatioAdvice} from '../../../components/runs/RatioAdvice';
import {QUANTITIES} from '../../../services/input/quantities';
import {convert, type UnitId} from '../../../services/input/units';
import {timerAt} from '../../../services/runs/countdown';
import {cellId, fallbackOf, type PointField} from '../../../services/runs/entries';
import {guidanceAt} from '../../../services/runs/guidance';
import {figure} from '../../../services/text/numbers';
import {EntryField} from './EntryField';
import type {RunForm} from './WithKeeper';

type Props = RunForm & {position: number};

const NEXT: Partial<Record<PointField, PointField>> = {
  deltaPPa: 'meterL',
  pointTempC: 'meterTempC',
  meterTempC: 'meterHPa',
  meterHPa: 'minutes',
};

function PointEntry({
  run,
  reading,
  edit,
  position,
  field,
  hint = '',
}: Props & {field: PointField; hint?: string}): ReactElement {
  const next = NEXT[field];
  return (
    <EntryField
      {...{field, position, hint, edit}}
      text={run.entries.points[position]?.[field]}
      problem={reading.problems.get(cellId({field, position}))}
      fallback={fallbackOf(reading.values, field)}
      next={next && cellId({field: next, position})}
    />
  );
}

/** To a tenth of a litre, in the unit that the meter is read in. */
function describeAim(aimL: number, unit: UnitId): string {
  return `Aim for ${figure(convert(aimL, 'L', unit), unit === 'L' ? 1 : 4)} ${unit}`;
}

/** One point, in the order of the work: place the probe, read Δp, set the flow, wait, read the meter. */
export function PointStep({onEndEarly, ...point}: Props & {onEndEarly: () => void}): ReactElement {
  const meterUnit = useUnitOnShow(QUANTITIES.meterL);
  const {run, reading, edit, position} = point;
  const {section, plan, timers} = run;
  const {flowToSet, aimL, lastPoint, runningPct} = guidanceAt(run, reading, position);
  const minutes = reading.figures?.planned[position]?.minutes;
  const aim = aimL === undefined ? 'At the point’s end' : describeAim(aimL, meterUnit);
  return (
    <>
      <Panel>
        <PointPlace {...{section, plan, position}} />
        <FlowToSet lmin={flowToSet?.lmin} isFromTraverse={flowToSet?.isFromTraverse} />
        <PointEntry {...point} field="deltaPPa" />
        {minutes !== undefined && (
          <Countdown
            timer={timerAt(timers, position)}
            minutes={minutes}
            onStart={() => edit({type: 'startTimer', position, atMs: Date.now()})}
            onPause={() => edit({type: 'pauseTimer', atMs: Date.now()})}
            onReset={() => edit({type: 'resetTimer', position})}
          />
        )}
        <PointEntry {...point} field="meterL" hint={aim} />
        <FigureGrid>
          <RatioAdvice
            testID="point-ratio"
            label={lastPoint ? `Ratio at point ${lastPoint.number}` : 'Last point’s ratio'}
            ratioPct={lastPoint?.ratioPct}
          />
          <RatioAdvice testID="running-ratio" label="Run so far" ratioPct={runningPct} />
        </FigureGrid>
      </Panel>
      <Panel title="At this point only">
        <Text face="small" tone="muted">
          A blank takes the run’s value, shown in grey.
        </Text>
        <PointEntry {...point} field="pointTempC" />
        <PointEntry {...point} field="meterTempC" />
        <PointEntry {...point} field="meterHPa" />
        <PointEntry {...point} field="minutes" />
        {position < plan.points.length - 1 && (
          <Button kind="quiet" icon="stop" label="Finish early" onPress={onEndEarly} />
        )}
      </Panel>
    </>
  );
}
