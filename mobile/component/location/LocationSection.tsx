import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '@/component/common/Row';
import { RowGroup } from '@/component/common/RowGroup';

export function LocationSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        icon="location-dot"
        title={t('location.title')}
        subtitle={t('location.summary')}
        onPress={() => navigation.navigate('LocationNotice')}
      />
    </RowGroup>
  );
}
