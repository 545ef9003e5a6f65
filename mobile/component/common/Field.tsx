import { clsx } from 'clsx';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/utils/colors';
import { FieldNote } from './FieldNote';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Marks a value that deserves a second look, in words and in colour. */
  warning?: string;
  icon?: IconName;
  /** A pill on the dark sign-in sheet. */
  onDark?: boolean;
  ref?: Ref<{ focus(): void }>;
}

function frameOf({ onDark, error, warning }: Partial<FieldProps>, isFocused: boolean) {
  if (onDark)
    return ['rounded-full bg-dusk pl-5', isFocused || error ? 'border-brand' : 'border-dusk'];
  const atRest = warning ? 'border-brand' : 'border-line';
  return [
    'rounded-2xl pl-3.5',
    warning ? 'bg-wash' : 'bg-white',
    error ? 'border-stop' : isFocused ? 'border-ink' : atRest,
  ];
}

export function Field({
  label,
  error,
  warning,
  icon,
  onDark,
  ref,
  className,
  secureTextEntry,
  onFocus,
  onBlur,
  ...props
}: FieldProps) {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const focus = () => input.current?.focus();
  useImperativeHandle(ref, () => ({ focus }));
  const labelIsPlaceholder = onDark && !props.value;

  return (
    <View className={clsx('gap-1', className)}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focus}
        className={clsx(
          'min-h-[60px] flex-row items-center border-2',
          frameOf({ onDark, error, warning }, isFocused),
        )}
      >
        {icon && (
          <View className="w-9">
            <Icon name={icon} color={onDark ? 'brand' : 'ink'} />
          </View>
        )}
        <View className="flex-1 py-1 pr-3">
          {!labelIsPlaceholder && (
            <Text aria-hidden size="small" color={onDark ? 'white' : 'soft'}>
              {label}
            </Text>
          )}
          <TextInput
            ref={input}
            aria-label={label}
            placeholder={labelIsPlaceholder ? label : undefined}
            placeholderTextColor={onDark ? colors.white : colors.soft}
            secureTextEntry={secureTextEntry && !isRevealed}
            {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
            textAlignVertical={props.multiline ? 'top' : 'center'}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            className={clsx(
              'p-0 text-[18px] outline-none',
              props.value ? 'font-inter-bold' : 'font-inter',
              onDark ? 'text-white' : 'text-ink',
              props.multiline && 'min-h-20',
            )}
            {...props}
          />
        </View>
        {secureTextEntry && (
          <Touchable
            aria-label={t(isRevealed ? 'common.field.hide' : 'common.field.show')}
            onPress={() => setRevealed(!isRevealed)}
            className="mr-1 items-center justify-center"
          >
            <Icon name={isRevealed ? 'eye-slash' : 'eye'} color={onDark ? 'white' : 'ink'} />
          </Touchable>
        )}
      </Pressable>
      <FieldNote text={error ?? warning} color={onDark ? 'brand' : error ? 'stop' : 'ink'} />
    </View>
  );
}
