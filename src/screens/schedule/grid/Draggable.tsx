import { noop } from 'es-toolkit';
import { useEffect, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Tappable } from '../../../components/common';
import type { DragHandlers } from './useGridDrag';

/** A finger that moves before this delay scrolls the enclosing scroll view instead. */
const DRAG_DELAY_MS = 350;

/** A long press suppresses `onPress`. It fires before the drag starts, so a drop is never a tap. */
const LONG_PRESS_DELAY_MS = DRAG_DELAY_MS - 75;

interface DraggableProps<Item> {
  item: Item;
  /** Omit to disable dragging. */
  handlers?: DragHandlers<Item>;
  label: string;
  onPress(): void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button that can also be held and dragged. It reports the pointer in window coordinates. */
export function Draggable<Item>({
  item,
  handlers,
  label,
  onPress,
  style,
  children,
}: DraggableProps<Item>) {
  const viewRef = useRef<View>(null);
  const itemRef = useRef(item);
  const isDragging = useRef(false);
  useLayoutEffect(() => {
    itemRef.current = item;
  });

  const gesture = useMemo(() => {
    // Converts gesture coordinates to layout coordinates, whose origins can differ on Android.
    const correction = { x: 0, y: 0 };
    return Gesture.Pan()
      .enabled(!!handlers)
      .activateAfterLongPress(DRAG_DELAY_MS)
      .maxPointers(1)
      .runOnJS(true)
      .onStart(({ x, y, absoluteX, absoluteY }) => {
        const rect = viewRef.current?.getBoundingClientRect();
        const pointer = { x: (rect?.left ?? 0) + x, y: (rect?.top ?? 0) + y };
        correction.x = pointer.x - absoluteX;
        correction.y = pointer.y - absoluteY;
        isDragging.current = true;
        handlers?.startDrag(itemRef.current, pointer);
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        handlers?.moveDrag({ x: absoluteX + correction.x, y: absoluteY + correction.y });
      })
      .onEnd((_event, isDropped) => {
        isDragging.current = false;
        handlers?.endDrag(isDropped);
      });
  }, [handlers]);

  // A synced change can unmount this view in mid-drag, and `onEnd` then never fires.
  useEffect(
    () => () => {
      if (isDragging.current) {
        handlers?.endDrag(false);
      }
    },
    [handlers],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View ref={viewRef} collapsable={false} style={style}>
        <Tappable
          aria-label={label}
          onPress={onPress}
          onLongPress={handlers && noop}
          delayLongPress={LONG_PRESS_DELAY_MS}
          style={styles.button}
        >
          {children}
        </Tappable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
