import {hydraulicDiameterMm, type Section} from '../../sampling';
import {decimalsApart, figure, mm} from '../../text/numbers';
import {relocation, requiredMm, spareMm, type LengthId} from '../lengths';
import {LIMITS} from '../limits';
import type {Rule} from '../types';

type Length = {
  rule: LengthId;
  title: string;
  topic: string;
  measuredMm: (section: Section) => number | undefined;
  /** The subject of the deviation statement's sentence. */
  subject: string;
  matters: string;
  /** What the plant can do when no place in the run would pass. */
  rebuild: string;
};

function inDh(section: Section, rule: LengthId, measuredMm: number, passes: boolean): string {
  const limit = LIMITS.lengthsDh[rule];
  const multiple = measuredMm / hydraulicDiameterMm(section);
  if (passes) return `${mm(measuredMm)} (${figure(multiple, 1)} Dh)`;
  // The requirement is rounded up, so a fraction of a mm can reach the multiple and still fail.
  const decimals = decimalsApart(multiple, [limit], 1);
  return Number(multiple.toFixed(decimals)) >= limit
    ? mm(measuredMm)
    : `${mm(measuredMm)} (${figure(multiple, decimals)} Dh)`;
}

/** A rule that a length reaches a multiple of the hydraulic diameter. */
export function lengthRule({rule, title, topic, ...length}: Length): Rule {
  return {
    rule,
    title,
    topic,
    group: 'length',
    judge(section) {
      const required = `${mm(requiredMm(section, rule))} (${LIMITS.lengthsDh[rule]} Dh)`;
      const measuredMm = length.measuredMm(section);
      if (measuredMm === undefined)
        return {outcome: 'not-checked', missing: 'Not entered', required};

      const shortMm = -spareMm(section, rule, measuredMm);
      const measured = inDh(section, rule, measuredMm, shortMm <= 0);
      if (shortMm <= 0) return {outcome: 'pass', measured, required};

      const place = relocation(section);
      return {
        outcome: 'fail',
        correctable: false,
        measured,
        required,
        explanation: {
          shortfall: `${mm(shortMm)} short.`,
          matters: length.matters,
          whyUncorrectable:
            'The length is set by where the ports are. Moving or adding probe points cannot change it.',
          remedy:
            place && 'missingMm' in place
              ? `${length.rebuild} Until then, report the deviation with the results.`
              : 'Fit new ports in the part of this run that would pass. Until then, report the deviation with the results.',
          statement: `${length.subject} is ${measured}, ${mm(shortMm)} short of the required ${required}.`,
        },
      };
    },
  };
}
