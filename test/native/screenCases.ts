import { linesOfText } from '@arriero/core/scan/layout/plainText';
import { parseNote } from '@arriero/core/scan/parseNote';
import type { Routes, TabRoutes } from '@/app/routes';
import { i18n } from '@/i18n/i18n';
import { digestOf } from '../samples/consignments';
import { NOTE_TEXT, type Scenario } from './createScenario';

export interface ScreenCase {
  route: keyof Routes | keyof TabRoutes;
  /** Selects the scenario's consignment for the `consignmentId` parameter. */
  status?: keyof Scenario['consignmentIds'];
  params?: object;
  /** The text of a control to press once the screen is open. */
  press?: string;
  /** Text that only the loaded screen shows. */
  expected: string | RegExp;
}

const { t } = i18n;
const ROUTE_SUMMARY = /Alzira\s→\sLyon/;
const SCANNED_NOTE = {
  scanFileId: digestOf('photo of the paper note'),
  recognition: parseNote(linesOfText('Remitente: Cítricos del Júcar S.L.\nMercancía: Naranjas')),
};

const SHARED_CASES: ScreenCase[] = [
  { route: 'Account', expected: t('account.language') },
  { route: 'Account', press: t('account.signOut.action'), expected: t('account.signOut.title') },
  { route: 'ChangePassword', expected: t('account.password.current') },
  { route: 'Outbox', expected: t('outbox.allSent') },
];

export const DRIVER_CASES: ScreenCase[] = [
  ...SHARED_CASES,
  { route: 'Consignments', expected: ROUTE_SUMMARY },
  {
    route: 'Consignments',
    press: t('consignments.history'),
    expected: t('common.status.delivered'),
  },
  { route: 'ConsignmentDetail', status: 'draft', expected: t('detail.advance.assigned') },
  { route: 'ConsignmentDetail', status: 'assigned', expected: t('detail.advance.loading') },
  {
    route: 'ConsignmentDetail',
    status: 'loading',
    press: t('detail.advance.in_transit'),
    expected: t('problems.notYet'),
  },
  { route: 'ConsignmentDetail', status: 'inTransit', expected: t('detail.amendments') },
  { route: 'ConsignmentDetail', status: 'delivered', expected: t('detail.viewNote') },
  { route: 'ConsignmentDetail', status: 'cancelled', expected: t('detail.viewNote') },
  {
    route: 'SignaturePad',
    status: 'loading',
    params: { role: 'driver' },
    expected: t('signature.signHere'),
  },
  {
    route: 'SignaturePad',
    status: 'inTransit',
    params: { role: 'consignee' },
    press: t('signature.readNote'),
    expected: /B12345674/,
  },
  { route: 'SavedSignature', expected: t('signature.signHere') },
  { route: 'AddReservation', status: 'loading', expected: t('reservations.topics.packaging') },
  { route: 'ConfirmDelivery', status: 'inTransit', expected: t('delivery.signAgain') },
  { route: 'Delivered', status: 'delivered', expected: t('delivery.sent') },
  { route: 'NoteViewer', status: 'delivered', expected: t('documents.share') },
  { route: 'Inspection', status: 'loading', expected: t('inspection.summaryTab') },
  { route: 'LocationNotice', expected: t('location.notice.rights.title') },
  { route: 'Scan', expected: t('scan.framingHint') },
  { route: 'DraftForm', params: SCANNED_NOTE, expected: t('scan.saveDraft') },
  { route: 'DraftForm', status: 'draft', expected: t('scan.goods.packaging') },
  { route: 'Expenses', expected: '85.40' },
  { route: 'Expenses', press: t('expenses.types.toll'), expected: t('expenses.notDeletable') },
  { route: 'ExpenseForm', expected: t('expenses.litres') },
];

export const OFFICE_CASES: ScreenCase[] = [
  ...SHARED_CASES,
  { route: 'OfficeConsignments', expected: ROUTE_SUMMARY },
  {
    route: 'OfficeConsignments',
    press: t('office.filter.date'),
    expected: t('office.filter.otherDay'),
  },
  { route: 'OfficeMap', expected: t('office.map.received', { ago: '' }) },
  { route: 'OfficeDetail', status: 'draft', expected: t('detail.parties') },
  { route: 'OfficeDetail', status: 'inTransit', expected: t('detail.amendments') },
  {
    route: 'OfficeDetail',
    status: 'inTransit',
    press: t('office.tabs.notes'),
    expected: NOTE_TEXT,
  },
  { route: 'OfficeDetail', status: 'delivered', expected: t('office.document.verified') },
  { route: 'OfficeDetail', status: 'cancelled', expected: t('office.cancelled') },
];

export const SUPERVISOR_CASES: ScreenCase[] = [
  ...OFFICE_CASES,
  {
    route: 'OfficeDetail',
    status: 'assigned',
    press: t('office.tabs.notes'),
    expected: t('office.notes.add'),
  },
];
