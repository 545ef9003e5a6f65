import { useTranslation } from 'react-i18next';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { Banner } from '@/component/common/Banner';
import { Button } from '@/component/common/Button';
import { Text } from '@/component/common/Text';
import type { Notice } from '@/services/database/consignments';
import { markSeen } from '@/store/consignmentsSlice';
import { useAppDispatch } from '@/store/hooks';
import { dotted } from '@/utils/dotted';
import { useSummary } from './useSummary';

const LOOKS = {
  changed: { icon: 'pen', tone: 'notice' },
  cancelled: { icon: 'ban', tone: 'stop' },
  withdrawn: { icon: 'right-left', tone: 'stop' },
  deliveredElsewhere: { icon: 'mobile-screen', tone: 'notice' },
} as const;

interface Props {
  consignment: Consignment;
  news: Notice;
  /** Says which consignment, where the screen does not. */
  named?: boolean;
  dismissible?: boolean;
}

/** What happened to a consignment without the driver, and what that means for them. */
export function NewsBanner({ consignment, news, named, dismissible }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const summary = useSummary();
  if (news === 'new') return null;

  const { id, number, cancelReason, amendments } = consignment;
  const newValues = new Map(amendments.map(({ subject, to }) => [subject, to]));

  return (
    <Banner {...LOOKS[news]} title={t(`consignments.news.${news}`)}>
      {named && <Text weight="bold">{dotted(number, summary.route(consignment))}</Text>}
      {news === 'changed' &&
        [...newValues].map(([subject, value]) => (
          <Text key={subject} weight="bold">
            {t(`detail.amended.${subject}`)}: {value || t('detail.none')}
          </Text>
        ))}
      {cancelReason ? (
        <Text size="small" weight="bold">
          {t('detail.reason', { reason: cancelReason })}
        </Text>
      ) : null}
      <Text size="small">{t(`consignments.newsMeaning.${news}`)}</Text>
      {dismissible && (
        <Button label={t('common.understood')} onPress={() => dispatch(markSeen(id))} />
      )}
    </Banner>
  );
}
