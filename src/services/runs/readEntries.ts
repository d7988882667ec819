import {hasNoPressure} from '../calculation/inputs';
import {questionMoisture, refuseGasShares, type ReadEntry} from '../calculation/questions';
import type {FieldProblem} from '../input/form';
import {QUANTITIES, type QuantityId} from '../input/quantities';
import {readNumber, type Typed} from '../input/typedNumber';
import {pointFlow} from '../sampling';
import {gasAndPitotOf} from './copiedValues';
import {
  cellId,
  cellLabel,
  POINT_FIELDS,
  textAt,
  WHOLE_RUN_FIELDS,
  type Cell,
  type Values,
  type WholeRunField,
} from './entries';
import {
  followsFrom,
  questionDeltaP,
  questionMeter,
  questionWeight,
  refuseOtherLastReading,
  refuseOxygen,
  type EarlierReading,
  type RunProblem,
} from './questions';
import type {Run} from './run';

export type CellProblem = FieldProblem & RunProblem & {cell: Cell};

export type ReadEntries = {
  /** An entry with a problem has no value. */
  values: Values;
  /** By cell id. */
  problems: ReadonlyMap<string, CellProblem>;
  /** The points up to the last one that has an entry or was timed. */
  sampledCount: number;
};

const REQUIRED: readonly WholeRunField[] = [
  'nozzleMm',
  'minutesPerPoint',
  'meterFactor',
  'meterStartL',
  'meterTempC',
  'baroHPa',
  'tempC',
];

type Texts = Partial<Record<QuantityId, string>>;

// An edit replaces only the row that it changes, so a keystroke parses one row.
const parsedRows = new WeakMap<Texts, Map<QuantityId, Typed>>();

function parsed(texts: Texts, field: QuantityId): Typed {
  const text = texts[field];
  if (!text) return {};
  const row = parsedRows.get(texts) ?? new Map<QuantityId, Typed>();
  const typed = row.get(field) ?? readNumber(text, QUANTITIES[field]);
  parsedRows.set(texts, row.set(field, typed));
  return typed;
}

function countSampled({entries, timers}: Run): number {
  const entered = entries.points.map((row, position) =>
    Object.values(row).some(text => text.trim()) ? position : -1,
  );
  return 1 + Math.max(-1, ...entered, ...timers.map(timer => timer.position));
}

class EntryReader implements ReadEntries {
  readonly problems = new Map<string, CellProblem>();
  readonly values: Values;
  readonly sampledCount: number;

  constructor(private readonly run: Run) {
    this.values = {whole: {}, points: run.entries.points.map(() => ({}))};
    this.sampledCount = countSampled(run);
    this.readWholeRun();
    this.checkGas();
    this.readPoints();
    this.checkMeter();
    this.checkWeights();
  }

  private refuse(cell: Cell, problem: RunProblem | undefined, more?: Partial<FieldProblem>): void {
    if (!problem) return;
    const field = cellId(cell);
    this.problems.set(field, {
      ...problem,
      cell,
      field,
      reason: `Check “${cellLabel(cell)}”`,
      ...more,
    });
    const row: Partial<Record<QuantityId, number>> | undefined =
      cell.position === undefined ? this.values.whole : this.values.points[cell.position];
    if (row) row[cell.field] = undefined;
  }

  private typed(cell: Cell, value: number): ReadEntry {
    return {quantity: cell.field, text: textAt(this.run.entries, cell), value};
  }

  private readWholeRun(): void {
    const {whole} = this.values;
    for (const field of WHOLE_RUN_FIELDS) {
      const {value, problem} = parsed(this.run.entries.whole, field);
      whole[field] = value;
      this.refuse({field}, problem);
      if (value !== undefined || problem || !REQUIRED.includes(field)) continue;
      const label = cellLabel({field});
      const reason = `Enter the ${label.charAt(0).toLowerCase()}${label.slice(1)}`;
      this.refuse({field}, {message: `${reason}.`, unfinished: true}, {reason, isBlank: true});
    }
  }

  private checkGas(): void {
    const {whole} = this.values;
    const {baroHPa, tempC, assumedMoisturePct: moisturePct} = whole;
    const {staticHPa, o2Pct, co2Pct} = gasAndPitotOf(this.run, whole);
    const share = whole.co2Pct === undefined ? 'o2Pct' : 'co2Pct';
    this.refuse({field: share}, refuseGasShares(o2Pct, co2Pct));
    if (moisturePct !== undefined && baroHPa !== undefined && tempC !== undefined) {
      const cell = {field: 'assumedMoisturePct'} as const;
      this.refuse(
        cell,
        questionMoisture(this.typed(cell, moisturePct), {tempC, baroHPa, staticHPa}),
      );
    }
    if (hasNoPressure({baroHPa, staticHPa}))
      this.refuse(
        {field: 'baroHPa'},
        {message: 'With the static pressure, it must be above zero.'},
      );
  }

  private readPoints(): void {
    const {entries} = this.run;
    const gas = gasAndPitotOf(this.run, this.values.whole);
    const {baroHPa, tempC: runTempC} = this.values.whole;
    this.values.points.slice(0, this.sampledCount).forEach((row, position) => {
      for (const field of POINT_FIELDS) {
        const {value, problem} = parsed(entries.points[position] ?? {}, field);
        row[field] = value;
        this.refuse({field, position}, problem);
      }
      const {deltaPPa, pointTempC: tempC = runTempC} = row;
      if (deltaPPa === undefined) return;
      const flow =
        baroHPa === undefined || tempC === undefined
          ? undefined
          : pointFlow({...gas, baroHPa, tempC}, gas.coefficientKp, deltaPPa);
      const cell = {field: 'deltaPPa', position} as const;
      this.refuse(cell, questionDeltaP(this.typed(cell, deltaPPa), flow?.velocityMs));
    });
  }

  /**
   * A meter in m³ shows three decimals, so "1.135" would be questioned at every point. Where only one
   * of its meanings follows from the earlier reading, this drops the question and gives that one.
   */
  private settleAmbiguous(cell: Cell, earlier: EarlierReading): number | undefined {
    const [only, other] = (this.problems.get(cellId(cell))?.choices ?? [])
      .flatMap(({text}) => readNumber(text, QUANTITIES.meterL).value ?? [])
      .filter(litres => followsFrom(earlier, litres));
    if (only === undefined || other !== undefined) return undefined;
    this.problems.delete(cellId(cell));
    return only;
  }

  /** Each reading is held against the last one that was accepted. */
  private checkMeter(): void {
    const {whole} = this.values;
    const {meterStartL, minutesPerPoint = NaN} = whole;
    if (meterStartL === undefined) return;
    let earlier: EarlierReading = {litres: meterStartL, minutesSince: 0};
    this.values.points.slice(0, this.sampledCount).forEach((row, position) => {
      earlier.minutesSince += row.minutes ?? minutesPerPoint;
      const cell = {field: 'meterL', position} as const;
      row.meterL ??= this.settleAmbiguous(cell, earlier);
      if (row.meterL === undefined) return;
      const problem = questionMeter(this.typed(cell, row.meterL), earlier);
      if (problem) this.refuse(cell, problem);
      else earlier = {litres: row.meterL, point: position + 1, minutesSince: 0};
    });
    const end = {field: 'meterEndL'} as const;
    whole.meterEndL ??= this.settleAmbiguous(end, earlier);
    const {meterEndL} = whole;
    if (meterEndL === undefined) return;
    if (earlier.point !== this.sampledCount)
      this.refuse(end, questionMeter(this.typed(end, meterEndL), earlier));
    else if (meterEndL !== earlier.litres)
      this.refuse(end, refuseOtherLastReading(earlier.litres, earlier.point));
  }

  private checkWeights(): void {
    const {whole} = this.values;
    for (const field of ['waterG', 'filterMg', 'rinseMg'] as const) {
      const value = whole[field];
      if (value !== undefined) this.refuse({field}, questionWeight(this.typed({field}, value)));
    }
    const gas = gasAndPitotOf(this.run, whole);
    const o2Pct = whole.measuredO2Pct ?? gas.o2Pct;
    if (o2Pct === undefined || this.problems.has('measuredO2Pct')) return;
    const field = whole.measuredO2Pct === undefined ? 'o2RefPct' : 'measuredO2Pct';
    this.refuse({field}, refuseOxygen(o2Pct, gas.co2Pct, whole.o2RefPct !== undefined));
  }
}

/** Reads every entry, and holds each against the others. */
export function readEntries(run: Run): ReadEntries {
  const {values, problems, sampledCount} = new EntryReader(run);
  return {values, problems, sampledCount};
}
