import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import postcss from 'postcss';
import tailwind from 'tailwindcss';

/** Has NativeWind resolve the app's classes to native styles in each test, as Metro does in a build. */
export function loadNativeStyles() {
  let css: string;

  beforeAll(async () => {
    // NativeWind's Tailwind preset generates CSS for the web unless this names a phone system.
    process.env.NATIVEWIND_OS = Platform.OS;
    const processor = postcss([tailwind(require.resolve('../../mobile/tailwind.config'))]);
    ({ css } = await processor.process('@tailwind base; @tailwind utilities;', {
      from: undefined,
    }));
    setupAllComponents();
  });

  beforeEach(() => registerCSS(css, { inlineRem: 16 }));
}
