export {beforeAfterScene} from './beforeAfterScene';
export {positionsOnSpot, wallBreaches, type WallBreach} from './pointFacts';
export {positionAt, probeScene} from './probeScene';
export type {Label, Layer, Paint, Scene, Spot} from './scene';
export {sideScene} from './sideScene';
export {blankPreviewScene, PREVIEW_SIDE, previewScene} from './previewScene';
export {ratioScene, type RatedPoint} from './ratioScene';
