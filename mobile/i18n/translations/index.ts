import type { Language } from '@arriero/core/language';
import { account } from './account';
import { auth } from './auth';
import { common } from './common';
import { consignments } from './consignments';
import { delivery } from './delivery';
import { detail } from './detail';
import { documents } from './documents';
import { expenses } from './expenses';
import { inspection } from './inspection';
import { location } from './location';
import { navigation } from './navigation';
import { office } from './office';
import { outbox } from './outbox';
import { problems } from './problems';
import { reservations } from './reservations';
import { scan } from './scan';
import { signature } from './signature';

export const textsIn = <In extends Language>(language: In) => ({
  account: account[language],
  auth: auth[language],
  common: common[language],
  consignments: consignments[language],
  delivery: delivery[language],
  detail: detail[language],
  documents: documents[language],
  expenses: expenses[language],
  inspection: inspection[language],
  location: location[language],
  navigation: navigation[language],
  office: office[language],
  outbox: outbox[language],
  problems: problems[language],
  reservations: reservations[language],
  scan: scan[language],
  signature: signature[language],
});
