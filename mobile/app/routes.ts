import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SignerRole } from '@arriero/core/consignment/signature';
import type { ScannedNote } from '@arriero/core/scan/recognition';

type OfConsignment = { consignmentId: string };

export type TabRoutes = {
  Consignments: undefined;
  Scan: undefined;
  Expenses: undefined;
  OfficeConsignments: undefined;
  OfficeMap: undefined;
  Account: undefined;
};

export type Routes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Outbox: undefined;
  ChangePassword: undefined;
  ConsignmentDetail: OfConsignment;
  SignaturePad: OfConsignment & { role: SignerRole };
  SavedSignature: undefined;
  AddReservation: OfConsignment & { raisedBy?: SignerRole };
  ConfirmDelivery: OfConsignment;
  Delivered: OfConsignment;
  NoteViewer: OfConsignment;
  Inspection: OfConsignment;
  LocationNotice: undefined;
  DraftForm: OfConsignment | ScannedNote;
  ExpenseForm: { expenseId: string } | undefined;
  OfficeDetail: OfConsignment;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   This is how React Navigation has `useNavigation` typed. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
