import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/component/common/Banner';
import { Button } from '@/component/common/Button';
import { ButtonRow } from '@/component/common/ButtonRow';
import { FieldNote } from '@/component/common/FieldNote';
import { Photo } from '@/component/common/Photo';
import { RoundButton } from '@/component/common/RoundButton';
import { Section } from '@/component/common/Section';
import { Text } from '@/component/common/Text';
import { useDevice } from '@/context/DeviceContext';
import { usePhotos, type PhotosOfForm } from './usePhotos';

export function PhotoField<Values extends FieldValues, Output>({
  label,
  ...photos
}: PhotosOfForm<Values, Output> & { label: string }) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { fileIds, error, isCameraDenied, take, remove } = usePhotos(photos);

  return (
    <Section title={label}>
      {fileIds.map((fileId, index) => (
        <View key={fileId} className="flex-row items-center gap-2">
          <Photo
            fileId={fileId}
            label={t('reservations.photo.numbered', { number: index + 1 })}
            resizeMode="contain"
            className="h-36 flex-1"
          />
          <RoundButton
            variant="outline"
            icon="trash"
            label={t('reservations.photo.remove', { number: index + 1 })}
            onPress={() => remove(fileId)}
          />
        </View>
      ))}
      <FieldNote text={error} />
      {isCameraDenied && (
        <Banner
          tone="notice"
          icon="camera"
          title={t('reservations.photo.deniedTitle')}
          message={t('reservations.photo.deniedMessage')}
          onPress={links.openSettings}
        />
      )}
      {fileIds.length < photos.limit || photos.limit === 1 ? (
        <ButtonRow>
          <Button
            icon="camera"
            label={t('reservations.photo.take')}
            onPress={() => take('camera')}
          />
          <Button
            icon="image"
            label={t('reservations.photo.choose')}
            onPress={() => take('library')}
          />
        </ButtonRow>
      ) : (
        <Text color="soft">{t('reservations.photo.full')}</Text>
      )}
    </Section>
  );
}
