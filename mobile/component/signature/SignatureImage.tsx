import { View } from 'react-native';
import { StoredImage } from '@/component/common/StoredImage';

export function SignatureImage({ fileId, label }: { fileId: string; label: string }) {
  return (
    <View className="rounded-2xl bg-pad p-3">
      <StoredImage fileId={fileId} label={label} className="h-24" />
    </View>
  );
}
