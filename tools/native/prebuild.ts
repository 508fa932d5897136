// Writes ios/ and android/ anew in the current folder. Compiles nothing, and needs no platform SDK.
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const manifest = readFileSync('package.json');
const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'prebuild', '--clean', '--no-install'],
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' },
  },
);
// Expo may merge its template's scripts and dependencies into it.
writeFileSync('package.json', manifest);
process.exitCode = status ?? 1;
