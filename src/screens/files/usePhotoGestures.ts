import { clamp } from 'es-toolkit';
import { useRef, useState } from 'react';
import { Animated, type LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;
const TAP_TOLERANCE = 10;

export interface PhotoGestureHandlers {
  onTap(): void;
  /** `step` is 1 for the next photo and -1 for the previous one. */
  onSwipe(step: 1 | -1): void;
}

/** Pinch and double tap zoom. A drag pans a zoomed photo, and otherwise is a swipe. */
export function usePhotoGestures({ onTap, onSwipe }: PhotoGestureHandlers) {
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());
  const state = useRef({ scale: 1, x: 0, y: 0, width: 0, height: 0 }).current;

  /** Sets the offset, within the overflow of the zoomed photo. */
  function setOffset(x: number, y: number) {
    const maxX = (state.width * (state.scale - 1)) / 2;
    const maxY = (state.height * (state.scale - 1)) / 2;
    state.x = clamp(x, -maxX, maxX);
    state.y = clamp(y, -maxY, maxY);
    offset.setValue({ x: state.x, y: state.y });
  }

  /** Sets the scale, and keeps the point under (`focalX`, `focalY`) in place. */
  function setScale(targetScale: number, focalX: number, focalY: number) {
    const previousScale = state.scale;
    state.scale = clamp(targetScale, 1, MAX_SCALE);
    scale.setValue(state.scale);
    const ratio = state.scale / previousScale;
    const x = focalX - state.width / 2;
    const y = focalY - state.height / 2;
    setOffset(x - (x - state.x) * ratio, y - (y - state.y) * ratio);
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(event => setScale(state.scale * event.scaleChange, event.focalX, event.focalY));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(event => {
      if (state.scale > 1) {
        setOffset(state.x + event.changeX, state.y + event.changeY);
      } else {
        offset.setValue({ x: event.translationX, y: 0 });
      }
    })
    .onEnd((event, isCompleted) => {
      setOffset(state.x, state.y);
      if (isCompleted && state.scale === 1 && Math.abs(event.translationX) > SWIPE_DISTANCE) {
        onSwipe(event.translationX < 0 ? 1 : -1);
      }
    });

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(event => setScale(state.scale > 1 ? 1 : DOUBLE_TAP_SCALE, event.x, event.y));

  const singleTap = Gesture.Tap().runOnJS(true).maxDistance(TAP_TOLERANCE).onStart(onTap);

  return {
    gesture: Gesture.Race(
      Gesture.Simultaneous(pinch, pan),
      Gesture.Exclusive(doubleTap, singleTap),
    ),
    transform: [...offset.getTranslateTransform(), { scale }],
    onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      state.width = layout.width;
      state.height = layout.height;
    },
  };
}
