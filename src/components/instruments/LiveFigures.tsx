import type {ReactElement} from 'react';
import type {InstrumentStatus} from '../../services/instruments/values';
import {isIsokinetic, ISOKINETIC_PCT, ratioDecimals} from '../../services/sampling';
import {duration} from '../../services/text/dates';
import {figure, mm} from '../../services/text/numbers';
import {counted} from '../../services/text/words';
import {Figure, FigureGrid} from '../base/Figure';

type Props = {status: InstrumentStatus; isokinetic: boolean; stale: boolean};

export function LiveFigures({status, isokinetic, stale}: Props): ReactElement {
  const {elapsedS, flowLmin, isoRatioPct, tempsC, batteryPct, plan} = status;
  const tone = stale ? 'muted' : 'text';
  const isOff = isoRatioPct !== undefined && !isIsokinetic(isoRatioPct);
  const ratio =
    isoRatioPct === undefined ? '–' : `${figure(isoRatioPct, ratioDecimals(isoRatioPct))} %`;
  return (
    <FigureGrid>
      <Figure tone={tone} label="Elapsed" testID="elapsed" value={duration(elapsedS)} />
      <Figure tone={tone} label="Actual flow" value={`${figure(flowLmin, 2)} L/min`} />
      {isokinetic && (
        <Figure
          tone={isOff && !stale ? 'fail' : tone}
          label="Isokinetic ratio"
          value={
            isOff ? `${ratio}, too ${isoRatioPct < ISOKINETIC_PCT.least ? 'low' : 'high'}` : ratio
          }
        />
      )}
      <Figure tone={tone} label="Battery" value={`${batteryPct} %`} />
      {tempsC.map((tempC, position) => (
        <Figure
          key={position}
          tone={tone}
          label={`Temperature ${position + 1}`}
          value={`${figure(tempC, 1)} °C`}
        />
      ))}
      {isokinetic && (
        <Figure
          tone={tone}
          label="Nozzle and plan"
          value={plan ? `${mm(plan.nozzleMm)}, ${counted(plan.pointCount, 'point')}` : 'None sent'}
        />
      )}
    </FigureGrid>
  );
}
