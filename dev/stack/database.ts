import { createConnection, type RowDataPacket } from 'mysql2/promise';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306/gearproof_dev';

/** Returns the URL of the database `name` on the server of DATABASE_URL. */
export function createDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runQuery(sql: string, values: string[] = []): Promise<RowDataPacket[]> {
  const connection = await createConnection(createDatabaseUrl('')).catch(
    (error: NodeJS.ErrnoException) => {
      const { host } = new URL(DATABASE_URL);
      throw new Error(
        `Cannot connect to MySQL at ${host} (${error.code}). Start it or set DATABASE_URL.`,
      );
    },
  );
  try {
    const [rows] = await connection.query<RowDataPacket[]>(sql, values);
    return rows;
  } finally {
    await connection.end();
  }
}

export async function checkDatabaseServer(): Promise<void> {
  await runQuery('SELECT 1');
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  await runQuery('CREATE DATABASE IF NOT EXISTS ??', [getDatabaseName(databaseUrl)]);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runQuery('DROP DATABASE IF EXISTS ??', [getDatabaseName(databaseUrl)]);
}

/** Resolves to true when the database has no tables or does not exist. */
export async function isDatabaseEmpty(databaseUrl: string): Promise<boolean> {
  const tables = await runQuery('SELECT 1 FROM information_schema.tables WHERE table_schema = ?', [
    getDatabaseName(databaseUrl),
  ]);
  return tables.length === 0;
}
