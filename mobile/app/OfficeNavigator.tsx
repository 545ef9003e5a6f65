import { Account } from '@/component/account/Account';
import { ChangePassword } from '@/component/account/ChangePassword';
import { OfficeConsignments } from '@/component/office/OfficeConsignments';
import { OfficeDetail } from '@/component/office/OfficeDetail';
import { OfficeMap } from '@/component/office/OfficeMap';
import { Outbox } from '@/component/outbox/Outbox';
import { NO_HEADER, Stack, Tabs } from './navigators';
import { TabBar } from './TabBar';

function OfficeTabs() {
  return (
    <Tabs.Navigator screenOptions={NO_HEADER} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="OfficeConsignments" component={OfficeConsignments} />
      <Tabs.Screen name="OfficeMap" component={OfficeMap} />
      <Tabs.Screen name="Account" component={Account} />
    </Tabs.Navigator>
  );
}

/** For the office and for supervisors. */
export function OfficeNavigator() {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Home" component={OfficeTabs} />
      <Stack.Screen name="OfficeDetail" component={OfficeDetail} />
      <Stack.Screen name="Outbox" component={Outbox} />
      <Stack.Screen name="ChangePassword" component={ChangePassword} />
    </Stack.Navigator>
  );
}
