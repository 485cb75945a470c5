import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import path from 'node:path';

import { PROJECT_ROOT } from './processes';

const EXPO_CLI = [
  '--require',
  require.resolve('./node20Polyfill'),
  require.resolve('expo/bin/cli'),
];

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Turns off network discovery and the download of the debugger.
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface MetroSettings {
  port: number;
  /** This computer's address as a phone sees it, or null to listen on loopback only. */
  lanAddress: string | null;
  apiUrl: string;
}

/** Serves the production entry to phones, and the dev entry to browsers through metroPublic/. */
export function startMetro({ port, lanAddress, apiUrl }: MetroSettings): ChildProcess {
  const hostOption = lanAddress ? '--lan' : '--localhost';
  return spawn(process.execPath, [...EXPO_CLI, 'start', '--port', String(port), hostOption], {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
    env: {
      ...process.env,
      ...OFFLINE_ENVIRONMENT,
      EXPO_PUBLIC_FOLDER: 'dev/metroPublic',
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress ?? undefined,
    },
  });
}

/** Builds the dev entry as a static site, with dev/ as the project root. */
export function exportPreview(outputDirectory: string): void {
  const cliArguments = [
    ...EXPO_CLI,
    'export',
    '--platform',
    'web',
    '--output-dir',
    outputDirectory,
  ];
  execFileSync(process.execPath, cliArguments, {
    cwd: path.join(PROJECT_ROOT, 'dev'),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
  });
}
