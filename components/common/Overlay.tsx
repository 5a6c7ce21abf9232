import type { ReactElement, ReactNode } from 'react'
import { Dimensions, KeyboardAvoidingView, Platform, useWindowDimensions } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import Modal from 'react-native-modal'

import { colors } from '@/constants/theme'
import { MODAL_MILLISECONDS, useModalTurn } from '@/hooks/common/useModalTurn'
import { prefersReducedMotion } from '@/lib/device/reducedMotion'

import { ToastHost } from './ToastHost'

interface Props {
  visible: boolean
  onClose: () => void
  label: string
  entrance: 'slide' | 'fade'
  children: ReactNode
}

/** What sheets, dialogs and the photo viewer share. Android's back button and Escape close it. */
export function Overlay({ visible, onClose, label, entrance, children }: Props): ReactElement {
  const slides = entrance === 'slide'
  const moves = slides && !prefersReducedMotion()
  const { isShown, onGone } = useModalTurn(visible)
  return (
    <Modal
      isVisible={isShown}
      // On iOS the animation ends before the native dismissal does, and only iOS reports that.
      {...(Platform.OS === 'ios' ? { onDismiss: onGone } : { onModalHide: onGone })}
      aria-label={label}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      animationIn={moves ? 'slideInUp' : 'fadeIn'}
      animationOut={moves ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={MODAL_MILLISECONDS}
      animationOutTiming={MODAL_MILLISECONDS}
      backdropTransitionInTiming={MODAL_MILLISECONDS}
      backdropTransitionOutTiming={MODAL_MILLISECONDS}
      backdropColor={colors.night}
      backdropOpacity={0.5}
      deviceWidth={useWindowDimensions().width}
      deviceHeight={Dimensions.get('screen').height}
      statusBarTranslucent
      style={{ margin: 0 }}>
      <GestureHandlerRootView pointerEvents="box-none" style={{ flex: 1 }}>
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: slides ? 'flex-end' : 'center' }}>
          {children}
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  )
}
