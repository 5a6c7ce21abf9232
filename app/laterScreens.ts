export * from './lazyScreens'
