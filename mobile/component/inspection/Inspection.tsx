import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { isDomestic } from '@arriero/core/consignment/places';
import type { ScreenProps } from '@/app/routes';
import { Banner } from '@/component/common/Banner';
import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';
import { TopTab } from '@/component/common/TopTab';
import { NotePane } from '@/component/documents/NotePane';
import { PdfPane } from '@/component/documents/PdfPane';
import { selectConsignment } from '@/store/consignmentsSlice';
import { useAppSelector } from '@/store/hooks';
import { DecaSummary } from './DecaSummary';

function DomesticInspection({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<'summary' | 'pdf'>('summary');
  const { decaFileId } = consignment;
  // Until the DeCA is issued, the consignment note is the only document on the phone.
  const pdf = decaFileId ? <PdfPane fileId={decaFileId} /> : <NotePane consignment={consignment} />;

  return (
    <>
      <View role="tablist" className="flex-row">
        <TopTab
          label={t('inspection.summaryTab')}
          selected={selectedTab === 'summary'}
          onPress={() => setSelectedTab('summary')}
        />
        <TopTab
          label={t('inspection.pdfTab')}
          selected={selectedTab === 'pdf'}
          onPress={() => setSelectedTab('pdf')}
        />
      </View>
      {selectedTab === 'summary' ? <DecaSummary consignment={consignment} /> : pdf}
    </>
  );
}

function InternationalInspection({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  return (
    <>
      <View className="px-4 pb-2">
        <Banner icon="circle-info" message={t('inspection.international')} />
      </View>
      <NotePane consignment={consignment} />
    </>
  );
}

export function Inspection({ route }: ScreenProps<'Inspection'>) {
  const { t } = useTranslation();
  const { consignmentId } = route.params;
  const consignment = useAppSelector((state) => selectConsignment(state, consignmentId));
  if (!consignment) return null;

  return (
    <Screen scroll={false} header={<Header title={t('inspection.title')} />}>
      {isDomestic(consignment) ? (
        <DomesticInspection consignment={consignment} />
      ) : (
        <InternationalInspection consignment={consignment} />
      )}
    </Screen>
  );
}
