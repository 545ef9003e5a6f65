import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/component/common/Row';
import { Tag } from '@/component/common/Tag';
import { Text } from '@/component/common/Text';

interface Props {
  title: string;
  suggestions: { id: string; title: string; subtitle?: string; onPress: () => void }[];
}

/** Records of the company's directory that resemble the field above. */
export function Suggestions({ title, suggestions }: Props) {
  const { t } = useTranslation();
  if (suggestions.length === 0) return null;

  return (
    <View className="rounded-2xl bg-tile px-4 pt-2">
      <Text size="small" color="soft">
        {title}
      </Text>
      {suggestions.map(({ id, ...suggestion }) => (
        <Row
          key={id}
          right={<Tag icon="arrow-up" tone="plain" label={t('scan.useSuggestion')} />}
          {...suggestion}
        />
      ))}
    </View>
  );
}
