// A browser needs no root for gestures, which keeps their library out of the first load.
export { View as GestureRoot } from 'react-native'
