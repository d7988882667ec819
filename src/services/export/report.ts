import {modelOf} from '../instruments/models';
import type {Identity} from '../instruments/messages';
import type {StoredPoint, StoredReport} from '../reports/file';
import {titleOf} from '../reports/report';
import {columnsOf, samplingTimeS, SIMULATED_NOTE, type Column} from '../reports/sheet';
import {gapsOf, pointVerdict, verify} from '../reports/verification';
import {describeGap, describeJudgement, VERDICT_WORDS} from '../runs/verdictWords';
import {ratioDecimals} from '../sampling';
import {dateTime} from '../text/dates';
import {columnTitle, type Cell, type Part} from './document';

function cellOf({of, decimals, derived}: Column, point: StoredPoint): Cell {
  const value = of(point);
  if (value === undefined) return '–';
  return derived ? Number(value.toFixed(decimals?.(value))) : value;
}

function ratioRows(label: string, pct: number | undefined): Cell[][] {
  return pct === undefined ? [] : [[label, Number(pct.toFixed(ratioDecimals(pct))), '%']];
}

function verificationRows(content: StoredReport): Cell[][] {
  const verification = verify(content);
  return [
    ['Verdict', VERDICT_WORDS[verification.verdict], describeJudgement(verification)],
    ...ratioRows('Whole-run ratio', verification.wholePct),
    ...ratioRows('Mean of the ratios', verification.meanPct),
  ];
}

export function reportParts(instrument: Identity, content: StoredReport): Part[] {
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
        ...(isokinetic ? [] : gapsOf(content).map(gap => [describeGap(gap)])),
      ],
    },
    ...(isokinetic ? [{title: 'Isokinetic verification', rows: verificationRows(content)}] : []),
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
