import { clamp, type Point, type Size } from './geometry';

/** Zoom 1 fits the canvas in the stage. Pan is how far its centre is from the stage's, in points. */
export interface View {
  zoom: number;
  pan: Point;
}

/** From canvas pixels to stage points: scale, then offset. */
export interface Projection {
  scale: number;
  offset: Point;
}

export const FITTED: View = { zoom: 1, pan: { x: 0, y: 0 } };
export const MAX_ZOOM = 8;

function fitScale(stage: Size, canvas: Size): number {
  const margin = clamp(0.05 * Math.min(stage.width, stage.height), 8, 40);
  const room = (side: number): number => Math.max(1, side - 2 * margin);
  return Math.min(room(stage.width) / canvas.width, room(stage.height) / canvas.height);
}

/** Never lets the canvas be panned out of sight. */
function confine({ zoom, pan }: View, stage: Size, canvas: Size): View {
  const growth = (fitScale(stage, canvas) * (zoom - 1)) / 2;
  const [slackX, slackY] = [canvas.width * growth, canvas.height * growth];
  return { zoom, pan: { x: clamp(pan.x, -slackX, slackX), y: clamp(pan.y, -slackY, slackY) } };
}

export function projectionOf(view: View, stage: Size, canvas: Size): Projection {
  const { zoom, pan } = confine(view, stage, canvas);
  const scale = fitScale(stage, canvas) * zoom;
  const x = (stage.width - canvas.width * scale) / 2 + pan.x;
  const y = (stage.height - canvas.height * scale) / 2 + pan.y;
  return { scale, offset: { x, y } };
}

export function stageToCanvas({ scale, offset }: Projection, { x, y }: Point): Point {
  return { x: (x - offset.x) / scale, y: (y - offset.y) / scale };
}

export function canvasToStage({ scale, offset }: Projection, { x, y }: Point): Point {
  return { x: x * scale + offset.x, y: y * scale + offset.y };
}

export function panBy({ zoom, pan }: View, move: Point, stage: Size, canvas: Size): View {
  return confine({ zoom, pan: { x: pan.x + move.x, y: pan.y + move.y } }, stage, canvas);
}

/** What lies under `focus`, a stage point, stays there. */
export function zoomBy(view: View, factor: number, focus: Point, stage: Size, canvas: Size): View {
  const zoom = clamp(view.zoom * factor, 1, MAX_ZOOM);
  const along = (at: number, pan: number): number => at - ((at - pan) * zoom) / view.zoom;
  const x = along(focus.x - stage.width / 2, view.pan.x);
  const y = along(focus.y - stage.height / 2, view.pan.y);
  return confine({ zoom, pan: { x, y } }, stage, canvas);
}
