import { subDays } from 'date-fns/subDays';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '@arriero/core/limits';
import { toCalendarDate } from '@arriero/core/time';
import { loadMoreHistory, searchHistory, selectHistory } from '@/store/historySlice';
import { LOAD, perform, UNLOAD } from './driving';
import { haulierOnFake } from './haulier';
import type { TestPhone } from './phone';

const HOUR_MS = 3_600_000;

const listHistoryIds = (phone: TestPhone) => phone.select(selectHistory).map(({ id }) => id);

test("the phone's own history is paged with no coverage", async () => {
  const { panel, newJob, phoneOf } = await haulierOnFake();
  for (let index = 0; index < 35; index++) await panel.cancel(await newJob());
  const phone = await phoneOf('driver');
  phone.hasCoverage = false;

  await phone.run(searchHistory(''));
  expect(listHistoryIds(phone)).toHaveLength(30);
  await phone.run(loadMoreHistory());
  expect(listHistoryIds(phone)).toHaveLength(35);
});

describe(`a delivery older than ${LIMITS.phoneHistoryDays} days`, () => {
  /** Returns after the phone has pruned its database and read its history. */
  async function createOldDelivery({ isSent }: { isSent: boolean }) {
    const { api, newJob, phoneOf } = await haulierOnFake();
    const oldDate = subDays(new Date(), LIMITS.phoneHistoryDays + 5);
    const id = await newJob({ plannedDate: toCalendarDate(oldDate) });
    const backdate = () => {
      api.company.consignments.get(id)!.updatedAt = oldDate.toISOString();
    };
    // Age is measured from the newest consignment.
    await newJob();
    backdate();
    const phone = await phoneOf('driver');
    phone.hasCoverage = isSent;
    await perform(phone, id, [...LOAD, ...UNLOAD]);
    backdate();
    await phone.sync();

    await phone.wait(HOUR_MS);
    await phone.run(searchHistory(''));
    return { phone, id };
  }

  test('is pruned from the phone', async () => {
    const { phone } = await createOldDelivery({ isSent: true });
    expect(listHistoryIds(phone)).toEqual([]);
  });

  test('is paged from the server', async () => {
    const { phone, id } = await createOldDelivery({ isSent: true });
    await phone.run(loadMoreHistory());
    expect(listHistoryIds(phone)).toEqual([id]);
  });

  test('stays on the phone while it is unsent', async () => {
    const { phone, id } = await createOldDelivery({ isSent: false });
    expect(listHistoryIds(phone)).toEqual([id]);
  });
});
