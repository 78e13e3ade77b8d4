import { clamp } from 'es-toolkit';
import { createRef } from 'react';
import type { ScrollView, View } from 'react-native';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Size {
  left: number;
  top: number;
}

/** Imperative access to a `ScrollGrid`. It is mutable, so that scrolling causes no render. */
export class GridController {
  readonly viewportRef = createRef<View>();
  readonly horizontalRef = createRef<ScrollView>();
  readonly verticalRef = createRef<ScrollView>();
  readonly offset: Point = { x: 0, y: 0 };
  readonly contentSize: Size = { width: 0, height: 0 };

  /** The visible part of the content, in window coordinates. */
  measureViewport(): Frame {
    const rect = this.viewportRef.current?.getBoundingClientRect();
    return rect ?? { left: 0, top: 0, width: 0, height: 0 };
  }

  scrollBy(distance: Point): void {
    const { width, height } = this.measureViewport();
    if (distance.x !== 0) {
      const maxX = Math.max(0, this.contentSize.width - width);
      this.offset.x = clamp(this.offset.x + distance.x, 0, maxX);
      this.horizontalRef.current?.scrollTo({ x: this.offset.x, animated: false });
    }
    if (distance.y !== 0) {
      const maxY = Math.max(0, this.contentSize.height - height);
      this.offset.y = clamp(this.offset.y + distance.y, 0, maxY);
      this.verticalRef.current?.scrollTo({ y: this.offset.y, animated: false });
    }
  }
}
