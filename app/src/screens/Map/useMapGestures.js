import { useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { cameraHolding, placeAt } from '@coffee-guide/domain/shops/mercator';

const TAP_SLOP = 6;
const WHEEL_POINTS_PER_ZOOM = 300;

/** The midpoint of one or two fingers in the window, and how far apart they are. */
function gripOf({ nativeEvent: { touches } }) {
  const [first, second = first] = touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Drag, pinch and wheel for the plain ground: spread `handlers` on its View. */
export function useMapGestures(camera, onCameraChange) {
  const ground = useRef(null);
  const live = useRef({ camera, middle: { x: 0, y: 0 }, grip: null });
  const [dragging, setDragging] = useState(false);
  useLayoutEffect(() => {
    live.current.camera = camera;
  }, [camera]);

  const findMiddle = () =>
    ground.current.measureInWindow((x, y, width, height) => {
      live.current.middle = { x: x + width / 2, y: y + height / 2 };
    });

  function carry(from, to, zoomBy) {
    const { camera: before, middle } = live.current;
    const offset = ({ x, y }) => ({ x: x - middle.x, y: y - middle.y });
    live.current.camera = cameraHolding(
      placeAt(offset(from), before),
      offset(to),
      before.zoom + zoomBy,
    );
    onCameraChange(live.current.camera);
  }

  function regrip(event) {
    live.current.grip = event.nativeEvent.touches.length ? gripOf(event) : null;
  }

  function letGo() {
    live.current.grip = null;
    setDragging(false);
  }

  const hasLeftTap = (from, to) =>
    to.spread > 0 || Math.hypot(to.x - from.x, to.y - from.y) > TAP_SLOP;

  const handlers = {
    ref: ground,
    onStartShouldSetResponderCapture(event) {
      findMiddle();
      regrip(event);
      return false;
    },
    onStartShouldSetResponder: () => true,
    // A drag that began on a pin moves the map too.
    onMoveShouldSetResponderCapture: (event) =>
      Boolean(live.current.grip) && hasLeftTap(live.current.grip, gripOf(event)),
    // On Android, true keeps a ScrollView around the map from taking the drag.
    onResponderGrant: () => true,
    onResponderTerminationRequest: () => false,
    onResponderStart: regrip,
    onResponderEnd: regrip,
    onResponderMove(event) {
      const [from, to] = [live.current.grip, gripOf(event)];
      if (!from || (!dragging && !hasLeftTap(from, to))) return;
      setDragging(true);
      carry(from, to, from.spread && to.spread ? Math.log2(to.spread / from.spread) : 0);
      live.current.grip = to;
    },
    onResponderRelease: letGo,
    onResponderTerminate: letGo,
  };

  const mouse = {
    onMouseEnter: findMiddle,
    onWheel({ clientX: x, clientY: y, deltaY }) {
      carry({ x, y }, { x, y }, -deltaY / WHEEL_POINTS_PER_ZOOM);
    },
  };
  return { dragging, handlers: Platform.OS === 'web' ? { ...handlers, ...mouse } : handlers };
}
