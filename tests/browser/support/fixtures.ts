import path from 'node:path';

import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import type { PreviewSettings } from '../../../dev/preview/previewSettings';
import { PROJECT_ROOT } from '../../../dev/stack/processes';
import { FeedServer } from './feedServer';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];
const SEED_TIMEOUT_MS = 180_000;

interface Options {
  /** The stand-ins' settings when the page first loads. */
  previewSettings: Partial<PreviewSettings>;
  /** An outlet dataset to import in place of the sample data. */
  datasetDirectory: string | null;
}

interface Fixtures {
  feedServer: FeedServer;
  /** A page with its own storage, on the same server. */
  secondPhone: Page;
  preview: ReturnType<typeof createPreviewDriver>;
}

function createPreviewDriver(page: Page) {
  return {
    /** Changes the stand-ins of the loaded page. The change survives a reload. */
    updateSettings: (settings: Partial<PreviewSettings>) =>
      page.evaluate((changes) => window.preview.updateSettings(changes), settings),
    getLinkingCalls: () => page.evaluate(() => window.preview.getLinkingCalls()),
    getClipboardText: () => page.evaluate(() => navigator.clipboard.readText()),
    saveScreenshot: (name: string) =>
      page.screenshot({ path: path.join(PROJECT_ROOT, `build/screenshots/${name}.png`) }),
  };
}

function isExternalUrl({ protocol, hostname }: URL) {
  return /^(http|ws)s?:$/.test(protocol) && !LOOPBACK_HOSTNAMES.includes(hostname);
}

/** Points `context` at `feedServer` for the duration of `runTest`, then checks what it did. */
async function runAsPhone(
  context: BrowserContext,
  feedServer: FeedServer,
  previewSettings: Partial<PreviewSettings>,
  runTest: () => Promise<void>,
) {
  const externalUrls: string[] = [];
  const uncaughtErrors: Error[] = [];
  await context.route(isExternalUrl, (route) => {
    externalUrls.push(route.request().url());
    return route.abort();
  });
  context.on('page', (page) =>
    page.on('websocket', (socket) => {
      if (isExternalUrl(new URL(socket.url()))) externalUrls.push(socket.url());
    }),
  );
  context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
  await context.addInitScript((config) => void (window.previewConfig = config), {
    apiUrl: feedServer.url,
    settings: { isControlVisible: false, ...previewSettings },
  });

  await runTest();

  expect(externalUrls, 'requests to external hosts').toEqual([]);
  expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
}

/** Each test gets its own server and database, and fails on an uncaught error or external request. */
export const test = base.extend<Options & Fixtures>({
  previewSettings: [{}, { option: true }],
  datasetDirectory: [null, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it
  baseURL: ({}, provide) => provide(process.env.PREVIEW_URL),

  feedServer: [
    async ({ baseURL, datasetDirectory }, provide) => {
      const server = await FeedServer.create(baseURL!);
      try {
        await server.seed(datasetDirectory);
        await server.start();
        await provide(server);
      } finally {
        await server.dispose();
      }
    },
    { timeout: SEED_TIMEOUT_MS },
  ],

  context: ({ context, feedServer, previewSettings }, provide) =>
    runAsPhone(context, feedServer, previewSettings, () => provide(context)),

  async secondPhone({ browser, feedServer, previewSettings }, provide) {
    const context = await browser.newContext();
    await runAsPhone(context, feedServer, previewSettings, async () =>
      provide(await context.newPage()),
    );
    await context.close();
  },

  preview: ({ page }, provide) => provide(createPreviewDriver(page)),
});

export { expect };
