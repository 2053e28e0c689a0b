import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import pg from 'pg';
import { applyMigrations } from '../../src/database/migrate';
import { resolveServerPath } from '../../src/paths';

function readDatabaseUrl(fileName: string) {
  const path = resolveServerPath(`../${fileName}`);
  return existsSync(path)
    ? parseEnv(readFileSync(path, 'utf8')).DATABASE_URL
    : undefined;
}

/** The PostgreSQL server on which tests and development create their own databases. */
export function getPostgresUrl() {
  return (
    process.env.DATABASE_URL ??
    readDatabaseUrl('.env') ??
    readDatabaseUrl('.env.example')
  );
}

export function getDatabaseUrl(databaseName: string) {
  const url = new URL(String(getPostgresUrl()));
  url.pathname = databaseName;
  return url.href;
}

export async function queryPostgres(
  statement: string,
  parameters: unknown[] = [],
) {
  const client = new pg.Client(getPostgresUrl());
  await client.connect();
  try {
    return await client.query(statement, parameters);
  } finally {
    await client.end();
  }
}

export async function createTestDatabase() {
  const name = `waypost_test_${randomBytes(6).toString('hex')}`;
  await queryPostgres(`create database ${name}`);
  const url = getDatabaseUrl(name);
  await applyMigrations(url);
  return {
    name,
    url,
    drop: () => queryPostgres(`drop database ${name} with (force)`),
  };
}
