import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { stated, type Box, type Entry } from '@arriero/core/documents/boxes';
import { ecmrOf } from '@arriero/core/documents/ecmr';
import { BOX_LABELS, inLanguage, WORDS, type Wording } from '@arriero/core/documents/wording';
import { RoundButton } from '@/component/common/RoundButton';
import { Screen } from '@/component/common/Screen';
import { Text } from '@/component/common/Text';
import { useLanguage } from '@/i18n/i18n';

function Lines({ entries }: { entries: Entry[] }) {
  const language = useLanguage();
  return entries.map(({ label, value, tone }, at) => (
    <Text
      key={at}
      size={tone === 'fine' ? 'small' : 'body'}
      weight={tone === 'strong' || tone === 'warning' ? 'bold' : 'medium'}
      color={tone === 'warning' ? 'stop' : 'ink'}
    >
      {label ? `${inLanguage(label, language)}: ` : null}
      {inLanguage(value, language)}
    </Text>
  ));
}

function Part({
  number,
  label,
  children,
}: {
  number: string | number;
  label: Wording;
  children: ReactNode;
}) {
  const language = useLanguage();
  return (
    <View className="gap-0.5 border-t-2 border-tile pt-2">
      <Text role="heading" size="small" weight="bold" color="pen">
        {number} · {label[language]}
      </Text>
      {children}
    </View>
  );
}

const filled = (boxes: Box[]) =>
  boxes
    .filter(({ entries }) => entries.length > 0)
    .map(({ entries, ...heading }) => (
      <Part key={heading.number} {...heading}>
        <Lines entries={entries} />
      </Part>
    ));

interface Props {
  consignment: Consignment;
  onClose: () => void;
}

/** Every word that the PDF will print above the signatures, at a size that a signer can read. */
export function WholeNote({ consignment, onClose }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const note = ecmrOf(consignment);
  const { lines, totalPackages, totalWeight } = note.goods;
  const goods = stated([
    ...lines.flatMap(({ description, packages, packaging, weight, marks, adr }) => [
      { value: `${description} · ${packages} ${packaging} · ${weight}` },
      { label: BOX_LABELS[10], value: marks },
      { label: 'ADR', value: adr, tone: 'warning' as const },
    ]),
    { label: BOX_LABELS[11], value: totalPackages, tone: 'strong' },
    { label: BOX_LABELS[14], value: totalWeight, tone: 'strong' },
  ]);
  const reservations = note.reservations.flatMap(({ entries }) => entries);

  const header = (
    <View className="flex-row items-center gap-2 p-2">
      <RoundButton
        icon="chevron-left"
        variant="primary"
        label={t('signature.backToSigning')}
        onPress={onClose}
      />
      <Text role="heading" size="lead" weight="heavy" className="flex-1">
        {note.title[language]} {note.number}
      </Text>
    </View>
  );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={note.title[language]}
      onRequestClose={onClose}
    >
      <Screen header={header}>
        {filled([...note.partiesAndPlaces, ...note.carriage])}
        <Part number={8} label={BOX_LABELS[8]}>
          <Lines
            entries={reservations.length > 0 ? reservations : [{ value: WORDS.noReservations }]}
          />
        </Part>
        <Part number={13} label={BOX_LABELS[13]}>
          <Lines entries={goods} />
        </Part>
        {filled([note.agreement, ...note.particulars, note.law, note.issue])}
      </Screen>
    </Modal>
  );
}
