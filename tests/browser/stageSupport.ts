import type { Page } from '@playwright/test';
import type { Box, Point } from '../../domain/geometry';
import { FITTED, projectionOf } from '../../domain/viewport';
import type { Rgba } from '../support/pixels';
import {
  button,
  drawPhoto,
  expect,
  expectStored,
  holdRemoval,
  importPhoto,
  nextFrames,
  tiles,
} from './support';
import { isBlue, isRed, keepBackground, showTool, stagePixels } from './toolsSupport';

export const TOOLS = ['Subject', 'Frame', 'Rotate', 'Watermark', 'Text', 'Arrow', 'Blur'];

export const stage = (page: Page) => page.getByTestId('stage');
export const tab = (page: Page, name: string) => page.getByRole('tab', { name, selected: true });
export const labelField = (page: Page) => page.getByTestId('label-field');
export const isGuide = ([r, g, b]: Rgba) => r > g + 60 && b > g + 18;
export const isOutline = ([r, g, b]: Rgba) => g > r + 10 && g > b + 10 && g < 190;

/** A blue bar in the middle of a square photo shows the zoom, the pan and the rotation. */
export const barPhoto = (fill = '#1838d0') =>
  drawPhoto(`<rect x="340" y="380" width="120" height="40" fill="${fill}"/>`, 'bar.jpg', 800, 800);

/** No mask ever arrives, so none can reframe the picture or write to storage in mid-test. */
export async function openUncut(page: Page, fill?: string) {
  await holdRemoval(page);
  await importPhoto(page, await barPhoto(fill));
  await expectStored(page);
  await keepBackground(page);
  await glimpse(page, isBlue);
}

/** The box around the stage's matching pixels, in the window, once there are some. */
async function glimpse(page: Page, matches = isRed): Promise<Box & { centre: Point }> {
  let box!: Box;
  await expect(async () => void (box = (await stagePixels(page)).bounds(matches))).toPass({
    timeout: 20_000,
  });
  const origin = (await stage(page).boundingBox())!;
  const [x, y] = [origin.x + box.x, origin.y + box.y];
  return { ...box, x, y, centre: { x: x + box.w / 2, y: y + box.h / 2 } };
}

/** The same box once it has come to rest, for a test to measure from. */
export async function seen(page: Page, matches = isRed) {
  let box = await glimpse(page, matches);
  await expect(async () => {
    const earlier = box;
    await nextFrames(page);
    box = await glimpse(page, matches);
    expect(box).toEqual(earlier);
  }).toPass({ timeout: 20_000 });
  return box;
}

export const pollCount = (page: Page, matches: (pixel: Rgba) => boolean) =>
  expect.poll(async () => (await stagePixels(page)).count(matches));

export const pollBox = (page: Page, read: (box: Box) => number, matches = isRed) =>
  expect.poll(async () => read(await glimpse(page, matches)));

export async function expectCentreAt(page: Page, at: Point, matches = isRed, within = 3) {
  const gap = ({ x, y, w, h }: Box) => Math.hypot(x + w / 2 - at.x, y + h / 2 - at.y);
  await pollBox(page, gap, matches).toBeLessThan(within);
}

/** Turns shares of a fitted square canvas into points of the window. */
export async function canvasPoints(page: Page) {
  const box = (await stage(page).boundingBox())!;
  const { scale, offset } = projectionOf(FITTED, box, { width: 1, height: 1 });
  return (x: number, y: number) => ({
    x: box.x + offset.x + x * scale,
    y: box.y + offset.y + y * scale,
  });
}

export const shifted = ({ x, y }: Point, dx: number, dy: number) => ({ x: x + dx, y: y + dy });

/** Leaves the button down. */
export async function pull(page: Page, from: Point, to: Point, steps = 4) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps });
}

export async function drag(page: Page, from: Point, to: Point) {
  await pull(page, from, to);
  await page.mouse.up();
}

/** Puts down one finger for each point, and leaves them down. */
export async function touch(page: Page, from: Point[]) {
  const session = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  await send('touchStart', from);
  return {
    lift: () => send('touchEnd', []),
    async slide(to: Point[]) {
      for (let share = 1 / 8; share <= 1; share += 1 / 8) {
        const along = ({ x, y }: Point, at: number) =>
          shifted({ x, y }, (to[at].x - x) * share, (to[at].y - y) * share);
        await send('touchMove', from.map(along));
      }
      await send('touchEnd', []);
    },
  };
}

export async function addLabel(page: Page, text: string) {
  await showTool(page, 'Text');
  await button(page, 'Add text').click();
  await expect(labelField(page)).toBeFocused();
  // Painting waits for the first label's font, and would show the old text after the typing.
  await glimpse(page);
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
  await expect(labelField(page)).toHaveValue(text);
  return seen(page);
}

/** After an edit. Its new thumbnail shows only once the project and the thumbnail are stored. */
export async function reopen(page: Page, { reload = false } = {}) {
  const thumbnails = () =>
    tiles(page)
      .locator('img')
      .evaluateAll((all: HTMLImageElement[]) => all.map(({ src }) => src));
  const outdated = await thumbnails();
  await button(page, 'Back').click();
  await expect
    .poll(async () => (await thumbnails()).map((src) => outdated.includes(src)))
    .toEqual([false]);
  if (reload) await page.reload();
  await tiles(page).click();
  await seen(page, ([r, , b]) => Math.abs(r - b) > 100);
}
