import type {Grid, Plan, Section} from '../sampling';

export type RuleId =
  | 'upstream'
  | 'downstream'
  | 'outlet'
  | 'ports'
  | 'point-count'
  | 'wall-distance'
  | 'min-pressure'
  | 'velocity-ratio'
  | 'swirl'
  | 'reverse-flow';

/** One Δp per point, in running order; null where none was taken. */
export type Readings = readonly (number | null)[];

export type Flow = {
  deltaPPa?: Readings;
  /** The latest traverse on another grid. Its failures count until `deltaPPa` is complete. */
  earlierDeltaPPa?: Readings;
  swirlDeg?: number;
  reverseFlow?: boolean;
};

/** Why a failure stands. Each part is whole sentences, fit to send to the plant's owner. */
export type Explanation = {
  shortfall: string;
  matters: string;
  whyUncorrectable: string;
  remedy: string;
  /** This rule's sentence in the deviation statement. */
  statement: string;
};

type Measure = {
  measured: string;
  required: string;
  note?: string;
  /** A better grid that the user can take with one tap. It is always the suggested one. */
  offer?: Grid;
};

export type Judgement =
  | {outcome: 'not-checked'; missing: string; required: string}
  | ({outcome: 'pass'} & Measure)
  | ({outcome: 'fail'; correctable: true} & Measure)
  | ({outcome: 'fail'; correctable: false; explanation: Explanation} & Measure);

type Identity = {
  rule: RuleId;
  title: string;
  /** The rule's name inside a sentence. */
  topic: string;
  group: 'length' | 'plan' | 'flow';
};

export type Rule = Identity & {judge: (section: Section, plan: Plan, flow: Flow) => Judgement};

export type Finding = Identity & Judgement;

export type Correction = {
  rule: 'point-count' | 'wall-distance';
  field: string;
  oldValue: string;
  newValue: string;
  unit: string;
  reason: string;
};

export type Status = 'draft' | 'compliant' | 'corrected' | 'noncompliant';
