import { clsx } from 'clsx';
import { memo } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const SIZES = {
  tab: 'text-tab',
  small: 'text-small',
  body: 'text-body',
  lead: 'text-lead',
  title: 'text-title',
  headline: 'text-headline',
  display: 'text-display',
  logo: 'text-logo',
};
const WEIGHTS = { medium: 'font-inter', bold: 'font-inter-bold', heavy: 'font-inter-heavy' };
const COLORS = {
  ink: 'text-ink',
  soft: 'text-soft',
  white: 'text-white',
  brand: 'text-brand',
  ok: 'text-ok',
  stop: 'text-stop',
  pen: 'text-pen',
};
export type TextColor = keyof typeof COLORS;

interface Props extends TextProps {
  size?: keyof typeof SIZES;
  weight?: keyof typeof WEIGHTS;
  color?: TextColor;
}

/** `className` is for layout and alignment; size, weight and colour have their own props. */
export const Text = memo(function Text({
  size = 'body',
  weight = 'medium',
  color = 'ink',
  className,
  ...props
}: Props) {
  return (
    <NativeText
      className={clsx(SIZES[size], WEIGHTS[weight], COLORS[color], className)}
      {...props}
    />
  );
});
