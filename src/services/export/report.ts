import {modelOf} from '../instruments/models';
import type {Identity} from '../instruments/messages';
import {describeOrigin, type PlanOrigin} from '../instruments/planOrigin';
import type {StoredPoint, StoredReport} from '../reports/file';
import {titleOf} from '../reports/report';
import {columnsOf, samplingTimeS, SIMULATED_NOTE, type Column} from '../reports/sheet';
import {checksOf, gapsOf, pointVerdict, verify} from '../reports/verification';
import {describeGap, VERDICT_WORDS} from '../runs/verdictWords';
import {dateTime} from '../text/dates';
import {columnTitle, type Cell, type Part} from './document';
import {importedRows, verdictParts} from './parts';

function cellOf({of, decimals, derived}: Column, point: StoredPoint): Cell {
  const value = of(point);
  if (value === undefined) return '–';
  return derived ? Number(value.toFixed(decimals?.(value))) : value;
}

function originRows(origin: PlanOrigin | undefined): Cell[][] {
  if (!origin) return [];
  const {name, note} = describeOrigin(origin);
  return [
    ['Plan from calculation', name, ...(note ? [note] : [])],
    ...(origin.state === 'unknown' ? [] : [['Calculation’s record', origin.calculationId]]),
  ];
}

export function reportParts(
  instrument: Identity,
  content: StoredReport,
  origin?: PlanOrigin,
  importedAt?: string,
): Part[] {
  const {name, isokinetic, preliminary} = modelOf(instrument);
  const columns = columnsOf(instrument);
  return [
    {
      title: instrument.simulated ? 'Simulated report' : 'Report',
      rows: [
        ...(instrument.simulated ? [[SIMULATED_NOTE]] : []),
        ['Title', titleOf(content)],
        ['Report number', content.remoteId],
        ['Instrument', name, ...(preliminary ? ['Preliminary support'] : [])],
        ['Serial', instrument.serial],
        ['Firmware', instrument.firmware],
        ['Started', dateTime(content.startedAt), content.startedAt],
        ['Ended', dateTime(content.endedAt), content.endedAt],
        ['Sampling time', samplingTimeS(content), 's'],
        ...(content.nozzleMm === undefined ? [] : [['Nozzle', content.nozzleMm, 'mm']]),
        ...originRows(origin),
        ...importedRows(importedAt),
        ...(isokinetic ? [] : gapsOf(content).map(gap => [describeGap(gap)])),
      ],
    },
    ...(isokinetic ? verdictParts(verify(content), checksOf(content)) : []),
    {
      title: 'Points',
      rows: [
        [...columns.map(columnTitle), ...(isokinetic ? ['Result'] : [])],
        ...content.points.map(point => [
          ...columns.map(column => cellOf(column, point)),
          ...(isokinetic ? [VERDICT_WORDS[pointVerdict(point)]] : []),
        ]),
      ],
    },
  ];
}
