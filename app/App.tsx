import type { ReactElement } from 'react'
import { Text } from 'react-native'

export const App = (): ReactElement => <Text className="text-ink">Rental Platform</Text>
