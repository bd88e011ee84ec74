import { fitSize, type Size } from "@chalkline/common/photos/size";
import type { NotePhoto } from "@chalkline/common/schemas/records/notes";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { usePhotoStyles } from "../../styles/usePhotoStyles";
import { Photo } from "./Photo";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;

interface ZoomablePhotoProps {
  photo: NotePhoto;
  bounds: Size;
  /** While zoomed, a drag moves the photo instead of paging. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Limits an offset so that the scaled photo's edge stays at or beyond the frame's. */
const clampOffset = (
  offset: number,
  scaledLength: number,
  frameLength: number,
): number => {
  "worklet";
  const maxOffset = Math.max(0, (scaledLength - frameLength) / 2);
  return clamp(offset, -maxOffset, maxOffset);
};

/** Returns the offset that keeps the point at `position` in the frame still during a zoom. */
const getZoomedOffset = (
  offset: number,
  position: number,
  frameLength: number,
  scaleRatio: number,
): number => {
  "worklet";
  const distanceFromCenter = position - frameLength / 2;
  return distanceFromCenter - (distanceFromCenter - offset) * scaleRatio;
};

export const ZoomablePhoto = ({
  photo,
  bounds,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactNode => {
  const styles = usePhotoStyles();
  const { width: frameWidth, height: frameHeight } = bounds;
  const { width, height } = fitSize(photo, bounds);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const getZoomedOffsets = (
    newScale: number,
    x: number,
    y: number,
  ): { x: number; y: number } => {
    "worklet";
    const scaleRatio = newScale / scale.get();
    return {
      x: clampOffset(
        getZoomedOffset(offsetX.get(), x, frameWidth, scaleRatio),
        width * newScale,
        frameWidth,
      ),
      y: clampOffset(
        getZoomedOffset(offsetY.get(), y, frameHeight, scaleRatio),
        height * newScale,
        frameHeight,
      ),
    };
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      "worklet";
      const newScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const offsets = getZoomedOffsets(newScale, focalX, focalY);
      offsetX.set(offsets.x);
      offsetY.set(offsets.y);
      scale.set(newScale);
    },
    onDeactivate: () => {
      "worklet";
      scheduleOnRN(onZoomChange, scale.get() > 1);
    },
  });

  const pan = usePanGesture({
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) => {
      "worklet";
      offsetX.set(
        clampOffset(offsetX.get() + changeX, width * scale.get(), frameWidth),
      );
      offsetY.set(
        clampOffset(offsetY.get() + changeY, height * scale.get(), frameHeight),
      );
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      "worklet";
      const newScale = scale.get() === 1 ? DOUBLE_TAP_SCALE : 1;
      const offsets = getZoomedOffsets(newScale, x, y);
      offsetX.set(withTiming(offsets.x));
      offsetY.set(withTiming(offsets.y));
      scale.set(withTiming(newScale));
      scheduleOnRN(onZoomChange, newScale > 1);
    },
  });

  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: clampOffset(offsetX.get(), width * scale.get(), frameWidth),
      },
      {
        translateY: clampOffset(
          offsetY.get(),
          height * scale.get(),
          frameHeight,
        ),
      },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[styles.viewerPage, { width: frameWidth, height: frameHeight }]}
      >
        <Animated.View style={transformStyle}>
          <Photo photo={photo} variant="original" style={{ width, height }} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};
