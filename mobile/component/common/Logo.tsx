import Svg, { Path } from 'react-native-svg';
import { colors } from '@/utils/colors';
import { MARK } from './mark';

export function Logo({ height = MARK.height }: { height?: number }) {
  return (
    <Svg
      aria-hidden
      width={(height * MARK.width) / MARK.height}
      height={height}
      viewBox={`0 0 ${MARK.width} ${MARK.height}`}
    >
      <Path d={MARK.path} fill={colors.ink} fillRule="evenodd" />
    </Svg>
  );
}
