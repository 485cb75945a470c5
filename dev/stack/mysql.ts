import { type Connection, type ConnectionOptions, createConnection } from 'mysql2/promise';

const DEFAULT_DSN = 'root@tcp(127.0.0.1:3306)/';
const DEFAULT_PORT = 3306;

/** go-sql-driver's form: `[user[:password]@][tcp(host:port)|unix(path)]/[database][?parameters]`. */
const DSN_PATTERN =
  /^(?<server>(?:(?<user>[^:]*)(?::(?<password>.*))?@)?(?:(?<protocol>tcp|unix)(?:\((?<address>.*)\))?)?)\/(?<database>[^/?]*)(?<parameters>\?[^/]*)?$/;

export function getConfiguredDsn(): string {
  return process.env.MYSQL_DSN || DEFAULT_DSN;
}

export function getDatabaseName(dsn: string): string {
  return parseDsn(dsn).database;
}

export function replaceDatabaseName(dsn: string, databaseName: string): string {
  const { server, parameters = '' } = parseDsn(dsn);
  return `${server}/${databaseName}${parameters}`;
}

/** The options name no database, since it may not exist yet. */
export function getConnectionOptions(dsn: string): ConnectionOptions {
  const { user, password, protocol, address } = parseDsn(dsn);
  if (protocol === 'unix') return { user, password, socketPath: address };
  const { hostname, port } = new URL(`mysql://${address || '127.0.0.1'}`);
  return {
    user,
    password,
    host: hostname.replace(/[[\]]/g, ''),
    port: Number(port || DEFAULT_PORT),
  };
}

export async function assertMysqlReachable(dsn: string): Promise<void> {
  await (await connectToServer(dsn)).end();
}

export async function dropDatabase(dsn: string): Promise<void> {
  const connection = await connectToServer(dsn);
  try {
    await connection.query('DROP DATABASE IF EXISTS ??', [getDatabaseName(dsn)]);
  } finally {
    await connection.end();
  }
}

async function connectToServer(dsn: string): Promise<Connection> {
  const options = getConnectionOptions(dsn);
  try {
    return await createConnection(options);
  } catch (error) {
    const address = options.socketPath ?? `${options.host}:${options.port}`;
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot connect to MySQL at ${address} (${code}). Start it, or set MYSQL_DSN.`);
  }
}

function parseDsn(dsn: string): Record<string, string> {
  const parts = DSN_PATTERN.exec(dsn)?.groups;
  if (!parts)
    throw new Error('MYSQL_DSN must have the form user:password@tcp(host:port)/database.');
  return parts;
}
