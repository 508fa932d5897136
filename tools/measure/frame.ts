import { openAutomated, withBrowser } from './browser';
import { runCommand } from './command';
import { frameFiles, refuseOverwrites } from './frameFiles';
import { readFrameOptions } from './frameOptions';

runCommand(async () => {
  const { inputs, order, folder } = readFrameOptions(process.argv.slice(2));
  refuseOverwrites(inputs, folder);
  await withBrowser(async (bench) => frameFiles(await openAutomated(bench), inputs, order, folder));
});
