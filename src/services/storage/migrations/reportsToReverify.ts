import {z} from 'zod';

const version1 = z.looseObject({
  copy: z.object({file: z.string(), verdict: z.enum(['pass', 'fail']).optional()}).optional(),
});

/** Version 1 passed a run that was cut short, so its verdicts are dropped and worked out again. */
export function reportsToReverify(record: unknown): unknown {
  const report = version1.parse(record);
  return report.copy?.verdict
    ? {...report, copy: {file: report.copy.file, unverified: true}}
    : report;
}
