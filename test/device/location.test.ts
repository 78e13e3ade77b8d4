import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { LOCATION_TIMEOUT_MS } from '../../src/device/location';

const FIX = { lat: -33.8972, lng: 151.1794, accuracy: 8 };
let location, geolocation, permissions, service, reactNative, watches, appStateListeners, options;

/** Loads the native module afresh for `platform`, over mocks of its four libraries. */
async function loadLocation(platform) {
  watches = [];
  appStateListeners = new Set();
  geolocation = {
    setRNConfiguration: vi.fn(),
    watchPosition: (onPosition, onError, watchOptions) =>
      watches.push({ onPosition, onError, options: watchOptions }),
    clearWatch: () => watches.pop(),
  };
  permissions = {
    PERMISSIONS: {
      ANDROID: { ACCESS_FINE_LOCATION: 'fine', ACCESS_COARSE_LOCATION: 'coarse' },
      IOS: { LOCATION_WHEN_IN_USE: 'whenInUse' },
    },
    checkMultiple: vi.fn(),
    requestMultiple: vi.fn(),
    requestNotifications: vi.fn(async () => ({ status: 'granted' })),
    openSettings: vi.fn(),
  };
  service = {
    start: vi.fn(async task => {
      task();
    }),
    stop: vi.fn(),
  };
  reactNative = {
    Platform: { OS: platform },
    Linking: { sendIntent: vi.fn() },
    AppState: {
      currentState: 'active',
      addEventListener(_event, listener) {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
      },
    },
  };
  options = {
    notification: { title: 'Title', text: 'Text' },
    onFix: vi.fn(),
    onUnavailable: vi.fn(),
  };
  vi.resetModules();
  vi.doMock('react-native', () => reactNative);
  vi.doMock('react-native-permissions', () => permissions);
  vi.doMock('react-native-background-actions', () => ({ default: service }));
  vi.doMock('@react-native-community/geolocation', () => ({ default: geolocation }));
  ({ location } = await import('../../src/device/native/location'));
  vi.useFakeTimers();
}

afterEach(() => vi.useRealTimers());

function emitPosition(ageMs = 0) {
  const coords = { latitude: FIX.lat, longitude: FIX.lng, accuracy: FIX.accuracy };
  watches[0].onPosition({ coords, timestamp: Date.now() - ageMs });
}

function setAppState(state) {
  reactNative.AppState.currentState = state;
  appStateListeners.forEach(listener => listener(state));
}

describe.each(['android', 'ios'])('on %s', platform => {
  beforeEach(() => loadLocation(platform));

  test.each([
    ['granted', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])('the permission result %s becomes %s', async (status, expected) => {
    permissions.requestMultiple.mockImplementation(async names =>
      Object.fromEntries(names.map(name => [name, status])),
    );
    expect(await location.requestPermission()).toBe(expected);
  });

  test('a single fix resolves and releases the watch', async () => {
    const request = location.getCurrentFix();
    emitPosition();
    expect(await request).toEqual(FIX);
    expect(watches).toEqual([]);
  });

  test('a single fix times out to null and releases the watch', async () => {
    const request = location.getCurrentFix();
    vi.advanceTimersByTime(LOCATION_TIMEOUT_MS);
    expect(await request).toBeNull();
    expect(watches).toEqual([]);
  });

  test('a single fix outlasts a transient error', async () => {
    const request = location.getCurrentFix();
    watches[0].onError({ code: 2 });
    emitPosition();
    expect(await request).toEqual(FIX);
  });

  test('concurrent single fixes share one watch', async () => {
    const requests = [location.getCurrentFix(), location.getCurrentFix()];
    expect(watches).toHaveLength(1);
    emitPosition();
    expect(await Promise.all(requests)).toEqual([FIX, FIX]);
  });

  test('tracking delivers fixes', async () => {
    await location.startTracking(options);
    emitPosition();
    expect(options.onFix).toHaveBeenCalledWith(FIX);
  });

  test('tracking reports an error as unavailable', async () => {
    await location.startTracking(options);
    watches[0].onError({ code: 1 });
    expect(options.onUnavailable).toHaveBeenCalledOnce();
  });

  test('tracking returns to its low-power options after a single fix', async () => {
    await location.startTracking(options);
    const expected = watches[0].options;
    const request = location.getCurrentFix();
    expect(watches[0].options).not.toEqual(expected);
    emitPosition();
    await request;
    expect(watches).toMatchObject([{ options: expected }]);
  });

  test('tracking does not begin until the app is in the foreground', async () => {
    setAppState('background');
    const starting = location.startTracking(options);
    await vi.advanceTimersByTimeAsync(0);
    expect(watches).toEqual([]);
    setAppState('active');
    await starting;
    expect(watches).toHaveLength(1);
  });

  test('returning to the foreground replaces the watch', async () => {
    await location.startTracking(options);
    const [firstWatch] = watches;
    setAppState('active');
    expect(watches).toHaveLength(1);
    expect(watches[0]).not.toBe(firstWatch);
  });

  test('stopping leaves no watch, even after a return to the foreground', async () => {
    await location.startTracking(options);
    await location.stopTracking();
    setAppState('active');
    expect(watches).toEqual([]);
  });

  test('without permission, settings open at the app', async () => {
    permissions.checkMultiple.mockResolvedValue({ fine: 'denied' });
    await location.openSettings();
    expect(permissions.openSettings).toHaveBeenCalledWith('application');
  });
});

describe('only on android', () => {
  beforeEach(() => loadLocation('android'));

  test('approximate location counts as granted', async () => {
    permissions.checkMultiple.mockResolvedValue({ fine: 'denied', coarse: 'granted' });
    expect(await location.checkPermission()).toBe('granted');
  });

  test('with permission, settings open at the location switch', async () => {
    permissions.checkMultiple.mockResolvedValue({ fine: 'granted' });
    await location.openSettings();
    expect(reactNative.Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });

  test('a location foreground service runs, even with notifications refused', async () => {
    permissions.requestNotifications.mockResolvedValue({ status: 'blocked' });
    await location.startTracking(options);
    expect(service.start.mock.calls[0][1]).toMatchObject({
      taskTitle: 'Title',
      foregroundServiceType: ['location'],
    });
  });

  test('stopping ends the service', async () => {
    await location.startTracking(options);
    await location.stopTracking();
    expect(service.stop).toHaveBeenCalledOnce();
  });

  test('a service that the system rejects starts no watch', async () => {
    service.start.mockRejectedValue(new Error('Start not allowed'));
    await expect(location.startTracking(options)).rejects.toThrow('Start not allowed');
    expect(watches).toEqual([]);
  });

  test('a service that never runs times out', async () => {
    service.start.mockResolvedValue(undefined);
    const failure = location.startTracking(options).catch(error => error);
    await vi.runAllTimersAsync();
    expect((await failure).message).toContain('timed out');
  });
});

describe('only on ios', () => {
  beforeEach(() => loadLocation('ios'));

  test('tracking lets the library request "always", which enables background updates', async () => {
    await location.startTracking(options);
    expect(geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
      skipPermissionRequests: false,
      authorizationLevel: 'always',
    });
  });

  test('a single fix never requests "always"', () => {
    location.getCurrentFix();
    expect(geolocation.setRNConfiguration.mock.lastCall[0].skipPermissionRequests).toBe(true);
  });

  test('an old cached fix is ignored', async () => {
    await location.startTracking(options);
    emitPosition(3_600_000);
    expect(options.onFix).not.toHaveBeenCalled();
  });
});
