import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';
import { tapGuard } from './tapGuard';
import { useIsTapGuarded } from './useIsTapGuarded';

interface Props extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: () => unknown;
}

/** The base of every control: large enough for a glove, dims when pressed, ignores a double tap. */
export function Touchable({ onPress, className, ...props }: Props) {
  const isGuarded = useIsTapGuarded();

  function press() {
    // The second tap can arrive before the controls have been drawn as guarded.
    if (tapGuard.isUp()) return;
    tapGuard.raise();
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={press}
      className={clsx('min-h-14 min-w-14 active:opacity-60', className)}
      style={{ pointerEvents: isGuarded ? 'none' : 'auto' }}
      {...props}
    />
  );
}
