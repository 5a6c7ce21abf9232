import type { Config } from 'tailwindcss'

import { colors } from './constants/theme'

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its types are not a module
  presets: [require('nativewind/preset')],
  // The app is light only; under the default, NativeWind throws when the web build says so.
  darkMode: 'class',
  // These would need Reanimated, which the bundles leave out.
  corePlugins: { animation: false, transitionProperty: false },
  theme: {
    // In a browser, Tailwind paints every placeholder in gray-400.
    colors: { transparent: 'transparent', black: '#000000', gray: { 400: colors.muted }, ...colors }
  }
} satisfies Config
