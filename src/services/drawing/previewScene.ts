import {describeGrid, describeSize, type Plan, type Shape} from '../sampling';
import {crossSection, dotRadius, ductLayers, spotOf, type PortedSize} from './crossSection';
import {circle, diamond, grown, rectangle} from './paths';
import {wallBreaches} from './pointFacts';
import {withoutEmpty, type Scene} from './scene';

export const PREVIEW_SIDE = 104;
const PORT_LENGTH = 6;
const FRAME = {width: PREVIEW_SIDE, height: PREVIEW_SIDE, labels: []};
const ROOM = grown({x: 0, y: 0, width: PREVIEW_SIDE, height: PREVIEW_SIDE}, -PORT_LENGTH - 1);

/** The cross-section to scale, small and without numbers. Its frame is the same for every duct. */
export function previewScene(size: PortedSize, plan: Plan): Scene {
  const fitted = crossSection(size, plan, ROOM, 0);
  const view = {...fitted, box: {...fitted.box, y: (PREVIEW_SIDE - fitted.box.height) / 2}};
  const radius = dotRadius(view, plan, 3);
  const markers = {clear: '', tooNear: ''};
  for (const point of plan.points) {
    const spot = spotOf(view, point);
    if (wallBreaches(size, point).length > 0) markers.tooNear += diamond(spot, radius * 1.4);
    else markers.clear += circle(spot, radius);
  }
  return {
    ...FRAME,
    description: `Cross-section: ${describeSize(size)} with ${describeGrid(size.shape, plan)}`,
    layers: withoutEmpty([
      ...ductLayers(view, plan, {portLength: PORT_LENGTH, showMargin: false}),
      {id: 'points', path: markers.clear, fill: 'accent'},
      {id: 'too-near', path: markers.tooNear, fill: 'fail'},
    ]),
  };
}

/** Holds the preview's place until there is a size. */
export function blankPreviewScene(shape: Shape): Scene {
  const middle = {x: PREVIEW_SIDE / 2, y: PREVIEW_SIDE / 2};
  const path =
    shape === 'circular'
      ? circle(middle, ROOM.width / 2)
      : rectangle(grown(ROOM, 0, -ROOM.height / 6));
  return {
    ...FRAME,
    description: 'Cross-section: drawn once the size is entered',
    layers: [{id: 'wall', path, stroke: 'outline', strokeWidth: 1, dashed: true}],
  };
}
