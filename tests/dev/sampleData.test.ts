import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FIXED_OUTLETS } from '../../dev/sample/fixedOutlets';
import { generateOutlets } from '../../dev/sample/generateOutlets';
import { writeDataset } from '../../dev/sample/writeDataset';

test('every run generates the same outlets', () => {
  expect(generateOutlets()).toEqual(generateOutlets());
});

test('no two outlets share an ID', () => {
  const ids = generateOutlets().map(({ brand, outletId }) => `${brand}-${outletId}`);

  expect(new Set(ids).size).toBe(ids.length);
});

test('an age becomes the start of that Indian day', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'sahi-fuel-test-'));

  await writeDataset(directory, [{ ...FIXED_OUTLETS[0], ageDays: 2 }], '2027-03-10');
  const shard = JSON.parse(await readFile(path.join(directory, 'shards/all.json'), 'utf8'));
  await rm(directory, { recursive: true });

  expect(shard.outlets[0].capturedAt).toBe('2027-03-07T18:30:00.000Z');
});
