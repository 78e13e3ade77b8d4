import { useState, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { colors } from '../../../theme';
import type { GridController, Point, Size } from './gridController';

/** Cells have fixed sizes, so their text follows the system text size only this far. */
export const MAX_GRID_FONT_SCALE = 1.2;

interface ScrollGridProps {
  controller: GridController;
  contentSize: Size;
  initialOffset: Point;
  /** Stays at the top, and scrolls horizontally with the content. */
  header: ReactNode;
  headerHeight: number;
  /** Stays at the left, and scrolls vertically with the content. */
  gutter: ReactNode;
  gutterWidth: number;
  scrollEnabled: boolean;
  onScroll?(offset: Point): void;
  children: ReactNode;
}

/** Content that scrolls on both axes, under a frozen header row and beside a frozen column. */
export function ScrollGrid(props: ScrollGridProps) {
  const { controller, contentSize, initialOffset, headerHeight, gutterWidth } = props;
  const [scrollX] = useState(() => new Animated.Value(0));
  const [headerX] = useState(() => Animated.multiply(scrollX, -1));

  function recordOffset(axis: keyof Point, event: NativeSyntheticEvent<NativeScrollEvent>) {
    controller.offset[axis] = event.nativeEvent.contentOffset[axis];
    props.onScroll?.(controller.offset);
  }

  // A scroll view ignores `scrollTo` until its content has a size. A hidden screen reports size 0.
  function recordContentWidth(width: number) {
    if (controller.contentSize.width === 0) {
      controller.horizontalRef.current?.scrollTo({ x: initialOffset.x, animated: false });
    }
    controller.contentSize.width = width || controller.contentSize.width;
  }

  function recordContentHeight(_width: number, height: number) {
    if (controller.contentSize.height === 0) {
      controller.verticalRef.current?.scrollTo({ y: initialOffset.y, animated: false });
    }
    controller.contentSize.height = height || controller.contentSize.height;
  }

  const scrollProps = {
    scrollEnabled: props.scrollEnabled,
    scrollEventThrottle: 16,
    bounces: false,
  };
  const handleHorizontalScroll = Animated.event<NativeScrollEvent>(
    [{ nativeEvent: { contentOffset: { x: scrollX } } }],
    { useNativeDriver: Platform.OS !== 'web', listener: event => recordOffset('x', event) },
  );

  return (
    <View style={styles.grid}>
      <View style={[styles.header, { height: headerHeight, paddingLeft: gutterWidth }]}>
        <View style={styles.headerClip}>
          <Animated.View
            style={[
              styles.headerRow,
              { width: contentSize.width, transform: [{ translateX: headerX }] },
            ]}
          >
            {props.header}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        {...scrollProps}
        ref={controller.verticalRef}
        onScroll={event => recordOffset('y', event)}
        onContentSizeChange={recordContentHeight}
        contentContainerStyle={styles.body}
      >
        <View style={[styles.gutter, { width: gutterWidth }]}>{props.gutter}</View>
        <Animated.ScrollView
          {...scrollProps}
          horizontal
          ref={controller.horizontalRef}
          onScroll={handleHorizontalScroll}
          onContentSizeChange={recordContentWidth}
        >
          <View style={contentSize}>{props.children}</View>
        </Animated.ScrollView>
      </ScrollView>
      <View
        ref={controller.viewportRef}
        collapsable={false}
        style={[styles.viewport, { top: headerHeight, left: gutterWidth }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, backgroundColor: colors.surface },
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
  headerClip: { flex: 1, overflow: 'hidden' },
  headerRow: { flex: 1, flexDirection: 'row' },
  body: { flexDirection: 'row' },
  gutter: { borderRightWidth: 1, borderRightColor: colors.border },
  viewport: { position: 'absolute', right: 0, bottom: 0, pointerEvents: 'none' },
});
