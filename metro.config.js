const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  configPath: './tailwind.config.ts',
  // NativeWind's default of 14 would draw phones smaller than the browser.
  inlineRem: 16,
  disableTypeScriptGeneration: true
})
