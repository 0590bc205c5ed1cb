const restrictImports = (group, message) => ({group, message});

const DEV = restrictImports(['**/dev/**', '**/__tests__/**'], 'Shipped code cannot import dev/.');
const NATIVE_ADAPTERS = restrictImports(
  ['**/platform/native', '**/platform/native/**'],
  'Only entry points import native adapters.',
);
const FIREBASE = restrictImports(['firebase/*'], 'Only src/api/ imports the Firebase SDK.');
const REACT = restrictImports(
  ['react', 'react-native', '@react-navigation/*', '@tanstack/*'],
  'This layer is free of React.',
);

function restrictLayers(...layers) {
  return restrictImports(
    layers.flatMap(layer => [`**/../${layer}`, `**/../${layer}/**`]),
    'Imports point one way: screens -> hooks -> services -> sync -> database, api, platform.',
  );
}

function buildLayerOverride(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.ts', '*.test.tsx'],
    rules: {'no-restricted-imports': ['error', {patterns: [DEV, ...patterns]}]},
  };
}

const VIEW_LAYERS = ['screens', 'components', 'navigation'];
const REACT_LAYERS = [...VIEW_LAYERS, 'hooks', 'store'];
const DEVICE_AND_SERVER = [NATIVE_ADAPTERS, FIREBASE];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['.dev/', 'functions/lib/', 'android/', 'ios/'],
  rules: {'no-void': ['error', {allowAsStatement: true}]},
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.ts', '*.test.tsx', '__tests__/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {files: ['__tests__/**'], env: {jest: true, node: true}},
    {
      files: ['App.tsx', 'src/**', 'domain/**'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        // Hermes has none of these.
        'no-restricted-globals': [
          'error',
          'crypto',
          'document',
          'structuredClone',
          'TextDecoder',
          'window',
        ],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted'},
          {object: 'Object', property: 'groupBy'},
          ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
            property => ({object: 'Intl', property}),
          ),
        ],
      },
    },
    buildLayerOverride(['App.tsx'], DEVICE_AND_SERVER),
    buildLayerOverride(
      VIEW_LAYERS.map(layer => `src/${layer}/**`),
      [...DEVICE_AND_SERVER, restrictLayers('services', 'sync', 'database', 'api')],
    ),
    buildLayerOverride(
      ['src/hooks/**', 'src/store/**'],
      [...DEVICE_AND_SERVER, restrictLayers(...VIEW_LAYERS)],
    ),
    buildLayerOverride(
      ['src/services/**'],
      [...DEVICE_AND_SERVER, REACT, restrictLayers(...REACT_LAYERS)],
    ),
    buildLayerOverride(
      ['src/sync/**'],
      [...DEVICE_AND_SERVER, REACT, restrictLayers(...REACT_LAYERS, 'services')],
    ),
    buildLayerOverride(
      ['src/database/**'],
      [...DEVICE_AND_SERVER, REACT, restrictLayers(...REACT_LAYERS, 'services', 'sync', 'api')],
    ),
    buildLayerOverride(
      ['src/api/**'],
      [NATIVE_ADAPTERS, REACT, restrictLayers(...REACT_LAYERS, 'services', 'sync', 'database')],
    ),
    buildLayerOverride(
      ['src/platform/**', 'src/constants/**', 'src/utils/**'],
      [FIREBASE, restrictLayers(...REACT_LAYERS, 'services', 'sync', 'database', 'api')],
    ),
    buildLayerOverride(['domain/**'], [FIREBASE, REACT, restrictLayers('src', 'functions')]),
    buildLayerOverride(['functions/**'], [FIREBASE, REACT, restrictLayers('src')]),
  ],
};
