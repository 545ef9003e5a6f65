import { DOMESTIC, sampleTerms } from '../../samples/consignments';
import type { TestCompany } from '../../support/company';

/** Adds a shipper with coordinates, a consignee without, and a vehicle with a default trailer. */
export async function seedDirectory({ admin }: TestCompany) {
  const [shipper, consignee, vehicle] = await Promise.all([
    admin.post('/admin/clients', {
      ...sampleTerms().shipper,
      kind: 'shipper',
      lat: 39.1511,
      lng: -0.4347,
    }),
    admin.post('/admin/clients', { ...DOMESTIC.consignee, kind: 'consignee' }),
    admin.post('/admin/vehicles', { plate: '7305 LRB', trailerPlate: 'R 1111 BBB' }),
  ]);
  return { shipper, consignee, vehicle };
}

/** A CSV between the clients of `seedDirectory`, with one consignment for each of `weights`. */
export const buildOrdersCsv = (...weights: string[]) =>
  [
    'Referencia;Fecha de carga;NIF del remitente;NIF del destinatario;Mercancía;Bultos;Peso (kg)',
    ...weights.map(
      (weight, index) => `PED-${index + 1};07/01/2027;B76543214;A28001238;Naranjas;26;${weight}`,
    ),
  ].join('\r\n');

/** Ends the admin's sessions by resetting their password to its current value. */
export async function expireAdminSession(company: TestCompany) {
  const { login, user } = company.admin;
  const otherAdmin = await company.addUser('admin', 'Pau Gil');
  await otherAdmin.post(`/admin/users/${user.id}/password`, { password: login.password });
  // Completes the panel's long poll, so that its next request is rejected.
  await otherAdmin.post('/admin/vehicles', { plate: '7305 LRB' });
}
