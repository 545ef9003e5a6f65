import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stop } from '@arriero/core/consignment/places';
import type { ReservationReason } from '@arriero/core/consignment/reservation';
import { REASON_WORDING } from '@arriero/core/consignment/reservationWording';
import { Row } from '@/component/common/Row';
import { RowGroup } from '@/component/common/RowGroup';
import { Section } from '@/component/common/Section';
import { useLanguage } from '@/i18n/i18n';
import { Chosen } from './Chosen';
import { TOPICS, type Topic } from './reasonTopics';

interface Props {
  stop: Stop;
  onPick: (reason: ReservationReason) => void;
}

/** Two taps and no scrolling: a topic, then one of its reasons. */
export function ReasonPicker({ stop, onPick }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [topic, setTopic] = useState<Topic | null>(null);

  if (topic) {
    return (
      <>
        <Chosen title={t(`reservations.topics.${topic.name}`)} onChange={() => setTopic(null)} />
        <RowGroup>
          {topic.reasons.map((reason) => (
            <Row
              key={reason}
              title={REASON_WORDING[reason][language]}
              onPress={() => onPick(reason)}
            />
          ))}
        </RowGroup>
      </>
    );
  }
  return (
    <Section title={t('reservations.topicQuestion')}>
      <RowGroup>
        {TOPICS[stop].map((option) => (
          <Row
            key={option.name}
            icon={option.icon}
            title={t(`reservations.topics.${option.name}`)}
            onPress={() => setTopic(option)}
          />
        ))}
        <Row icon="pen" title={REASON_WORDING.other[language]} onPress={() => onPick('other')} />
      </RowGroup>
    </Section>
  );
}
