import { findDevelopmentSources } from '../../scripts/bundles/bundleContents';

test("a release bundle may contain the app and its libraries' own dev directories", () => {
  const sourcePaths = ['index.ts', 'src/services/device/files.ts', 'node_modules/a/dev/index.js'];
  expect(findDevelopmentSources(sourcePaths)).toEqual([]);
});

test('stand-ins and test fixtures are reported', () => {
  const sourcePaths = ['index.ts', 'dev/maps/PreviewMap.tsx', 'tests/support/stations.ts'];
  expect(findDevelopmentSources(sourcePaths)).toEqual([
    'dev/maps/PreviewMap.tsx',
    'tests/support/stations.ts',
  ]);
});

test('paths in an unexpected form are an error, not a pass', () => {
  expect(() => findDevelopmentSources(['/project/index.ts', '/project/dev/index.ts'])).toThrow(
    'index.ts',
  );
});
