import {
  assertMysqlReachable,
  getConnectionOptions,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/stack/mysql';
import { findFreePort } from '../../dev/stack/processes';

test.each([
  ['root@tcp(127.0.0.1:3307)/', { user: 'root', host: '127.0.0.1', port: 3307 }],
  [
    'app:p@ss/w:rd@tcp(localhost)/fuel',
    { user: 'app', password: 'p@ss/w:rd', host: 'localhost', port: 3306 },
  ],
  ['root@tcp([::1]:3307)/', { user: 'root', host: '::1', port: 3307 }],
  [
    'root@unix(/run/mysqld/mysqld.sock)/fuel',
    { user: 'root', socketPath: '/run/mysqld/mysqld.sock' },
  ],
  ['root@/fuel', { user: 'root', host: '127.0.0.1', port: 3306 }],
])('reads the connection options of %s', (dsn, expected) => {
  expect(getConnectionOptions(dsn)).toEqual(expected);
});

test('replacing the database name keeps the credentials and parameters', () => {
  expect(replaceDatabaseName('app:secret@tcp(localhost:3306)/fuel?timeout=1s', 'fuel_sample')).toBe(
    'app:secret@tcp(localhost:3306)/fuel_sample?timeout=1s',
  );
});

test('a DSN without a database part is refused without repeating its password', () => {
  expect(() => getDatabaseName('app:secret@localhost')).toThrow(
    new Error('MYSQL_DSN must have the form user:password@tcp(host:port)/database.'),
  );
});

test('an unreachable server gives a one-line error that names its address', async () => {
  const port = await findFreePort();

  await expect(assertMysqlReachable(`root@tcp(127.0.0.1:${port})/`)).rejects.toThrow(
    new Error(
      `Cannot connect to MySQL at 127.0.0.1:${port} (ECONNREFUSED). Start it, or set MYSQL_DSN.`,
    ),
  );
});
