import type {Box, Label} from './scene';

/** Generous widths of Inter SemiBold, in ems. There is no font to measure with when a scene is made. */
function emsOf(character: string): number {
  if (' \u202f.,:ijl'.includes(character)) return 0.32;
  if ('frt'.includes(character)) return 0.42;
  if ('mwMW'.includes(character)) return 1;
  if (character >= 'a' && character <= 'z') return 0.63;
  return character >= '0' && character <= '9' ? 0.67 : 0.8;
}

export function textWidth(text: string, size: number): number {
  return [...text].reduce((sum, character) => sum + emsOf(character), 0) * size;
}

export function boxOf({x, y, text, size}: Label): Box {
  const width = textWidth(text, size);
  return {x: x - width / 2, y: y - size / 2, width, height: size};
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

/** The least n for which every nth of these rising places is `gap` or more from the next. */
export function stepToFit(places: readonly number[], gap: number, step = 1): number {
  const kept = places.filter((_, i) => i % step === 0);
  const fit = kept.every((place, i) => place - (kept[i - 1] ?? -Infinity) >= gap);
  return fit ? step : stepToFit(places, gap, step + 1);
}

type Extent = {centre: number; length: number};

/**
 * Slides things along a row, each as little as it can, until none overlaps the next and all are
 * between `from` and `to`. They are given in order, and keep it.
 */
export function spreadApart<T extends Extent>(items: readonly T[], from: number, to: number): T[] {
  type Cluster = {members: T[]; start: number; length: number};
  const clusterOf = (members: T[]): Cluster => {
    let length = 0;
    let wantedStarts = 0;
    for (const member of members) {
      wantedStarts += member.centre - member.length / 2 - length;
      length += member.length;
    }
    return {members, length, start: clamp(wantedStarts / members.length, from, to - length)};
  };
  const clusters: Cluster[] = [];
  for (const item of items) {
    let cluster = clusterOf([item]);
    let last = clusters.at(-1);
    while (last && last.start + last.length > cluster.start) {
      cluster = clusterOf([...last.members, ...cluster.members]);
      clusters.pop();
      last = clusters.at(-1);
    }
    clusters.push(cluster);
  }
  return clusters.flatMap(({members, start}) => {
    let edge = start;
    return members.map(member => {
      edge += member.length;
      return {...member, centre: edge - member.length / 2};
    });
  });
}
