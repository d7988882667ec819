import {lengthRule} from './lengthRule';

export const downstream = lengthRule({
  length: 'downstream',
  title: 'Downstream straight length',
  topic: 'downstream length',
  plainTopic: 'the straight length after the ports',
  measuredMm: section => section.downstreamStraightMm,
  relation: 'before a disturbance',
  matters:
    'Gas starts to turn before it reaches a bend, damper or fan. This close to one it can meet the nozzle at an angle, which biases both the velocity and the dust collected.',
});
