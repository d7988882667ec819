import {verdictOn} from '..';
import {layOut} from '../../sampling';

const LONG_RUN = {upstreamStraightMm: 60000, downstreamStraightMm: 60000};

export const round = (diameterMm, more = {}) => ({
  shape: 'circular',
  diameterMm,
  ...LONG_RUN,
  ...more,
});
export const box = (widthMm, depthMm, more = {}) => ({
  shape: 'rectangular',
  widthMm,
  depthMm,
  ...LONG_RUN,
  ...more,
});
export const plan = (section, lines, pointsPerLine) => layOut(section, {lines, pointsPerLine});

export function judged(section, [lines, pointsPerLine], flow = {}) {
  const laidOut = plan(section, lines, pointsPerLine);
  return {section, plan: laidOut, verdict: verdictOn(section, laidOut, flow, [])};
}
