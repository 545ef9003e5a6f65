import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@arriero/core/limits';
import { SAMPLE_DISTANCE_M } from '@arriero/core/location/sampler';
import { Icon } from '@/component/common/Icon';
import { Text } from '@/component/common/Text';

const FACTS = [
  ['what', 'location-dot'],
  ['when', 'mobile-screen'],
  ['who', 'eye'],
  ['howLong', 'calendar-days'],
  ['rights', 'scale-balanced'],
  ['choice', 'hand'],
] as const;
const INTERPOLATION_VALUES = { metres: SAMPLE_DISTANCE_M, days: LIMITS.positionRetentionDays };

/** What a worker must be told before any position is taken (LOPDGDD, art. 90). */
export function LocationFacts() {
  const { t } = useTranslation();
  return (
    <>
      <Text>{t('location.intro')}</Text>
      {FACTS.map(([fact, icon]) => (
        <View key={fact} accessible className="flex-row gap-3">
          <View className="h-11 w-11 items-center justify-center rounded-full border-2 border-brand bg-wash">
            <Icon name={icon} size={18} />
          </View>
          <View className="flex-1">
            <Text weight="bold">{t(`location.notice.${fact}.title`)}</Text>
            <Text size="small" color="soft">
              {t(`location.notice.${fact}.text`, INTERPOLATION_VALUES)}
            </Text>
          </View>
        </View>
      ))}
    </>
  );
}
