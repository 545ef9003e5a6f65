import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/component/common/ButtonRow';
import { Chip } from '@/component/common/Chip';
import { Row } from '@/component/common/Row';
import { RowGroup } from '@/component/common/RowGroup';
import { Screen } from '@/component/common/Screen';
import { Section } from '@/component/common/Section';
import { TabHeader } from '@/component/common/TabHeader';
import { LocationSection } from '@/component/location/LocationSection';
import { NavigatorSection } from '@/component/navigation/NavigatorSection';
import { SyncBadge } from '@/component/outbox/SyncBadge';
import { SyncBanners } from '@/component/outbox/SyncBanners';
import { SavedSignatureSection } from '@/component/signature/SavedSignatureSection';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/sessionSlice';
import { ProfileCard } from './ProfileCard';
import { SignOutDialog } from './SignOutDialog';
import { useLanguageOptions } from './useLanguageOptions';

export function Account() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const languages = useLanguageOptions();
  const [isLeaving, setLeaving] = useState(false);
  if (!user) return null;

  return (
    <Screen header={<TabHeader title={t('account.title')} right={<SyncBadge />} />}>
      <SyncBanners />
      <ProfileCard user={user} />
      {user.role === 'driver' && (
        <>
          <SavedSignatureSection />
          <NavigatorSection />
          <LocationSection />
        </>
      )}
      <Section title={t('account.language')}>
        <ButtonRow>
          {languages.map(({ name, isCurrent, choose }) => (
            <Chip key={name} label={name} selected={isCurrent} onPress={choose} />
          ))}
        </ButtonRow>
      </Section>
      <Section title={t('account.access')}>
        <RowGroup>
          <Row
            icon="key"
            title={t('account.password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <Row
            icon="right-from-bracket"
            iconColor="stop"
            title={t('account.signOut.action')}
            onPress={() => setLeaving(true)}
          />
        </RowGroup>
      </Section>
      {isLeaving && <SignOutDialog onClose={() => setLeaving(false)} />}
    </Screen>
  );
}
