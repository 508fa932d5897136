import type { Page } from '@playwright/test';
import { cutOff, doubleText } from './layoutSupport';
import { addLabel, labelField, openUncut, stage, tab, TOOLS } from './stageSupport';
import { button, expect, nextFrames, test } from './support';
import { panel } from './toolsSupport';

async function resize(page: Page, width: number, height: number) {
  await page.setViewportSize({ width, height });
  await nextFrames(page);
}

async function panelSide(page: Page) {
  const [canvas, tools] = [(await stage(page).boundingBox())!, (await panel(page).boundingBox())!];
  if (tools.y >= canvas.y + canvas.height - 1) return 'below';
  return tools.x >= canvas.x + canvas.width - 1 ? 'right' : 'elsewhere';
}

test('the columns follow the window, and keep tool, selection, typing and history', async ({
  page,
}) => {
  await openUncut(page);
  await addLabel(page, 'A');
  await labelField(page).press('End');
  let text = 'A';
  for (const [width, height, side] of [
    [507, 834, 'below'],
    [834, 1194, 'right'],
    [390, 844, 'below'],
    [844, 390, 'right'],
  ] as const) {
    await resize(page, width, height);
    await expect.poll(() => panelSide(page)).toBe(side);
    await expect(tab(page, 'Text')).toBeVisible();
    await expect(labelField(page)).toBeFocused();
    await page.keyboard.type('b');
    await expect(labelField(page)).toHaveValue((text += 'b'));
  }
  await button(page, 'Undo').click();
  await expect(labelField(page)).toHaveValue('A');

  await resize(page, 390, 844);
  await expect(page.getByRole('tab', { name: 'Blur' })).toBeInViewport({ ratio: 1 });
});

test('nothing is cut off from 320 to 1920 wide, nor at 200% text', async ({ page }) => {
  await openUncut(page);
  await addLabel(page, 'A label with a rather long text');
  const views = [
    ...TOOLS.map((name, index) => [String(index + 1), tab(page, name)] as const),
    ['n', labelField(page)],
    ['Control+e', page.getByTestId('export-preview')],
    ['?', page.getByTestId('shortcuts')],
  ] as const;
  async function check(width: number, height: number, large: boolean) {
    await resize(page, width, height);
    for (const [key, shown] of views) {
      await page.keyboard.press(key);
      await expect(shown).toBeVisible();
      await nextFrames(page);
      if (large) await doubleText(page);
      expect.soft(await cutOff(page), `${key} at ${width}, large: ${large}`).toEqual([]);
      if (await page.getByRole('dialog').isVisible()) await page.keyboard.press('Escape');
    }
    expect((await stage(page).boundingBox())!.height).toBeGreaterThan(100);
  }
  for (const [width, height] of [
    [320, 568],
    [568, 320],
    [507, 834],
    [834, 1194],
    [1920, 1080],
  ]) {
    await check(width, height, false);
  }
  for (const [width, height] of [
    [320, 700],
    [1194, 834],
  ])
    await check(width, height, true);
});
