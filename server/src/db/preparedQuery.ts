import {promisify} from 'node:util';
import type {
  Compilable,
  CompiledQuery,
  Kysely,
  PostgresPool,
  PostgresPoolClient,
} from 'kysely';
import type pg from 'pg';
import type {DB} from './generatedTypes.js';

const statementNamesBySql = new Map<string, string>();

/**
 * Returns a function that runs the query of `buildQuery` and returns its first
 * row. Kysely compiles the query once, and PostgreSQL plans it once per
 * connection. `buildQuery` receives symbols in place of its parameters, so it
 * must only pass them on as values. It must name its columns: `select *` in a
 * prepared statement fails after a migration adds a column.
 */
export function prepareQuery<Values extends unknown[], Row>(
  statementName: string,
  buildQuery: (db: Kysely<DB>, ...values: Values) => Compilable<Row>,
) {
  let query: CompiledQuery<Row> | undefined;
  const placeholders: unknown[] = Array.from(
    {length: buildQuery.length - 1},
    () => Symbol(),
  );

  return async (
    db: Kysely<DB>,
    ...values: Values
  ): Promise<Row | undefined> => {
    if (!query) {
      query = buildQuery(db, ...(placeholders as Values)).compile();
      statementNamesBySql.set(query.sql, statementName);
    }
    const parameters = query.parameters.map(parameter =>
      typeof parameter === 'symbol'
        ? values[placeholders.indexOf(parameter)]
        : parameter,
    );
    const {rows} = await db.executeQuery<Row>({...query, parameters});
    return rows[0];
  };
}

function adaptClient(client: pg.PoolClient): PostgresPoolClient {
  // With pg's own promise, V8 moves every result to the old generation, which inflates the heap.
  const runQuery = promisify<pg.QueryConfig, pg.QueryResult>(
    client.query.bind(client),
  );
  const query = (text: string, values: unknown[]) =>
    runQuery({name: statementNamesBySql.get(text), text, values});
  const release = (isBroken: boolean) => client.release(isBroken);
  // Kysely calls the cursor overload of `query` only to stream, which nothing does.
  return {query, release} as unknown as PostgresPoolClient;
}

/** Adapts `pool` for Kysely, which has no option for pg's named statements. */
export function addStatementNames(pool: pg.Pool): PostgresPool {
  const adapters = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect();
      const adapter = adapters.get(client) ?? adaptClient(client);
      adapters.set(client, adapter);
      return adapter;
    },
    end: () => pool.end(),
  };
}
