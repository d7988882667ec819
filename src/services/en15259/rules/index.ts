import {z} from 'zod';
import type {Section} from '../../sampling';
import {judgementSchema, type Judgement, type Rule, type RuleWords} from '../types';
import {downstream} from './downstream';
import {minPressure} from './minPressure';
import {outlet} from './outlet';
import {pointCount} from './pointCount';
import {ports} from './ports';
import {reverseFlow} from './reverseFlow';
import {swirl} from './swirl';
import {upstream} from './upstream';
import {velocityRatio} from './velocityRatio';
import {wallDistance} from './wallDistance';

const TABLE = {
  upstream,
  downstream,
  outlet,
  ports,
  'point-count': pointCount,
  'wall-distance': wallDistance,
  'min-pressure': minPressure,
  'velocity-ratio': velocityRatio,
  swirl,
  'reverse-flow': reverseFlow,
};

export type RuleId = keyof typeof TABLE;
type Facts = {[Id in RuleId]: z.infer<(typeof TABLE)[Id]['factsSchema']>};

export const RULES: {[Id in RuleId]: Rule<Facts[Id]>} = TABLE;
export const RULE_IDS = Object.keys(RULES) as RuleId[];
export const ruleIdSchema = z.enum(RULE_IDS);

export type Finding<Id extends RuleId = RuleId> = {
  [Each in Id]: {rule: Each} & Judgement<Facts[Each]>;
}[Id];

export const findingSchema = z.union(
  RULE_IDS.map(id => judgementSchema.extend({rule: z.literal(id), facts: RULES[id].factsSchema})),
) as z.ZodType<Finding>;

export function wordsOf<Id extends RuleId>(finding: Finding<Id>, section: Section): RuleWords {
  return RULES[finding.rule].words(finding, section);
}

export const isFlowRule = (id: RuleId): boolean => RULES[id].group === 'flow';
