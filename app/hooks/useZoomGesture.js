import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 6;

/** Return the offset of the content's center that leaves no gap at an edge of the viewport. */
function clampOffset(offset, contentLength, viewportLength) {
  'worklet';
  const limit = Math.max((contentLength - viewportLength) / 2, 0);
  return clamp(offset, -limit, limit);
}

/**
 * Pinch and pan for content that is centered in a viewport and as wide as it at scale 1.
 * `onTap` receives the point in fractions of the content, and the current scale.
 */
export function useZoomGesture({ width, viewportHeight, contentHeight, onTap }) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const minScale = Math.min(viewportHeight / contentHeight, 1);

  function moveContent(x, y) {
    'worklet';
    offsetX.set(clampOffset(x, width * scale.get(), width));
    offsetY.set(clampOffset(y, contentHeight * scale.get(), viewportHeight));
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      moveContent(offsetX.get() + changeX, offsetY.get() + changeY),
    );

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const ratio = clamp(scale.get() * scaleChange, minScale, MAX_SCALE) / scale.get();
    const originX = focalX - width / 2;
    const originY = focalY - viewportHeight / 2;
    scale.set(scale.get() * ratio);
    moveContent(
      originX + (offsetX.get() - originX) * ratio,
      originY + (offsetY.get() - originY) * ratio,
    );
  });

  const tap = Gesture.Tap()
    .withTestId('photo-tap')
    .runOnJS(true)
    .onEnd(({ x, y }) =>
      onTap(
        {
          x: 0.5 + (x - width / 2 - offsetX.get()) / (width * scale.get()),
          y: 0.5 + (y - viewportHeight / 2 - offsetY.get()) / (contentHeight * scale.get()),
        },
        scale.get(),
      ),
    );

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  /** Center `box`, in fractions of the content, at a scale in the range; a taller box shows its top. */
  function showBox(box, { lowestScale, highestScale }) {
    const fittedScale = Math.min(0.85 / box.w, (0.9 * viewportHeight) / (box.h * contentHeight));
    const nextScale = clamp(fittedScale, Math.max(lowestScale, minScale), highestScale);
    const height = contentHeight * nextScale;
    const centerY = box.y + Math.min(box.h, (0.9 * viewportHeight) / height) / 2;
    const x = (0.5 - box.x - box.w / 2) * width * nextScale;
    scale.set(withTiming(nextScale));
    offsetX.set(withTiming(clampOffset(x, width * nextScale, width)));
    offsetY.set(withTiming(clampOffset((0.5 - centerY) * height, height, viewportHeight)));
  }

  return { gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap), contentStyle, showBox };
}
