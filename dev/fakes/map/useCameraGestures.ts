import { useRef, type WheelEvent } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import { panCamera, zoomCamera, type Camera, type Point } from './camera';

const DRAG_THRESHOLD_POINTS = 4;
const WHEEL_DELTA_PER_DOUBLING = 300;

interface Drag {
  start: Point;
  camera: Camera;
}

function getPagePoint({ nativeEvent }: GestureResponderEvent): Point {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY };
}

/** Returns the props of a view that pans on a drag and zooms on a mouse wheel or trackpad. */
export function useCameraGestures(
  camera: Camera,
  onChange: (camera: Camera) => void,
): ViewProps & { onWheel: (event: WheelEvent) => void } {
  const dragRef = useRef<Drag | null>(null);

  function getDragOffset(event: GestureResponderEvent, { start }: Drag): Point {
    const { x, y } = getPagePoint(event);
    return { x: x - start.x, y: y - start.y };
  }

  return {
    onStartShouldSetResponderCapture(event) {
      dragRef.current = { start: getPagePoint(event), camera };
      return false;
    },
    onMoveShouldSetResponderCapture(event) {
      if (!dragRef.current) return false;
      const { x, y } = getDragOffset(event, dragRef.current);
      return Math.hypot(x, y) > DRAG_THRESHOLD_POINTS;
    },
    onResponderMove(event) {
      const drag = dragRef.current;
      if (drag) onChange(panCamera(drag.camera, getDragOffset(event, drag)));
    },
    onWheel({ currentTarget, clientX, clientY, deltaY }) {
      const { left, top } = currentTarget.getBoundingClientRect();
      const factor = 2 ** (-deltaY / WHEEL_DELTA_PER_DOUBLING);
      onChange(zoomCamera(camera, factor, { x: clientX - left, y: clientY - top }));
    },
  };
}
