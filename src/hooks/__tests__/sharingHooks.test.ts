import { useIncomingShares } from '@/hooks/useIncomingShares';
import { useOpenCheckIns } from '@/hooks/useOpenCheckIns';
import { useOutgoingShares } from '@/hooks/useOutgoingShares';
import { useSharingHealth } from '@/hooks/useSharingHealth';

import {
  enqueueWrite,
  setAppStatus,
  setConnected,
  shareForAnHour,
} from '../../../__integration__/support/actions';
import { renderRuntimeHook } from '../../../__integration__/support/renderRuntimeHook';
import { advanceTime, HOUR_MS, runAndSettle } from '../../../__integration__/support/time';
import {
  AMNA,
  createIncomingShare,
  createOutgoingShare,
  createOwnCheckIn,
  createWatchedCheckIn,
  HIRA,
} from '../../../dev/fakes/api/factories';

const BLOCK_AMNA = { kind: 'blockContact', contactId: AMNA.id };

async function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(5_000);
}

describe('useOutgoingShares', () => {
  const withShare = { arrange: ({ api }) => api.data.outgoingShares.push(createOutgoingShare()) };

  test('marks a share as waiting until the server confirms it', async () => {
    const app = await renderRuntimeHook(useOutgoingShares);
    await setConnected(app, false);
    await runAndSettle(() => app.result.current.startShare(AMNA.userId, 3_600));
    expect(app.result.current.shares).toMatchObject([{ isWaiting: true }]);
    await setConnected(app, true);
    expect(app.result.current.shares).toMatchObject([{ isWaiting: false }]);
  });

  test("keeps the first viewer's expiry when she adds a second", async () => {
    const { result } = await renderRuntimeHook(useOutgoingShares, withShare);
    const [firstShare] = result.current.shares;
    await runAndSettle(() => result.current.startShare(HIRA.userId, null));
    expect(result.current.shares).toMatchObject([firstShare, { expiresAtMs: null }]);
  });

  test('shows a stop at once, and that the server has yet to hear of it', async () => {
    const app = await renderRuntimeHook(useOutgoingShares, withShare);
    await setConnected(app, false);
    await runAndSettle(() => app.result.current.stopShare(AMNA.userId));
    expect(app.result.current).toMatchObject({ shares: [], isStopWaiting: true });
  });

  test('stops every share', async () => {
    const { api, result } = await renderRuntimeHook(useOutgoingShares, withShare);
    await runAndSettle(result.current.stopAllShares);
    expect(api.data.outgoingShares).toEqual([]);
  });

  test('drops the share of a contact whom she blocks offline', async () => {
    const app = await renderRuntimeHook(useOutgoingShares, withShare);
    await setConnected(app, false);
    await enqueueWrite(app, BLOCK_AMNA);
    expect(app.result.current.shares).toEqual([]);
  });

  test('drops a share that the server refuses', async () => {
    const { api, result } = await renderRuntimeHook(useOutgoingShares);
    api.setFault('put', '/v1/shares/{viewer_id}', { status: 404, code: 'not_found' });
    await runAndSettle(() => result.current.startShare(AMNA.userId, null));
    expect(result.current.shares).toEqual([]);
  });
});

describe('useIncomingShares', () => {
  const withShare = { arrange: ({ api }) => api.data.incomingShares.push(createIncomingShare()) };

  test('hides an expired share without a request', async () => {
    const { result } = await renderRuntimeHook(useIncomingShares, withShare);
    expect(result.current.data).toHaveLength(1);
    await skipTime(HOUR_MS);
    expect(result.current.data).toEqual([]);
  });

  test('keeps an expired share while she watches the trip', async () => {
    const { result } = await renderRuntimeHook(useIncomingShares, {
      arrange: ({ api }) => {
        api.data.incomingShares = [createIncomingShare()];
        api.data.checkIns.watched = [createWatchedCheckIn()];
      },
    });
    await skipTime(HOUR_MS);
    expect(result.current.data).toHaveLength(1);
  });

  test.each([false, true])(
    'hides a blocked contact at once (connected: %s)',
    async (isConnected) => {
      const app = await renderRuntimeHook(useIncomingShares, withShare);
      await setConnected(app, isConnected);
      await enqueueWrite(app, BLOCK_AMNA);
      expect(app.result.current.data).toEqual([]);
    },
  );
});

describe('useSharingHealth', () => {
  test('is off without a share', async () => {
    const { result } = await renderRuntimeHook(useSharingHealth);
    expect(result.current.status).toBe('off');
  });

  test('is starting until the server acknowledges a point', async () => {
    const app = await renderRuntimeHook(useSharingHealth);
    await setConnected(app, false);
    await shareForAnHour(app);
    expect(app.result.current.status).toBe('starting');
    await setConnected(app, true);
    expect(app.result.current.status).toBe('live');
  });

  test('is stalled after 90 s without an acknowledgement', async () => {
    const app = await renderRuntimeHook(useSharingHealth);
    await shareForAnHour(app);
    await setConnected(app, false);
    await advanceTime(85_000);
    expect(app.result.current.status).toBe('live');
    await advanceTime(10_000);
    expect(app.result.current.status).toBe('stalled');
  });

  test('is stalled at once when location services are turned off', async () => {
    const app = await renderRuntimeHook(useSharingHealth);
    await shareForAnHour(app);
    app.device.location.setPermission({ areServicesEnabled: false });
    await setAppStatus(app, 'active');
    expect(app.result.current.status).toBe('stalled');
  });
});

describe('useOpenCheckIns', () => {
  const withCheckIn = {
    arrange: ({ api }) => {
      api.data.checkIns.own = createOwnCheckIn();
      api.data.outgoingShares = [createOutgoingShare({ isTripOnly: true, expiresAt: null })];
    },
  };

  test.each(['arriveCheckIn', 'cancelCheckIn'])('%s ends it on the phone at once', async (kind) => {
    const app = await renderRuntimeHook(useOpenCheckIns, withCheckIn);
    await setConnected(app, false);
    await enqueueWrite(app, { kind, checkInId: 'check-in-1' });
    expect(app.result.current.data.own).toBeNull();
    expect(app.device.location.backgroundNotice).toBeNull();
    await setConnected(app, true);
    expect(app.api.data.checkIns.own).toBeNull();
  });

  test('shows the deadline that an extension moved, without a refetch', async () => {
    const app = await renderRuntimeHook(useOpenCheckIns, withCheckIn);
    app.api.setFault('get', '/v1/check-ins/open', 'unreachable');
    const { id: checkInId, deadlineAt } = app.result.current.data.own;
    await enqueueWrite(app, { kind: 'extendCheckIn', checkInId, deadlineAt });
    expect(Date.parse(app.result.current.data.own.deadlineAt) - Date.parse(deadlineAt)).toBe(
      900_000,
    );
  });
});
