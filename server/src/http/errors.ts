import { LIMITS } from '@arriero/core/limits';
import { Refusal, REFUSAL_STATUS, type Problem, type RefusalCode } from '@arriero/core/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isLostRace, isOutage } from '../database/errors';

/** For what Fastify and its plugins refuse by themselves. */
const CODE_OF_STATUS: Record<number, RefusalCode> = {
  403: 'forbidden',
  404: 'not_found',
  406: 'unsupported_type',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'throttled',
};

function problemOf(error: FastifyError): Problem {
  if (error instanceof Refusal) return error.problem;
  const { statusCode = 500, code, message } = error;
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return { code: 'too_large', message: `A body takes at most ${LIMITS.jsonBodyBytes} bytes` };
  }
  if (statusCode < 500) return { code: CODE_OF_STATUS[statusCode] ?? 'invalid', message };
  return isOutage(error) || isLostRace(error)
    ? { code: 'unavailable', message: 'The database is busy or out of reach; try again' }
    : { code: 'internal', message: 'The server failed; its log has the cause' };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const problem = problemOf(error);
  const status = REFUSAL_STATUS[problem.code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  reply.status(status).type('application/json').send({ error: problem });
}

/** What belongs to another company or driver is answered as if it did not exist. */
export function found<Found>(record: Found | null | undefined, name: string): Found {
  if (record === undefined || record === null) throw new Refusal('not_found', `No such ${name}`);
  return record;
}
