import { useTranslation } from 'react-i18next';
import { goodsTotals } from '@arriero/core/consignment/goods';
import type { Terms } from '@arriero/core/consignment/terms';
import { useFormat } from '@/i18n/useFormat';
import { dotted } from '@/utils/dotted';

type Load = Pick<Terms, 'goodsLines'>;
type Trip = Pick<Terms, 'loadTown' | 'loadAddress' | 'unloadTown' | 'unloadAddress'>;

const route = (trip: Trip) =>
  `${trip.loadTown || trip.loadAddress || '…'} → ${trip.unloadTown || trip.unloadAddress || '…'}`;

/** A consignment in the few words that a driver would use for it. */
export function useSummary() {
  const { t } = useTranslation();
  const format = useFormat();

  function packages({ goodsLines }: Load) {
    const count = goodsTotals(goodsLines).packages;
    const amount = format.number(count);
    const [packaging, ...others] = new Set(goodsLines.map((line) => line.packaging));
    return packaging && others.length === 0
      ? `${amount} ${packaging}`
      : t('consignments.packages', { count, amount });
  }

  const weight = ({ goodsLines }: Load) => format.kg(goodsTotals(goodsLines).grossKg);

  function describeGoods({ goodsLines }: Load) {
    const [first, ...others] = new Set(goodsLines.map((line) => line.description));
    if (first === undefined) return t('consignments.noGoods');
    return others.length > 0
      ? t('consignments.moreGoods', { first, more: format.number(others.length) })
      : first;
  }

  const describeLoad = (load: Load) =>
    load.goodsLines.length > 0
      ? dotted(describeGoods(load), packages(load), weight(load))
      : describeGoods(load);

  return { route, packages, weight, describeGoods, describeLoad };
}
