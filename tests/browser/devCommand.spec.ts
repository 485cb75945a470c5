import { spawn, spawnSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { dropDatabase } from '../../dev/stack/mysql';
import {
  findFreePort,
  PROJECT_ROOT,
  stopProcess,
  waitUntilServing,
} from '../../dev/stack/processes';
import { createUniqueDsn } from './support/feedServer';

async function createDevCommand(environment) {
  const [apiPort, metroPort] = await Promise.all([findFreePort(), findFreePort()]);
  const commandArguments = [
    '--import',
    'tsx',
    'dev/start.ts',
    '--localhost',
    `--api-port=${apiPort}`,
    `--metro-port=${metroPort}`,
  ];
  const options = {
    cwd: PROJECT_ROOT,
    env: { ...process.env, OUTLET_DATASET_DIR: '', ...environment },
  };
  return { apiPort, metroPort, commandArguments, options };
}

test('npm run dev serves the API and only the dev entry, and stops both on request', async () => {
  const dsn = createUniqueDsn();
  const { apiPort, metroPort, commandArguments, options } = await createDevCommand({
    MYSQL_DSN: dsn,
  });
  const devProcess = spawn(process.execPath, commandArguments, { ...options, stdio: 'ignore' });
  try {
    const deepLink = `http://localhost:${metroPort}/station/iocl-900001`;
    await waitUntilServing(deepLink, devProcess);
    const html = await (await fetch(deepLink)).text();
    const feed = await (await fetch(`http://127.0.0.1:${apiPort}/stations`)).json();

    expect(html.match(/[\w/]+\.bundle/g)).toEqual(['/dev/index.bundle']);
    expect(feed.stations[0].sourceName).toBe('Sample data');
  } finally {
    await stopProcess(devProcess);
    await dropDatabase(dsn.replace(/sahifuel_browser_\w+/, '$&_sample'));
  }

  await expect(fetch(`http://127.0.0.1:${apiPort}/healthz`)).rejects.toThrow();
  await expect(fetch(`http://localhost:${metroPort}/status`)).rejects.toThrow();
});

test('npm run dev says in one line that Go is missing', async () => {
  const { commandArguments, options } = await createDevCommand({ PATH: '', FORCE_COLOR: '0' });

  const { status, stderr } = spawnSync(process.execPath, commandArguments, options);

  expect(status).toBe(1);
  expect(String(stderr)).toBe(
    'Cannot run Go (spawnSync go ENOENT). Install Go 1.26 and add it to PATH.\n',
  );
});
