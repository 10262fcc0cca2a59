import {
  WHOLE_FLOOR,
  enlarged,
  fractionAt,
  keepInFrame,
  zoomAbout,
} from '@hereabouts/domain/floorMap';
import { startTransition, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const GLIDE = { duration: 200 };
const TAP_SLACK = 8;

/**
 * Pinch, pan and zoom for an image of size `fitted` in a `frame`. Fingers move it on the UI thread,
 * and React learns the `scale` only when they lift. `onTap(spot, drawn, zoomThere)` gets the place in
 * fractions of the image, the image's size as zoomed, and a function that zooms in on it by a factor.
 */
export function usePanZoom(fitted, frame, onTap) {
  const view = useSharedValue(WHOLE_FLOOR);
  const [scale, setScale] = useState(1);
  const aim = useSharedValue(1);

  // Placing the markers for a new scale must not hold up the glide or the next touch.
  function settleAt(next) {
    aim.set(next);
    startTransition(() => setScale(next));
  }

  const shown = () => {
    'worklet';
    return keepInFrame(view.get(), fitted, frame);
  };

  function zoomBy(factor, focus = { x: frame.width / 2, y: frame.height / 2 }) {
    // Counted from where the last zoom will end, so that quick presses add up.
    const from = shown();
    const next = keepInFrame(
      zoomAbout(from, (aim.get() * factor) / from.scale, focus),
      fitted,
      frame,
    );
    view.set(withTiming(next, GLIDE));
    settleAt(next.scale);
  }

  const pan = Gesture.Pan()
    .minDistance(TAP_SLACK)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const from = shown();
      view.set({ scale: from.scale, x: from.x + changeX, y: from.y + changeY });
    });

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      view.set(zoomAbout(shown(), scaleChange, { x: focalX, y: focalY }));
    })
    .onEnd(() => {
      scheduleOnRN(settleAt, view.get().scale);
    });

  const tap = Gesture.Tap()
    .maxDistance(TAP_SLACK)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const from = shown();
      const drawn = enlarged(fitted, from.scale);
      const spot = fractionAt({ x: x - from.x, y: y - from.y }, drawn);
      onTap(spot, drawn, (factor) => zoomBy(factor, { x, y }));
    });

  const style = useAnimatedStyle(() => {
    const now = keepInFrame(view.get(), fitted, frame);
    return { transform: [{ translateX: now.x }, { translateY: now.y }, { scale: now.scale }] };
  });

  return { gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap), style, scale, zoomBy };
}
