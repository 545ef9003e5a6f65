import pg from 'pg';

const types = new pg.TypeOverrides();
// A calendar date stays text, so that no time zone shifts it.
types.setTypeParser(pg.types.builtins.DATE, String);

export const CONNECTION_DEFAULTS = {
  application_name: 'arriero',
  connectionTimeoutMillis: 15_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
} satisfies pg.ClientConfig;

export function createPool(config: pg.PoolConfig): pg.Pool {
  // A lost connection fails the query that was using it, and the pool opens another.
  const ignore = () => undefined;
  return new pg.Pool({ ...CONNECTION_DEFAULTS, types, ...config })
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
}
