import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Consignment } from '@arriero/core/consignment/consignment';
import type { ScreenProps } from '@/app/routes';
import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';
import { TopTab } from '@/component/common/TopTab';
import { AddNoteButton } from '@/component/notes/AddNoteButton';
import { Thread } from '@/component/notes/Thread';
import { useThread } from '@/component/notes/useThread';
import { useAppSelector } from '@/store/hooks';
import { selectListedConsignment } from '@/store/officeSelectors';
import { useGetConsignmentQuery } from '@/store/officeSlice';
import { OfficeBanners } from './OfficeBanners';
import { OfficeDocument } from './OfficeDocument';
import { Overview } from './Overview';
import { QueryFallback } from './QueryFallback';

const TABS = ['overview', 'document', 'notes'] as const;

function Detail({
  consignment,
  refreshFailed,
}: {
  consignment: Consignment;
  refreshFailed: boolean;
}) {
  const { t } = useTranslation();
  const thread = useThread(consignment.id);
  // A delivered consignment opens on its signed document.
  const [tab, setTab] = useState<(typeof TABS)[number]>(
    consignment.docHash ? 'document' : 'overview',
  );

  const header = (
    <>
      <Header title={consignment.number} />
      <View role="tablist" className="mb-1 flex-row">
        {TABS.map((name) => (
          <TopTab
            key={name}
            label={t(`office.tabs.${name}`)}
            count={name === 'notes' ? thread.notes.length : undefined}
            selected={name === tab}
            onPress={() => setTab(name)}
          />
        ))}
      </View>
    </>
  );

  if (tab === 'document') {
    return (
      <Screen header={header} scroll={false}>
        <OfficeDocument consignment={consignment} />
      </Screen>
    );
  }
  const canAddNote = tab === 'notes' && thread.canWrite;
  return (
    <Screen
      key={tab}
      header={header}
      footer={canAddNote && <AddNoteButton consignmentId={consignment.id} />}
    >
      <OfficeBanners refreshFailed={refreshFailed} />
      {tab === 'notes' ? <Thread thread={thread} /> : <Overview consignment={consignment} />}
    </Screen>
  );
}

export function OfficeDetail({ route }: ScreenProps<'OfficeDetail'>) {
  const { t } = useTranslation();
  const { consignmentId } = route.params;
  const query = useGetConsignmentQuery(consignmentId);
  const listed = useAppSelector((state) => selectListedConsignment(state, consignmentId));
  // Offline, either copy can be the stale one, so the higher `version` wins.
  const consignment =
    query.data && query.data.version >= (listed?.version ?? 0) ? query.data : listed;

  return consignment ? (
    <Detail consignment={consignment} refreshFailed={query.isError} />
  ) : (
    <Screen header={<Header title={t('office.consignment')} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
