import { CLIENTS, TRUCKS } from '@arriero/dev/demo/directory';
import { fileForm, type ApiClient } from '../support/client';

export const IMPORT_PATH = '/admin/imports/consignments';
export const SHIPPER = CLIENTS.citrus;
export const CONSIGNEE = CLIENTS.market;
export const VEHICLE = Object.values(TRUCKS)[0];

export async function createDirectory(admin: ApiClient) {
  await admin.post('/admin/clients', SHIPPER);
  await admin.post('/admin/clients', CONSIGNEE);
  await admin.post('/admin/vehicles', VEHICLE);
}

/** A valid row, keyed by column title. */
export const buildOrder = (overrides: Record<string, string> = {}) => ({
  Referencia: 'PED-1',
  'Fecha de carga': '03/02/2027',
  'NIF del remitente': SHIPPER.taxId,
  'NIF del destinatario': CONSIGNEE.taxId,
  Matrícula: VEHICLE.plate,
  Mercancía: 'Piñas',
  Bultos: '26',
  'Peso (kg)': '22400',
  'Precio (€)': '1250,50',
  ...overrides,
});

export function buildCsv(orders: Record<string, string>[], delimiter = ';'): string {
  const rows = [Object.keys(orders[0]), ...orders.map((order) => Object.values(order))];
  return rows.map((cells) => cells.join(delimiter)).join('\r\n');
}

export const requestPreview = (admin: ApiClient, file: string | Uint8Array) =>
  admin.request('POST', `${IMPORT_PATH}?dryRun=true`, fileForm(file));

export const requestImport = (admin: ApiClient, file: string | Uint8Array) =>
  admin.request('POST', IMPORT_PATH, fileForm(file));
