import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createStandardLicense, type LicensedPackage } from './standardLicense';

export const NOTICES_PATH = 'assets/notices.json';

const PACKAGE_DIRECTORY_PATTERN = /^(?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

interface Notices {
  /** `textIndex` points into `texts`. */
  packages: { name: string; version: string; license: string; textIndex: number }[];
  texts: string[];
}

interface PackageManifest extends LicensedPackage {
  version: string;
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
  const texts = [...new Set(entries.map(({ text }) => text))];
  return {
    packages: entries.map(({ text, ...entry }) => ({
      ...entry,
      textIndex: texts.indexOf(text),
    })),
    texts,
  };
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function readPackage(directory: string): Record<'name' | 'version' | 'license' | 'text', string> {
  const manifest = readManifest(directory);
  const { name, version, license } = manifest;
  if (!license) throw new Error(`${name}@${version} has no "license" field in its package.json.`);
  const text = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => unwrapParagraphs(readFileSync(path.join(directory, fileName), 'utf8')))
    .join('\n\n');
  return { name, version, license, text: text || createStandardLicense(manifest) };
}

/** Removes line breaks inside paragraphs, so that the text wraps to a phone's width. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}
