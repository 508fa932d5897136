import type { Point } from '../../domain/geometry';
import { installMeters } from './stageMeters';
import { canvasPoints, reopen, shifted } from './stageSupport';
import { button, expect, importPhoto, nextFrames, test, waitForCutout } from './support';
import { oneBall, showTool, slider } from './toolsSupport';

const FRAMES = 16;

test('a drag or a slide repaints the canvas alone, and writes only on release', async ({
  page,
}) => {
  const meters = await installMeters(page);
  await importPhoto(page, await oneBall());
  await waitForCutout(page);
  expect((await meters.read()).mattes).toBeGreaterThan(0);
  await showTool(page, 'Text');
  await button(page, 'Add text').click();

  async function measure(from: Point) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await nextFrames(page);
    await meters.reset();
    for (let frame = 1; frame <= FRAMES; frame++) {
      await page.mouse.move(from.x + 10 * frame, from.y + frame);
      await nextFrames(page);
    }
    const { moving, still, ...work } = await meters.read();
    expect(moving).toBeGreaterThan(FRAMES / 2);
    expect(still).toBeLessThan(3);
    expect(work).toEqual({ mattes: 0, writes: 0 });
    await page.mouse.up();
    await expect.poll(async () => (await meters.read()).writes).toBeGreaterThan(0);
  }

  await reopen(page);
  await measure((await canvasPoints(page))(0.5, 0.12));
  await reopen(page);
  await showTool(page, 'Frame');
  await slider(page, 'Padding').scrollIntoViewIfNeeded();
  await measure(shifted((await slider(page, 'Padding').boundingBox())!, 60, 15));
});
