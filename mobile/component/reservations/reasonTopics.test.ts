import { expect, test } from 'vitest';
import { reservationReasonSchema } from '@arriero/core/consignment/reservation';
import { TOPICS } from './reasonTopics';

test('every reason can be picked at one stop or the other', () => {
  const offered = Object.values(TOPICS).flatMap((topics) =>
    topics.flatMap(({ reasons }) => reasons),
  );
  expect(new Set([...offered, 'other'])).toEqual(new Set(reservationReasonSchema.options));
});
