import { renderToStaticMarkup } from 'react-dom/server';
import { afterEach, expect, test, vi } from 'vitest';
import { SITE } from '../support/location';

const CAMERA = { center: SITE, zoom: 14 };
const NATIVE_SITE = { latitude: SITE.lat, longitude: SITE.lng };

/** The props with which each mocked component of react-native-maps was last rendered. */
const nativeProps = {};

const createRecorder = name => props => {
  nativeProps[name] = props;
  return props.children;
};

async function loadMapView(platform, { androidKey = '', iosKey = '' }) {
  vi.resetModules();
  vi.stubEnv('EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY', androidKey);
  vi.stubEnv('EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY', iosKey);
  vi.doMock('react-native', () => ({
    Platform: { OS: platform },
    StyleSheet: {},
    View: ({ children }) => children,
  }));
  vi.doMock('react-native-maps', () => ({
    default: createRecorder('map'),
    Marker: createRecorder('marker'),
    Circle: createRecorder('circle'),
    PROVIDER_GOOGLE: 'google',
  }));
  return (await import('../../src/device/native/GoogleMapView')).MapView;
}

async function renderMap(overrides = {}) {
  const MapView = await loadMapView('ios', { iosKey: 'test-key' });
  const props = {
    targetCamera: CAMERA,
    markers: [],
    interactive: true,
    onCameraChange: vi.fn(),
    onPress: vi.fn(),
    ...overrides,
  };
  renderToStaticMarkup(<MapView {...props} />);
  return props;
}

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['ios', { androidKey: 'test-key' }],
  ['android', { iosKey: 'test-key' }],
])('an %s build without its own key has no map view', async (platform, keys) => {
  expect(await loadMapView(platform, keys)).toBeNull();
});

test('the map opens with the Google provider at the target camera', async () => {
  await renderMap();
  expect(nativeProps.map).toMatchObject({
    provider: 'google',
    initialCamera: { center: NATIVE_SITE, zoom: 14 },
  });
});

test('a marker is anchored at its coordinates and receives its presses', async () => {
  const marker = { key: 'site', ...SITE, anchor: 'bottom', onPress: vi.fn() };
  await renderMap({ markers: [marker] });
  expect(nativeProps.marker).toMatchObject({
    coordinate: NATIVE_SITE,
    anchor: { x: 0.5, y: 1 },
    onPress: marker.onPress,
  });
});

test.each(['onPress', 'onPoiClick'])('%s reports the coordinates of the tap', async eventName => {
  const { onPress } = await renderMap();
  nativeProps.map[eventName]({ nativeEvent: { coordinate: NATIVE_SITE } });
  expect(onPress).toHaveBeenCalledWith(SITE);
});

test('a marker press is not reported as a tap on the map', async () => {
  const { onPress } = await renderMap();
  nativeProps.map.onPress({ nativeEvent: { action: 'marker-press', coordinate: NATIVE_SITE } });
  expect(onPress).not.toHaveBeenCalled();
});

test('the camera is reported after a gesture', async () => {
  const { onCameraChange } = await renderMap();
  nativeProps.map.ref.current = { getCamera: async () => ({ center: NATIVE_SITE, zoom: 14 }) };
  await nativeProps.map.onRegionChangeComplete({}, { isGesture: true });
  expect(onCameraChange).toHaveBeenCalledWith(CAMERA, true);
});

test('a camera that cannot be read is not reported', async () => {
  const { onCameraChange } = await renderMap();
  nativeProps.map.ref.current = { getCamera: () => Promise.reject(new Error('View not found')) };
  await nativeProps.map.onRegionChangeComplete({}, {});
  expect(onCameraChange).not.toHaveBeenCalled();
});
