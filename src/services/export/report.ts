import {modelOf} from '../instruments/models';
import type {Identity, ReportContent, ReportPoint} from '../instruments/values';
import {titleOf} from '../reports/report';
import {columnsOf, fails, FLOW, samplingTimeS, SIMULATED_NOTE, type Column} from '../reports/sheet';
import {shortfallOf, VERDICT_WORDS, verify} from '../reports/verification';
import {ratioDecimals} from '../sampling';
import {dateTime} from '../text/dates';
import {columnTitle, type Cell, type Part} from './document';

function cellOf({of, decimals}: Column, point: ReportPoint): Cell {
  const value = of(point);
  if (value === undefined) return '–';
  return decimals ? Number(value.toFixed(decimals(value))) : value;
}

function verificationRows(content: ReportContent): Cell[][] {
  const {verdict, reason, meanPct} = verify(content.points);
  return [
    ['Verdict', VERDICT_WORDS[verdict], reason],
    ...(meanPct === undefined
      ? []
      : [['Mean of the ratios', Number(meanPct.toFixed(ratioDecimals(meanPct))), '%']]),
  ];
}

export function reportParts(instrument: Identity, content: ReportContent): Part[] {
  const {name, isokinetic, preliminary} = modelOf(instrument);
  const columns = [...new Set([...columnsOf(instrument), FLOW])];
  const shortfall = shortfallOf(content);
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
        ...(shortfall ? [[shortfall]] : []),
      ],
    },
    ...(isokinetic ? [{title: 'Isokinetic verification', rows: verificationRows(content)}] : []),
    {
      title: 'Points',
      rows: [
        [...columns.map(columnTitle), ...(isokinetic ? ['Result'] : [])],
        ...content.points.map(point => [
          ...columns.map(column => cellOf(column, point)),
          ...(isokinetic ? [VERDICT_WORDS[fails(instrument, point) ? 'fail' : 'pass']] : []),
        ]),
      ],
    },
  ];
}
