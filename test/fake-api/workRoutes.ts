import { filesOfConsignment } from '@arriero/core/consignment/consignment';
import { FILE_TYPES } from '@arriero/core/files';
import { positionBatchSchema } from '@arriero/core/location/position';
import { parseOrRefuse, Refusal } from '@arriero/core/refusal';
import { applyStep, keepRefusedStep, type StepContext } from '@arriero/core/sync/applyStep';
import { checkAttachments } from '@arriero/core/sync/attachments';
import { isStep, syncItemSchema, type SyncItem } from '@arriero/core/sync/items';
import { pushRequestSchema, type PushResult } from '@arriero/core/sync/push';
import { digestOf } from '../samples/consignments';
import { EVERYONE, found, mayRead, PUBLIC_URL, type Call, type Routes } from './company';

const contextOf = ({ account: { user } }: Call): StepContext => ({
  driver: { id: user.id, name: user.name },
  companyId: user.companyId,
  publicUrl: PUBLIC_URL,
  now: new Date().toISOString(),
});

function apply(call: Call, item: SyncItem): PushResult {
  const { company, account } = call;
  const { user, ownFiles } = account;
  checkAttachments(item, ownFiles);
  if (isStep(item)) {
    const before = company.consignments.get(item.payload.consignmentId);
    const change = applyStep(before, item, contextOf(call));
    const { version, status } = company.save(change);
    return { id: item.id, outcome: change.outcome, version, status };
  }
  if (item.entity === 'savedSignature') {
    user.savedSignatureFileId = item.payload.fileId;
    if (item.payload.fileId) ownFiles.get(item.payload.fileId)!.savedSignature = true;
    company.announce(user.id);
  } else {
    const { id } = item.payload;
    if (item.op === 'delete') company.deletedExpenses.set(id, user.id);
    else company.expenses.set(id, { ...item.payload, driverId: user.id, status: 'synced' });
    if (company.deletedExpenses.has(id)) company.expenses.delete(id);
    company.announce(id);
  }
  return { id: item.id, outcome: 'accepted' };
}

function receive(call: Call, input: any): PushResult {
  const { company } = call;
  let item: SyncItem | undefined;
  try {
    item = parseOrRefuse(syncItemSchema, input);
    const earlier = company.receipts.get(item.id);
    const result = earlier && earlier.outcome !== 'refused' ? earlier : apply(call, item);
    company.receipts.set(item.id, result);
    return result;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const result = { id: input?.id ?? null, outcome: 'refused', error: error.problem } as const;
    if (item && isStep(item) && !company.receipts.has(item.id)) {
      const consignment = company.consignments.get(item.payload.consignmentId);
      if (consignment)
        company.save(keepRefusedStep(consignment, item, error.problem, contextOf(call)));
      company.receipts.set(item.id, result);
    }
    return result;
  }
}

async function upload({ company, account, body }: Call) {
  const type = FILE_TYPES.find((allowed) => allowed === body.type);
  if (!type) throw new Refusal('unsupported_type', 'The file is not a PNG, JPEG or PDF');
  const bytes = new Uint8Array(await body.arrayBuffer());
  const fileId = digestOf(bytes);
  company.files.set(fileId, { type, bytes });
  if (!account.ownFiles.has(fileId)) account.ownFiles.set(fileId, { type, savedSignature: false });
  return { fileId };
}

function download({ company, account, params }: Call): Blob {
  const id = params.id!;
  const isAttached = [...company.consignments.values()].some(
    (one) => mayRead(account.user, one) && filesOfConsignment(one).includes(id),
  );
  const { bytes, type } = found((isAttached || account.ownFiles.has(id)) && company.files.get(id));
  return new Blob([bytes], { type });
}

export const workRoutes: Routes = {
  'POST /sync': [
    ['driver'],
    (call) => ({
      results: parseOrRefuse(pushRequestSchema, call.body).items.map((item) => receive(call, item)),
    }),
  ],
  'POST /files': [['driver'], upload],
  'GET /files/:id': [EVERYONE, download],
  'POST /positions': [
    ['driver'],
    ({ company, body }) => {
      const { positions } = parseOrRefuse(positionBatchSchema, body);
      const before = company.positions.size;
      positions.forEach((position) => company.positions.set(position.id, position));
      return { received: positions.length, kept: company.positions.size - before };
    },
  ],
};
