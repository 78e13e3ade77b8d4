import { clamp, isEqual } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Frame, Point, Size } from './gridController';

const REGION_STEP = 100;

function getRegionOrigin(offset: Point): Point {
  const snapToStep = (value: number) => (Math.round(value / REGION_STEP) - 2) * REGION_STEP;
  return { x: snapToStep(offset.x), y: snapToStep(offset.y) };
}

/**
 * The part of a grid's content that is near the viewport, and so worth drawing. Pass `followScroll`
 * as the grid's `onScroll`. The region changes once per `REGION_STEP` of scrolling.
 */
export function useDrawnRegion(content: Size, initialOffset: Point) {
  const screen = useWindowDimensions();
  const [origin, setOrigin] = useState(getRegionOrigin(initialOffset));
  const region = useMemo((): Frame => {
    const width = Math.min(content.width, screen.width + 4 * REGION_STEP);
    const height = Math.min(content.height, screen.height + 2 * REGION_STEP);
    const left = clamp(origin.x, 0, content.width - width);
    return { left, top: clamp(origin.y, 0, content.height - height), width, height };
  }, [origin, screen, content.width, content.height]);

  function followScroll(offset: Point) {
    const next = getRegionOrigin(offset);
    setOrigin(previous => (isEqual(previous, next) ? previous : next));
  }
  return { region, followScroll };
}

export const areIntersecting = (a: Frame, b: Frame) =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;
