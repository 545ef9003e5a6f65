import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/component/common/Logo';
import { Text } from '@/component/common/Text';
import { colors } from '@/utils/colors';
import { LanguageSwitch } from './LanguageSwitch';
import { SignInForm } from './SignInForm';

export function SignIn() {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-brand" style={{ paddingTop: top }}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow"
        >
          <View className="grow items-center justify-center px-5 py-4">
            <Logo height={76} />
            <Text size="logo" weight="heavy" className="tracking-[-2px]">
              Arriero
            </Text>
            <Text weight="bold" className="text-center">
              {t('auth.tagline')}
            </Text>
          </View>
          <View className="overflow-hidden rounded-t-[28px]">
            <LinearGradient colors={[colors.night, colors.ink]}>
              <View className="gap-3.5 px-5 pb-2 pt-6" style={{ marginBottom: bottom }}>
                <Text
                  role="heading"
                  size="display"
                  weight="heavy"
                  color="white"
                  className="text-center"
                >
                  {t('auth.title')}
                </Text>
                <SignInForm />
                <LanguageSwitch />
              </View>
            </LinearGradient>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
