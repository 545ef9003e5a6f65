import { clsx } from 'clsx';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View, type ImageResizeMode } from 'react-native';
import { openFile } from '@/store/files';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/syncSlice';
import { Icon } from './Icon';

interface Props {
  fileId: string;
  label: string;
  resizeMode?: ImageResizeMode;
  /** Gives it its size. */
  className: string;
}

/** A signature or photo by its file id. One that is not on the phone is fetched with coverage. */
export function StoredImage({ fileId, label, resizeMode = 'contain', className }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [opened, setOpened] = useState<{ fileId: string; uri: string } | null>(null);
  const uri = opened?.fileId === fileId ? opened.uri : null;

  useEffect(() => {
    if (uri) return;
    const opening = dispatch(openFile(fileId));
    void opening.then((result) => {
      if (openFile.fulfilled.match(result)) setOpened({ fileId, uri: result.payload.uri });
    });
    return () => opening.abort();
  }, [dispatch, fileId, uri, isOffline]);

  return (
    <View
      accessible
      role="img"
      aria-label={uri ? label : t('common.imageUnavailable')}
      className={clsx('items-center justify-center overflow-hidden', className)}
    >
      {uri ? (
        <Image source={{ uri }} resizeMode={resizeMode} className="absolute h-full w-full" />
      ) : (
        <Icon name="image" color="line" size={24} />
      )}
    </View>
  );
}
