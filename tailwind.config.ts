import type { Config } from 'tailwindcss'

import { colors } from './constants/theme'

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // The app is light only; under the default, NativeWind throws when the web build says so.
  darkMode: 'class',
  theme: { colors: { transparent: 'transparent', black: '#000000', ...colors } }
} satisfies Config
