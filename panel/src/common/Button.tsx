import { Button as AriaButton, type ButtonProps } from 'react-aria-components';
import { Link, type LinkProps } from 'react-router';

const PILL_CLASSES =
  'inline-flex min-h-10 items-center justify-center whitespace-nowrap rounded-full border-2 px-5 text-sm font-bold active:translate-y-px data-[pending]:cursor-progress data-[pending]:opacity-70';

const VARIANT_CLASSES = {
  primary: `${PILL_CLASSES} border-ink bg-brand text-ink hover:brightness-95`,
  plain: `${PILL_CLASSES} border-ink bg-white text-ink hover:bg-tile`,
  danger: `${PILL_CLASSES} border-stop bg-white text-stop hover:bg-stop hover:text-white`,
  link: 'link whitespace-nowrap',
  thumbnail: 'h-24 w-44 shrink-0 overflow-hidden rounded-xl bg-pad text-sm hover:brightness-95',
};
export type ButtonVariant = keyof typeof VARIANT_CLASSES;

export const Button = ({
  variant = 'plain',
  ...props
}: ButtonProps & { variant?: ButtonVariant }) => (
  <AriaButton {...props} className={VARIANT_CLASSES[variant]} />
);

export const LinkButton = ({
  variant = 'plain',
  ...props
}: LinkProps & { variant?: ButtonVariant }) => (
  <Link {...props} className={VARIANT_CLASSES[variant]} />
);
