import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '@/utils/colors';
import { Icon, type IconName } from './Icon';

/** An empty road across the plain, with a signpost that shows `icon`. */
export function RoadsideArt({ icon }: { icon: IconName }) {
  return (
    <View aria-hidden>
      <Svg
        width={240}
        height={140}
        viewBox="0 0 240 140"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={84} cy={66} r={46} fill={colors.wash} />
        <Circle cx={84} cy={66} r={28} fill={colors.brand} />
        <Path d="M2 136C10 96 36 74 66 74c20 0 30 8 52 8 50 0 104 6 120 54Z" fill={colors.tile} />
        <Path d="M92 79c-14 12-44 28-56 57h92c-22-20-32-38-26-55Z" fill={colors.ink} />
        <Path
          d="M94 88c-8 12-13 28-12 44"
          fill="none"
          stroke={colors.brand}
          strokeWidth={3}
          strokeDasharray="7 9"
        />
        <Path d="M2 136h236M184 136V76" stroke={colors.ink} strokeWidth={4} />
        <Path d="M14 44h26M24 54h22M124 22h18" stroke={colors.rule} strokeWidth={4} />
        <Path d="m208 135-4-10m9 10 4-13" stroke={colors.ink} strokeWidth={3} />
        <Rect
          x={152}
          y={16}
          width={64}
          height={64}
          rx={16}
          fill={colors.white}
          stroke={colors.ink}
          strokeWidth={4}
        />
      </Svg>
      <View className="absolute right-6 top-4 h-16 w-16 items-center justify-center">
        <Icon name={icon} size={28} />
      </View>
    </View>
  );
}
