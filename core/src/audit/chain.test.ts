import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MORNING } from '@arriero/test/samples/consignments';
import { chainEvent, EMPTY_CHAIN, findChainBreak } from './chain';

const consignmentId = randomUUID();
const link = (head, payload) =>
  chainEvent(head, {
    id: randomUUID(),
    consignmentId,
    userId: null,
    action: 'edited',
    at: MORNING,
    receivedAt: MORNING,
    payload,
  });

const first = link(EMPTY_CHAIN, { packages: 1 });
const second = link(first, { packages: 2 });
const third = link(second, { packages: 3 });

test.each([
  ['whole', [first, second, third], null],
  [
    'with a changed payload',
    [first, { ...second, payload: { packages: 9 } }, third],
    { sequence: 2, fault: 'altered' },
  ],
  [
    'with an event rewritten and hashed again',
    [first, link(first, { packages: 9 }), third],
    { sequence: 2, fault: 'altered' },
  ],
  ['with an event removed', [first, third], { sequence: 2, fault: 'missing' }],
  ['with its tail cut off', [first, second], { sequence: 3, fault: 'missing' }],
])('a chain %s', (_, events, expected) => {
  expect(findChainBreak(events, third)).toEqual(expected);
});
