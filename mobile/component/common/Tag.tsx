import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  quiet: { frame: 'border-dashed border-line bg-tile', color: 'ink' },
  plain: { frame: 'border-ink bg-white', color: 'ink' },
  brand: { frame: 'border-ink bg-brand', color: 'ink' },
  ink: { frame: 'border-ink bg-ink', color: 'brand' },
  news: { frame: 'border-pen bg-pen', color: 'white' },
  ok: { frame: 'border-ok bg-ok', color: 'white' },
  stop: { frame: 'border-stop bg-stop', color: 'white' },
} as const;

export interface TagLook {
  icon: IconName;
  tone: keyof typeof TONES;
}

/** A state told by word, icon and colour together. */
export function Tag({ label, icon, tone }: TagLook & { label: string }) {
  const { frame, color } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1.5 rounded-full border-2 px-2.5 py-1',
        frame,
      )}
    >
      <Icon name={icon} size={15} color={color} />
      <Text size="small" weight="bold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
