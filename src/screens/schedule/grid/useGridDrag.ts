import { clamp, isEqual } from 'es-toolkit';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { flashFailure } from '../../../hooks/feedback';
import { GridController, type Point } from './gridController';

const EDGE_ZONE = 32;
const MAX_SCROLL_STEP = 8;
const SCROLL_INTERVAL_MS = 16;
/** Lifting an item that lies near an edge does not scroll until the pointer has moved this far. */
const MIN_SCROLL_TRAVEL = 16;

/** Pointers are in window coordinates. */
export interface DragHandlers<Item> {
  startDrag(item: Item, pointer: Point): void;
  moveDrag(pointer: Point): void;
  endDrag(isDropped: boolean): void;
}

/** In content coordinates, so both include any scrolling during the drag. */
export interface DragPosition {
  pointer: Point;
  displacement: Point;
}

interface GridDragOptions<Item, Target> {
  /** Returns what a drop at `position` would do, or null if it would do nothing. */
  resolveTarget(item: Item, position: DragPosition): Target | null;
  onDrop(item: Item, target: Target): Promise<unknown>;
  scrollsVertically: boolean;
}

interface ActiveDrag<Item> {
  item: Item;
  startPointer: Point;
  startOffset: Point;
  pointer: Point;
}

/** The scroll step on one axis. It grows as `position` nears either end of `length`. */
function getScrollStep(position: number, length: number): number {
  const depth = Math.max(0, position - (length - EDGE_ZONE)) - Math.max(0, EDGE_ZONE - position);
  return Math.round(clamp(depth / EDGE_ZONE, -1, 1) * MAX_SCROLL_STEP);
}

const subtractPoints = (a: Point, b: Point) => ({ x: a.x - b.x, y: a.y - b.y });
const addPoints = (a: Point, b: Point) => ({ x: a.x + b.x, y: a.y + b.y });

/** The pointer relative to the viewport, or null above or below it, where a drop cancels. */
function locatePointer(grid: GridController, pointer: Point): Point | null {
  const { left, top, height } = grid.measureViewport();
  const position = subtractPoints(pointer, { x: left, y: top });
  return position.y >= -EDGE_ZONE && position.y <= height ? position : null;
}

/** Tracks one drag over a `ScrollGrid`, and scrolls the grid while the pointer is near an edge. */
export function useGridDrag<Item, Target>(options: GridDragOptions<Item, Target>) {
  const [grid] = useState(() => new GridController());
  const [viewportPointer] = useState(() => new Animated.ValueXY());
  const [drag, setDrag] = useState<{ item: Item; target: Target | null }>();
  const activeDrag = useRef<ActiveDrag<Item>>(null);
  const latestOptions = useRef(options);
  useLayoutEffect(() => {
    latestOptions.current = options;
  });

  const [handlers] = useState((): DragHandlers<Item> => {
    function resolveTarget({ item, pointer, startPointer, startOffset }: ActiveDrag<Item>) {
      const position = locatePointer(grid, pointer);
      const displacement = addPoints(
        subtractPoints(pointer, startPointer),
        subtractPoints(grid.offset, startOffset),
      );
      return (
        position &&
        latestOptions.current.resolveTarget(item, {
          pointer: addPoints(position, grid.offset),
          displacement,
        })
      );
    }

    function moveDrag(pointer: Point) {
      if (activeDrag.current) {
        activeDrag.current.pointer = pointer;
        const { left, top } = grid.measureViewport();
        viewportPointer.setValue(subtractPoints(pointer, { x: left, y: top }));
        const next = { item: activeDrag.current.item, target: resolveTarget(activeDrag.current) };
        setDrag(previous => (isEqual(previous, next) ? previous : next));
      }
    }

    function startDrag(item: Item, pointer: Point) {
      activeDrag.current = {
        item,
        pointer,
        startPointer: pointer,
        startOffset: { ...grid.offset },
      };
      moveDrag(pointer);
    }

    async function endDrag(isDropped: boolean) {
      const ended = activeDrag.current;
      activeDrag.current = null;
      const target = ended && isDropped ? resolveTarget(ended) : null;
      if (ended && target) {
        await latestOptions.current.onDrop(ended.item, target).catch(flashFailure);
      }
      setDrag(undefined);
    }

    return { startDrag, moveDrag, endDrag };
  });

  const isDragging = !!drag;
  useEffect(() => {
    function scrollAtEdges() {
      if (!activeDrag.current) {
        return;
      }
      const { pointer, startPointer } = activeDrag.current;
      const travel = subtractPoints(pointer, startPointer);
      const position = locatePointer(grid, pointer);
      if (position && Math.hypot(travel.x, travel.y) >= MIN_SCROLL_TRAVEL) {
        const { width, height } = grid.measureViewport();
        const x = getScrollStep(position.x, width);
        const y = latestOptions.current.scrollsVertically ? getScrollStep(position.y, height) : 0;
        if (x !== 0 || y !== 0) {
          grid.scrollBy({ x, y });
          handlers.moveDrag(pointer);
        }
      }
    }
    const timer = isDragging ? setInterval(scrollAtEdges, SCROLL_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [isDragging, grid, handlers]);

  return { grid, drag, handlers, viewportPointer };
}
