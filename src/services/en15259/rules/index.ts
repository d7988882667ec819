import type {Rule, RuleId} from '../types';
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

export const RULES: readonly Rule[] = [
  upstream,
  downstream,
  outlet,
  ports,
  pointCount,
  wallDistance,
  minPressure,
  velocityRatio,
  swirl,
  reverseFlow,
];

export function ruleTitle(id: RuleId): string {
  return RULES.find(({rule}) => rule === id)?.title ?? id;
}
