import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common/Button';
import { Dialog } from '@/component/common/Dialog';
import { useDevice } from '@/context/DeviceContext';

export function CallButton({ name, phone }: { name: string | null; phone: string }) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const [hasFailed, setFailed] = useState(false);
  const label = t('detail.callContact', { contact: name ?? phone });
  const call = () => links.open(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => setFailed(true));

  return (
    <>
      <Button icon="phone" label={t('detail.call')} aria-label={label} onPress={call} />
      {hasFailed && (
        <Dialog
          icon="phone"
          title={label}
          message={t('detail.cannotCall', { phone })}
          onClose={() => setFailed(false)}
        />
      )}
    </>
  );
}
