import { showMessage } from 'react-native-flash-message';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLocalPushGateway } from '../../dev/localPushGateway';
import { RecordStore } from '../../src/services/recordStore';

const storedItems = vi.hoisted(() => new Map());

vi.mock('react-native-flash-message', () => ({ showMessage: vi.fn() }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async key => storedItems.get(key) ?? null,
    setItem: async (key, value) => storedItems.set(key, value),
  }),
}));

const MINUTE_MS = 60_000;

beforeEach(() => {
  vi.useFakeTimers({ now: new Date('2026-11-02T09:00:00Z') });
  vi.clearAllMocks();
  storedItems.clear();
});

afterEach(() => {
  vi.useRealTimers();
});

/** Starts a gateway for the user "olive", over one lead with `reminder`. Returns its stop function. */
async function startGateway(reminder) {
  const records = new RecordStore();
  records.apply([
    { kind: 'leads', id: 'lead', row: { id: 'lead', title: 'Shed power' } },
    {
      kind: 'reminders',
      id: 'reminder',
      row: { id: 'reminder', leadId: 'lead', userId: 'olive', ...reminder },
    },
  ]);
  const gateway = createLocalPushGateway({ userId: 'olive', records });
  await gateway.register('device-token');
  return gateway.onMessage(vi.fn());
}

test('a reminder is shown once, also across an app restart', async () => {
  const reminder = { at: '2026-11-02T09:01:00Z' };
  const stopGateway = await startGateway(reminder);
  await vi.advanceTimersByTimeAsync(2 * MINUTE_MS);
  stopGateway();
  await startGateway(reminder);
  await vi.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(showMessage).toHaveBeenCalledTimes(1);
});

test.each([
  ['is not due yet', { at: '2026-11-02T09:05:00Z' }],
  ['is over an hour old', { at: '2026-11-02T07:59:00Z' }],
  ['belongs to another user', { at: '2026-11-02T09:01:00Z', userId: 'priya' }],
])('a reminder that %s is not shown', async (_name, reminder) => {
  await startGateway(reminder);
  await vi.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(showMessage).not.toHaveBeenCalled();
});
