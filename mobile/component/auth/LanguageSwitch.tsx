import { View } from 'react-native';
import { useLanguageOptions } from '@/component/account/useLanguageOptions';
import { Text } from '@/component/common/Text';
import { Touchable } from '@/component/common/Touchable';

export function LanguageSwitch() {
  return (
    <View role="radiogroup" className="flex-row justify-center">
      {useLanguageOptions().map(({ name, isCurrent, choose }) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={isCurrent}
          onPress={choose}
          className="justify-center px-4"
        >
          <Text
            color="white"
            weight={isCurrent ? 'bold' : 'medium'}
            className={isCurrent ? 'underline' : 'no-underline'}
          >
            {name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
