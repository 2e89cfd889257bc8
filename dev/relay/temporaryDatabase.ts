import {randomBytes} from 'node:crypto';
import {Client} from 'pg';

import {waitUntil} from 'dev/relay/waitUntil';
import {CONNECTION_TIMEOUT_MS} from 'relay/database/connection';
import {getLoggableMessage} from 'relay/errors';

/** Suits the Docker image with its usual password, Postgres.app, and any server with trust authentication. */
const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

/** Takes one of six advisory locks. More relays at once would exceed PostgreSQL's default of 100 connections. */
const ACQUIRE_SLOT_QUERY = 'select from generate_series(1, 6) as slot where pg_try_advisory_lock(slot) limit 1';

export interface TemporaryDatabase {
  url: string;
  client: Client;
  drop: () => Promise<void>;
}

async function connectClient(connectionString: string): Promise<Client> {
  const client = new Client({connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS});
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}: ${getLoggableMessage(error)}. Start PostgreSQL ` +
        `14 or later, or set DATABASE_URL to a role that may create databases. Default: ${DEFAULT_SERVER_URL}`,
    );
  }
}

/** Creates an empty database on the server of `DATABASE_URL`. The database that the URL names is not changed. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const url = new URL(String(process.env.DATABASE_URL ?? DEFAULT_SERVER_URL));
  const serverClient = await connectClient(url.href);
  const name = `fairvane_temporary_${randomBytes(6).toString('hex')}`;
  try {
    await waitUntil(async () => (await serverClient.query(ACQUIRE_SLOT_QUERY)).rowCount === 1);
    await serverClient.query(`create database ${name}`);
  } catch (error) {
    await serverClient.end();
    throw error;
  }
  url.pathname = name;
  const client = await connectClient(url.href);

  async function drop(): Promise<void> {
    await client.end();
    await serverClient.query(`drop database ${name} with (force)`);
    await serverClient.end();
  }
  return {url: url.href, client, drop};
}
