import type { Locator, Page } from '@playwright/test';
import {
  addLabel,
  barPhoto,
  expectCentreAt,
  labelField,
  openUncut,
  pollBox,
  pollCount,
  shifted,
  tab,
  TOOLS,
} from './stageSupport';
import { button, expect, holdRemoval, openApp, test } from './support';
import { isBlue, isRed, panel, radio } from './toolsSupport';

const angle = (page: Page) => page.getByTestId('rotation-field');
const holdsFocus = (within: Locator) => within.evaluate((node) => node.matches(':focus-within'));

test('keys nudge, copy, delete, turn, compare and switch tools', async ({ page }) => {
  const { keyboard } = page;
  await openUncut(page);
  const { centre } = await addLabel(page, 'HHHH');
  const labels = panel(page).getByRole('radio', { name: 'HHHH' });

  for (const key of ['ArrowRight', 'ArrowRight', 'ArrowRight', 'ArrowRight', 'Shift+ArrowDown']) {
    await keyboard.press(key);
  }
  await expectCentreAt(page, shifted(centre, 5.5, 14));
  await keyboard.press('Control+d');
  await expect(labels).toHaveCount(2);
  await keyboard.press('Delete');
  await expect(labels).toHaveCount(1);
  await keyboard.press('Control+z');
  await expect(labels).toHaveCount(2);
  await keyboard.press('Control+Shift+z');
  await expect(labels).toHaveCount(1);

  await keyboard.down('c');
  await pollCount(page, isRed).toBe(0);
  await keyboard.up('c');
  await pollCount(page, isRed).toBeGreaterThan(100);
  await button(page, 'Hold to see the original').hover();
  await page.mouse.down();
  await pollCount(page, isRed).toBe(0);
  await page.mouse.up();
  await pollCount(page, isRed).toBeGreaterThan(100);

  for (const [index, name] of TOOLS.entries()) {
    await keyboard.press(String(index + 1));
    await expect(tab(page, name)).toBeVisible();
  }
  await keyboard.press('3');
  await keyboard.press('r');
  await expect(angle(page)).toHaveValue('90');
  await pollBox(page, ({ w, h }) => h / w, isBlue).toBeGreaterThan(2);
  await keyboard.press('Shift+R');
  await expect(angle(page)).toHaveValue('0');

  await keyboard.press('n');
  await expect(labelField(page)).toBeVisible();
  await keyboard.press('Escape');
  await expect(labelField(page)).toBeHidden();
  await keyboard.press('Escape');
  await expect(button(page, 'Import photo')).toBeVisible();
});

test('a field and the top dialog keep their keys', async ({ page }) => {
  const { keyboard } = page;
  await openUncut(page);
  await addLabel(page, 'r2 c?+');
  await labelField(page).click();
  for (const key of ['End', 'Backspace', 'ArrowLeft', '7', 'Escape']) await keyboard.press(key);
  await expect(labelField(page)).toHaveValue('r2 c7?');
  await keyboard.press('3');
  await expect(angle(page)).toHaveValue('0');

  await button(page, 'Undo').focus();
  for (const [key, id] of [
    ['?', 'shortcuts'],
    ['Control+e', 'export-sheet'],
  ]) {
    const dialog = page.getByTestId(id);
    await keyboard.press(key);
    await expect(dialog).toBeFocused();
    for (const step of [...Array(10).fill('Tab'), ...Array(10).fill('Shift+Tab'), 'r', '2']) {
      await keyboard.press(step);
      expect(await holdsFocus(dialog)).toBe(true);
    }
    await keyboard.press('Escape');
    await expect(dialog).toBeHidden();
    await expect(button(page, 'Undo')).toBeFocused();
    await expect(angle(page)).toHaveValue('0');
  }

  await test.step('a typed colour is one undo step', async () => {
    await keyboard.press('2');
    await button(page, 'Custom colour').click();
    const hex = page.getByRole('textbox', { name: 'Hex colour' });
    for (const [typed, read] of [
      ['#12ab34', '#12AB34'],
      ['f80', '#FF8800'],
    ]) {
      await hex.selectText();
      await keyboard.type(typed);
      await keyboard.press('Enter');
      await expect(hex).toHaveValue(read);
      await keyboard.press('Control+z');
      await expect(radio(page, 'White')).toBeChecked();
    }
  });
});

test('shortcuts work on AZERTY and Arabic layouts', async ({ page }) => {
  await openUncut(page);
  const session = await page.context().newCDPSession(page);
  const [CTRL, SHIFT] = [2, 8];
  async function press(code: string, key: string, modifiers = 0) {
    for (const type of ['rawKeyDown', 'keyUp'] as const) {
      await session.send('Input.dispatchKeyEvent', { type, code, key, modifiers });
    }
  }
  const layouts = [
    { two: 'é', three: '"', r: 'r', z: ['KeyW', 'z', 'Z'], list: ['KeyM', '?'] },
    { two: '٢', three: '٣', r: 'ق', z: ['KeyZ', 'ئ', '~'], list: ['Slash', '؟'] },
  ];
  for (const { two, three, r, z, list } of layouts) {
    await press('Digit2', two);
    await expect(tab(page, 'Frame')).toBeVisible();
    await press('Digit3', three);
    await press('KeyR', r);
    await expect(angle(page)).toHaveValue('90');
    await press(z[0], z[1], CTRL);
    await expect(angle(page)).toHaveValue('0');
    await press(z[0], z[2], CTRL | SHIFT);
    await expect(angle(page)).toHaveValue('90');
    await press(z[0], z[1], CTRL);
    await press(list[0], list[1], SHIFT);
    await expect(page.getByTestId('shortcuts')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.getByTestId('shortcuts')).toBeHidden();
  }
});

test('import to export needs only the keyboard, and the focus always shows', async ({ page }) => {
  const { keyboard } = page;
  async function tabTo(target: Locator) {
    await expect(target).toBeEnabled();
    for (let stops = 0; stops < 60 && !(await holdsFocus(target)); stops++) {
      await keyboard.press('Tab');
      const focused = page.locator(':focus');
      if ((await focused.count()) === 0) continue;
      await expect(focused).toHaveCSS('outline-style', 'solid');
      await expect(focused).not.toHaveCSS('outline-width', '0px');
    }
    await expect(target).toBeFocused();
  }

  // The end of removal would take away its Cancel button, perhaps with the focus on it.
  await holdRemoval(page);
  await openApp(page);
  const chooser = page.waitForEvent('filechooser');
  await tabTo(button(page, 'Import photo'));
  await keyboard.press('Enter');
  await (await chooser).setFiles(await barPhoto());
  await expect(tab(page, 'Frame')).toBeVisible();
  await expect(button(page, 'Cancel')).toBeVisible();
  await keyboard.press('1');
  await tabTo(page.getByRole('switch', { name: 'Remove background' }));
  await keyboard.press('Space');
  await keyboard.press('2');
  await tabTo(page.getByTestId('preset-ebay-wide'));
  await keyboard.press('Space');
  await keyboard.press('Control+e');
  await expect(page.getByTestId('export-sheet')).toContainText('1600 × 900');
  await tabTo(page.getByTestId('export-save'));
  const download = page.waitForEvent('download');
  await keyboard.press('Enter');
  expect(await (await download).failure()).toBeNull();
});

test("Tab reaches a toast's action while a dialog is open", async ({ page }) => {
  await openUncut(page);
  const mend = await page.evaluateHandle(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message, ...rest: never[]) {
      if (/\b(INSERT|UPDATE)\b/i.test(message?.data?.source ?? '')) throw new Error('Disk fault');
      post.call(this, message, ...rest);
    };
    return () => void (Worker.prototype.postMessage = post);
  });
  await page.keyboard.press('r');
  await page.keyboard.press('?');
  await expect(page.getByTestId('shortcuts')).toBeFocused();
  const retry = button(page.getByRole('status'), 'Retry');
  await expect(retry).toBeVisible();
  await page.keyboard.press('Shift+Tab');
  await expect(retry).toBeFocused();
  await mend.evaluate((run) => run());
  await page.keyboard.press('Enter');
  await expect(retry).toBeHidden();
  await page.keyboard.press('Tab');
  expect(await holdsFocus(page.getByTestId('shortcuts'))).toBe(true);
});
