import { expect, test } from '@playwright/test';

import { downloadPayloads, type Payloads } from '../../../benchmarks/payloads';
import { FeedServer } from './feedServer';

const IMPORT_TIMEOUT_MS = 600_000;

/** Imports `datasetDirectory` into a temporary server, and returns everything that it serves. */
export async function buildRealPayloads(datasetDirectory: string) {
  test.setTimeout(IMPORT_TIMEOUT_MS);
  const server = await FeedServer.create(process.env.PREVIEW_URL);
  try {
    await server.seed(datasetDirectory);
    await server.start();
    let payloads: Payloads;
    await expect(async () => {
      payloads = await downloadPayloads(server.url);
      expect(payloads.roads).not.toBeNull();
    }).toPass();
    return payloads;
  } finally {
    await server.dispose();
  }
}
