import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { adrEntry, type GoodsLine } from '@arriero/core/consignment/goods';
import { RowGroup } from '@/component/common/RowGroup';
import { Section } from '@/component/common/Section';
import { Text } from '@/component/common/Text';
import { dotted } from '@/utils/dotted';
import { useSummary } from './useSummary';

function Line({ line }: { line: GoodsLine }) {
  const { t } = useTranslation();
  const summary = useSummary();
  const load = { goodsLines: [line] };
  const adr = adrEntry(line);
  return (
    <View accessible className="py-2.5">
      <Text weight="bold">{line.description}</Text>
      <Text size="small">
        {dotted(
          summary.describePackages(load),
          summary.weight(load),
          line.marks && t('detail.marks', { marks: line.marks }),
        )}
      </Text>
      {adr ? (
        <Text size="small" weight="bold" color="stop">
          {dotted('ADR', adr)}
        </Text>
      ) : null}
    </View>
  );
}

export function GoodsSection({ lines }: { lines: GoodsLine[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('detail.goods')}>
      <RowGroup>
        {lines.length === 0 && (
          <Text color="soft" className="py-3">
            {t('consignments.noGoods')}
          </Text>
        )}
        {lines.map((line) => (
          <Line key={line.id} line={line} />
        ))}
      </RowGroup>
    </Section>
  );
}
