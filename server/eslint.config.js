import eslint from '@eslint/js';
import {defineConfig} from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TOOLING = ['dev', 'test', 'bench', 'scripts'];
const TRANSPORTS = ['routes', 'jobs', 'cli', 'http', 'realtime'];

function forbidImports(files, directories, packages = []) {
  const group = [...directories.map(name => `**/${name}/**`), ...packages];
  const message =
    'A layer imports only lower layers; see docs/architecture.md.';
  return {
    files,
    rules: {'no-restricted-imports': ['error', {patterns: [{group, message}]}]},
  };
}

export default defineConfig(
  {ignores: ['dist']},
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {rules: {curly: 'error', eqeqeq: 'error'}},
  // A Vitest fixture declares its dependencies by destructuring, also when it has none.
  {files: ['test/**'], rules: {'no-empty-pattern': 'off'}},
  forbidImports(['dev/**'], ['test']),
  forbidImports(['src/**', 'migrations/**'], TOOLING),
  forbidImports(['src/routes/**'], [...TOOLING, 'db']),
  forbidImports(['src/services/**'], [...TOOLING, ...TRANSPORTS]),
  forbidImports(['src/db/**'], [...TOOLING, ...TRANSPORTS, 'services']),
  forbidImports(
    ['src/domain/**'],
    [...TOOLING, ...TRANSPORTS, 'services', 'db', 'push'],
    ['node:*', 'pg', 'kysely'],
  ),
);
