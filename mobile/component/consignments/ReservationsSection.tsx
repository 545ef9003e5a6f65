import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Reservation } from '@arriero/core/consignment/reservation';
import { describeReservation } from '@arriero/core/consignment/reservationWording';
import { Photo } from '@/component/common/Photo';
import { RowGroup } from '@/component/common/RowGroup';
import { Section } from '@/component/common/Section';
import { Text } from '@/component/common/Text';
import { useLanguage } from '@/i18n/i18n';
import { useFormat } from '@/i18n/useFormat';
import { dotted } from '@/utils/dotted';

function Entry({ entry }: { entry: Reservation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  return (
    <View className="py-2.5">
      <Text weight="bold" color="stop">
        {describeReservation(entry, language)}
      </Text>
      <Text size="small" color="soft">
        {dotted(
          t(`common.signer.${entry.raisedBy}`),
          t(`detail.stage.${entry.stage}`),
          format.dateTime(entry.at),
        )}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {entry.photoFileIds.map((fileId, index) => (
          <Photo
            key={index}
            fileId={fileId}
            label={t('detail.photo', { number: format.number(index + 1) })}
            className="mt-2 h-20 w-20"
          />
        ))}
      </View>
    </View>
  );
}

export function ReservationsSection({ entries }: { entries: Reservation[] }) {
  const { t } = useTranslation();
  if (entries.length === 0) return null;
  return (
    <Section title={t('detail.reservations')}>
      <RowGroup>
        {entries.map((entry) => (
          <Entry key={entry.id} entry={entry} />
        ))}
      </RowGroup>
    </Section>
  );
}
