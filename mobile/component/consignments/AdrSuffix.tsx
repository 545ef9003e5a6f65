import { adrClassesOf, type GoodsLine } from '@arriero/core/consignment/goods';
import { Text } from '@/component/common/Text';

/** Appends the ADR classes of `goodsLines`, if any, to the enclosing `Text`. */
export function AdrSuffix({ goodsLines }: { goodsLines: GoodsLine[] }) {
  const adrClasses = adrClassesOf(goodsLines);
  if (adrClasses.length === 0) return null;
  return <Text weight="bold" color="stop">{` ADR\u00A0${adrClasses.join(', ')}`}</Text>;
}
