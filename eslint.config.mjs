import { readFileSync } from 'node:fs';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const dev = { regex: '^@hourwell/dev|^(\\.\\./)+dev/', message: 'Only dev/ imports dev/.' };
const app = {
  regex: '^@hourwell/mobile|^(\\.\\./)+mobile/|^react',
  message: 'This code does not know the app.',
};
const server = {
  regex: '^@hourwell/backend|^(\\.\\./)+backend/|^firebase-(admin|functions)',
  message: 'This code does not know the server.',
};
const io = { regex: '^node:|^firebase|^axios|^@hourwell/api', message: 'The domain does no I/O.' };
const firestore = { regex: '^firebase-admin', message: 'A feature is handed its database and services.' };
const domain = {
  regex: '^@hourwell/(domain|api)|/features/',
  message: 'The design system knows nothing of the domain.',
};
const nativeOnly = {
  regex:
    '^(\\.\\.?/)+native/|^@(bugsnag|notifee)/|^@react-native-community/datetimepicker|' +
    '^react-native-(app-auth|background-geolocation|blob-util|bootsplash|haptic-feedback|image-|keychain|localize|maps|nitro|pdf|permissions|share|skeleton|vision-camera)',
  message: 'Only native/ imports native-only libraries; the entry hands them in.',
};

const forbid = (files, patterns, ignores = []) => ({
  files,
  ignores,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

/** npm lets a workspace import what another has installed, until that one drops it. */
function onlyDeclared(workspace) {
  const { dependencies, devDependencies } = JSON.parse(
    readFileSync(`${import.meta.dirname}/${workspace}/package.json`),
  );
  const undeclared = {
    regex: `^(?!\\.|node:|(${Object.keys({ ...dependencies, ...devDependencies }).join('|')})(/|$))`,
    message: `Declare it in ${workspace}/package.json.`,
  };
  return {
    files: [`${workspace}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [undeclared] }] },
  };
}

export default tseslint.config(
  { ignores: ['**/dist/', '.dev/', 'mobile/android/', 'mobile/ios/', '**/test-results/'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}', '**/*.{test,spec}.*'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: ['mobile/**', 'dev/{browser,phone,stand-ins}/**'].map((folder) => `${folder}/*.{ts,tsx}`),
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  ['packages/api', 'packages/domain', 'packages/theme', 'backend', 'mobile', 'dev'].map(onlyDeclared),
  forbid(['packages/**/*.ts'], [dev, app, server]),
  forbid(['packages/domain/**/*.ts'], [dev, app, server, io]),
  forbid(['backend/**/*.ts'], [dev, app]),
  forbid(['backend/src/features/**/*.ts'], [dev, app, firestore]),
  forbid(['mobile/**/*.{ts,tsx,js}'], [dev, server]),
  forbid(['mobile/src/**/*.{ts,tsx}', 'mobile/App.tsx'], [dev, server, nativeOnly], ['mobile/src/native/**']),
  forbid(['mobile/src/ui/**/*.{ts,tsx}'], [dev, server, nativeOnly, domain]),
);
