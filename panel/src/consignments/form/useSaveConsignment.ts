import { consignmentSchema } from '@arriero/core/consignment/consignment';
import type { z } from 'zod';
import { requestJson } from '../../api/queries';
import { sendRequest } from '../../api/session';
import { AlreadyCreatedError, useSaveRecord } from '../../api/useSaveRecord';
import type { consignmentFormSchema } from './formSchema';

const PATH = '/admin/consignments';

/** An edit does not include the driver, who is changed by a separate request. */
async function updateTermsAndDriver(body: z.output<typeof consignmentFormSchema>): Promise<void> {
  const { id, driverId } = body;
  const stored = await requestJson(`${PATH}/${id}`, consignmentSchema, { method: 'PUT', body });
  if (stored.driverId === driverId) return;
  if (!driverId) throw new AlreadyCreatedError(`Consignment ${id} cannot be unassigned`);
  await sendRequest(`${PATH}/${id}/assign`, { body: { version: stored.version, driverId } });
}

export const useSaveConsignment = () => useSaveRecord(PATH, updateTermsAndDriver);
