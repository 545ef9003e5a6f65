import { Account } from '@/component/account/Account';
import { ChangePassword } from '@/component/account/ChangePassword';
import { ConsignmentDetail } from '@/component/consignments/ConsignmentDetail';
import { Consignments } from '@/component/consignments/Consignments';
import { ConfirmDelivery } from '@/component/delivery/ConfirmDelivery';
import { Delivered } from '@/component/delivery/Delivered';
import { NoteViewer } from '@/component/documents/NoteViewer';
import { ExpenseForm } from '@/component/expenses/ExpenseForm';
import { Expenses } from '@/component/expenses/Expenses';
import { Inspection } from '@/component/inspection/Inspection';
import { LocationGate } from '@/component/location/LocationGate';
import { LocationNotice } from '@/component/location/LocationNotice';
import { Outbox } from '@/component/outbox/Outbox';
import { useInterruptedForm } from '@/component/photos/useInterruptedForm';
import { AddReservation } from '@/component/reservations/AddReservation';
import { DraftForm } from '@/component/scan/DraftForm';
import { Scan } from '@/component/scan/Scan';
import { SavedSignature } from '@/component/signature/SavedSignature';
import { SignaturePad } from '@/component/signature/SignaturePad';
import { NO_HEADER, Stack, Tabs } from './navigators';
import { TabBar } from './TabBar';

/** Since iOS 26 a rightward swipe anywhere goes back, and a signature's stroke is such a swipe. */
const NO_BACK_GESTURE = { gestureEnabled: false };

function DriverTabs() {
  useInterruptedForm();
  return (
    <Tabs.Navigator screenOptions={NO_HEADER} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Consignments" component={Consignments} />
      <Tabs.Screen name="Scan" component={Scan} />
      <Tabs.Screen name="Expenses" component={Expenses} />
      <Tabs.Screen name="Account" component={Account} />
    </Tabs.Navigator>
  );
}

export function DriverNavigator() {
  return (
    <LocationGate>
      <Stack.Navigator screenOptions={NO_HEADER}>
        <Stack.Screen name="Home" component={DriverTabs} />
        <Stack.Screen name="ConsignmentDetail" component={ConsignmentDetail} />
        <Stack.Screen name="SignaturePad" component={SignaturePad} options={NO_BACK_GESTURE} />
        <Stack.Screen name="AddReservation" component={AddReservation} />
        <Stack.Screen name="ConfirmDelivery" component={ConfirmDelivery} />
        <Stack.Screen name="Delivered" component={Delivered} />
        <Stack.Screen name="NoteViewer" component={NoteViewer} />
        <Stack.Screen name="Inspection" component={Inspection} />
        <Stack.Screen name="DraftForm" component={DraftForm} />
        <Stack.Screen name="ExpenseForm" component={ExpenseForm} />
        <Stack.Screen name="Outbox" component={Outbox} />
        <Stack.Screen name="SavedSignature" component={SavedSignature} options={NO_BACK_GESTURE} />
        <Stack.Screen name="LocationNotice" component={LocationNotice} />
        <Stack.Screen name="ChangePassword" component={ChangePassword} />
      </Stack.Navigator>
    </LocationGate>
  );
}
