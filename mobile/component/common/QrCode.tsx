import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors } from '@/utils/colors';

interface Props {
  value: string;
  label: string;
  size?: number;
}

/** The white margin is the quiet zone that a scanner needs. */
export function QrCode({ value, label, size = 200 }: Props) {
  return (
    <View accessible role="img" aria-label={label} className="self-center bg-white p-4">
      <QRCode value={value} size={size} color={colors.ink} backgroundColor={colors.white} />
    </View>
  );
}
