import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/component/common/Icon';
import { Row } from '@/component/common/Row';

/** A choice already made, which a tap takes back. */
export function Chosen({ title, onChange }: { title: string; onChange: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="rounded-2xl border-2 border-brand bg-wash px-3.5">
      <Row
        title={title}
        subtitle={t('reservations.changeReason')}
        right={<Icon name="rotate-left" />}
        onPress={onChange}
      />
    </View>
  );
}
