import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { ball } from '../../services/vision/testing/photos';
import { decode, type Rgba } from '../support/pixels';
import { drawPhoto, expect, type TestFile } from './support';

export const panel = (page: Page) => page.getByTestId('tool-panel');
export const showTool = (page: Page, name: string) => page.getByRole('tab', { name }).click();
export const radio = (page: Page, name: string) =>
  panel(page).getByRole('radio', { name, exact: true });
export const slider = (page: Page, name: string) => page.getByRole('slider', { name });
export const pollSlider = (page: Page, name: string) =>
  expect.poll(async () => Number(await slider(page, name).getAttribute('aria-valuenow')));

export const isRed = ([r, g, b]: Rgba) => r > 110 && g < 70 && b < 70;
export const isBlue = ([r, g, b]: Rgba) => b > 110 && r < 70 && g < 100;
export const isMagenta = ([r, g, b]: Rgba) => r > 200 && b > 200 && g < r - 60;
export const isNotWhite = (pixel: Rgba) => pixel.some((channel) => channel < 250);

export const oneBall = () => drawPhoto(ball(600, 450, 300, '#d01818'), 'ball.jpg', 1200, 900);
export const twoBalls = () =>
  drawPhoto(ball(330, 450, 200, '#d01818') + ball(880, 450, 180, '#1838d0'), 'two.jpg', 1200, 900);

export async function magentaLogo(): Promise<TestFile> {
  const create = { width: 200, height: 100, channels: 3, background: '#ff00ff' } as const;
  return {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await sharp({ create }).png().toBuffer(),
  };
}

export const stagePixels = async (page: Page) =>
  decode(await page.getByTestId('stage').screenshot());

export async function pickPreset(page: Page, marketplace: string, id: string) {
  await showTool(page, 'Frame');
  await radio(page, marketplace).click();
  await page.getByTestId(`preset-${id}`).click();
}

/** By arrow keys, as one undo step. */
export async function slideTo(page: Page, name: string, value: number, step = 1) {
  const control = slider(page, name);
  await control.focus();
  const steps = (value - Number(await control.getAttribute('aria-valuenow'))) / step;
  const key = steps > 0 ? 'ArrowRight' : 'ArrowLeft';
  for (let count = 0; count < Math.abs(steps); count++) await page.keyboard.down(key);
  await page.keyboard.up(key);
  await expect(control).toHaveAttribute('aria-valuenow', String(value));
}

/** For tests that need no cut-out. */
export async function keepBackground(page: Page) {
  await showTool(page, 'Subject');
  await page.getByRole('switch', { name: 'Remove background' }).click();
  await expect(page.getByTestId('stage')).toHaveAttribute('data-state', 'off');
}
