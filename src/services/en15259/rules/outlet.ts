import {lengthRule} from './lengthRule';

export const outlet = lengthRule({
  length: 'outlet',
  title: 'Distance to the outlet',
  topic: 'outlet',
  plainTopic: 'the distance from the ports to the stack outlet',
  measuredMm: section => section.distanceToOutletMm,
  applies: section => section.endsAtOutlet !== false,
  relation: 'from the stack outlet',
  matters:
    'Near the open top, wind disturbs the flow and can push outside air into the stack. The velocity then varies with the weather, and the sample can be diluted.',
});
