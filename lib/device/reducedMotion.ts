import { AccessibilityInfo } from 'react-native'

let isReduced = false

const note = (value: boolean): void => void (isReduced = value)
void AccessibilityInfo.isReduceMotionEnabled().then(note)
AccessibilityInfo.addEventListener('reduceMotionChanged', note)

/** The person has asked their device for less movement. */
export const prefersReducedMotion = (): boolean => isReduced
