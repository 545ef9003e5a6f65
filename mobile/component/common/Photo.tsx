import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageResizeMode } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { StoredImage } from './StoredImage';
import { Touchable } from './Touchable';

interface Props {
  fileId: string;
  label: string;
  resizeMode?: ImageResizeMode;
  /** Gives the thumbnail its size. */
  className: string;
}

/** A stored photo's thumbnail, which opens larger. */
export function Photo({ fileId, label, resizeMode = 'cover', className }: Props) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  return (
    <>
      <Touchable aria-label={label} onPress={() => setOpen(true)} className={className}>
        <StoredImage
          fileId={fileId}
          label={label}
          resizeMode={resizeMode}
          className="flex-1 rounded-xl bg-tile"
        />
      </Touchable>
      {isOpen && (
        <Dialog
          title={label}
          onClose={close}
          actions={<Button variant="primary" label={t('common.close')} onPress={close} />}
        >
          <StoredImage fileId={fileId} label={label} className="aspect-[3/4] rounded-xl bg-tile" />
        </Dialog>
      )}
    </>
  );
}
