import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createNotices } from '../../scripts/bundles/notices';

let projectRoot: string;

function writePackage(directory: string, manifest: object, files: Record<string, string> = {}) {
  const packageRoot = path.join(projectRoot, directory);
  mkdirSync(packageRoot, { recursive: true });
  const allFiles = { ...files, 'package.json': JSON.stringify(manifest) };
  for (const [fileName, text] of Object.entries(allFiles)) {
    writeFileSync(path.join(packageRoot, fileName), text);
  }
}

const createManifest = (name: string) => ({ name, version: '1.0.0', license: 'MIT' });

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'sahi-fuel-notices-'));
  writePackage('.', { dependencies: { maps: '1' }, devDependencies: { linter: '1' } });
  writePackage('node_modules/maps', createManifest('maps'), { LICENSE: 'Use it\r\nfreely.\r\n' });
  writePackage('node_modules/linter', createManifest('linter'));
});
afterEach(() => rmSync(projectRoot, { recursive: true }));

test('direct dependencies and bundled packages are listed by name, without build tools', () => {
  writePackage('node_modules/maps/node_modules/@geo/math', createManifest('@geo/math'), {
    LICENSE: 'Use it.',
  });
  const sourcePaths = ['index.ts', 'node_modules/maps/node_modules/@geo/math/lib/index.js'];
  expect(createNotices(projectRoot, sourcePaths).packages).toEqual([
    { name: '@geo/math', version: '1.0.0', license: 'MIT', textIndex: 0 },
    { name: 'maps', version: '1.0.0', license: 'MIT', textIndex: 1 },
  ]);
});

test('licence texts that differ only in line breaks are stored once', () => {
  writePackage('node_modules/icons', createManifest('icons'), { 'LICENSE.md': 'Use it freely.' });
  expect(createNotices(projectRoot, ['node_modules/icons/index.js']).texts).toEqual([
    'Use it freely.',
  ]);
});

test("a font package includes the font's own licence", () => {
  const files = { LICENSE: 'Code licence', LICENSE_FONT: 'Font licence' };
  writePackage('node_modules/font', createManifest('font'), files);
  expect(createNotices(projectRoot, ['node_modules/font/index.js']).texts[0]).toBe(
    'Code licence\n\nFont licence',
  );
});

test.each([
  ['router', 'Ada Example <ada@example.com>', 'Ada Example'],
  ['router', { name: 'Ada Example' }, 'Ada Example'],
  ['@react-native/polyfills', undefined, 'Meta Platforms, Inc. and affiliates.'],
])('%s by %j, without a licence file, gets the MIT text for %s', (name, author, holder) => {
  writePackage(`node_modules/${name}`, { ...createManifest(name), author });
  expect(createNotices(projectRoot, [`node_modules/${name}/index.js`]).texts).toContainEqual(
    expect.stringContaining(`Copyright (c) ${holder}\n\nPermission is hereby granted`),
  );
});

test('a package with neither a licence file nor an author is an error', () => {
  expect(() => createNotices(projectRoot, ['node_modules/linter/index.js'])).toThrow(
    'linter ships no licence file',
  );
});

test('a package without a licence is an error', () => {
  writePackage('node_modules/unknown', { name: 'unknown', version: '2.0.0' });
  expect(() => createNotices(projectRoot, ['node_modules/unknown/index.js'])).toThrow(
    'unknown@2.0.0 has no "license" field',
  );
});
