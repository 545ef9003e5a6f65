import { startLoading } from '../../samples/consignments';
import { submitSignature, tapButtons } from '../driver/actions';
import { expect, test } from '../driver/fixtures';
import { getButton as getPhoneButton, getHeading, getText } from '../driver/locators';
import { fillFields, getLink, getSection, openPath, submitDialog } from './actions';

test('signatures taken offline on a cancelled consignment end up in the audit trail', async ({
  panel,
  phone,
  openSeededConsignment,
}) => {
  const consignment = await openSeededConsignment([startLoading]);
  await phone.cutNetwork();
  await tapButtons(phone, 'Shipper signature');
  await submitSignature(phone, 'Vicent Roig');
  await expect(getHeading(phone, 'Driver signature')).toBeVisible();

  await openPath(panel, `consignments/${consignment.id}`);
  await getLink(panel, 'Cancel consignment').click();
  await fillFields(panel, { Reason: 'Pedido anulado' });
  await submitDialog(panel, 'Cancel consignment');

  await submitSignature(phone, 'Ana Ruiz');
  await expect(getPhoneButton(phone, 'Start transit')).toBeVisible();
  await phone.restoreNetwork();

  await expect(getText(phone, 'Cancelled by office').first()).toBeVisible();
  await expect(panel.getByText('without knowing that it was cancelled')).toBeVisible();
  const auditTrail = getSection(panel, 'Audit trail');
  await expect(auditTrail.getByRole('img', { name: 'Signature of Vicent Roig' })).toBeVisible();
  await expect(auditTrail.getByRole('img', { name: 'Signature of Ana Ruiz' })).toBeVisible();
  await expect(getSection(panel, 'Signatures').getByRole('img')).toHaveCount(0);
});
