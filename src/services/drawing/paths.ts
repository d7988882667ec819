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
