import { REFUSAL_STATUS, type Problem } from '@arriero/core/refusal';
import type { HttpReply } from '@/services/api/http';
import { Unreachable } from '@/services/failure';

/** What goes wrong with one request. `deliver` hands it to the server, and need not be called. */
export type Fault = (deliver: () => Promise<HttpReply>) => Promise<HttpReply>;

export const jsonReply = (body: unknown, status = 200): HttpReply => ({
  status,
  contentType: 'application/json',
  body: JSON.stringify(body),
});

export const errorReply = (error: Problem) => jsonReply({ error }, REFUSAL_STATUS[error.code]);

export const timeout: Fault = () => Promise.reject(new Unreachable('Timed out'));

export const lostReply: Fault = (deliver) => deliver().then(() => timeout(deliver));

/** An error in our server's own shape, such as `internal` for 500 or `unauthenticated` for 401. */
export const answer =
  (code: Problem['code']): Fault =>
  async () =>
    errorReply({ code, message: 'Switched on by a test' });

/** A Wi-Fi portal or a proxy answers in the server's place. */
export const htmlPage =
  (status: number): Fault =>
  async () => ({
    status,
    contentType: 'text/html',
    body: '<html><h1>Accept the terms</h1></html>',
  });
