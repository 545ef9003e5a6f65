import { CLIENTS, GOODS, RIBERA } from './directory';
import { foundHaulier, type Studio } from './haulier';
import { saveSignature, spend, writeNote } from './paperwork';
import { lengthOf, pointAlong } from './roads';

const ANA = 'ana@ribera.example';
const IONUT = 'ionut@ribera.example';
const PACO = 'paco@ribera.example';

const ORANGES = {
  from: CLIENTS.citrus,
  to: CLIENTS.market,
  goods: GOODS.oranges,
  instructions: 'Mantener entre 4 y 6 °C.',
  contractReference: 'Contrato de campaña CJ-14',
};
const TILES = { from: CLIENTS.tiles, to: CLIENTS.builders, goods: GOODS.tiles, priceCents: 61_000 };
const BOXES = {
  from: CLIENTS.cardboard,
  to: CLIENTS.citrus,
  goods: GOODS.boxes,
  priceCents: 48_000,
};
const VEGETABLES = {
  from: CLIENTS.growers,
  to: CLIENTS.grocers,
  goods: GOODS.vegetables,
  instructions: 'Mantener entre 2 y 4 °C.',
  priceCents: 94_000,
};
const PAINT = {
  from: CLIENTS.paints,
  to: CLIENTS.coatings,
  goods: GOODS.paint,
  priceCents: 132_000,
};
const SEALANT = {
  from: CLIENTS.coatings,
  to: CLIENTS.riceMill,
  goods: GOODS.sealant,
  priceCents: 39_500,
};

type Haulier = Awaited<ReturnType<typeof foundHaulier>>;

async function lastFortnight(studio: Studio, { dispatch, actor }: Haulier) {
  const { clock } = studio;
  const ana = actor(ANA);

  const oranges = await dispatch({
    ...ORANGES,
    driver: ANA,
    days: [-10, -9],
    reference: 'PED-40871',
  });
  clock.goTo(-10, '07:35');
  await oranges.load();
  clock.goTo(-9, '09:10');
  await oranges.deliver({
    raisedBy: 'consignee',
    reason: 'goods_wet',
    text: '2 palés mojados junto a la puerta.',
  });

  const paint = await dispatch({ ...PAINT, driver: ANA, days: [-9, -8], reference: 'BL 22-5190' });
  clock.goTo(-9, '14:05');
  await paint.load();
  clock.goTo(-8, '16:40');
  await paint.deliver();

  const cancelled = await dispatch({ ...VEGETABLES, driver: ANA, days: [-4, -3] });
  clock.goTo(-4, '06:50');
  await cancelled.decide('cancel', { reason: 'El cliente anula el pedido por la helada.' });

  const vegetables = await dispatch({ ...VEGETABLES, driver: IONUT, days: [-3, -2] });
  clock.goTo(-3, '15:15');
  await vegetables.load();
  clock.goTo(-2, '06:25');
  await vegetables.deliver();

  const tiles = await dispatch({ ...TILES, driver: ANA, days: [-2, -2], reference: 'ALB-7731' });
  clock.goTo(-2, '08:00');
  await tiles.load({ raisedBy: 'driver', reason: 'unchecked_loaded_by_sender' });
  clock.goTo(-2, '15:45');
  await tiles.deliver();

  clock.goToMinutesAgo(0);
  const toLyon = { consignmentId: oranges.id };
  await spend(studio, ana, {
    ...toLyon,
    day: -10,
    type: 'fuel',
    seller: 'E.S. La Jonquera',
    amountCents: 61_152,
    litres: 420,
  });
  await spend(studio, ana, {
    ...toLyon,
    day: -9,
    type: 'toll',
    seller: 'Péage de Vienne',
    amountCents: 13_870,
  });
  await spend(studio, ana, {
    day: -2,
    type: 'meal',
    seller: 'Venta del Puerto',
    amountCents: 1_450,
  });
  await spend(studio, ana, {
    day: -1,
    type: 'fuel',
    seller: 'E.S. Tarancón',
    amountCents: 44_950,
    litres: 310,
  });
  await spend(studio, actor(IONUT), {
    day: -2,
    type: 'meal',
    seller: 'Hostal del Camí',
    amountCents: 1_620,
  });
}

async function underWay({ clock }: Studio, { dispatch, actor }: Haulier) {
  const supervisor = actor('supervision@ribera.example');

  const late = await dispatch({ ...BOXES, driver: ANA, days: [-1, -1], reference: 'OC-11902' });
  clock.goTo(-1, '11:20');
  await late.load({
    raisedBy: 'driver',
    reason: 'packaging_damaged',
    text: 'Un palé con el film roto.',
  });
  clock.goToMinutesAgo(95);
  await writeNote(
    supervisor,
    late,
    'El almacén ya había cerrado ayer. Descargan hoy por el muelle 2.',
  );
  clock.goToMinutesAgo(6);
  await late.reportPosition(pointAlong('Getafe → Alzira', lengthOf('Getafe → Alzira') - 7_000));

  const vegetables = await dispatch({
    ...VEGETABLES,
    driver: PACO,
    days: [0, 1],
    reference: 'HG-3318',
  });
  clock.goToMinutesAgo(390);
  await vegetables.load();
  clock.goToMinutesAgo(170);
  await vegetables.decide('amend', {
    trailer: { trailerPlate: 'R 7716 BDH' },
    reason: 'Avería del equipo de frío: transbordo en la base.',
  });
  await vegetables.waitForDeca(2);
  await writeNote(
    supervisor,
    vegetables,
    'Transbordo hecho en Algemesí. La carga no pasó de 4 °C.',
  );
  clock.goToMinutesAgo(2);
  await vegetables.reportPosition(pointAlong('Lorca → Girona', 440_000));

  const tiles = await dispatch({ ...TILES, driver: IONUT, days: [0, 0], reference: 'ALB-7802' });
  clock.goToMinutesAgo(40);
  await tiles.startLoading();
  await tiles.addReservation({
    raisedBy: 'driver',
    reason: 'trailer_differs',
    foundValue: 'R 2290 BCX',
  });
  clock.goToMinutesAgo(15);
  await tiles.reportPosition(pointAlong('Onda → Getafe', 0));
}

/** A Valencian haulier with three trucks at work, and a fourth driver who has none yet. */
export async function playRibera(studio: Studio) {
  const haulier = await foundHaulier(studio, RIBERA);
  await saveSignature(studio, haulier.actor(ANA));
  await lastFortnight(studio, haulier);
  await underWay(studio, haulier);

  await haulier.dispatch({ ...ORANGES, driver: ANA, days: [0, 1], reference: 'PED-41006' });
  await haulier.dispatch({ ...PAINT, driver: ANA, days: [2, 3], reference: 'BL 22-5264' });
  await haulier.dispatch({ ...SEALANT, driver: ANA, days: [4, 4] });
  await haulier.draft({ ...TILES, days: [3, 3], reference: 'ALB-7840' });
}
