import { assignedConsignment } from '@arriero/test/samples/consignments';
import { expect, test } from 'vitest';
import { agendaOf, dueDate } from './agenda';

const job = (number, plannedDate, status = 'assigned') => ({
  ...assignedConsignment({ plannedDate }),
  number,
  status,
});
const numbers = (jobs) => jobs.map(({ number }) => number);

test('active work comes first, then late work, then today; later days are upcoming', () => {
  const { due, upcoming } = agendaOf(
    [
      job('next week', '2027-01-14'),
      job('today', '2027-01-07'),
      job('tomorrow', '2027-01-08'),
      job('late', '2027-01-05'),
      job('loading a day early', '2027-01-08', 'loading'),
    ],
    '2027-01-07',
  );
  expect(numbers(due)).toEqual(['loading a day early', 'late', 'today']);
  expect(numbers(upcoming)).toEqual(['tomorrow', 'next week']);
});

test('a trip under way is due on its delivery date, and one not loaded on its loading date', () => {
  const haul = { ...job('1', '2027-01-06'), plannedDeliveryDate: '2027-01-08' };
  expect(dueDate(haul)).toBe('2027-01-06');
  expect(dueDate({ ...haul, status: 'in_transit' })).toBe('2027-01-08');
  expect(dueDate(job('2', '2027-01-06', 'in_transit'))).toBe('2027-01-06');
});
