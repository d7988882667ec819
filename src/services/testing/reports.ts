/** A report whose points have these nozzle and duct velocities, for a minute each. */
export function reportOf(pairs, more = {}) {
  return {
    remoteId: '1',
    title: 'Kiln',
    startedAt: '2026-05-04T08:00:00Z',
    endedAt: '2026-05-04T09:00:00Z',
    points: pairs.map(([nozzleVelMs, ductVelMs, changes], i) => ({
      index: i + 1,
      durationS: 60,
      flowLmin: 20,
      ductVelMs,
      nozzleVelMs,
      ...changes,
    })),
    ...more,
  };
}
