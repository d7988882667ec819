import {lengthRule} from './lengthRule';

export const upstream = lengthRule({
  length: 'upstream',
  title: 'Upstream straight length',
  topic: 'upstream length',
  plainTopic: 'the straight length before the ports',
  measuredMm: section => section.upstreamStraightMm,
  relation: 'after a disturbance',
  matters:
    'This soon after a bend, fan or junction the flow can still swirl and run faster on one side. Dust is then spread unevenly, and the sample may not represent the whole duct.',
});
