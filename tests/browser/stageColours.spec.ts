import { chromiumOptions } from '../../tools/web/chromium';
import { openUncut } from './stageSupport';
import { expect, exportFile, test } from './support';
import { isBlue, stagePixels } from './toolsSupport';

// Chromium heeds a canvas's colour space only when it composes the page on a GPU, here a simulated one.
const GPU = ['--use-gl=angle', '--use-angle=swiftshader', '--enable-gpu', '--ignore-gpu-blocklist'];
const { args = [], ...options } = chromiumOptions();
test.use({ launchOptions: { ...options, args: [...args, ...GPU] } });

test('the stage shows the colours that the export has', async ({ page }) => {
  await openUncut(page, '#4060c0');
  const shown = await stagePixels(page);
  const onStage = shown.at(shown.width / 2, shown.height / 2);
  const file = await exportFile(page, 'PNG');
  const inFile = file.at(file.width / 2, file.height / 2);
  expect(isBlue(inFile)).toBe(true);
  for (const [channel, level] of inFile.entries()) {
    expect(Math.abs(onStage[channel] - level), `${onStage} against ${inFile}`).toBeLessThan(3);
  }
});
