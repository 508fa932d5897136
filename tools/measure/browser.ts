import { chromium, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Framed, FrameOrder } from '@/app/automation.web';
import { buildIfStale, WEB_BUILD } from '@/tools/web/build';
import { chromiumOptions } from '@/tools/web/chromium';
import { serve } from '@/tools/web/serve';

const PATIENCE_MS = 180_000;

/** Each page has storage and a cache of its own. */
export async function newPage(browser: Browser, options?: BrowserContextOptions): Promise<Page> {
  const page = await browser.newPage({
    locale: 'en-US',
    viewport: { width: 1180, height: 820 },
    ...options,
  });
  page.setDefaultTimeout(PATIENCE_MS);
  page.on('pageerror', (error) => console.error(error));
  return page;
}

export interface Bench {
  browser: Browser;
  /** The built app's address. */
  url: string;
}

export async function withBrowser<Result>(
  work: (bench: Bench) => Promise<Result>,
): Promise<Result> {
  buildIfStale();
  const site = await serve(WEB_BUILD, 0);
  const browser = await chromium.launch(chromiumOptions());
  try {
    return await work({ browser, url: site.url });
  } finally {
    await browser.close();
    site.close();
  }
}

export async function openAutomated({ browser, url }: Bench): Promise<Page> {
  const page = await newPage(browser);
  await page.goto(`${url}/?measure`);
  await page.waitForFunction(() => 'automation' in window);
  return page;
}

/** The file as the page would get it from its picker. */
export async function fileInPage(page: Page, path: string) {
  const input = await page.evaluateHandle(() =>
    Object.assign(document.createElement('input'), { type: 'file' }),
  );
  await input.setInputFiles(path);
  return input.evaluateHandle(({ files }) => files?.[0] as File);
}

export async function frameInPage(page: Page, path: string, order: FrameOrder): Promise<Framed> {
  const file = await fileInPage(page, path);
  return page.evaluate((given) => window.automation.frame(given.file, given.order), {
    file,
    order,
  });
}
