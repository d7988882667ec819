/** Every number of the check. docs/en15259.md gives the basis of each. */
export const LIMITS = {
  /** Least straight lengths, in hydraulic diameters. */
  lengthsDh: {upstream: 5, downstream: 2, outlet: 5},
  /** Least distance from the wall: the larger of the two. */
  wall: {mm: 50, percent: 3},
  /** Every Δp is above this. */
  deltaPPa: 5,
  /** Highest to lowest velocity is below this. */
  velocityRatio: 3,
  /** The flow angle is below this. */
  swirlDeg: 15,
  /** By diameter in mm. The first band that holds it applies; `beyond` is for the rest. */
  circular: {
    bands: [
      {under: 350, points: 1, lines: 1},
      {upTo: 1100, points: 4, lines: 2},
      {upTo: 1600, points: 8, lines: 2},
      {upTo: 2000, points: 12, lines: 2},
    ],
    beyond: {points: 20, lines: 2},
    /** Here the table's minimum passes but is under `pointsPerM2`, so more are suggested. */
    thin: {from: 1955, upTo: 2000, points: 16},
  },
  /** By area in m², with the least divisions each way. */
  rectangular: {
    bands: [
      {under: 0.1, points: 1, divisions: 1},
      {upTo: 1, points: 4, divisions: 2},
      {upTo: 2, points: 9, divisions: 3},
    ],
    beyond: {leastPoints: 12, mostPoints: 20, divisions: 3},
    /** On the least grid, a cell is at most this many times as long as it is wide. */
    cellRatio: 2,
  },
  pointsPerM2: 4,
  /** Where a length fails, twice the points are offered, up to this many. */
  mostOfferedPoints: 20,
} as const;
