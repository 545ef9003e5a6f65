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

  function goods(load: Load) {
    const [first, ...others] = new Set(load.goodsLines.map((line) => line.description));
    if (first === undefined) return t('consignments.noGoods');
    const what =
      others.length > 0
        ? t('consignments.moreGoods', { first, more: format.number(others.length) })
        : first;
    return dotted(what, packages(load), weight(load));
  }

  return { route, packages, weight, goods };
}
