import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

const PLATFORMS = ['android', 'ios'];
/** Metro caches modules with the API address inlined, so a real build must not share this cache. */
const CACHE_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules/.cache/bundle-export');

export interface Bundle {
  platform: string;
  sizeBytes: number;
  /** The bundled modules, relative to the project root. */
  sourcePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Exports the release bundles, without network access, and lists their contents. */
export function exportBundles(): Bundle[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sahi-fuel-export-'));
  try {
    runExport(outputDirectory);
    return PLATFORMS.map((platform) => readBundle(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Bundles `entryFile` into one script, transformed as for an Android release but not minified. */
export function exportScript(entryFile: string, outputFile: string): void {
  runExpo([
    'export:embed',
    ...['--platform', 'android', '--dev', 'false', '--minify', 'false'],
    ...['--unstable-transform-profile', 'hermes-stable'],
    ...['--entry-file', entryFile, '--bundle-output', outputFile],
  ]);
}

function runExport(outputDirectory: string): void {
  runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    // The Hermes compiler does not run on Linux for Arm, and adds no modules.
    '--no-bytecode',
    '--output-dir',
    outputDirectory,
  ]);
}

function runExpo(cliArguments: string[]): void {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      TMPDIR: CACHE_DIRECTORY,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.invalid',
    },
  });
}

function readBundle(outputDirectory: string, platform: string): Bundle {
  const readOutput = (filePath: string): string =>
    readFileSync(path.join(outputDirectory, filePath), 'utf8');
  const metadata: ExportMetadata = JSON.parse(readOutput('metadata.json'));
  const bundlePath = metadata.fileMetadata[platform].bundle;
  const sourceMap: IndexSourceMap = JSON.parse(readOutput(`${bundlePath}.map`));
  return {
    platform,
    sizeBytes: Buffer.byteLength(readOutput(bundlePath)),
    sourcePaths: sourceMap.sections
      .flatMap(({ map }) => map.sources)
      .map((source) => source.replace(/^\//, '')),
  };
}
