import { Readable } from 'node:stream';
import { missingFromEfti } from '@arriero/core/compliance/eftiGaps';
import type { EvidenceRange } from '@arriero/core/compliance/requests';
import { findFaults, type StoredRecord } from '@arriero/core/compliance/verification';
import { currentSignatures } from '@arriero/core/consignment/signature';
import { canonicalJson } from '@arriero/core/hashing';
import { LIMITS } from '@arriero/core/limits';
import { Refusal } from '@arriero/core/refusal';
import { makeZip } from 'client-zip';
import type { CompanyScope, Database } from '../database/database';
import { sha256 } from '../digest';
import { readFile } from '../files/files';
import { eftiXml } from './eftiXml';
import { sanitizeFileName } from '../http/download';
import { loadRecord, signatureStem } from './record';

interface Entry {
  name: string;
  input: string | Buffer;
}

const json = (name: string, value: object): Entry => ({
  name,
  input: JSON.stringify(value, null, 2),
});

/** The content is written in its canonical form, so that its SHA-256 is the `contentHash`. */
function* signatureEntries({ consignment, events }: StoredRecord): Generator<Entry> {
  const current = currentSignatures(consignment);
  const signings = events.filter(({ action }) => action === 'signed');
  for (const [at, signature] of consignment.signatures.entries()) {
    const stem = signatureStem(at, signature.role);
    const content = signings[at]?.payload.content;
    yield json(`${stem}.json`, { ...signature, superseded: !current.includes(signature) });
    if (content) yield { name: `${stem}.content.json`, input: canonicalJson(content) };
  }
}

/** One short transaction at a time, so that a slow download holds no connection. */
async function* entriesOf(
  database: Database,
  companyId: string,
  record: StoredRecord,
): AsyncGenerator<Entry> {
  // The links stay out: the file is handed to others, and they open without a login.
  const { copyUrl, decaUrl, ...consignment } = record.consignment;
  const faults = findFaults(record);
  yield json('consignment.json', consignment);
  yield json('audit.json', { head: record.head, events: record.events });
  yield json('verification.json', { verified: faults.length === 0, faults });
  yield { name: 'efti.xml', input: eftiXml(record.consignment) };
  yield json('efti-missing.json', missingFromEfti(record.consignment));
  yield* signatureEntries(record);
  for (const { id, name } of record.files) {
    const file = await database.inCompany(companyId, (scope) => readFile(scope, id));
    if (file) yield { name, input: file.bytes };
  }
}

/** A ZIP with a folder for each consignment, made only as fast as it is read. */
export function evidenceFile(database: Database, companyId: string, ids: string[]): Readable {
  async function* entries(): AsyncGenerator<Entry> {
    const folders = new Set<string>();
    let sums = '';
    for (const id of ids) {
      const record = await database.inCompany(companyId, (scope) => loadRecord(scope, id));
      const number = sanitizeFileName(record.consignment.number);
      const folder = folders.has(number) ? `${number}_${id}` : number;
      folders.add(folder);
      for await (const { name, input } of entriesOf(database, companyId, record)) {
        sums += `${sha256(input)}  ${folder}/${name}\n`;
        yield { name: `${folder}/${name}`, input };
      }
    }
    yield { name: 'SHA256SUMS', input: sums };
  }
  return Readable.from(makeZip(entries()), { objectMode: false });
}

export async function consignmentsPlannedIn(
  { db, companyId }: CompanyScope,
  { from, to }: EvidenceRange,
): Promise<string[]> {
  const rows = await db
    .selectFrom('consignment')
    .select('id')
    .where('companyId', '=', companyId)
    .where((eb) => eb.between('plannedDate', from, to))
    .where('status', '<>', 'draft')
    .orderBy('plannedDate')
    .orderBy('id')
    .limit(LIMITS.consignmentsPerEvidenceFile + 1)
    .execute();
  if (rows.length === 0)
    throw new Refusal('not_found', 'No consignments are planned on those dates');
  if (rows.length > LIMITS.consignmentsPerEvidenceFile) {
    throw new Refusal(
      'limit_reached',
      `An evidence file takes at most ${LIMITS.consignmentsPerEvidenceFile} consignments: choose fewer days`,
    );
  }
  return rows.map(({ id }) => id);
}
