import { expect, test } from 'vitest';
import { hasRealInk } from './realInk';

const stroke = (...points: number[][]) => points.map(([x, y]) => ({ x, y }));
const tremble = Array.from({ length: 60 }, (_, at) => [100 + (at % 2) * 8, 100 + (at % 3) * 5]);

test.each([
  ['nothing', []],
  ['a dot', [stroke([50, 50])]],
  ['dots far apart', [stroke([20, 20]), stroke([300, 150], [302, 151])]],
  ['a trembling finger', [stroke(...tremble)]],
])('%s is not a signature', (_name, strokes) => {
  expect(hasRealInk(strokes)).toBe(false);
});

test.each([
  ['a cross', [stroke([0, 0], [30, 30]), stroke([30, 0], [0, 30])]],
  ['a loop that ends where it began', [stroke([0, 0], [40, 0], [40, 40], [0, 0])]],
])('%s is a signature', (_name, strokes) => {
  expect(hasRealInk(strokes)).toBe(true);
});
