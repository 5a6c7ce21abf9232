import { NavigationContext } from '@react-navigation/native'

const navigation = { isFocused: () => true, addListener: () => () => {} }

/** For a screen that asks whether it has the focus. */
export const InFront = ({ children }) => (
  <NavigationContext value={navigation}>{children}</NavigationContext>
)
