import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Consignment } from '@arriero/core/consignment/consignment';
import yauzl from 'yauzl';
import type { ApiClient } from '../support/client';

/** The consignment, once that version of its control document has been issued. */
export async function withDeca(
  admin: ApiClient,
  { id }: Consignment,
  version = 1,
): Promise<Consignment> {
  for (let tries = 0; tries < 500; tries++) {
    const { decaVersions } = await admin.get(`/admin/consignments/${id}/compliance`);
    if (decaVersions.length >= version) return admin.get(`/consignments/${id}`);
    await sleep(100);
  }
  throw new Error(`Version ${version} of the DeCA was not issued`);
}

/** Follows a link as a stranger would: no credentials. */
export async function visit(url: string, headers = {}) {
  const response = await fetch(url, { redirect: 'manual', headers });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}

export async function unzip(bytes: Buffer): Promise<Record<string, Buffer>> {
  const zip = await yauzl.fromBufferPromise(bytes);
  const files: Record<string, Buffer> = {};
  for await (const entry of zip.eachEntry()) {
    files[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  }
  return files;
}
