import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldNote } from '@/component/common/FieldNote';
import { Text } from '@/component/common/Text';
import { useDevice } from '@/context/DeviceContext';
import { colors } from '@/utils/colors';
import type { Pad } from './usePad';

export function PadCanvas({ pad: { canvasRef, ink, onStroke } }: { pad: Pad }) {
  const { t } = useTranslation();
  const { SignatureCanvas } = useDevice().views;
  return (
    <View
      className={clsx(
        'flex-1 overflow-hidden rounded-2xl border-[3px] border-dashed bg-pad',
        ink === 'refused' ? 'border-stop' : 'border-pen',
      )}
    >
      <SignatureCanvas ref={canvasRef} penColor={colors.pen} onStroke={onStroke} />
      <View className="pointer-events-none absolute inset-0 items-center justify-center p-3">
        {ink === 'none' && (
          <Text size="lead" color="pen">
            {t('signature.signHere')}
          </Text>
        )}
        {ink === 'refused' && (
          <View className="w-80 max-w-full rounded-2xl bg-white py-2">
            <FieldNote text={t('signature.noInk')} />
          </View>
        )}
      </View>
    </View>
  );
}
