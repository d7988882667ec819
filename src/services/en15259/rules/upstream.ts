import {lengthRule} from './lengthRule';

export const upstream = lengthRule({
  rule: 'upstream',
  title: 'Upstream straight length',
  topic: 'upstream length',
  measuredMm: section => section.upstreamStraightMm,
  subject: 'The straight length upstream of the ports',
  matters:
    'This soon after a bend, fan or junction the flow can still swirl and run faster on one side. Dust is then spread unevenly, and the sample may not represent the whole duct.',
  rebuild: 'Use a longer straight run, or lengthen this one before the ports.',
});
