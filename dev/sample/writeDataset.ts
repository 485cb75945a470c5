import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { IsoDate } from '../../src/domain/station';
import type { SampleOutlet } from './sampleOutlet';

const SCHEMA_VERSION = 1;
const SHARD_FILE = 'shards/all.json';
const DAY_DURATION_MS = 24 * 60 * 60 * 1000;

/** Writes the fields of the outlet dataset that `stationfeed import` reads, as a single shard. */
export async function writeDataset(
  directory: string,
  outlets: SampleOutlet[],
  today: IsoDate,
): Promise<void> {
  // The start of the Indian day is never in the future, and is equal for every run on one day.
  const todayStartMs = Date.parse(`${today}T00:00:00+05:30`);
  const records = outlets.map(({ ageDays, ...fields }) => ({
    schemaVersion: SCHEMA_VERSION,
    capturedAt: new Date(todayStartMs - ageDays * DAY_DURATION_MS).toISOString(),
    ...fields,
  }));
  const index = {
    schemaVersion: SCHEMA_VERSION,
    totalOutlets: records.length,
    shards: [{ file: SHARD_FILE, count: records.length }],
  };

  await mkdir(path.join(directory, 'shards'), { recursive: true });
  await writeFile(path.join(directory, SHARD_FILE), JSON.stringify({ outlets: records }));
  await writeFile(path.join(directory, 'index.json'), JSON.stringify(index));
}
