import { LOAD, perform, UNLOAD } from './driving';
import { driverWithJob } from './haulier';

/** A phone without coverage, with a whole trip in its outbox. */
export async function createOfflineDelivery() {
  const scenario = await driverWithJob();
  scenario.phone.hasCoverage = false;
  const steps = await perform(scenario.phone, scenario.id, [...LOAD, ...UNLOAD]);
  return { ...scenario, steps };
}
