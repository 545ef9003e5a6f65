import { expect, test } from 'vitest';
import { mergeValues } from './mergeValues';

const base = { version: 1, load: { town: 'Alzira', contactName: '' }, goodsLines: ['oranges'] };

test('changes to different fields of one object are both kept', () => {
  const local = { ...base, load: { town: 'Silla', contactName: '' } };
  const remote = { ...base, version: 2, load: { town: 'Alzira', contactName: 'Pau' } };
  expect(mergeValues(base, local, remote)).toEqual({
    merged: { ...base, version: 2, load: { town: 'Silla', contactName: 'Pau' } },
    conflicts: new Map(),
  });
});

test('a conflict keeps the local value and reports the remote one by path', () => {
  const local = { ...base, load: { ...base.load, town: 'Silla' } };
  const remote = { ...base, load: { ...base.load, town: 'Onda' } };
  expect(mergeValues(base, local, remote)).toEqual({
    merged: local,
    conflicts: new Map([['load.town', 'Onda']]),
  });
});

test('the same change on both sides is no conflict', () => {
  const changed = { ...base, goodsLines: ['lemons'] };
  expect(mergeValues(base, changed, structuredClone(changed)).conflicts.size).toBe(0);
});

test('arrays changed on both sides conflict as a whole', () => {
  const local = { ...base, goodsLines: ['lemons'] };
  const remote = { ...base, goodsLines: ['oranges', 'paint'] };
  expect(mergeValues(base, local, remote).conflicts).toEqual(
    new Map([['goodsLines', ['oranges', 'paint']]]),
  );
});
