import {lengthRule} from './lengthRule';

export const outlet = lengthRule({
  rule: 'outlet',
  title: 'Distance to the outlet',
  topic: 'outlet',
  measuredMm: section => section.distanceToOutletMm,
  subject: 'The distance from the ports to the outlet',
  matters:
    'Near the open top, wind disturbs the flow and can push outside air into the stack. The velocity then varies with the weather, and the sample can be diluted.',
  rebuild: 'Extend the stack above the ports, or use a straight run further from the outlet.',
});
