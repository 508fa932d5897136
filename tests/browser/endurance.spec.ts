import { execFileSync } from 'node:child_process';
import type { Browser, Page } from '@playwright/test';
import { asFile, drawPatches, patchError } from './formatsSupport';
import {
  button,
  expect,
  exportFile,
  importPhoto,
  openApp,
  test,
  tiles,
  waitForRemoval,
} from './support';
import { keepBackground, radio, showTool } from './toolsSupport';

const photoOf = (width: number, height: number) =>
  asFile('large.jpg', drawPatches().resize(width, height, { fit: 'fill' }).jpeg({ quality: 95 }));

/** Of all the browser's processes, after collecting the page's garbage. */
async function residentMegabytes(browser: Browser, page: Page): Promise<number> {
  await page.requestGC();
  const session = await browser.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  await session.detach();
  const ids = processInfo.map(({ id }) => id).join();
  const sizes = execFileSync('ps', ['-o', 'rss=', '-p', ids], { encoding: 'utf8' });
  return sizes.split('\n').reduce((total, kilobytes) => total + Number(kilobytes) / 1024, 0);
}

test.describe.configure({ timeout: 480_000 });

test('memory after 30 imports of 12 MP is within 20% of that after 5', async ({
  browser,
  page,
}) => {
  const photo = await photoOf(4000, 3000);
  async function importMany(count: number) {
    for (let number = 1; number <= count; number++) {
      await importPhoto(page, photo);
      // Every fifth removal runs to its end, so both readings are at rest with the models loaded.
      await (number % 5 === 0 ? waitForRemoval(page) : keepBackground(page));
      await button(page, 'Back').click();
    }
    await expect(tiles(page).first().locator('img')).toHaveCount(1);
    return residentMegabytes(browser, page);
  }

  const afterFive = await importMany(5);
  const afterThirty = await importMany(25);
  console.log(`Resident: ${afterFive.toFixed()} MB after 5, ${afterThirty.toFixed()} MB after 30`);
  await expect(page.getByText('30 projects')).toBeVisible();
  expect(afterThirty).toBeLessThanOrEqual(1.2 * afterFive);
});

test('a 48 MP photo exports at 8000×8000 in each format, with progress', async ({ page }) => {
  await openApp(page);
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: 'Presets' }).click();
  await button(page, 'New preset').click();
  const form = page.getByTestId('preset-form');
  for (const [name, text] of Object.entries({ Name: 'Poster', Width: '8000', Height: '8000' })) {
    await form.getByRole('textbox', { name }).fill(text);
  }
  await button(form, 'Save').click();
  await expect(page.getByTestId('preset-row').first()).toContainText('Poster');

  await openApp(page);
  await importPhoto(page, await photoOf(8000, 6000));
  await keepBackground(page);
  await showTool(page, 'Frame');
  await radio(page, 'My presets').click();
  await page.getByRole('radio', { name: /Poster/ }).click();

  const steps = new Set<number>();
  await page.exposeFunction('onProgress', (percent: number) => steps.add(percent));
  await page.evaluate(() => {
    new MutationObserver(() => {
      const bar = document.querySelector('[data-testid="export-sheet"] [role="progressbar"]');
      if (bar) Reflect.get(window, 'onProgress')(Number(bar.getAttribute('aria-valuenow')));
    }).observe(document.body, { subtree: true, attributeFilter: ['aria-valuenow'] });
  });
  for (const format of ['JPEG', 'PNG', 'WebP'] as const) {
    steps.clear();
    const file = await exportFile(page, format);
    expect(file.metadata).toMatchObject({
      format: format.toLowerCase(),
      width: 8000,
      height: 8000,
    });
    expect(patchError(file), format).toBeLessThanOrEqual(5);
    expect(steps.size, format).toBeGreaterThan(2);
  }
});
