import {portLetter, type Plan} from '../sampling';
import {
  firstOfEachLine,
  outsidePort,
  portsOf,
  type CrossSection,
  type PortedSize,
} from './crossSection';
import {clamp, stepToFit, textWidth} from './labels';
import {boxAround, rectangle} from './paths';
import type {Label, Layer} from './scene';

/** Long enough to hold the port's letter. */
export const PORT_LENGTH = 16;
const LETTER_SIZE = 12;

function tabWidth(size: PortedSize, plan: Plan): number {
  const widths = portsOf(size, plan).map((_, port) => textWidth(portLetter(port), LETTER_SIZE) + 3);
  return Math.max(PORT_LENGTH, ...widths);
}

/** The least distance between two lettered ports. */
export const tabPitch = (size: PortedSize, plan: Plan): number => tabWidth(size, plan) + 2;

type Options = {sceneWidth: number; lineStep?: number; inUse?: number};

/** The ports as tabs with their letters. Where the lines crowd, only every nth has one. */
export function portTabs(
  view: CrossSection,
  plan: Plan,
  {sceneWidth, lineStep, inUse}: Options,
): {layers: Layer[]; labels: Label[]} {
  const {size} = view;
  const width = tabWidth(size, plan);
  const inScene = (x: number): number => clamp(x, width / 2, sceneWidth - width / 2);
  const linesX = firstOfEachLine(plan).map(point => inScene(outsidePort(view, point, 0).x));
  const step = size.shape === 'circular' ? 1 : stepToFit(linesX, tabPitch(size, plan), lineStep);
  const paths = {idle: '', inUse: ''};
  const labels: Label[] = [];
  portsOf(size, plan).forEach(({point, isOpposite}, port) => {
    if ((point.line - 1) % step !== 0) return;
    const {x, y} = outsidePort(view, point, PORT_LENGTH / 2, isOpposite);
    const spot = {x: inScene(x), y};
    paths[port === inUse ? 'inUse' : 'idle'] += rectangle(boxAround(spot, width, PORT_LENGTH));
    const paint = port === inUse ? 'surface' : 'text';
    labels.push({...spot, text: portLetter(port), size: LETTER_SIZE, paint, strong: true});
  });
  return {
    layers: [
      {id: 'port-tabs', path: paths.idle, fill: 'page', stroke: 'outline'},
      {id: 'port-in-use', path: paths.inUse, fill: 'accent', stroke: 'accent'},
    ],
    labels,
  };
}
