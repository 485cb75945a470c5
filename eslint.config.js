const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const noImportCycle = require('./scripts/eslint/noImportCycle');

/** A layer may import from itself and from the layers after it. */
const LAYERS = [['app'], ['components'], ['hooks'], ['store'], ['api', 'services'], ['domain']];

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|tests|scripts|benchmarks)/',
  message: 'The release must build with dev/, tests/, scripts/ and benchmarks/ deleted.',
};
const DEVICE_IMPORTS = {
  regex: '^\\..*/device/',
  message: 'Only index.ts imports device implementations; use the Services interface.',
};
const LUCIDE_BARREL = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: 'The barrel adds 2 MB to the bundle; import lucide-react-native/icons/<name>.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(@?react|@?expo|zustand|i18next|node:)',
  message: 'src/domain imports no React and no I/O.',
};
const INDEX_INTERNALS = {
  regex: '/stationIndex/(?!(stationIndex|stationSelection)$)',
  message: 'Only stationIndex and stationSelection are public.',
};
const APP_RESTRICTIONS = [DEVELOPMENT_IMPORTS, DEVICE_IMPORTS, LUCIDE_BARREL, INDEX_INTERNALS];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayerImports(directoryNames, layerIndex) {
  const upperLayers = LAYERS.slice(0, layerIndex).flat();
  const upwardImports = {
    regex: `^(\\.\\./)+(${upperLayers.join('|')})/`,
    message: `Imports point one way: ${LAYERS.map((names) => names.join(', ')).join(' → ')}.`,
  };
  return restrictImports(
    directoryNames.map((name) => `src/${name}/**`),
    [
      ...APP_RESTRICTIONS,
      upwardImports,
      ...(directoryNames.includes('domain') ? [FRAMEWORK_IMPORTS] : []),
    ],
  );
}

module.exports = defineConfig([
  globalIgnores(['build/', 'server/', 'android/', 'ios/', '**/.expo/', 'src/api/schema.ts']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    plugins: { local: { rules: { 'no-import-cycle': noImportCycle } } },
    rules: {
      'local/no-import-cycle': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it; copy the array and call sort.' },
        { property: 'localeCompare', message: 'It is slow on Hermes; compare folded strings.' },
      ],
    },
  },
  restrictImports(['index.ts'], [DEVELOPMENT_IMPORTS, LUCIDE_BARREL]),
  restrictImports(['app/**', 'src/**'], APP_RESTRICTIONS),
  LAYERS.map(restrictLayerImports),
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['tests/**/*.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
]);
