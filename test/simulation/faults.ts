import { range } from 'es-toolkit';

const MAX_WRITES_BEFORE_FAILURE = 12;
const MAX_PACKETS_BEFORE_FAILURE = 30;

/** Returns a function that is true on its first `callCount` calls, and false from then on. */
function createCountdown(callCount) {
  let remaining = callCount;
  return () => remaining-- > 0;
}

/** Builds a fault that hands one of the action's first requests to `interceptor`. */
const createNetworkFault = interceptor => async (step, runAction) => {
  const { gateway } = step.phone;
  const skippedCount = step.random.pickOne([0, 0, 0, 1, 2]);
  gateway.interceptors = [
    ...range(skippedCount).map(() => gateway.forward),
    request => {
      step.recordFault();
      return interceptor(request, gateway, step);
    },
  ];
  await runAction();
  gateway.interceptors = [];
};

/** Builds a fault in which the phone's `hookName` starts to fail after some storage writes. */
const createStorageFault = hookName => async (step, runAction) => {
  const { phone, random } = step;
  const maxWriteCount = random.pickOne([
    2,
    MAX_WRITES_BEFORE_FAILURE,
    10 * MAX_WRITES_BEFORE_FAILURE,
  ]);
  const isWriteAllowed = createCountdown(random.nextInteger(0, maxWriteCount));
  phone[hookName] = () => {
    const isAllowed = isWriteAllowed();
    if (!isAllowed) {
      step.recordFault();
    }
    return isAllowed;
  };
  await runAction();
  phone[hookName] = () => true;
};

/** Builds a fault that calls `interrupt` between two of the servers' packets to PostgreSQL. */
const createServerFault = interrupt => async (step, runAction) => {
  const { events } = step.cluster.databaseProxy;
  const isPacketAllowed = createCountdown(step.random.nextInteger(0, MAX_PACKETS_BEFORE_FAILURE));
  let interruption;
  const interruptOnce = () => (interruption ??= interrupt(step));
  const handlePacket = () => isPacketAllowed() || interruptOnce();
  events.on('forwarded', handlePacket);
  await runAction();
  events.off('forwarded', handlePacket);
  await interruptOnce();
  step.recordFault();
};

/** Each fault wraps one action of one phone, and calls `step.recordFault` if it takes effect. */
export const faults = {
  lostRequest: createNetworkFault(() => undefined),

  lostReply: createNetworkFault(async (request, gateway) => {
    await gateway.forward(request);
  }),

  /** Both servers get the request at the same time. */
  concurrentDuplicate: createNetworkFault(async (request, gateway) => {
    const [reply] = await Promise.all([
      gateway.forward(request),
      gateway.forwardToOtherServer(request),
    ]);
    return reply;
  }),

  /** The phone gives up on the request and repeats it. The original arrives in a later step. */
  lateDuplicate: createNetworkFault((request, gateway, { delayedRequests }) => {
    delayedRequests.push(() => gateway.forward(request));
  }),

  appKill: createStorageFault('survivesWrite'),

  fullStorage: createStorageFault('hasFreeSpace'),

  serverKill: createServerFault(({ cluster, phone }) =>
    cluster.killAndRestartServer(phone.gateway.serverIndex),
  ),

  droppedDatabaseConnections: createServerFault(async ({ cluster }) =>
    cluster.dropDatabaseConnections(),
  ),
};
