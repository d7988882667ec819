import {lengthRule} from './lengthRule';

export const downstream = lengthRule({
  rule: 'downstream',
  title: 'Downstream straight length',
  topic: 'downstream length',
  measuredMm: section => section.downstreamStraightMm,
  subject: 'The straight length downstream of the ports',
  matters:
    'Gas starts to turn before it reaches a bend, damper or fan. This close to one it can meet the nozzle at an angle, which biases both the velocity and the dust collected.',
  rebuild: 'Use a longer straight run, or lengthen this one after the ports.',
});
