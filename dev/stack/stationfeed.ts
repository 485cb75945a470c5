import {
  type ChildProcess,
  execFile,
  spawn,
  spawnSync,
  type StdioOptions,
} from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { toIndianDate } from '../../src/domain/calendar';
import { formatGeoJson, generateHighways } from '../sample/highways';
import { formatPostOffices } from '../sample/postOffices';
import type { SampleOutlet } from '../sample/sampleOutlet';
import { writeDataset } from '../sample/writeDataset';
import { LOOPBACK_HOST, PROJECT_ROOT, waitUntilServing } from './processes';

const BINARY_PATH = path.join(PROJECT_ROOT, 'build/stationfeed');
/** New for each run: a fixed key would let anyone on the network sign in to the review page. */
const REVIEW_SIGNING_KEY = randomBytes(32).toString('hex');

export interface ServerSettings {
  dsn: string;
  /** The loopback address, or `0.0.0.0` to accept phones too. */
  listenHost: string;
  port: number;
  /** The origins that serve the browser preview. */
  previewOrigins: string[];
  /** The origin of a proxy in front of the server. */
  publicUrl?: string;
}

/** The environment of every `stationfeed` command, for `npm run dev` and the browser tests alike. */
function createEnvironment(settings: ServerSettings): NodeJS.ProcessEnv {
  return {
    FEED_POLL_INTERVAL: '1s',
    CONFIRMATION_INTERVAL: '1s',
    OPERATOR_EMAIL: 'operator@example.com',
    ...process.env,
    MYSQL_DSN: settings.dsn,
    LISTEN_ADDRESS: `${settings.listenHost}:${settings.port}`,
    CORS_ORIGINS: settings.previewOrigins.join(','),
    REVIEW_SIGNING_KEY,
    REVIEW_PUBLIC_URL: settings.publicUrl ?? getServerUrl(settings),
  };
}

export function getServerUrl(settings: ServerSettings, host = LOOPBACK_HOST): string {
  return `http://${host}:${settings.port}`;
}

export function buildStationfeed(): void {
  const { error, status } = spawnSync('go', ['build', '-o', BINARY_PATH, './cmd/stationfeed'], {
    cwd: path.join(PROJECT_ROOT, 'server'),
    stdio: 'inherit',
  });
  if (error)
    throw new Error(`Cannot run Go (${error.message}). Install Go 1.26 and add it to PATH.`);
  if (status !== 0) throw new Error(`go build exited with status ${status}.`);
}

/** Resolves to the command's standard output. A rejection's message holds its standard error. */
export async function runStationfeed(
  settings: ServerSettings,
  commandArguments: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(BINARY_PATH, commandArguments, {
    env: createEnvironment(settings),
  });
  return stdout;
}

/** Resolves to a link that signs `maintainer` in to the review page at `host`. */
export async function issueSignInLink(
  settings: ServerSettings,
  maintainer: string,
  host = LOOPBACK_HOST,
): Promise<string> {
  const output = await runStationfeed(settings, ['issue-token', maintainer, '--lifetime=168h']);
  const link = new URL(output);
  link.hostname = host;
  return link.href;
}

/** Loads `outlets` through the real importer, with capture times relative to today. */
export function importSampleOutlets(
  settings: ServerSettings,
  outlets: SampleOutlet[],
  ...flags: string[]
): Promise<string> {
  return withTemporaryDirectory(async (directory) => {
    await writeDataset(directory, outlets, toIndianDate(Date.now()));
    return runStationfeed(settings, [
      'import',
      directory,
      '--source-name',
      'Sample data',
      ...flags,
    ]);
  });
}

/** Replaces the roads, whatever their size, with the file at `filePath` or else the sample highways. */
export function importRoads(settings: ServerSettings, filePath?: string): Promise<string> {
  return importFile(settings, 'import-roads', filePath, () => formatGeoJson(generateHighways()));
}

/** Replaces the post offices, whatever their number, with the file at `filePath` or else the sample ones. */
export function importPostOffices(settings: ServerSettings, filePath?: string): Promise<string> {
  return importFile(settings, 'import-post-offices', filePath, formatPostOffices);
}

function importFile(
  settings: ServerSettings,
  command: string,
  filePath: string | undefined,
  formatSample: () => string,
): Promise<string> {
  const runImport = (source: string): Promise<string> =>
    runStationfeed(settings, [command, source, '--allow-smaller']);
  if (filePath) return runImport(filePath);
  return withTemporaryDirectory(async (directory) => {
    const samplePath = path.join(directory, 'sample');
    await writeFile(samplePath, formatSample());
    return runImport(samplePath);
  });
}

async function withTemporaryDirectory<Result>(
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'sahi-fuel-sample-'));
  try {
    return await task(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Resolves once the feed is being served. */
export async function startStationfeed(
  settings: ServerSettings,
  stdio: StdioOptions,
): Promise<ChildProcess> {
  const child = spawn(BINARY_PATH, ['serve'], { env: createEnvironment(settings), stdio });
  await waitUntilServing(`${getServerUrl(settings)}/healthz`, child);
  return child;
}
