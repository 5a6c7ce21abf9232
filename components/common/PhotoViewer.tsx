import clamp from 'lodash/clamp'
import { useState, type ReactElement } from 'react'
import { Animated, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from './IconButton'
import { Overlay } from './Overlay'
import { Photo, type ServerPhoto } from './Photo'
import { Text } from './Text'

const SWIPE = 60
const MAX_ZOOM = 4

interface SlideProps {
  photo: ServerPhoto
  label: string
  onSwipe: (step: number) => void
}

/** Pinch or double tap to zoom, and drag to look around. At its natural size, a drag turns the page. */
function Slide({ photo, label, onSwipe }: SlideProps): ReactElement {
  const [zoom, setZoom] = useState(1)
  const [scale] = useState(() => new Animated.Value(1))
  const [shift] = useState(() => new Animated.ValueXY())

  function settleAt(next: number): void {
    setZoom(next)
    scale.setValue(next)
    if (next > 1) return shift.extractOffset()
    shift.flattenOffset()
    shift.setValue({ x: 0, y: 0 })
  }
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onUpdate((event) => scale.setValue(clamp(zoom * event.scale, 1, MAX_ZOOM)))
    .onEnd((event) => settleAt(clamp(zoom * event.scale, 1, MAX_ZOOM)))
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onUpdate((event) =>
      shift.setValue({ x: event.translationX, y: zoom > 1 ? event.translationY : 0 })
    )
    .onEnd(({ translationX }) => {
      settleAt(zoom)
      if (zoom === 1 && Math.abs(translationX) > SWIPE) onSwipe(-Math.sign(translationX))
    })
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onEnd(() => settleAt(zoom > 1 ? 1 : 2.5))

  return (
    <GestureDetector gesture={Gesture.Race(pinch, drag, doubleTap)}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View
          style={{ flex: 1, transform: [...shift.getTranslateTransform(), { scale }] }}>
          <Photo
            photo={photo}
            size="full"
            fit="contain"
            label={label}
            className="flex-1 bg-transparent"
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

interface Props {
  photos: ServerPhoto[]
  label: string
  /** The photo on show, or null when the viewer is closed. */
  index: number | null
  onChange: (index: number | null) => void
}

export function PhotoViewer({ photos, label, index, onChange }: Props): ReactElement {
  const insets = useSafeAreaInsets()
  const at = index ?? 0
  const photo = index === null ? undefined : photos[at]
  const close = (): void => onChange(null)
  const turn = (step: number): void => onChange(clamp(at + step, 0, photos.length - 1))

  return (
    <Overlay visible={!!photo} onClose={close} label={label} entrance="fade">
      <View
        className="flex-1 bg-night"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <IconButton
          variant="onPhoto"
          icon="close"
          label="Close"
          onPress={close}
          className="m-2 self-end"
        />
        {photo && (
          <Slide
            key={photo.id}
            photo={photo}
            label={`${label}, ${at + 1} of ${photos.length}`}
            onSwipe={turn}
          />
        )}
        <View className="h-20 flex-row items-center justify-center gap-6">
          {photo && photos.length > 1 && (
            <>
              <IconButton
                variant="onPhoto"
                icon="chevron-back"
                label="Previous photo"
                disabled={at === 0}
                onPress={() => turn(-1)}
              />
              <Text variant="label" className="text-white">
                {at + 1} of {photos.length}
              </Text>
              <IconButton
                variant="onPhoto"
                icon="chevron-forward"
                label="Next photo"
                disabled={at === photos.length - 1}
                onPress={() => turn(1)}
              />
            </>
          )}
        </View>
      </View>
    </Overlay>
  )
}
