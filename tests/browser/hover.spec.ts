import type { Locator } from '@playwright/test';
import type { Rgba } from '../support/pixels';
import { installMeters } from './stageMeters';
import {
  addLabel,
  isOutline,
  openUncut,
  pollBox,
  pollCount,
  reopen,
  seen,
  stage,
} from './stageSupport';
import { button, expect, test } from './support';
import { isBlue, radio, showTool } from './toolsSupport';

const tint = (control: Locator) => control.locator('> div').first();
const isBlack = ([r, g, b]: Rgba) => r + g + b < 90;

test('controls and overlays answer the pointer', async ({ page }) => {
  await openUncut(page);
  const label = await addLabel(page, 'HHHH');
  await page.keyboard.press('Escape');

  const undo = button(page, 'Undo');
  await undo.hover();
  await expect(tint(undo)).toHaveCSS('opacity', '0.08');
  await expect(undo).toHaveCSS('cursor', 'pointer');
  await expect(page.getByRole('tooltip')).toHaveText('UndoCtrl+Z');
  await page.mouse.down();
  await expect(tint(undo)).toHaveCSS('opacity', '0.16');
  await page.mouse.move(300, 20);
  await page.mouse.up();
  await expect(tint(undo)).toHaveCSS('opacity', '0');
  await expect(page.getByRole('tooltip')).toBeHidden();
  await expect(button(page, 'Redo')).toHaveCSS('opacity', '0.45');
  await page.getByRole('tab', { name: 'Blur' }).hover();
  await expect(page.getByRole('tooltip')).toHaveText('Blur7');

  await pollCount(page, isOutline).toBe(0);
  await page.mouse.move(label.centre.x, label.centre.y, { steps: 3 });
  await expect(stage(page)).toHaveCSS('cursor', 'move');
  const marks = await seen(page, isOutline);
  expect(label.x - marks.x, 'The handles clear the letters').toBeGreaterThan(12);
  await page.mouse.down();
  await expect(stage(page)).toHaveCSS('cursor', 'grabbing');
  await page.mouse.up();
  await page.mouse.move(marks.x + 6, marks.y + 6, { steps: 3 });
  await expect(stage(page)).toHaveCSS('cursor', 'nwse-resize');
  await page.keyboard.press('Escape');
  await undo.hover();
  await pollCount(page, isOutline).toBe(0);
});

test('a preset or swatch previews without history or storage', async ({ page }) => {
  const meters = await installMeters(page);
  await openUncut(page);
  await reopen(page);
  await showTool(page, 'Frame');
  const { w } = await seen(page, isBlue);
  await meters.reset();

  await page.getByTestId('preset-ebay-wide').hover();
  await pollBox(page, (box) => box.w / w, isBlue).toBeLessThan(0.8);
  await radio(page, 'Black').hover();
  await pollCount(page, isBlack).toBeGreaterThan(50_000);
  await stage(page).hover();
  await pollCount(page, isBlack).toBe(0);
  await pollBox(page, (box) => box.w, isBlue).toBe(w);
  await expect(button(page, 'Undo')).toBeDisabled();
  expect((await meters.read()).writes).toBe(0);
});

test.describe('by touch, with reduced motion', () => {
  test.use({ hasTouch: true, contextOptions: { reducedMotion: 'reduce' } });

  test('nothing sticks and nothing animates', async ({ page }) => {
    await openUncut(page);
    const label = await addLabel(page, 'HHHH');
    await page.mouse.move(300, 20);
    await page.touchscreen.tap(label.centre.x, label.centre.y);
    await page.getByRole('tab', { name: 'Frame' }).tap();
    await pollCount(page, isOutline).toBe(0);

    const black = radio(page, 'Black');
    await black.tap();
    await pollCount(page, isBlack).toBeGreaterThan(50_000);
    await button(page, 'Undo').tap();
    await pollCount(page, isBlack).toBe(0);
    for (const control of [black, button(page, 'Undo')]) {
      await expect(tint(control)).toHaveCSS('opacity', '0');
      await expect(tint(control)).toHaveCSS('transition-duration', '0s');
    }
    await expect(page.getByRole('tooltip')).toBeHidden();

    await button(page, 'Export').tap();
    await expect(page.getByTestId('export-sheet').locator('..')).toHaveCSS(
      'animation-name',
      'none',
    );
  });
});
