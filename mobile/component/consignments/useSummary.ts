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

  /** For bulk goods, which have no package count, returns only the packaging, or ''. */
  function describePackages({ goodsLines }: Load) {
    const count = goodsTotals(goodsLines).packages;
    const amount = format.number(count);
    const [packaging = '', ...others] = new Set(goodsLines.map((line) => line.packaging));
    const commonPackaging = others.length === 0 ? packaging : '';
    if (count === 0) return commonPackaging;
    return commonPackaging
      ? `${amount} ${commonPackaging}`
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
      ? dotted(describeGoods(load), describePackages(load), weight(load))
      : describeGoods(load);

  return { route, describePackages, weight, describeGoods, describeLoad };
}
