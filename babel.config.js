module.exports = (api) => {
  api.cache(true)
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Jest has no import(), with which the app loads its screens.
    overrides: [
      {
        test: (path) => /[\\/]app[\\/]lazyScreen\.tsx$/.test(path),
        env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } }
      }
    ]
  }
}
