import type {Rule} from '../types';

const required = 'none';

export const reverseFlow: Rule = {
  rule: 'reverse-flow',
  title: 'Reverse flow',
  topic: 'reverse flow',
  group: 'flow',
  judge(_section, _plan, flow) {
    if (flow.reverseFlow === undefined)
      return {outcome: 'not-checked', missing: 'Not looked for', required};
    if (!flow.reverseFlow) return {outcome: 'pass', measured: 'None seen', required};
    return {
      outcome: 'fail',
      correctable: false,
      measured: 'Seen',
      required,
      explanation: {
        shortfall: 'Gas flows backwards in part of the section.',
        matters:
          'Where gas circles back it passes the section more than once, and a nozzle facing the main flow cannot sample it. Neither the flow nor the dust can be averaged correctly.',
        whyUncorrectable:
          'Moving points out of the eddy would leave that part of the duct unmeasured.',
        remedy:
          'Check that the pitot hoses are not swapped. If the reverse flow is real, use a section further from the bend, damper or widening that causes it, or report the deviation.',
        statement: 'Reverse flow was observed in the section; none is permitted.',
      },
    };
  },
};
