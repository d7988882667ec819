import {APP_VERSION} from '../calculation/version';
import {modelOf} from '../instruments/models';
import type {Identity} from '../instruments/messages';
import {describeOrigin, type PlanOrigin} from '../instruments/planOrigin';
import type {StoredPoint, StoredReport} from '../reports/file';
import {titleOf} from '../reports/report';
import {columnsOf, samplingTimeS, SIMULATED_NOTE, type Column} from '../reports/sheet';
import {checksOf, gapsOf, pointVerdict, ratedPoints, verify} from '../reports/verification';
import {describeGap, VERDICT_WORDS} from '../runs/verdictWords';
import {dateTime} from '../text/dates';
import type {Block, Cell, Chapter, Part, Row} from './blocks';
import {columnTitle} from './document';
import {checksPart, importedRows, notes, numberCell, present, verdictPart} from './parts';

function cellOf({of, decimals, derived}: Column, point: StoredPoint): Cell {
  const value = of(point);
  if (value === undefined) return '–';
  return derived ? numberCell(value, decimals?.(value)) : value;
}

function originRows(origin: PlanOrigin | undefined): Row[] {
  if (!origin) return [];
  const {name, note} = describeOrigin(origin);
  return [
    ['Plan from calculation', name, ...present(note)],
    ...(origin.state === 'unknown' ? [] : [['Calculation’s record', origin.calculationId]]),
  ];
}

function pointsBlock(instrument: Identity, {points}: StoredReport): Block {
  const columns = columnsOf(instrument);
  const verdicts = modelOf(instrument).isokinetic ? points.map(pointVerdict) : undefined;
  return {
    kind: 'table',
    header: [...columns.map(columnTitle), ...(verdicts ? ['Result'] : [])],
    rows: points.map((point, position) => {
      const verdict = verdicts?.[position];
      return [
        ...columns.map(column => cellOf(column, point)),
        ...(verdict ? [VERDICT_WORDS[verdict]] : []),
      ];
    }),
    flagged: verdicts?.flatMap((verdict, position) => (verdict === 'fail' ? [position] : [])),
  };
}

/** A report is known by its instrument and its number there, which are the same on every phone. */
function chapterOf(instrument: Identity, content: StoredReport): Chapter {
  const {isokinetic, preliminary} = modelOf(instrument);
  const gaps = isokinetic ? verify(content).gaps : gapsOf(content);
  return {
    label: 'Instrument report',
    title: titleOf(content),
    record: `${instrument.serial} / ${content.remoteId}`,
    version: APP_VERSION,
    marks: present(
      instrument.simulated && 'Simulated, not a measurement',
      preliminary && 'Preliminary support',
      gaps.length > 0 && 'Incomplete run',
    ),
  };
}

export function reportParts(
  instrument: Identity,
  content: StoredReport,
  origin?: PlanOrigin,
  importedAt?: string,
): Part[] {
  const {name, isokinetic, preliminary} = modelOf(instrument);
  const facts: Row[] = [
    ['Report number', content.remoteId],
    ['Instrument', name, ...present(preliminary && 'Preliminary support')],
    ['Serial', instrument.serial],
    ['Firmware', instrument.firmware],
    ['Started', dateTime(content.startedAt), content.startedAt],
    ['Ended', dateTime(content.endedAt), content.endedAt],
    ['Sampling time', samplingTimeS(content), 's'],
    ...(content.nozzleMm === undefined ? [] : [['Nozzle', content.nozzleMm, 'mm']]),
    ...originRows(origin),
    ...importedRows(importedAt),
  ];
  return [
    {
      title: instrument.simulated ? 'Simulated report' : 'Report',
      opens: chapterOf(instrument, content),
      blocks: [
        notes('caution', instrument.simulated && SIMULATED_NOTE),
        {kind: 'facts', rows: [['Title', titleOf(content)]], only: 'rows'},
        {kind: 'facts', rows: facts},
        notes('caution', ...(isokinetic ? [] : gapsOf(content).map(describeGap))),
      ],
    },
    ...(isokinetic
      ? [verdictPart(verify(content), ratedPoints(content)), checksPart(checksOf(content))]
      : []),
    {title: 'Points', blocks: [pointsBlock(instrument, content)]},
  ];
}
