import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Consignment } from '@arriero/core/consignment/consignment';
import type { ScannedNote } from '@arriero/core/scan/recognition';
import type { ScreenProps } from '@/app/routes';
import { Button } from '@/component/common/Button';
import { DateField } from '@/component/common/DateField';
import { DiscardGuard } from '@/component/common/DiscardGuard';
import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';
import { Section } from '@/component/common/Section';
import { useAttempt } from '@/component/common/useAttempt';
import { selectConsignment } from '@/store/consignmentsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveDraft } from '@/store/scanThunks';
import { DraftContext } from './DraftContext';
import { DraftField } from './DraftField';
import { GoodsFields } from './GoodsFields';
import { ScanSummary } from './ScanSummary';
import { StopSections } from './StopSections';
import { useDraftForm } from './useDraftForm';
import { VehicleFields } from './VehicleFields';

function DraftEditor({ source }: { source: Consignment | ScannedNote }) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'DraftForm'>['navigation']>();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const context = useDraftForm(source);
  const { form, doubtfulValues, getWarning } = context;
  const [savedId, setSavedId] = useState<string | null>(null);
  const hasUnsavedInput = form.formState.isDirty || 'recognition' in source;

  const createSubmitHandler = (status: 'draft' | 'assigned') =>
    form.handleSubmit((draft) =>
      attempt(async () =>
        setSavedId(await dispatch(saveDraft({ source, draft, doubtfulValues, status })).unwrap()),
      ),
    );

  // Navigates after the render that disables DiscardGuard. Back then leads to the list.
  useEffect(() => {
    if (!savedId) return;
    navigation.popTo('Home', { screen: 'Consignments' });
    navigation.navigate('ConsignmentDetail', { consignmentId: savedId });
  }, [savedId, navigation]);

  return (
    <Screen
      header={<Header title={t('scan.draftTitle')} />}
      footer={
        <View className="flex-row gap-2">
          <Button
            label={t('scan.saveDraft')}
            onPress={createSubmitHandler('draft')}
            className="w-[44%]"
          />
          <Button
            variant="primary"
            label={t('scan.confirm')}
            onPress={createSubmitHandler('assigned')}
            className="flex-1"
          />
        </View>
      }
    >
      <ScanSummary source={source} />
      <DraftContext value={context}>
        <StopSections stop="load" />
        <StopSections stop="unload" />
        <GoodsFields />
        <VehicleFields />
        <Section title={t('scan.paperNote')}>
          <DraftField name="reference" label={t('scan.reference')} autoCapitalize="characters" />
          <Controller
            control={form.control}
            name="date"
            render={({ field }) => (
              <DateField
                label={t('scan.date')}
                value={field.value}
                warning={getWarning(field.name, field.value)}
                onChange={field.onChange}
              />
            )}
          />
        </Section>
      </DraftContext>
      <DiscardGuard isDirty={hasUnsavedInput && !savedId} />
    </Screen>
  );
}

export function DraftForm({ route: { params } }: ScreenProps<'DraftForm'>) {
  const source = useAppSelector((state) =>
    'consignmentId' in params ? selectConsignment(state, params.consignmentId) : params,
  );
  return source && <DraftEditor source={source} />;
}
