import PdfRendererView from 'react-native-pdf-renderer';
import { colors } from '@/utils/colors';
import type { PdfViewProps } from './device';

export function PdfView({ uri, onError }: PdfViewProps) {
  return (
    <PdfRendererView
      source={uri}
      onError={onError}
      style={{ backgroundColor: colors.transparent }}
    />
  );
}
