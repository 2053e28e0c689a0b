import { useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  /** Called for a horizontal drag while the photo is not zoomed. */
  onSwipe: (direction: 'left' | 'right') => void;
  onError: () => void;
}

function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function ZoomablePhoto({
  uri,
  label,
  onSwipe,
  onError,
}: ZoomablePhotoProps) {
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());
  const viewport = useRef({
    scale: 1,
    x: 0,
    y: 0,
    width: 0,
    height: 0,
  }).current;

  /** Keeps the scaled view over the whole viewport. */
  function transformPhoto(nextScale: number, changeX = 0, changeY = 0) {
    viewport.scale = clampNumber(nextScale, 1, MAX_SCALE);
    const maxX = ((viewport.scale - 1) * viewport.width) / 2;
    const maxY = ((viewport.scale - 1) * viewport.height) / 2;
    viewport.x = clampNumber(viewport.x + changeX, -maxX, maxX);
    viewport.y = clampNumber(viewport.y + changeY, -maxY, maxY);
    scale.setValue(viewport.scale);
    offset.setValue(viewport);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => transformPhoto(viewport.scale * scaleChange),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MIN_SWIPE_DISTANCE,
    onActivate: () => transformPhoto(viewport.scale > 1 ? 1 : DOUBLE_TAP_SCALE),
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate({ changeX, changeY, translationX }) {
      if (viewport.scale > 1) {
        transformPhoto(viewport.scale, changeX, changeY);
      } else {
        offset.x.setValue(translationX);
      }
    },
    onDeactivate({ translationX, canceled }) {
      transformPhoto(viewport.scale);
      if (
        !canceled &&
        viewport.scale === 1 &&
        Math.abs(translationX) >= MIN_SWIPE_DISTANCE
      ) {
        onSwipe(translationX < 0 ? 'left' : 'right');
      }
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) => {
          viewport.width = layout.width;
          viewport.height = layout.height;
        }}
      >
        <Animated.Image
          accessible
          role="img"
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          onError={onError}
          style={[
            StyleSheet.absoluteFill,
            { transform: [...offset.getTranslateTransform(), { scale }] },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
