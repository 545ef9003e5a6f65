import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { PEOPLE } from '../demo/people';
import { seedDemo } from '../demo/seedDemo';
import { serveWorkbench } from '../workbench/serve';
import { launchChromium, printToPdf } from './chromium';
import { createPhoneServer } from './phoneServer';
import { firstReply } from './ports';
import { localUrl, PORTS, SERVER_ENVIRONMENT } from './settings';
import { printError, SetupError } from './SetupError';
import { spawnExpo, spawnPanelBuild, spawnWatchedServer } from './tools';

const apiUrl = localUrl(PORTS.api);
const metroUrl = localUrl(PORTS.metro);
const phoneUrls = [localUrl(PORTS.firstPhone), localUrl(PORTS.secondPhone)] as const;

const children = new Set<ChildProcess>();
let seeding: Promise<unknown> | undefined;
let isStopping = false;

async function stopServices(error?: unknown) {
  if (isStopping) return;
  isStopping = true;
  if (error) printError(error);
  const exits = [...children].map((child) => child.kill() && once(child, 'exit'));
  // The seed runs once, so half of one would stay for good.
  await Promise.allSettled([seeding, ...exits]);
  process.exit(error ? 1 : 0);
}

function supervise(name: string, child: ChildProcess) {
  children.add(child);
  child.once('exit', () => {
    children.delete(child);
    void stopServices(new SetupError(`${name} exited: fix the error above and start again.`));
  });
}

/** Metro bundles on request, so ask now: the first visit then finds the app ready. */
async function bundleApp() {
  const script = /<script src="([^"]+)"/.exec(await firstReply(metroUrl))?.[1];
  await firstReply(metroUrl + script);
}

async function servePhones() {
  const browser = await launchChromium();
  const printer = { toPdf: (html: string) => printToPdf(browser, html) };
  for (const port of [PORTS.firstPhone, PORTS.secondPhone]) {
    const server = await createPhoneServer({ apiUrl, printer, app: { metroUrl } });
    await server.listen({ host: '127.0.0.1', port });
  }
  await serveWorkbench(PORTS.workbench, { apiUrl, phoneUrls });
}

function printWelcome() {
  const row = (...cells: string[]) =>
    cells.map((cell, column) => cell.padEnd([11, 31, 14, 12][column] ?? 0)).join('');
  const logins = PEOPLE.map(({ companyCode, email, password, role, hint }) =>
    row(companyCode, email, password, role, hint),
  );
  console.log(`
  Arriero is running. Ctrl-C ends it all.

  App, with switches   ${localUrl(PORTS.workbench)}
  App alone            ${phoneUrls[0]}  (a second phone: ${phoneUrls[1]})
  Web panel            ${apiUrl}/panel/
  API                  ${apiUrl}/openapi.json

  ${[row('Company', 'E-mail', 'Password', 'Role'), ...logins].join('\n  ')}
`);
}

async function startServices() {
  supervise('Metro', spawnExpo('start', '--localhost', '--port', String(PORTS.metro)));
  supervise("The panel's build", spawnPanelBuild('--watch'));
  seeding = seedDemo();
  await Promise.all([seeding, bundleApp()]);
  if (isStopping) return;
  supervise('The server', spawnWatchedServer(SERVER_ENVIRONMENT));
  await Promise.all([servePhones(), firstReply(`${apiUrl}/health`)]);
  printWelcome();
}

/** Runs Metro, the panel's build, the server and the workbench until a signal, or until one exits. */
export async function runServices() {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopServices());
  }
  await startServices().catch(stopServices);
}
