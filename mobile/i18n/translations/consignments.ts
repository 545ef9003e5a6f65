import { defineTexts } from '@/i18n/defineTexts';

export const consignments = defineTexts({
  en: {
    inProgress: 'In progress',
    history: 'History',
    upcoming: 'Upcoming',
    late: 'Late',
    refresh: 'Check for new work',
    packages_one: '{{amount}} package',
    packages_other: '{{amount}} packages',
    moreGoods: '{{first}} and {{more}} more',
    noGoods: 'No goods listed',
    empty: {
      title: 'No consignments assigned today.',
      message: 'New work shows up here as soon as the office assigns it.',
    },
    notFetched: {
      title: 'Your consignments have not arrived yet.',
      message: 'They will download as soon as there is coverage.',
    },
    past: {
      search: 'Search',
      searchHint: 'Number, client, town',
      older: 'Look for older ones',
      olderOffline: 'Anything older than {{days}} days needs coverage.',
      empty: 'Nothing delivered yet.',
      emptyHint: 'Delivered and cancelled consignments are kept here.',
      noMatch: 'Nothing matches.',
      noMatchHint: 'Try the first letters of a number, client, town or plate.',
    },
    news: {
      new: 'New',
      changed: 'Changed by office',
      cancelled: 'Cancelled by office',
      withdrawn: 'Given to another driver',
      deliveredElsewhere: 'Delivered on another phone',
    },
    newsMeaning: {
      changed: 'Check the places, the goods and the vehicle before you go on.',
      cancelled: 'Do not go on with it. Anything you had signed is kept on record.',
      withdrawn: 'It is no longer yours. Anything you had signed still goes to the office.',
      deliveredElsewhere:
        'The e-CMR from that phone is the one that counts. Anything signed on this one is kept on record.',
    },
  },
  es: {
    inProgress: 'En curso',
    history: 'Historial',
    upcoming: 'Próximos',
    late: 'Con retraso',
    refresh: 'Buscar portes nuevos',
    packages_one: '{{amount}} bulto',
    packages_other: '{{amount}} bultos',
    moreGoods: '{{first}} y {{more}} más',
    noGoods: 'Sin mercancía indicada',
    empty: {
      title: 'No tienes portes asignados hoy.',
      message: 'Los portes aparecen aquí en cuanto la oficina los asigna.',
    },
    notFetched: {
      title: 'Tus portes aún no han llegado.',
      message: 'Se descargarán en cuanto haya cobertura.',
    },
    past: {
      search: 'Buscar',
      searchHint: 'Número, cliente, lugar',
      older: 'Buscar más antiguos',
      olderOffline: 'Lo de hace más de {{days}} días necesita cobertura.',
      empty: 'Aún no hay entregas.',
      emptyHint: 'Aquí se guardan los portes entregados y cancelados.',
      noMatch: 'No hay resultados.',
      noMatchHint: 'Prueba con el principio de un número, cliente, población o matrícula.',
    },
    news: {
      new: 'Nuevo',
      changed: 'Modificado por la oficina',
      cancelled: 'Cancelado por la oficina',
      withdrawn: 'Asignado a otro conductor',
      deliveredElsewhere: 'Entregado desde otro teléfono',
    },
    newsMeaning: {
      changed: 'Revisa los lugares, la mercancía y el vehículo antes de seguir.',
      cancelled: 'No sigas con este porte. Lo que ya estuviera firmado queda registrado.',
      withdrawn: 'Ya no es tuyo. Lo que ya estuviera firmado llega igualmente a la oficina.',
      deliveredElsewhere:
        'Vale el e-CMR de ese teléfono. Lo que se haya firmado en este queda registrado.',
    },
  },
});
