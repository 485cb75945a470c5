import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const NOTICES_PATH = 'assets/notices.json';

const PACKAGE_DIRECTORY_PATTERN = /^(?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

interface Notices {
  /** `textIndex` points into `texts`; it is null for a package that ships no licence file. */
  packages: { name: string; version: string; license: string; textIndex: number | null }[];
  texts: string[];
}

interface PackageManifest {
  name: string;
  version: string;
  license?: string;
  dependencies?: Record<string, string>;
}

/**
 * Covers the project's direct dependencies, which include its native modules and fonts, and every
 * package in `sourcePaths`. The full dependency tree would add hundreds of build tools.
 */
export function createNotices(projectRoot: string, sourcePaths: string[]): Notices {
  const { dependencies = {} } = readManifest(projectRoot);
  const directories = new Set([
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...sourcePaths.flatMap((sourcePath) => sourcePath.match(PACKAGE_DIRECTORY_PATTERN) ?? []),
  ]);
  const packagesById = new Map(
    [...directories].map((directory) => {
      const entry = readPackage(path.join(projectRoot, directory));
      return [`${entry.name} ${entry.version}`, entry];
    }),
  );
  const entries = [...packagesById].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, entry]) => entry);
  const texts = [...new Set(entries.map(({ text }) => text).filter(Boolean))];
  return {
    packages: entries.map(({ text, ...entry }) => ({
      ...entry,
      textIndex: text ? texts.indexOf(text) : null,
    })),
    texts,
  };
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function readPackage(directory: string): Record<'name' | 'version' | 'license' | 'text', string> {
  const { name, version, license } = readManifest(directory);
  if (!license) throw new Error(`${name}@${version} has no "license" field in its package.json.`);
  const text = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => unwrapParagraphs(readFileSync(path.join(directory, fileName), 'utf8')))
    .join('\n\n');
  return { name, version, license, text };
}

/** Removes line breaks inside paragraphs, so that the text wraps to a phone's width. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}
