import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import type { Rgba } from '../support/pixels';
import { openUncut } from './stageSupport';
import { button, expect, exportFile, importPhoto, test, tiles } from './support';
import { isBlue, isRed, keepBackground, panel, showTool, twoBalls } from './toolsSupport';

async function chooseLanguage(page: Page, labels: { settings: string; language: string }) {
  await button(page, labels.settings).click();
  await page.getByTestId('language').click();
  await page.getByRole('menuitem', { name: labels.language }).click();
}

async function reopenInArabic(page: Page) {
  await button(page, 'Back').click();
  await chooseLanguage(page, { settings: 'Settings', language: 'العربية' });
  await button(page, 'رجوع').click();
  await tiles(page).click();
}

async function reopenInEnglish(page: Page) {
  await button(page, 'رجوع').click();
  await chooseLanguage(page, { settings: 'الإعدادات', language: 'English' });
  await button(page, 'Back').click();
  await tiles(page).click();
}

async function panelSide(page: Page) {
  const tools = (await panel(page).boundingBox())!;
  const stage = (await page.getByTestId('stage').boundingBox())!;
  return tools.x < stage.x ? 'left' : 'right';
}

/** NaN until the stage has drawn both balls. */
async function redToBlue(page: Page) {
  const { data, info } = await sharp(await page.getByTestId('stage').screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const meanX = (matches: (pixel: Rgba) => boolean) => {
    let [sum, count] = [0, 0];
    for (let at = 0; at < data.length; at += 4) {
      if (!matches([data[at], data[at + 1], data[at + 2], data[at + 3]] as Rgba)) continue;
      sum += (at / 4) % info.width;
      count++;
    }
    return sum / count;
  };
  return meanX(isBlue) - meanX(isRed);
}

test('acceptance 11: Arabic translates the labels and mirrors the layout, not the picture', async ({
  page,
}) => {
  await importPhoto(page, await twoBalls());
  await keepBackground(page);
  await expect.poll(() => panelSide(page)).toBe('right');
  await expect.poll(() => redToBlue(page)).toBeGreaterThan(100);

  await reopenInArabic(page);
  await expect(page.getByRole('tab')).toHaveText(
    ['العنصر', 'الإطار', 'تدوير', 'الشعار', 'نص', 'سهم', 'تمويه'].map((name) => new RegExp(name)),
  );
  await expect.poll(() => panelSide(page)).toBe('left');
  const back = (await button(page, 'رجوع').boundingBox())!;
  const exporting = (await button(page, 'تصدير').boundingBox())!;
  expect(back.x).toBeGreaterThan(exporting.x);
  await expect.poll(() => redToBlue(page)).toBeGreaterThan(100);
});

test('in Arabic a popover opens under its control, inside the window', async ({ page }) => {
  async function expectUnder(control: Locator) {
    await expect(async () => {
      const anchor = (await control.boundingBox())!;
      const card = (await page.getByRole('dialog').boundingBox())!;
      const middle = anchor.x + anchor.width / 2;
      expect(card.y - anchor.y - anchor.height).toBeCloseTo(6, -1);
      expect(card.x).toBeGreaterThanOrEqual(0);
      expect(card.x).toBeLessThan(middle);
      expect(card.x + card.width).toBeGreaterThan(middle);
      expect(card.x + card.width).toBeLessThanOrEqual(page.viewportSize()!.width);
    }).toPass({ timeout: 20_000 });
    await page.keyboard.press('Escape');
  }
  await openUncut(page);
  await reopenInArabic(page);
  await button(page, 'تصدير').click();
  await expectUnder(page.locator('[aria-label="تصدير"]:not([role="dialog"])'));
  await button(page, 'رجوع').click();
  await tiles(page).click({ button: 'right' });
  await expectUnder(tiles(page));
});

test('English to Arabic and back keeps the edits, and every export is identical', async ({
  page,
}) => {
  await importPhoto(page, await twoBalls());
  await keepBackground(page);
  const plain = await exportFile(page, 'PNG');
  await showTool(page, 'Text');
  await button(page, 'Add text').click();
  await page.getByTestId('label-field').fill('Size 42, as new!');
  await showTool(page, 'Arrow');
  await button(page, 'Add arrow').click();
  const edited = await exportFile(page, 'PNG');
  expect(edited.bytes.equals(plain.bytes)).toBe(false);

  await reopenInArabic(page);
  await button(page, 'تصدير').click();
  await expect(page.getByTestId('export-sheet')).toBeVisible();
  expect((await exportFile(page, 'PNG')).bytes.equals(edited.bytes)).toBe(true);

  await reopenInEnglish(page);
  await expect.poll(() => panelSide(page)).toBe('right');
  expect((await exportFile(page, 'PNG')).bytes.equals(edited.bytes)).toBe(true);
});

for (const [locale, label] of [
  ['pt-BR', 'Importar foto'],
  ['zh-Hant', '导入照片'],
  ['nl-NL', 'Import photo'],
] as const) {
  test.describe(`on a device set to ${locale}`, () => {
    test.use({ locale });

    test('the app starts in the nearest language that it has', async ({ page }) => {
      await page.goto('/');
      await expect(button(page, label)).toBeVisible();
    });
  });
}
