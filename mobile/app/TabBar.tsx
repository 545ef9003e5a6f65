import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/component/common/Icon';
import { Text } from '@/component/common/Text';
import { Touchable } from '@/component/common/Touchable';
import type { TabRoutes } from './routes';

const TABS = {
  Consignments: { icon: 'truck', label: 'consignments' },
  Scan: { icon: 'camera', label: 'scan' },
  Expenses: { icon: 'receipt', label: 'expenses' },
  OfficeConsignments: { icon: 'truck', label: 'consignments' },
  OfficeMap: { icon: 'map-location-dot', label: 'map' },
  Account: { icon: 'user', label: 'account' },
} as const;

/** Each tab is as wide as its word needs: equal shares would cut "Consignments" short. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View role="tablist" className="flex-row bg-night" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map(({ key, name }, index) => {
        const { icon, label } = TABS[name as keyof TabRoutes];
        const isCurrent = index === state.index;
        const color = isCurrent ? 'brand' : 'white';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(name)}
            className="min-h-16 grow items-center justify-center gap-1 py-2"
          >
            <Icon name={icon} size={22} color={color} />
            <Text size="tab" weight="bold" color={color} maxFontSizeMultiplier={1.3}>
              {t(`common.tabs.${label}`)}
            </Text>
            {isCurrent && <View className="absolute top-0 h-1 w-12 rounded-b bg-brand" />}
          </Touchable>
        );
      })}
    </View>
  );
}
