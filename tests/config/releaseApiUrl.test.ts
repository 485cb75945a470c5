import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs the step with which Gradle and Xcode embed the app config in a build. */
function embedConfig(mode: 'development' | 'production', apiUrl: string | undefined) {
  const projectRoot = path.join(__dirname, '../..');
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sahi-fuel-config-'));
  const script = 'node_modules/expo-constants/scripts/getAppConfig.js';
  const result = spawnSync(
    process.execPath,
    [script, projectRoot, outputDirectory, 'android', 'false', mode],
    {
      cwd: projectRoot,
      encoding: 'utf8',
      env: { PATH: process.env.PATH, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: apiUrl },
    },
  );
  rmSync(outputDirectory, { recursive: true });
  return result;
}

test.each([undefined, 'http://api.example.invalid', 'https://'])(
  'a release build fails with the API address %j',
  (apiUrl) => {
    const { status, stderr } = embedConfig('production', apiUrl);
    expect(status).toBe(1);
    expect(stderr).toContain('A release build needs EXPO_PUBLIC_API_URL to be an https:// URL');
  },
);

test('a release build accepts an https address', () => {
  expect(embedConfig('production', 'https://api.example.invalid').status).toBe(0);
});

test('a development build needs no address', () => {
  expect(embedConfig('development', undefined).status).toBe(0);
});
