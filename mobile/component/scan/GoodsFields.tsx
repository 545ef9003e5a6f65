import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@arriero/core/limits';
import { goodsValues } from '@arriero/core/scan/draft/form';
import { Button } from '@/component/common/Button';
import { RoundButton } from '@/component/common/RoundButton';
import { Section } from '@/component/common/Section';
import { Text } from '@/component/common/Text';
import { useLanguage } from '@/i18n/i18n';
import { useDraftContext } from './DraftContext';
import { DraftField } from './DraftField';

export function GoodsFields() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { form } = useDraftContext();
  const { fields: lines, append, remove } = useFieldArray({ control: form.control, name: 'goods' });

  return (
    <Section title={t('scan.goods.title')}>
      {lines.map((line, index) => (
        <View key={line.id} className="gap-2">
          {lines.length > 1 && (
            <View className="flex-row items-center justify-between">
              <Text weight="bold">{t('scan.goods.line', { number: index + 1 })}</Text>
              <RoundButton
                icon="trash"
                label={t('scan.goods.removeLine', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </View>
          )}
          <DraftField
            name={`goods.${index}.description`}
            label={t('scan.goods.description')}
            isRequired
          />
          <View className="flex-row gap-2">
            <DraftField
              name={`goods.${index}.packages`}
              label={t('scan.goods.packages')}
              inputMode="numeric"
              className="w-[42%]"
            />
            <DraftField
              name={`goods.${index}.packaging`}
              label={t('scan.goods.packaging')}
              autoCapitalize="none"
              className="flex-1"
            />
          </View>
          <DraftField
            name={`goods.${index}.grossKg`}
            label={t('scan.goods.weight')}
            inputMode="decimal"
          />
        </View>
      ))}
      {lines.length < LIMITS.goodsLines && (
        <Button
          icon="plus"
          label={t('scan.goods.addLine')}
          onPress={() => append(goodsValues({}, language))}
        />
      )}
    </Section>
  );
}
