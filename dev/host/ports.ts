import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { SetupError } from './SetupError';

export async function requireFreePort(port: number, setting: string) {
  // "localhost" may be the IPv6 address, where a browser would find the other program first.
  for (const host of ['127.0.0.1', 'localhost']) {
    const probe = createServer().listen(port, host);
    await once(probe, 'listening').catch(() => {
      throw new SetupError(
        `Port ${port} is in use: stop the process that uses it, or set ${setting} to another.`,
      );
    });
    await once(probe.close(), 'close');
  }
}

/** The first reply of a server that is still starting. */
export async function firstReply(url: string): Promise<string> {
  for (;;) {
    const reply = await fetch(url).catch(() => setTimeout(200, null));
    if (reply) return reply.text();
  }
}
