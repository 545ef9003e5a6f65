import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { renderNative } from './renderNative';

function StrayZeroAfterLoading() {
  const [count, setCount] = useState(null);
  useEffect(() => void Promise.resolve(0).then(setCount), []);
  return <View>{count && <View />}</View>;
}

test('rejects a string outside Text in the first render', async () => {
  await expect(renderNative(<View>stray</View>)).rejects.toThrow('"stray" is in <View>');
});

test('rejects a string outside Text that appears once data has loaded', async () => {
  await expect(renderNative(<StrayZeroAfterLoading />)).rejects.toThrow('"0" is in <View>');
});
