import type { z } from 'zod';
import { FILE_TYPES, uploadReplySchema, type FileType } from '@arriero/core/files';
import { errorReplySchema, Refusal } from '@arriero/core/refusal';
import { Unreachable } from '@/services/failure';
import type { Http, HttpReply, HttpRequest } from './http';

const TIMEOUT_MS = 30_000;
/** 32 kbit/s: a file is given the time that it takes at the edge of coverage. */
const SLOWEST_BYTES_PER_MS = 4;
const DOWNLOAD_TIMEOUT_MS = 180_000;
/** Network Authentication Required: sent by a Wi-Fi portal, never by a server. */
const CAPTIVE_PORTAL_STATUS = 511;

export interface ApiRequest extends Pick<
  HttpRequest,
  'method' | 'path' | 'query' | 'json' | 'signal'
> {
  /** How long the server was asked to hold the request, which the time-out must allow for. */
  holdSeconds?: number;
}

export interface FileContent {
  bytes: Uint8Array;
  type: FileType;
}

function parseJson({ body }: HttpReply): unknown {
  const text = typeof body === 'string' ? body : new TextDecoder().decode(body);
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** Throws for an error reply. Only one in our server's own shape can be a verdict. */
export function checkReply(reply: HttpReply): HttpReply {
  const { status } = reply;
  if (status >= 200 && status < 300) return reply;
  const ours = errorReplySchema.safeParse(parseJson(reply));
  if (ours.success && status !== 408) {
    const { code, message, ...detail } = ours.data.error;
    throw new Refusal(code, message, detail);
  }
  throw status >= 500 && status !== CAPTIVE_PORTAL_STATUS
    ? new Refusal('unavailable', `The server answered ${status}`)
    : new Unreachable(`Something other than the server answered ${status}`);
}

const timeToSend = (bytes: number) => TIMEOUT_MS + Math.ceil(bytes / SLOWEST_BYTES_PER_MS);

const asJson =
  <Schema extends z.ZodType>(schema: Schema) =>
  (reply: HttpReply) =>
    schema.safeParse(parseJson(reply)).data;

function asFile({ contentType, body }: HttpReply): FileContent | undefined {
  const type = FILE_TYPES.find((known) => contentType.startsWith(known));
  return type && typeof body !== 'string' ? { bytes: body, type } : undefined;
}

/** Typed requests. Each rejects with the server's `Refusal`, or with `Unreachable`. */
export class ApiClient {
  constructor(
    private readonly http: Http,
    /** Told after each request whether it reached our server. */
    private readonly onReach?: (reached: boolean) => void,
  ) {}

  request<Schema extends z.ZodType>(
    { holdSeconds = 0, ...request }: ApiRequest,
    schema: Schema,
  ): Promise<z.output<Schema>> {
    const size = request.json ? JSON.stringify(request.json).length : 0;
    const timeoutMs = timeToSend(size) + holdSeconds * 1000;
    return this.exchange({ ...request, timeoutMs }, asJson(schema));
  }

  async upload(file: Blob, size: number): Promise<string> {
    const { fileId } = await this.exchange(
      { method: 'POST', path: '/files', file, timeoutMs: timeToSend(size) },
      asJson(uploadReplySchema),
    );
    return fileId;
  }

  download(fileId: string): Promise<FileContent> {
    return this.exchange(
      { method: 'GET', path: `/files/${fileId}`, wantsBytes: true, timeoutMs: DOWNLOAD_TIMEOUT_MS },
      asFile,
    );
  }

  private async exchange<Content>(
    request: HttpRequest,
    read: (reply: HttpReply) => Content | undefined,
  ): Promise<Content> {
    try {
      const content = read(checkReply(await this.http(request)));
      if (content === undefined) throw new Unreachable("The reply is not the server's");
      this.onReach?.(true);
      return content;
    } catch (error) {
      if (!request.signal?.aborted) this.onReach?.(!(error instanceof Unreachable));
      throw error;
    }
  }
}
