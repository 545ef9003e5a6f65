import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

const { PORT = '3000', APP_PORT = '8100', PGUSER = userInfo().username } = process.env;
const appPort = Number(APP_PORT);

export const PORTS = {
  api: Number(PORT),
  workbench: appPort,
  firstPhone: appPort + 1,
  secondPhone: appPort + 2,
  metro: appPort + 3,
};

export const localUrl = (port: number) => `http://localhost:${port}`;

/** The server's settings in development. The environment overrides each. */
export const SERVER_ENVIRONMENT = {
  DATABASE_URL: `postgres://${PGUSER}@localhost:5432/arriero_dev`,
  PUBLIC_URL: localUrl(PORTS.api),
  AUTH_SECRET: randomBytes(32).toString('hex'),
  LOG_LEVEL: 'warn',
  ...process.env,
  PORT,
};
