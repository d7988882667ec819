import {z} from 'zod';
import {withoutNoise} from '../../text/numbers';
import {
  listingSchema,
  boundedList,
  MOST_LISTED_REPORTS,
  MOST_REPORT_POINTS,
  nullIfUnreadable,
  planSchema,
  reportContentSchema,
  stateSchema,
  statusSchema,
  type ListedReport,
  type State,
} from '../messages';
import {clockSchema, type Dialect} from './dialect';

const MINUTES_AN_HOUR = 60;
const LAST_SECOND = Date.UTC(9999, 0) / 1000;

const number = z.number();
const seconds = z.int().min(0).max(LAST_SECOND);
const toTime = (unix: number): string => new Date(unix * 1000).toISOString();
const toSeconds = (time: string): number => Math.round(Date.parse(time) / 1000);
const toLmin = (lh: number): number => withoutNoise(lh / MINUTES_AN_HOUR);
const toLh = (lmin: number): number => withoutNoise(lmin * MINUTES_AN_HOUR);
const scaled = (value: number | null, convert: (value: number) => number): number | null =>
  value === null ? null : convert(value);

const heading = z.object({id: z.string(), name: z.string(), from: seconds});
type Heading = z.infer<typeof heading>;
const readHeading = ({id, name, from}: Heading): ListedReport => ({
  remoteId: id,
  title: name,
  startedAt: toTime(from),
});
const writeHeading = ({remoteId, title, startedAt}: ListedReport): Heading => ({
  id: remoteId,
  name: title,
  from: toSeconds(startedAt),
});

const status = z.codec(
  z.object({
    st: z
      .int()
      .min(0)
      .max(stateSchema.options.length - 1),
    run: number,
    t: nullIfUnreadable(number),
    q: nullIfUnreadable(number),
    iso: nullIfUnreadable(number).optional(),
    temp: statusSchema.shape.tempsC,
    bat: nullIfUnreadable(number),
    plan: nullIfUnreadable(z.tuple([z.string(), number, number])).optional(),
  }),
  statusSchema,
  {
    decode: ({st, run, t, q, iso, temp, bat, plan}) => ({
      state: stateSchema.options[st] as State,
      run,
      elapsedS: t,
      flowLmin: scaled(q, toLmin),
      isoRatioPct: iso,
      tempsC: temp.map(each => scaled(each, tenths => withoutNoise(tenths / 10))),
      batteryPct: bat,
      plan: plan && {id: plan[0], nozzleMm: plan[1], pointCount: plan[2]},
    }),
    encode: ({state, run, elapsedS, flowLmin, isoRatioPct, tempsC, batteryPct, plan}) => ({
      st: stateSchema.options.indexOf(state),
      run,
      t: elapsedS,
      q: scaled(flowLmin, toLh),
      iso: isoRatioPct,
      temp: tempsC.map(each => scaled(each, celsius => withoutNoise(celsius * 10))),
      bat: batteryPct,
      plan: plan && ([plan.id, plan.nozzleMm, plan.pointCount] as [string, number, number]),
    }),
  },
);

const planRow = z.tuple([number, number, number, number.nullable()]);
const plan = z.codec(
  z.object({
    id: z.string(),
    noz: number,
    pts: z.array(planRow),
    ports: z.array(z.string()).optional(),
  }),
  planSchema,
  {
    decode: ({id, noz, pts, ports}) => ({
      id,
      nozzleMm: noz,
      points: pts.map(([line, index, depthMm, offset], position) => ({
        line,
        index,
        depthMm,
        offsetMm: offset ?? undefined,
        port: ports?.[position],
      })),
    }),
    encode: ({id, nozzleMm, points}) => ({
      id,
      noz: nozzleMm,
      pts: points.map((point): z.infer<typeof planRow> => [
        point.line,
        point.index,
        point.depthMm,
        point.offsetMm ?? null,
      ]),
      ports: points.some(point => point.port) ? points.map(point => point.port ?? '') : undefined,
    }),
  },
);

const reportRow = z.tuple([number, number, number, number.nullable(), number.nullable()]);
const report = z.codec(
  heading.extend({
    to: seconds,
    alarm: z.boolean().optional(),
    noz: number.optional(),
    planned: number.optional(),
    plan: reportContentSchema.shape.planId,
    pts: boundedList(reportRow, MOST_REPORT_POINTS, 'points'),
  }),
  reportContentSchema,
  {
    decode: wire => ({
      ...readHeading(wire),
      endedAt: toTime(wire.to),
      endedByAlarm: wire.alarm,
      nozzleMm: wire.noz,
      plannedPoints: wire.planned,
      planId: wire.plan,
      points: wire.pts.map(([index, durationS, q, duct, nozzle]) => ({
        index,
        durationS,
        flowLmin: toLmin(q),
        ductVelMs: duct ?? undefined,
        nozzleVelMs: nozzle ?? undefined,
      })),
    }),
    encode: content => ({
      ...writeHeading(content),
      to: toSeconds(content.endedAt),
      alarm: content.endedByAlarm,
      noz: content.nozzleMm,
      planned: content.plannedPoints,
      plan: content.planId,
      pts: content.points.map((point): z.infer<typeof reportRow> => [
        point.index,
        point.durationS,
        toLh(point.flowLmin),
        point.ductVelMs ?? null,
        point.nozzleVelMs ?? null,
      ]),
    }),
  },
);

/** Short keys, rows for points, Unix seconds, L/h and tenths of a degree. */
export const LEGACY: Dialect = {
  prefix: '/v1/',
  status,
  plan,
  report,
  clock: z.codec(z.object({t: seconds}), clockSchema, {
    decode: ({t}) => ({time: toTime(t)}),
    encode: ({time}) => ({t: toSeconds(time)}),
  }),
  listing: z.codec(
    boundedList(nullIfUnreadable(heading), MOST_LISTED_REPORTS, 'reports'),
    listingSchema,
    {
      decode: headings => headings.map(entry => entry && readHeading(entry)),
      encode: listing => listing.map(entry => entry && writeHeading(entry)),
    },
  ),
};
