import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: 'notice' | 'stop';
  /** Buttons, the main one last. Without them there is one that closes the dialog. */
  actions?: ReactNode;
  /** Also Android's back button. A stray touch outside the dialog does not close it. */
  onClose: () => void;
  children?: ReactNode;
}

/** Open for as long as it is mounted. It sits low, where the thumb is. */
export function Dialog({
  title,
  message,
  icon,
  tone = 'notice',
  actions,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isStop = tone === 'stop';

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-ink/70">
        <View
          className="flex-1 items-center justify-end p-3"
          style={{ marginTop: top, marginBottom: bottom }}
        >
          <View className="w-full max-w-lg shrink rounded-3xl bg-white">
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-4">
              <View className="flex-row items-center gap-3">
                {icon && (
                  <View
                    className={clsx(
                      'h-12 w-12 items-center justify-center rounded-full',
                      isStop ? 'bg-stop' : 'bg-brand',
                    )}
                  >
                    <Icon name={icon} size={22} color={isStop ? 'white' : 'ink'} />
                  </View>
                )}
                <Text role="heading" size="title" weight="heavy" className="flex-1">
                  {title}
                </Text>
              </View>
              {message ? <Text>{message}</Text> : null}
              {children}
            </ScrollView>
            <View className="gap-2 px-4 pb-4 pt-1">
              {actions ?? (
                <Button variant="primary" label={t('common.understood')} onPress={onClose} />
              )}
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
