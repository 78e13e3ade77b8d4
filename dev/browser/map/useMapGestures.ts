import { clamp } from 'es-toolkit';
import { useRef, type MouseEvent, type PointerEvent, type WheelEvent } from 'react';
import {
  getCoordinatesAt,
  MAX_ZOOM,
  MIN_ZOOM,
  type Camera,
  type Point,
} from '../../../src/utils/mapCamera';

const DRAG_THRESHOLD = 4;
const WHEEL_PIXELS_PER_ZOOM = 240;

const getPointDistance = (from: Point, to: Point) => Math.hypot(to.x - from.x, to.y - from.y);

/** Offset of the pointer from the centre of the map. */
export function getPointerOffset({ currentTarget, clientX, clientY }: MouseEvent): Point {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return { x: clientX - left - width / 2, y: clientY - top - height / 2 };
}

/** Zooms by `delta` levels, keeping the ground under `pivot` in place. */
export function zoomCamera(camera: Camera, delta: number, pivot: Point = { x: 0, y: 0 }): Camera {
  const zoom = clamp(camera.zoom + delta, MIN_ZOOM, MAX_ZOOM);
  const pivotCamera = { center: getCoordinatesAt(camera, pivot), zoom };
  return { center: getCoordinatesAt(pivotCamera, { x: -pivot.x, y: -pivot.y }), zoom };
}

/** Returns DOM event handlers for dragging, pinching and the mouse wheel. */
export function useMapGestures(updateCamera: (update: (camera: Camera) => Camera) => void) {
  const pointers = useRef(new Map<number, Point>()).current;
  const hasDragged = useRef(false);
  const releasePointer = (event: PointerEvent) => pointers.delete(event.pointerId);

  function movePointer(event: PointerEvent) {
    const from = pointers.get(event.pointerId);
    const to = getPointerOffset(event);
    if (!from || (!hasDragged.current && getPointDistance(from, to) < DRAG_THRESHOLD)) {
      return;
    }
    hasDragged.current = true;
    event.currentTarget.setPointerCapture(event.pointerId);
    pointers.set(event.pointerId, to);
    const pivot = [...pointers.values()].find(point => point !== to);
    if (pivot) {
      const delta = Math.log2(getPointDistance(pivot, to) / getPointDistance(pivot, from));
      updateCamera(camera => zoomCamera(camera, delta, pivot));
    } else {
      const offset = { x: from.x - to.x, y: from.y - to.y };
      updateCamera(camera => ({ ...camera, center: getCoordinatesAt(camera, offset) }));
    }
  }

  return {
    onPointerDown(event: PointerEvent) {
      hasDragged.current = false;
      pointers.set(event.pointerId, getPointerOffset(event));
    },
    onPointerMove: movePointer,
    onPointerUp: releasePointer,
    onPointerLeave: releasePointer,
    // The browser fires a click at the end of a drag.
    onClickCapture(event: MouseEvent) {
      if (hasDragged.current) {
        hasDragged.current = false;
        event.stopPropagation();
      }
    },
    onWheel(event: WheelEvent) {
      const pivot = getPointerOffset(event);
      updateCamera(camera => zoomCamera(camera, -event.deltaY / WHEEL_PIXELS_PER_ZOOM, pivot));
    },
  };
}
