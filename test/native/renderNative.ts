import { setImmediate } from 'node:timers/promises';
import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import type { ReactTestRendererJSON } from 'react-test-renderer';

/** Throws for markup that a browser accepts and a phone does not. */
function assertValidOnNative({ type, props, children }: ReactTestRendererJSON) {
  if (props.className) {
    throw new Error(`NativeWind does not apply className "${props.className}" to <${type}>`);
  }
  for (const child of children ?? []) {
    if (typeof child !== 'string') assertValidOnNative(child);
    else if (type !== 'Text') throw new Error(`String "${child}" is in <${type}>, outside <Text>`);
  }
}

function assertValidTree() {
  for (const root of [screen.toJSON() ?? []].flat()) assertValidOnNative(root);
}

/** Checks the tree, lets pending storage reads and requests render, and checks it again. */
export async function flushUpdates() {
  assertValidTree();
  await act(() => setImmediate());
  assertValidTree();
}

export async function renderNative(element: ReactElement) {
  render(element);
  await flushUpdates();
}
