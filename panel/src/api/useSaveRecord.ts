import { sameContent } from '@arriero/core/hashing';
import { useRef } from 'react';
import { getErrorCode } from './http';
import { sendRequest } from './session';

const INITIAL_VERSION = 1;

/** An earlier attempt created the record, and the retry's changes cannot be applied to it. */
export class AlreadyCreatedError extends Error {}

const updateRecord = (path: string, body: { id: string }) =>
  sendRequest(`${path}/${body.id}`, { method: 'PUT', body });

/**
 * Returns a function that creates a record when its body has no `version`, and otherwise updates it.
 *
 * The server answers a repeated create with the record that it stored first. If the body changed
 * between attempts, `updateCreatedRecord` therefore follows the create with an update.
 */
export function useSaveRecord<Body extends { id: string; version?: number }>(
  path: string,
  updateCreatedRecord: (body: Body) => Promise<unknown> = (body) => updateRecord(path, body),
) {
  const attemptedBodies = useRef<Body[]>([]);

  async function createRecord(body: Body): Promise<void> {
    attemptedBodies.current.push(body);
    await sendRequest(path, { body });
    if (attemptedBodies.current.every((attempted) => sameContent(attempted, body))) return;
    try {
      await updateCreatedRecord({ ...body, version: INITIAL_VERSION });
    } catch (error) {
      if (getErrorCode(error) !== 'stale_version') throw error;
      throw new AlreadyCreatedError(`Record ${body.id} has changed since it was created`);
    }
  }

  return (body: Body): Promise<unknown> =>
    body.version === undefined ? createRecord(body) : updateRecord(path, body);
}
