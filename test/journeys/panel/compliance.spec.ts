import { withDeca } from '../../compliance/support';
import { DOMESTIC, LOADING, UNLOADING } from '../../samples/consignments';
import { decide, work } from '../../support/work';
import { expect, test } from '../support/fixtures';
import {
  clickDownload,
  fillFields,
  getButton,
  getLink,
  getSection,
  openPath,
  submitDialog,
} from './actions';

test('missing DeCA data is named', async ({ panel, company }) => {
  const { id } = await company.createConsignment({ ...DOMESTIC, plate: '', loadTown: '' });
  await openPath(panel, `consignments/${id}`);
  await expect(
    panel.getByText('lacks required data: town of origin and vehicle plate.'),
  ).toBeVisible();
});

test('every DeCA version is listed, the latest first', async ({ panel, company }) => {
  const consignment = await company.createConsignment(DOMESTIC);
  await openPath(panel, `consignments/${consignment.id}`);
  const versionButtons = getSection(panel, 'Control document (DeCA)').getByRole('button');
  await expect(versionButtons).toHaveText(['Version 1']);

  await decide(company.admin, consignment, 'amend', {
    trailer: { trailerPlate: 'R 1111 BBB' },
    reason: 'Avería',
  });
  await expect(versionButtons).toHaveText(['Version 2', 'Version 1']);
});

test('revoking a link warns about printed QR codes and then closes it', async ({
  panel,
  company,
}) => {
  const { id, copyUrl } = await work(company.driver, await company.createConsignment(), [
    ...LOADING,
    ...UNLOADING,
  ]);
  await openPath(panel, `consignments/${id}`);
  await expect(getLink(panel, copyUrl!)).toBeVisible();

  await getLink(panel, 'Revoke').click();
  await expect(panel.getByRole('dialog')).toContainText('QR codes already printed');
  await submitDialog(panel, 'Revoke');

  await expect(getSection(panel, 'Public links')).toContainText('Revoked');
  expect((await fetch(copyUrl!)).status).toBe(404);
});

test("revoking an open consignment's DeCA link replaces it", async ({ panel, company }) => {
  const { id, decaUrl } = await withDeca(company.admin, await company.createConsignment(DOMESTIC));
  await openPath(panel, `consignments/${id}`);
  const linkGroup = panel.getByRole('group', { name: 'DeCA, for inspectors' });

  await getLink(linkGroup, 'Revoke').click();
  await submitDialog(panel, 'Revoke');

  const link = linkGroup.getByRole('link', { name: '/deca/' });
  await expect(link).not.toHaveText(decaUrl!);
  expect((await fetch(decaUrl!)).status).toBe(404);
  expect((await fetch(await link.innerText())).headers.get('content-type')).toBe('application/pdf');
});

test('verification names an audit event that was altered in the database', async ({
  panel,
  server,
  company,
}) => {
  const { id } = await company.createConsignment();
  await openPath(panel, `consignments/${id}`);
  await expect(getSection(panel, 'Evidence file')).toContainText('every hash verify');

  await server.database.query(`
    set local session_replication_role = replica;
    update audit_event set payload = '{}' where consignment_id = '${id}' and sequence = 2`);
  await panel.reload();
  await expect(panel.getByRole('alert')).toContainText('Audit event 2 has been altered.');
});

test('the eFTI XML downloads, and its missing data is named', async ({ panel, company }) => {
  const { id } = await company.createConsignment();
  await openPath(panel, `consignments/${id}`);
  await panel.getByText(/eFTI lacks \d+ mandatory items/).click();
  await expect(panel.getByText('planned delivery date')).toBeVisible();

  const { bytes } = await clickDownload(panel, 'eFTI XML');
  expect(bytes.toString()).toContain('Halles du Rhône SAS');
});

test("one consignment's evidence file downloads", async ({ panel, company }) => {
  const { id, number } = await company.createConsignment();
  await openPath(panel, `consignments/${id}`);
  const { fileName, bytes } = await clickDownload(panel, 'Download ZIP');
  expect(fileName).toBe(`Evidence file ${number}.zip`);
  expect(bytes.includes('SHA256SUMS')).toBe(true);
});

test('the evidence file of a date range holds only its consignments', async ({
  panel,
  company,
}) => {
  const inRange = await company.createConsignment({ plannedDate: '2027-01-07' });
  const outOfRange = await company.createConsignment({ plannedDate: '2027-02-07' });
  await getButton(panel, 'Evidence file').click();
  await fillFields(panel.getByRole('dialog'), { From: '2027-01-01', To: '2027-01-31' });

  // ZIP entry names are stored uncompressed.
  const { bytes } = await clickDownload(panel, 'Download ZIP');
  expect(bytes.includes(inRange.number)).toBe(true);
  expect(bytes.includes(outOfRange.number)).toBe(false);
});
