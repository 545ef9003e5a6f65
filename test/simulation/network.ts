import type { FastifyInstance } from 'fastify';
import type { Http, HttpReply, HttpRequest } from '@/services/api/http';
import { Unreachable } from '@/services/failure';
import { answer, htmlPage, lostReply, timeout, type Fault } from '../fake-api/faults';
import type { Dice } from './dice';

const BOUNDARY = 'simulated-upload-boundary';

const multipart = async (file: Blob) =>
  Buffer.concat([
    Buffer.from(
      `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="f"\r\n\r\n`,
    ),
    Buffer.from(await file.arrayBuffer()),
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);

/** The real server's whole request handling, without a socket. */
export const httpInto =
  (app: FastifyInstance): Http =>
  async ({ method, path, query, json, file, accessToken, wantsBytes }) => {
    const response = await app.inject({
      method,
      url: path,
      query: query as Record<string, string>,
      payload: file ? await multipart(file) : json,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(file && { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` }),
      },
    });
    return {
      status: response.statusCode,
      contentType: String(response.headers['content-type']),
      body: wantsBytes ? response.rawPayload : response.body,
    };
  };

interface Packet {
  label: string;
  request: HttpRequest;
  settle: (outcome: Promise<HttpReply>) => void;
}

/**
 * Holds every request and reply until the schedule moves it. Only one thing happens at a time, so
 * the order of events depends on the seed and not on the speed of the machine.
 */
export class Network {
  private readonly requests: Packet[] = [];
  private readonly replies: { label: string; arrive: () => void }[] = [];
  /** Copies of requests that their phone has given up on, still on their way to the server. */
  private readonly stragglers: Packet[] = [];
  readonly serverErrors: string[] = [];
  /** How many requests other than GET the server has handled. */
  writeCount = 0;

  constructor(
    private readonly server: Http,
    private readonly dice: Dice,
    private readonly note: (event: string, detail: string) => void,
  ) {}

  get isQuiet(): boolean {
    return this.requests.length + this.replies.length === 0;
  }

  connect(phoneName: string): Http {
    return (request) =>
      new Promise((settle, reject) => {
        const packet = { label: `${phoneName} ${request.method} ${request.path}`, request, settle };
        this.requests.push(packet);
        request.signal?.addEventListener('abort', () => {
          if (this.requests.includes(packet))
            this.requests.splice(this.requests.indexOf(packet), 1);
          reject(new Unreachable('Aborted'));
        });
      });
  }

  /** Moves one request to the server, or one reply to its phone. */
  async move(faultRate: number): Promise<void> {
    const { dice, requests, replies } = this;
    if (dice.below(requests.length + replies.length) >= requests.length) {
      const reply = dice.draw(replies);
      if (reply) this.note('reply arrives', reply.label);
      return reply?.arrive();
    }
    const packet = dice.draw(requests)!;
    const [name, fault] = dice.chance(faultRate)
      ? dice.pick(Object.entries(this.faultsFor(packet)))!
      : ['request served', undefined];
    this.note(name, packet.label);
    const outcome = fault ? fault(() => this.serve(packet)) : this.serve(packet);
    await outcome.catch(() => undefined);
    replies.push({ label: packet.label, arrive: () => packet.settle(outcome) });
  }

  /** Returns whether there was one. */
  async landStraggler(): Promise<boolean> {
    const packet = this.dice.draw(this.stragglers);
    if (!packet) return false;
    this.note('late request served', packet.label);
    await this.serve(packet);
    return true;
  }

  dropStragglers(): void {
    this.stragglers.length = 0;
  }

  private faultsFor(packet: Packet): Record<string, Fault> {
    const straggling =
      (fault: Fault): Fault =>
      (deliver) => {
        if (packet.request.method !== 'GET') this.stragglers.push(packet);
        return fault(deliver);
      };
    return {
      'request dropped': timeout,
      'reply dropped': lostReply,
      'request delayed': straggling(timeout),
      'request repeated later': straggling((deliver) => deliver()),
      'request repeated at once': async (deliver) => (await Promise.all([deliver(), deliver()]))[0],
      '5xx answered': this.dice.pick([answer('internal'), answer('unavailable'), htmlPage(502)])!,
      '408 or 429 answered': this.dice.pick([htmlPage(408), answer('throttled')])!,
      'portal answered': htmlPage(this.dice.pick([200, 302, 403])!),
    };
  }

  /** A held pull has been held for as long as it lay here, so the server answers it at once. */
  private async serve({ label, request }: Packet): Promise<HttpReply> {
    const query = request.query && { ...request.query, wait: 0 };
    const reply = await this.server({ ...request, query });
    if (request.method !== 'GET') this.writeCount++;
    if (reply.status >= 500) this.serverErrors.push(`${label}: ${reply.status}`);
    return reply;
  }
}
