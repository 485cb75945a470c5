/** `npm run dev`: prepares a database, then runs the Go server and Metro until either stops. */
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { generateOutlets } from './sample/generateOutlets';
import { startMetro } from './stack/expoCli';
import { findLanAddress } from './stack/lanAddress';
import {
  assertMysqlReachable,
  getConfiguredDsn,
  getDatabaseName,
  replaceDatabaseName,
} from './stack/mysql';
import { findFreePort, LOOPBACK_HOST, stopProcess, waitUntilServing } from './stack/processes';
import {
  buildStationfeed,
  getServerUrl,
  importPostOffices,
  importRoads,
  importSampleOutlets,
  issueSignInLink,
  runStationfeed,
  type ServerSettings,
  startStationfeed,
} from './stack/stationfeed';

const OPTIONS = {
  'api-port': { type: 'string', default: '8080' },
  'metro-port': { type: 'string', default: '8081' },
  localhost: { type: 'boolean', default: false },
} as const;

async function runDevelopmentStack(): Promise<void> {
  const options = parseArgs({ options: OPTIONS }).values;
  const datasetDirectory = process.env.OUTLET_DATASET_DIR;
  const metroPort = await checkPort('--metro-port', options['metro-port']);
  const lanAddress = options.localhost
    ? null
    : process.env.REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress(networkInterfaces());
  const server: ServerSettings = {
    dsn: getDevelopmentDsn(datasetDirectory ? 'real' : 'sample'),
    listenHost: lanAddress ? '0.0.0.0' : LOOPBACK_HOST,
    port: await checkPort('--api-port', options['api-port']),
    previewOrigins: [`http://localhost:${metroPort}`, `http://${LOOPBACK_HOST}:${metroPort}`],
  };

  await assertMysqlReachable(server.dsn);
  console.log('Building the Go server…');
  buildStationfeed();
  await prepareDatabase(server, datasetDirectory);
  await runServers(server, metroPort, lanAddress);
}

async function checkPort(optionName: string, port: string): Promise<number> {
  try {
    return await findFreePort(Number(port));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot listen on port ${port} (${code}). Choose another with ${optionName}.`);
  }
}

/** The suffix keeps sample and real data apart, and both out of the database that MYSQL_DSN names. */
function getDevelopmentDsn(suffix: string): string {
  const dsn = getConfiguredDsn();
  return replaceDatabaseName(dsn, `${getDatabaseName(dsn) || 'sahifuel'}_${suffix}`);
}

/** Imports on every start: a repeated import changes nothing, and a later one renews sample dates. */
async function prepareDatabase(server: ServerSettings, datasetDirectory?: string): Promise<void> {
  console.log(
    `Importing ${datasetDirectory || 'sample data'} into ${getDatabaseName(server.dsn)}…`,
  );
  await runStationfeed(server, ['migrate']);
  const summary = datasetDirectory
    ? await runStationfeed(server, ['import', datasetDirectory])
    : await importSampleOutlets(server, generateOutlets(), '--force');
  console.log(summary);
  console.log(`Importing ${process.env.ROAD_DATA_FILE || 'sample highways'}…`);
  console.log(await importRoads(server, process.env.ROAD_DATA_FILE));
  console.log(`Importing ${process.env.POST_OFFICE_FILE || 'sample neighbourhoods'}…`);
  console.log(await importPostOffices(server, process.env.POST_OFFICE_FILE));
}

async function runServers(
  server: ServerSettings,
  metroPort: number,
  lanAddress: string | null,
): Promise<void> {
  const apiUrl = getServerUrl(server, lanAddress ?? LOOPBACK_HOST);
  const reviewLink = await issueSignInLink(server, 'Developer', lanAddress ?? LOOPBACK_HOST);
  const stationfeed = await startStationfeed(server, ['ignore', 'inherit', 'inherit']);
  const metro = startMetro({ port: metroPort, lanAddress, apiUrl });
  const children = [stationfeed, metro];
  const stopRequest = waitForStopRequest(children);
  const metroStart = waitUntilServing(`http://localhost:${metroPort}/status`, metro).then(() =>
    printAddresses(metroPort, lanAddress, apiUrl, reviewLink),
  );
  try {
    await Promise.race([stopRequest, metroStart.then(() => stopRequest)]);
  } finally {
    await Promise.all(children.map(stopProcess));
  }
}

/** Resolves on a signal, or when a child exits: its exit code then becomes this process's. */
async function waitForStopRequest(children: ChildProcess[]): Promise<void> {
  const signals = ['SIGINT', 'SIGTERM', 'SIGHUP'].map(
    (signal) => new Promise<null>((resolve) => process.on(signal, () => resolve(null))),
  );
  const exits = children.map(async (child) => (await once(child, 'exit'))[0]);
  const exitCode: number | null = await Promise.race([...signals, ...exits]);
  process.exitCode = exitCode ?? 0;
}

function printAddresses(
  metroPort: number,
  lanAddress: string | null,
  apiUrl: string,
  reviewLink: string,
): void {
  const phoneAddress = lanAddress
    ? `http://${lanAddress}:${metroPort} in a development build, on the same network`
    : 'unreachable: listening on this computer only';
  console.log(`
Sahi Fuel is running. Ctrl-C stops it.
  Browser  http://localhost:${metroPort}
  Phone    ${phoneAddress}
  API      ${apiUrl}
  Review   ${reviewLink}
`);
}

runDevelopmentStack().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
