import type {Box, Spot} from './scene';

const toTenths = (value: number): number => Math.round(value * 10) / 10;

export function polyline(...spots: Spot[]): string {
  return `M${spots.map(({x, y}) => `${toTenths(x)} ${toTenths(y)}`).join('L')}`;
}

export function circle({x, y}: Spot, radius: number): string {
  const r = toTenths(radius);
  const half = (dx: number): string => `a${r} ${r} 0 1 0 ${dx} 0`;
  return `M${toTenths(x - r)} ${toTenths(y)}${half(2 * r)}${half(-2 * r)}z`;
}

export function diamond({x, y}: Spot, radius: number): string {
  return `${polyline({x: x - radius, y}, {x, y: y - radius}, {x: x + radius, y}, {x, y: y + radius})}z`;
}

/** Points up for a positive `radius`, and down for a negative one. */
export function triangle({x, y}: Spot, radius: number): string {
  const base = y + radius * 0.75;
  return `${polyline({x: x - radius, y: base}, {x, y: y - radius}, {x: x + radius, y: base})}z`;
}

/** The part of a ring between two angles, in radians clockwise from the right, at most a half turn apart. */
export function ringPart(
  centre: Spot,
  [inner, outer]: [number, number],
  [from, to]: [number, number],
): string {
  const at = (radius: number, angle: number): string =>
    `${toTenths(centre.x + radius * Math.cos(angle))} ${toTenths(centre.y + radius * Math.sin(angle))}`;
  const arc = (radius: number, sweep: number, angle: number): string =>
    `A${toTenths(radius)} ${toTenths(radius)} 0 0 ${sweep} ${at(radius, angle)}`;
  return `M${at(outer, from)}${arc(outer, 1, to)}L${at(inner, to)}${arc(inner, 0, from)}z`;
}

export function boxAround({x, y}: Spot, width: number, height = width): Box {
  return {x: x - width / 2, y: y - height / 2, width, height};
}

export function overlap(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export function rectangle({x, y, width, height}: Box): string {
  return `M${toTenths(x)} ${toTenths(y)}h${toTenths(width)}v${toTenths(height)}h${toTenths(-width)}z`;
}

/** A box with half circles for its left and right ends. */
export function pill({x, y, width, height}: Box): string {
  const r = toTenths(height / 2);
  const straight = toTenths(Math.max(width - height, 0));
  const end = (dy: number): string => `a${r} ${r} 0 0 1 0 ${dy}`;
  return `M${toTenths(x + (width - straight) / 2)} ${toTenths(y)}h${straight}${end(2 * r)}h${-straight}${end(-2 * r)}z`;
}

/** For stroking. */
export function arrowRight({x, y}: Spot, length: number): string {
  const tip = {x: x + length, y};
  return polyline({x, y}, tip) + polyline({x: tip.x - 5, y: y - 5}, tip, {x: tip.x - 5, y: y + 5});
}

export function grown({x, y, width, height}: Box, dx: number, dy = dx): Box {
  return {x: x - dx, y: y - dy, width: width + 2 * dx, height: height + 2 * dy};
}
