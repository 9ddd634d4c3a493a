import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { hermesLookbehind } from './dev/hermesLookbehind.js';

const PURE = ['domain', 'data', 'utils'];
const UI = ['components', 'hooks', 'constants', ...PURE];

// What each folder of src may import, beside itself. docs/architecture.md gives the reasons.
const MAY_IMPORT = {
  navigation: ['screens', 'components', 'hooks', 'constants', 'laterCode.js'],
  screens: UI,
  components: UI,
  hooks: ['constants', ...PURE],
  stores: PURE,
  services: ['domain', 'utils'],
  domain: PURE,
  data: [],
  utils: [],
  constants: [],
  config: ['utils'],
};

// The folders of src/domain, from the bottom. Each may import only those before it.
const DOMAIN_LAYERS = [
  'records',
  'ai',
  'calendar',
  'race',
  'library',
  'items',
  'targets',
  'scoreboard',
  'bests',
  'plan',
  'parsing',
  'workForm',
  'planner',
  'generation',
  'blocks',
  'patterns',
  'logs',
  'today',
  'raceDay',
  'timer',
  'health',
  'suggestions',
  'exports',
  'chat',
  'drafts',
  'sync',
  'imports',
];

const only = (folders) => ({
  from: './src',
  except: [...new Set(folders)].map((folder) => `./${folder}`),
});
const zones = [
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
    target: `./src/${folder}`,
    ...only([folder, ...allowed]),
  })),
  ...DOMAIN_LAYERS.map((folder, height) => ({
    target: `./src/domain/${folder}`,
    from: './src/domain',
    except: DOMAIN_LAYERS.slice(0, height + 1).map((below) => `./${below}`),
  })),
  { target: './functions/src', ...only(PURE) },
  { target: ['./src', './functions', './App.js', './index.js'], from: ['./dev', './test'] },
];

export default defineConfig([
  globalIgnores(['local', '.expo', 'dist', 'functions/lib', 'ios', 'android']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    // Otherwise the import rules parse every package that is imported, which takes minutes.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/named': 'error',
      'import/default': 'error',
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**'],
    plugins: { sledline: { rules: { 'hermes-lookbehind': hermesLookbehind } } },
    rules: {
      'sledline/hermes-lookbehind': 'error',
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
        ].map((use) => ({ ...use, message: 'Hermes lacks it. Use lodash.' })),
      ],
    },
  },
  {
    files: ['dev/**', 'test/**', 'functions/**', '*.config.*'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/screens/**', 'test/support/**'], languageOptions: { globals: globals.jest } },
]);
