import {z} from 'zod';
import type {Rule} from '../types';
import {NOT_CHECKED, PASS, UNCORRECTABLE} from './outcomes';

const required = 'none';

export const reverseFlow: Rule<object> = {
  group: 'flow',
  title: 'Reverse flow',
  topic: 'reverse flow',
  plainTopic: 'whether any gas flows backwards',
  factsSchema: z.object({}),
  judge(_section, _plan, flow) {
    if (flow.reverseFlow === undefined) return {...NOT_CHECKED, facts: {}};
    return {...(flow.reverseFlow ? UNCORRECTABLE : PASS), facts: {}};
  },
  words({outcome}) {
    if (outcome === 'not-checked') return {measured: 'Not looked for', required};
    if (outcome === 'pass') return {measured: 'None seen', required, met: 'no reverse flow'};
    return {
      measured: 'Seen',
      required,
      explanation: {
        shortfall: 'Gas flows backwards in part of the section.',
        remedy:
          'Check that the pitot hoses are not swapped. If the reverse flow is real, report the deviation, and advise a section further from the bend, damper or widening that causes it.',
        matters:
          'Where gas circles back it passes the section more than once, and a nozzle facing the main flow cannot sample it. Neither the flow nor the dust can be averaged correctly.',
        whyUncorrectable:
          'Moving points out of the eddy would leave that part of the duct unmeasured.',
      },
      deviation: 'Gas flowed backwards in part of the section, which EN 15259 does not allow.',
    };
  },
};
