import type { Point } from '../../utils/mapCamera';

export const MAX_CAPTION_WIDTH = 132;

const MARKER_WIDTH = 48;
const MARKER_HEIGHT = 54;
const CAPTION_HEIGHT = 24;

interface Box {
  centerX: number;
  bottom: number;
  width: number;
  height: number;
}

const doBoxesOverlap = (first: Box, second: Box) =>
  Math.abs(first.centerX - second.centerX) < (first.width + second.width) / 2 &&
  first.bottom > second.bottom - second.height &&
  second.bottom > first.bottom - first.height;

/** For each marker, whether its caption fits without covering a marker or an earlier caption. */
export function findFittingCaptions(markers: { tip: Point; hasCaption: boolean }[]): boolean[] {
  const occupiedBoxes = markers.map(({ tip }) => ({
    centerX: tip.x,
    bottom: tip.y,
    width: MARKER_WIDTH,
    height: MARKER_HEIGHT,
  }));
  return markers.map(({ tip, hasCaption }) => {
    const captionBox = {
      centerX: tip.x,
      bottom: tip.y - MARKER_HEIGHT,
      width: MAX_CAPTION_WIDTH,
      height: CAPTION_HEIGHT,
    };
    const fits = hasCaption && !occupiedBoxes.some(box => doBoxesOverlap(box, captionBox));
    if (fits) {
      occupiedBoxes.push(captionBox);
    }
    return fits;
  });
}
