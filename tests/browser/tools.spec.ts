import { plate } from '../../services/vision/testing/photos';
import {
  button,
  drawPhoto,
  dropFiles,
  expect,
  expectToast,
  exportFile,
  importPhoto,
  nextFrames,
  openApp,
  test,
  waitForCutout,
} from './support';
import {
  isBlue,
  isMagenta,
  isRed,
  keepBackground,
  magentaLogo,
  oneBall,
  panel,
  radio,
  showTool,
  slider,
  slideTo,
  stagePixels,
  twoBalls,
} from './toolsSupport';

test('acceptance 3: one of two items can be dropped, but not the last', async ({ page }) => {
  await importPhoto(page, await twoBalls());
  await waitForCutout(page);
  await showTool(page, 'Subject');
  const items = panel(page).getByRole('checkbox');
  const coloursShown = async () => {
    const pixels = await stagePixels(page);
    return [isRed, isBlue].filter((colour) => pixels.count(colour) > 500).length;
  };
  await expect(items).toHaveCount(2);
  await expect.poll(coloursShown).toBe(2);

  await items.first().click();
  await expect(items.first()).not.toBeChecked();
  await expect.poll(coloursShown).toBe(1);

  await items.last().click();
  await expectToast(page, 'Keep at least one item.');
  await expect(items.last()).toBeChecked();
  const file = await exportFile(page, 'PNG');
  expect([file.count(isRed), file.count(isBlue)].filter((count) => count > 0)).toHaveLength(1);
});

test('acceptance 6: a detected plate is blurred, and readable when toggled off', async ({
  page,
}) => {
  const car = `<rect x="200" y="250" width="800" height="450" rx="60" fill="#7a8aa0"/>
    ${plate({ x: 460, y: 520, w: 280, h: 74 }, 0)}`;
  await importPhoto(page, await drawPhoto(car, 'car.jpg', 1200, 900));
  await keepBackground(page);
  // The plate's letters are the photo's only dark pixels.
  const ink = async () => (await exportFile(page, 'PNG')).count(([r]) => r < 60);
  const readable = await ink();
  expect(readable).toBeGreaterThan(2000);

  await showTool(page, 'Blur');
  await button(page, 'Detect plates').click();
  const toggle = panel(page).getByRole('switch', { name: 'Blur Plate 1' });
  await expect(toggle).toBeChecked({ timeout: 90_000 });
  expect(await ink()).toBe(0);

  await toggle.click();
  expect(await ink()).toBe(readable);
});

test('a photo without plates says so, and a bad logo names its fault', async ({ page }) => {
  await importPhoto(page, await oneBall());
  await keepBackground(page);
  await showTool(page, 'Blur');
  await button(page, 'Detect plates').click();
  await expect(panel(page)).toContainText('No plates detected — draw a region.', {
    timeout: 90_000,
  });

  await showTool(page, 'Watermark');
  const notes = { name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('Just words.') };
  await dropFiles(button(page, 'Files'), [notes]);
  await expectToast(page, 'This file is not a supported image');
  await expect(button(page, 'Remove logo')).toBeHidden();
});

test('acceptance 8: three quarter turns read −90°', async ({ page }) => {
  await importPhoto(page, await oneBall());
  await keepBackground(page);
  await showTool(page, 'Rotate');
  for (const reading of ['90', '180', '-90']) {
    await button(panel(page), 'Rotate right').click();
    await expect(page.getByTestId('rotation-field')).toHaveValue(reading);
    await expect(slider(page, 'Rotation dial')).toHaveAttribute('aria-valuenow', reading);
  }
});

test('the dial follows a drag as one undo step, Esc, keys and the field', async ({ page }) => {
  await importPhoto(page, await oneBall());
  await keepBackground(page);
  await showTool(page, 'Rotate');
  const [dial, field] = [slider(page, 'Rotation dial'), page.getByTestId('rotation-field')];
  const { x, y, width, height } = (await dial.boundingBox())!;
  async function grabAndMove(distance: number) {
    await page.mouse.move(x + width / 2, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 20 });
  }

  await grabAndMove(-100);
  await page.mouse.up();
  await expect.poll(async () => Number(await field.inputValue())).toBeGreaterThan(20);
  await nextFrames(page);
  const dragged = await field.inputValue();

  await grabAndMove(60);
  await expect(field).not.toHaveValue(dragged);
  await page.keyboard.press('Escape');
  await page.mouse.up();
  await expect(field).toHaveValue(dragged);
  await button(page, 'Undo').click();
  await expect(field).toHaveValue('0');

  await dial.press('ArrowLeft');
  await expect(field).toHaveValue('-0.5');
  await field.fill('١٢,٥');
  await expect(dial).toHaveAttribute('aria-valuenow', '12.5');
  await field.fill('400');
  await expect(panel(page)).toContainText('Enter a number from -180 to 180.');
  await expect(dial).toHaveAttribute('aria-valuenow', '12.5');
});

test('acceptance 9: a profile brings the watermark to a new project', async ({ page }) => {
  async function logoInExport() {
    const file = await exportFile(page, 'PNG');
    const box = file.bounds(isMagenta);
    // Its lowest rows lie on the white canvas, below the photo.
    return { box, pixel: file.at(box.x + box.w / 2, box.y + box.h - 5) };
  }
  await importPhoto(page, await oneBall());
  await keepBackground(page);
  await showTool(page, 'Watermark');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Files').click();
  await (await chooser).setFiles(await magentaLogo());
  await radio(page, 'Top left').click();
  await radio(page, 'Bottom right').click();
  await slideTo(page, 'Opacity', 50);
  const first = await logoInExport();
  expect(Math.min(first.box.x, first.box.y)).toBeGreaterThan(1200);
  expect(Math.abs(first.pixel[1] - 127.5)).toBeLessThan(2);

  await showTool(page, 'Frame');
  await button(page, 'Save as profile').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('My shop');
  await page.keyboard.press('Enter');
  await expectToast(page, 'Profile saved');

  await openApp(page);
  await importPhoto(page, await twoBalls());
  await keepBackground(page);
  await showTool(page, 'Frame');
  await button(page, 'Apply profile').click();
  await page.getByRole('menuitem', { name: 'My shop' }).click();
  expect(await logoInExport()).toEqual(first);
});

test('a new label takes the typing at once, as one undo step', async ({ page }) => {
  await importPhoto(page, await oneBall());
  await keepBackground(page);
  await showTool(page, 'Text');
  await button(page, 'Add text').click();
  const field = page.getByTestId('label-field');
  await expect(field).toBeFocused();
  await expect
    .poll(() => field.evaluate((input: HTMLInputElement) => input.selectionStart))
    .toBe(0);
  await page.keyboard.type('<b>{{x}} 2cm');
  await page.keyboard.press('Enter');
  await expect(radio(page, '<b>{{x}} 2cm')).toBeChecked();
  await button(page, 'Undo').click();
  await expect(field).toHaveValue('Your text');
  await button(panel(page), 'Delete').click();
  await expect(field).toBeHidden();
});

test('the Frame tool previews on hover, and follows a preset chosen by key', async ({ page }) => {
  await importPhoto(page, await oneBall());
  await keepBackground(page);
  await showTool(page, 'Frame');
  const black = async () => (await stagePixels(page)).count(([r, g, b]) => r + g + b === 0);
  await radio(page, 'Black').hover();
  await expect.poll(black).toBeGreaterThan(20_000);
  await expect(radio(page, 'White')).toBeChecked();
  await page.getByRole('tab', { name: 'Frame' }).hover();
  await expect.poll(black).toBeLessThan(1000);

  await button(page, 'All marketplaces').click();
  await radio(page, 'Vinted').click();
  await expect(radio(page, 'Vinted')).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('p');
  await expect(page.getByTestId('preset-depop-square')).toBeChecked();
  await expect(radio(page, 'Depop')).toBeInViewport({ ratio: 1 });
});
