import type { DraftPhoto } from "@chalkline/common/drafts/draft";
import { fitSize, type Size } from "@chalkline/common/photos/size";
import type { Annotation } from "@chalkline/common/schemas/annotations";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from "react-native";
import { usePhotoStyles } from "../../styles/usePhotoStyles";
import { Photo } from "./Photo";

type Point = Annotation["points"][number];

// As a fraction of the photo's size. Closer points add data but no detail.
const MIN_POINT_DISTANCE = 0.008;

interface MarkupCanvasProps {
  photo: DraftPhoto;
  tool: Annotation["type"];
  onDraw: (annotation: Annotation) => void;
}

const toFraction = (offset: number, length: number): number =>
  Number(Math.min(1, Math.max(0, offset / length)).toFixed(4));

const extendPoints = (
  points: Point[],
  point: Point,
  tool: Annotation["type"],
): Point[] => {
  const keptPoints = tool === "freehand" ? points : points.slice(0, 1);
  const lastPoint = keptPoints.at(-1);
  const isTooClose =
    lastPoint &&
    Math.hypot(point[0] - lastPoint[0], point[1] - lastPoint[1]) <
      MIN_POINT_DISTANCE;
  return isTooClose ? keptPoints : [...keptPoints, point];
};

export const MarkupCanvas = ({
  photo,
  tool,
  onDraw,
}: MarkupCanvasProps): ReactNode => {
  const { t } = useTranslation();
  const styles = usePhotoStyles();
  const windowSize = useWindowDimensions();
  const [bounds, setBounds] = useState<Size>(windowSize);
  const [points, setPoints] = useState<Point[]>([]);
  const originRef = useRef({ x: 0, y: 0 });
  const size = fitSize(photo, bounds);
  const shapeInProgress = points.length > 1 ? [{ type: tool, points }] : [];

  // `locationX` changes its reference view once the finger leaves the canvas; `pageX` does not.
  const addPoint = ({
    nativeEvent: { pageX, pageY },
  }: GestureResponderEvent): void => {
    const point: Point = [
      toFraction(pageX - originRef.current.x, size.width),
      toFraction(pageY - originRef.current.y, size.height),
    ];
    setPoints((current) => extendPoints(current, point, tool));
  };

  const startShape = (event: GestureResponderEvent): void => {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    originRef.current = { x: pageX - locationX, y: pageY - locationY };
    addPoint(event);
  };

  const finishShape = (): void => {
    shapeInProgress.forEach(onDraw);
    setPoints([]);
  };

  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent }) => {
        setBounds(nativeEvent.layout);
      }}
    >
      <View
        accessible
        aria-label={t("notes.markup.canvas")}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startShape}
        onResponderMove={addPoint}
        onResponderRelease={finishShape}
        onResponderTerminate={finishShape}
      >
        <Photo
          photo={{
            ...photo,
            annotations: [...photo.annotations, ...shapeInProgress],
          }}
          variant="original"
          style={size}
        />
      </View>
    </View>
  );
};
