import type {ReactElement} from 'react';
import type {InstrumentStatus} from '../../services/instruments/messages';
import {isIsokinetic, ISOKINETIC_PCT, ratioDecimals} from '../../services/sampling';
import {duration} from '../../services/text/dates';
import {figure, mm} from '../../services/text/numbers';
import {counted} from '../../services/text/words';
import {Figure, FigureGrid} from '../base/Figure';

type Props = {status: InstrumentStatus; isokinetic: boolean; stale: boolean};

/** A dash stands for a value that is absent or could not be read. */
function orDash<T>(value: T | null, describe: (value: T) => string): string {
  return value === null ? '–' : describe(value);
}

function describeRatio(pct: number): string {
  const ratio = `${figure(pct, ratioDecimals(pct))} %`;
  return isIsokinetic(pct) ? ratio : `${ratio}, too ${pct < ISOKINETIC_PCT.least ? 'low' : 'high'}`;
}

function describePlan(plan: NonNullable<InstrumentStatus['plan']> | undefined): string {
  return plan ? `${mm(plan.nozzleMm)}, ${counted(plan.pointCount, 'point')}` : 'None sent';
}

export function LiveFigures({status, isokinetic, stale}: Props): ReactElement {
  const {elapsedS, flowLmin, isoRatioPct = null, tempsC, batteryPct, plan} = status;
  const tone = stale ? 'muted' : 'text';
  const isOff = isoRatioPct !== null && !isIsokinetic(isoRatioPct);
  return (
    <FigureGrid>
      <Figure tone={tone} label="Elapsed" testID="elapsed" value={orDash(elapsedS, duration)} />
      <Figure
        tone={tone}
        label="Actual flow"
        value={orDash(flowLmin, flow => `${figure(flow, 2)} L/min`)}
      />
      {isokinetic && (
        <Figure
          tone={isOff && !stale ? 'fail' : tone}
          label="Isokinetic ratio"
          value={orDash(isoRatioPct, describeRatio)}
        />
      )}
      <Figure tone={tone} label="Battery" value={orDash(batteryPct, pct => `${pct} %`)} />
      {tempsC.map((tempC, position) => (
        <Figure
          key={position}
          tone={tone}
          label={`Temperature ${position + 1}`}
          value={orDash(tempC, celsius => `${figure(celsius, 1)} °C`)}
        />
      ))}
      {isokinetic && (
        <Figure tone={tone} label="Nozzle and plan" value={orDash(plan, describePlan)} />
      )}
    </FigureGrid>
  );
}
