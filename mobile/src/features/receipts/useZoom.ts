import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const STEP = 2.5;
const MOST = 8;
const WHOLE = { scale: 1, x: 0, y: 0 };

/** Pinch, drag and double tap. Dragging waits until it is zoomed in, so that a form scrolls past it. */
export function useZoom() {
  const [zoomed, setZoomed] = useState(false);
  const half = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue(WHOLE);

  /** No edge of the picture leaves the frame's. */
  function bounded(scale: number, x: number, y: number) {
    'worklet';
    const [slackX, slackY] = [half.get().width * (scale - 1), half.get().height * (scale - 1)];
    return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
  }

  /** What lies under the fingers stays there. */
  function scaledAround(wanted: number, focusX: number, focusY: number) {
    'worklet';
    const { scale, x, y } = view.get();
    const change = clamp(wanted, 1, MOST) / scale;
    const [fromCentreX, fromCentreY] = [focusX - half.get().width, focusY - half.get().height];
    return bounded(
      scale * change,
      fromCentreX + (x - fromCentreX) * change,
      fromCentreY + (y - fromCentreY) * change,
    );
  }

  function toggle(x = half.get().width, y = half.get().height) {
    view.set(withTiming(zoomed ? WHOLE : scaledAround(STEP, x, y)));
    setZoomed(!zoomed);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      view.set(scaledAround(view.get().scale * scaleChange, focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(setZoomed, view.get().scale > 1.01));
  const drag = Gesture.Pan()
    .enabled(zoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = view.get();
      view.set(bounded(scale, x + changeX, y + changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onEnd(({ x, y }) => toggle(x, y));

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    half.set({ width: layout.width / 2, height: layout.height / 2 });

  return { gesture: Gesture.Simultaneous(pinch, drag, doubleTap), style, onLayout, zoomed, toggle };
}
