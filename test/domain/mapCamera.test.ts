import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findFittingCaptions } from '../../src/components/map/captions';
import { indexPins } from '../../src/components/map/clusters';
import {
  fitCamera,
  getCoordinatesAt,
  getScreenOffset,
  STREET_ZOOM,
} from '../../src/utils/mapCamera';
import { getPointNorthOfSite, SITE } from '../support/location';

const SIZE = { width: 390, height: 600 };
const arbitraryBetween = (min, max) => fc.double({ min, max, noNaN: true });
const arbitraryPoint = fc.record({
  lat: arbitraryBetween(-55, 55),
  lng: arbitraryBetween(60, 179),
});
const arbitraryPoints = fc.array(arbitraryPoint, { minLength: 1, maxLength: 40 });

test('a screen offset converts back to its coordinates', () => {
  fc.assert(
    fc.property(arbitraryPoint, arbitraryPoint, arbitraryBetween(1, 20), (center, point, zoom) => {
      const camera = { center, zoom };
      const actual = getCoordinatesAt(camera, getScreenOffset(camera, point));
      expect(actual.lat).toBeCloseTo(point.lat, 8);
      expect(actual.lng).toBeCloseTo(point.lng, 8);
    }),
  );
});

test('a fitted camera shows every point', () => {
  fc.assert(
    fc.property(arbitraryPoints, points => {
      const camera = fitCamera(points, SIZE);
      for (const { x, y } of points.map(point => getScreenOffset(camera, point))) {
        expect(Math.abs(x)).toBeLessThan(SIZE.width / 2);
        expect(Math.abs(y)).toBeLessThan(SIZE.height / 2);
      }
    }),
  );
});

test('a single point is fitted at street level', () => {
  expect(fitCamera([SITE], SIZE).zoom).toBe(STREET_ZOOM);
});

test('points either side of the antimeridian are fitted across it', () => {
  const camera = fitCamera(
    [
      { lat: -16.8, lng: 179.9 },
      { lat: -16.8, lng: -179.7 },
    ],
    SIZE,
  );
  expect(camera.center.lng).toBeCloseTo(-179.9);
});

test('the clusters of a fitted view hold every pin exactly once', () => {
  fc.assert(
    fc.property(arbitraryPoints, pins => {
      const clustered = indexPins(pins)(fitCamera(pins, SIZE), SIZE).flatMap(
        cluster => cluster.pins,
      );
      expect(clustered).toHaveLength(pins.length);
      expect(new Set(clustered).size).toBe(pins.length);
    }),
  );
});

test('a cluster separates at its expansion zoom', () => {
  const getClusters = indexPins([SITE, getPointNorthOfSite(200)]);
  const [cluster] = getClusters({ center: SITE, zoom: 10 }, SIZE);
  expect(cluster.pins).toHaveLength(2);
  expect(getClusters({ center: SITE, zoom: cluster.expansionZoom }, SIZE)).toHaveLength(2);
});

test('pins at the same spot have no expansion zoom', () => {
  const getClusters = indexPins([SITE, getPointNorthOfSite(5)]);
  expect(getClusters({ center: SITE, zoom: 16 }, SIZE)).toMatchObject([{ expansionZoom: null }]);
});

test.each([
  ['both fit when far apart', { x: 200, y: 0 }, [true, true]],
  ['the first wins when side by side', { x: 60, y: 0 }, [true, false]],
  ['none covers the marker above it', { x: 0, y: -60 }, [false, true]],
])('of two captions, %s', (_name, secondTip, expected) => {
  const markers = [{ x: 0, y: 0 }, secondTip].map(tip => ({ tip, hasCaption: true }));
  expect(findFittingCaptions(markers)).toEqual(expected);
});
