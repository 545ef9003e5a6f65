import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/component/common/Icon';
import { StatusChip } from '@/component/common/StatusChip';
import { Text, type TextColor } from '@/component/common/Text';
import { Touchable } from '@/component/common/Touchable';
import { useSummary } from '@/component/consignments/useSummary';
import { dotted } from '@/utils/dotted';
import type { LabelledTruck } from './useFleet';

function PositionLine({ icon, color, text }: { icon: string; color: TextColor; text: string }) {
  return (
    <View className="flex-row items-center">
      <View className="w-6">
        <Icon name={icon} size={16} color={color} />
      </View>
      <Text size="small" weight="bold" color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function TruckRow({ truck, onOpen }: { truck: LabelledTruck; onOpen: () => void }) {
  const { t } = useTranslation();
  const route = useSummary().route({ ...truck, loadAddress: '', unloadAddress: '' });
  return (
    <Touchable onPress={onOpen} className="gap-0.5 border-b-2 border-tile py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <Text weight="heavy">{route}</Text>
        <StatusChip status={truck.status} />
      </View>
      <Text size="small" color="soft">
        {dotted(truck.driverName, truck.plate, truck.number)}
      </Text>
      {truck.receivedLabel ? (
        <PositionLine icon="location-dot" color="ink" text={truck.receivedLabel} />
      ) : (
        <PositionLine icon="circle-question" color="soft" text={t('office.map.noPosition')} />
      )}
      {truck.recordedLabel ? (
        <PositionLine icon="clock-rotate-left" color="stop" text={truck.recordedLabel} />
      ) : null}
      {truck.position && (
        <Text size="small" color="soft" className="pl-6">
          {t('office.map.coordinates', {
            latitude: truck.position.lat.toFixed(4),
            // Not `lng`, which i18next reads as the language.
            longitude: truck.position.lng.toFixed(4),
            metres: truck.position.accuracyM.toFixed(0),
          })}
        </Text>
      )}
    </Touchable>
  );
}
