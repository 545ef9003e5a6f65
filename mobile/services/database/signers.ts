import type { Consignment } from '@arriero/core/consignment/consignment';
import { formatAddress, placeOf } from '@arriero/core/consignment/places';
import type { Signature, SignerRole } from '@arriero/core/consignment/signature';
import { fold } from '@arriero/core/typed/fold';
import type { Sql } from './database';

export type Signer = Pick<Signature, 'signerName' | 'signerIdDoc'>;

const SIGNERS_OFFERED = 3;
const SIGNATURES_CONSIDERED = 30;

function siteOf(consignment: Consignment, role: Exclude<SignerRole, 'driver'>): string {
  const place = placeOf(consignment, role === 'shipper' ? 'load' : 'unload');
  return fold(`${consignment[role].name}, ${formatAddress(place)}`);
}

export async function rememberSigners(sql: Sql, consignment: Consignment, signatures: Signature[]) {
  for (const { role, signerName, signerIdDoc, signedAt } of signatures) {
    if (role === 'driver') continue;
    await sql.query(
      'REPLACE INTO signer (record_id, site, name, id_doc, signed_at) VALUES (?, ?, ?, ?, ?)',
      consignment.id,
      siteOf(consignment, role),
      signerName,
      signerIdDoc,
      Date.parse(signedAt),
    );
  }
}

/** Who signed before for this party at this place, latest first. */
export async function listEarlierSigners(sql: Sql, consignment: Consignment, role: SignerRole) {
  if (role === 'driver') return [];
  return sql.query<Signer>(
    `SELECT name AS signerName, id_doc AS signerIdDoc
     FROM (SELECT * FROM signer WHERE site = ? ORDER BY signed_at DESC LIMIT ?)
     GROUP BY name ORDER BY max(signed_at) DESC LIMIT ?`,
    siteOf(consignment, role),
    SIGNATURES_CONSIDERED,
    SIGNERS_OFFERED,
  );
}
