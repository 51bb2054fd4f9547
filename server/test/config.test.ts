import {expect, test} from 'vitest';
import {loadConfig} from '../src/config.js';

const DATABASE_URL = 'postgres://turnbloom:secret@localhost/turnbloom';

test('DATABASE_URL alone gives the defaults', () => {
  expect(loadConfig({DATABASE_URL})).toEqual({
    databaseUrl: DATABASE_URL,
    host: undefined,
    port: 4000,
    trustedProxyCount: 0,
    logLevel: 'info',
  });
});

test('each variable is read', () => {
  const environment = {
    DATABASE_URL,
    HOST: '::1',
    PORT: '8080',
    TRUSTED_PROXY_COUNT: '2',
    LOG_LEVEL: 'warn',
  };

  expect(loadConfig(environment)).toMatchObject({
    host: '::1',
    port: 8080,
    trustedProxyCount: 2,
    logLevel: 'warn',
  });
});

test('a DATABASE_URL for a Unix socket is accepted', () => {
  const databaseUrl = 'postgresql:///turnbloom?host=/run/postgresql';

  expect(loadConfig({DATABASE_URL: databaseUrl})).toMatchObject({databaseUrl});
});

test.for([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/turnbloom'],
  ['PORT', ''],
  ['PORT', '65536'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['TRUSTED_PROXY_COUNT', '-1'],
  ['LOG_LEVEL', 'verbose'],
])('%s=%s is refused by name', ([name, value]) => {
  expect(() => loadConfig({DATABASE_URL, [name]: value})).toThrow(name);
});

test('the error omits the password of an invalid DATABASE_URL', () => {
  expect(() => loadConfig({DATABASE_URL: 'mysql://a:secret@b/c'})).toThrow(
    /^(?!.*secret)/,
  );
});
