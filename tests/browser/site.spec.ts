import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WEB_BUILD } from '../../tools/web/build';
import { serve } from '../../tools/web/serve';
import { test as base, expect, exportFile, importPhoto, waitForCutout } from './support';
import { isNotWhite, isRed, oneBall } from './toolsSupport';

/** Serves a copy of the build from a temporary folder, with a private file beside it. */
const test = base.extend({
  baseURL: async ({ browserName }, run) => {
    const folder = mkdtempSync(join(tmpdir(), `listing-photos-${browserName}-`));
    cpSync(WEB_BUILD, join(folder, 'site'), { recursive: true });
    writeFileSync(join(folder, 'private.txt'), 'private');
    const site = await serve(join(folder, 'site'), 0);
    await run(site.url);
    site.close();
    rmSync(folder, { recursive: true });
  },
});

/** Sends the path as it is written; `fetch` would resolve its dots first. */
async function statusOf(url: string, path: string): Promise<number> {
  const [response] = await once(get(url, { path }), 'response');
  return response.resume().statusCode;
}

test('a copy of the build cuts out and exports, within its security policy', async ({ page }) => {
  const violations: unknown[] = [];
  const session = await page.context().newCDPSession(page);
  session.on('Audits.issueAdded', ({ issue }) => {
    if (issue.code === 'ContentSecurityPolicyIssue') violations.push(issue.details);
  });
  page.on('console', (message) => {
    if (/Content.Security.Policy/i.test(message.text())) violations.push(message.text());
  });
  await session.send('Audits.enable');

  await importPhoto(page, await oneBall());
  await waitForCutout(page);
  const file = await exportFile(page, 'PNG');
  const ball = file.bounds(isRed);
  expect(ball.w).toBeGreaterThan(1200);
  expect(isNotWhite(file.at(ball.x + 10, ball.y + 10))).toBe(false);
  expect(violations).toEqual([]);
});

test('the page and the server allow their own origin only, and no eval', async ({ page }) => {
  const response = await page.goto('/');
  const meta = page.locator('meta[http-equiv="Content-Security-Policy"]');
  const policies = [
    response!.headers()['content-security-policy'],
    (await meta.getAttribute('content'))!,
  ];
  const local = /^('self'|'none'|'unsafe-inline'|'wasm-unsafe-eval'|blob:|data:)$/;
  for (const policy of policies) {
    expect(policy).toMatch(/^default-src 'self'/);
    const sources = policy.split(';').flatMap((rule) => rule.trim().split(' ').slice(1));
    expect(sources.filter((source) => !local.test(source))).toEqual([]);
  }
});

test('the server serves nothing outside the build', async ({ baseURL }) => {
  expect(await statusOf(baseURL!, '/index.html')).toBe(200);
  for (const up of ['..', '%2e%2e', 'assets/../..']) {
    for (const slash of ['/', '%2f', '%5c']) {
      expect(await statusOf(baseURL!, `/${up}${slash}private.txt`)).toBe(404);
    }
  }
  expect(await statusOf(baseURL!, '/package.json')).toBe(404);
  expect(await statusOf(baseURL!, '/%')).toBe(404);
});
