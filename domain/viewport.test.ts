import {
  canvasToStage,
  FITTED,
  MAX_ZOOM,
  panBy,
  projectionOf,
  stageToCanvas,
  zoomBy,
} from './viewport';

const stage = { width: 1000, height: 880 };
const canvas = { width: 1600, height: 1600 };
const focus = { x: 300, y: 200 };

test('the canvas is fitted and centred inside a margin', () => {
  const projection = projectionOf(FITTED, stage, canvas);
  expect(canvasToStage(projection, { x: 1600, y: 0 })).toEqual({ x: 900, y: 40 });
});

test('zooming keeps the point under the pointer, and has limits', () => {
  const under = (view = FITTED) => stageToCanvas(projectionOf(view, stage, canvas), focus);
  const zoomed = zoomBy(FITTED, 100, focus, stage, canvas);
  expect(zoomed.zoom).toBe(MAX_ZOOM);
  expect(under(zoomed)).toEqual(under());
  const out = zoomBy(zoomed, 0.001, { x: 0, y: 0 }, stage, canvas);
  expect(projectionOf(out, stage, canvas)).toEqual(projectionOf(FITTED, stage, canvas));
});

test('panning stops where the fitted canvas has its edge', () => {
  const view = panBy({ ...FITTED, zoom: 3 }, { x: 1e6, y: 1e6 }, stage, canvas);
  expect(projectionOf(view, stage, canvas).offset).toEqual({ x: 100, y: 40 });
});
