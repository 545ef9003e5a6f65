import { ATLANTICO, CLIENTS, GOODS } from './directory';
import { foundHaulier, type Order, type Studio } from './haulier';
import { pointAlong } from './roads';

const HAKE: Omit<Order, 'days'> = {
  driver: 'brais@atlantico.example',
  from: CLIENTS.fishery,
  to: CLIENTS.fishmongers,
  goods: GOODS.hake,
  instructions: 'Mantener a -20 °C.',
  priceCents: 42_000,
};

/** A Galician haulier with one truck, which must see nothing of the first company. */
export async function playAtlantico(studio: Studio) {
  const { clock } = studio;
  const { dispatch } = await foundHaulier(studio, ATLANTICO);

  const delivered = await dispatch({ ...HAKE, days: [-2, -2] });
  clock.goTo(-2, '06:10');
  await delivered.load();
  clock.goTo(-2, '09:30');
  await delivered.deliver();

  const underWay = await dispatch({ ...HAKE, days: [0, 0] });
  clock.goToMinutesAgo(110);
  await underWay.load();
  clock.goToMinutesAgo(3);
  await underWay.reportPosition(pointAlong('Vigo → Porto', 70_000));

  await dispatch({ ...HAKE, to: CLIENTS.grocers, days: [1, 2], priceCents: 148_000 });
}
