import { useContacts } from '@/hooks/useContacts';
import { useEmergencyNumber } from '@/hooks/useEmergencyNumber';
import { useIncomingAlert } from '@/hooks/useIncomingAlert';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { useRefusedWrites } from '@/hooks/useRefusedWrites';
import { useServerNow } from '@/hooks/useServerNow';
import { useSession } from '@/hooks/useSession';
import { useSettings } from '@/hooks/useSettings';
import { useUser } from '@/hooks/useUser';

import { emitEvent, enqueueWrite, setConnected } from '../../../__integration__/support/actions';
import { renderRuntimeHook } from '../../../__integration__/support/renderRuntimeHook';
import { advanceTime, HOUR_MS, runAndSettle } from '../../../__integration__/support/time';
import { AMNA, createIncomingAlert, HYDERABAD } from '../../../dev/fakes/api/factories';

const OFFLINE = { arrange: ({ device }) => device.network.setConnected(false) };

describe('useSession', () => {
  test('is signed in offline, even without a cached user', async () => {
    const { result } = await renderRuntimeHook(useSession, OFFLINE);
    expect(result.current.status).toBe('signedIn');
  });

  test('needs a profile while she has no name', async () => {
    const { result } = await renderRuntimeHook(useSession, {
      arrange: ({ api }) => (api.data.user.displayName = null),
    });
    expect(result.current.status).toBe('needsProfile');
  });

  test('tells an expired session from a sign-out', async () => {
    const app = await renderRuntimeHook(useSession);
    await emitEvent(app, 'session:revoked');
    expect(app.result.current).toEqual({ status: 'signedOut', isExpired: true });
  });
});

describe('useUser', () => {
  test('shows a queued profile edit', async () => {
    const app = await renderRuntimeHook(useUser);
    await setConnected(app, false);
    const profile = { displayName: 'Sana K', cityId: 'karachi', emergencyNote: null };
    await enqueueWrite(app, { kind: 'updateProfile', profile });
    expect(app.result.current.data.displayName).toBe('Sana K');
  });

  test('has no data after sign-out', async () => {
    const { result, runtime } = await renderRuntimeHook(useUser);
    await runAndSettle(runtime.session.signOut);
    expect(result.current.data).toBeUndefined();
  });
});

describe('useContacts', () => {
  test('shows a queued request as one waiting row, then as the confirmed row', async () => {
    const app = await renderRuntimeHook(useContacts);
    await setConnected(app, false);
    await enqueueWrite(app, { kind: 'addContact', phone: '03005550199' });
    await enqueueWrite(app, { kind: 'addContact', phone: '03005550199' });
    expect(app.result.current.data.slice(2)).toMatchObject([{ isWaiting: true }]);
    await setConnected(app, true);
    expect(app.result.current.data.slice(2)).toMatchObject([{ isWaiting: false }]);
  });

  test('shows a queued block as waiting', async () => {
    const app = await renderRuntimeHook(useContacts);
    await setConnected(app, false);
    await enqueueWrite(app, { kind: 'blockContact', contactId: AMNA.id });
    expect(app.result.current.data[0]).toMatchObject({ status: 'blocked', isWaiting: true });
  });

  test('shows the old state again after a refusal', async () => {
    const app = await renderRuntimeHook(useContacts, {
      arrange: ({ api }) =>
        (api.data.contacts = [{ ...AMNA, status: 'pending', isIncoming: true }]),
    });
    app.api.setFault('post', '/v1/contacts/{contact_id}/accept', {
      status: 409,
      code: 'contact_limit',
    });
    await enqueueWrite(app, { kind: 'acceptContact', contactId: AMNA.id });
    expect(app.result.current.data).toMatchObject([{ status: 'pending', isWaiting: false }]);
  });
});

test('useRefusedWrites forgets a dismissed refusal', async () => {
  const app = await renderRuntimeHook(useRefusedWrites);
  await enqueueWrite(app, { kind: 'acceptContact', contactId: 'expired-request' });
  const [{ id }] = app.result.current.refusedWrites;
  await runAndSettle(() => app.result.current.dismiss(id));
  expect(app.result.current.refusedWrites).toEqual([]);
});

test('useSettings tells the server her language', async () => {
  const { api, result } = await renderRuntimeHook(useSettings);
  await runAndSettle(() => result.current.setLanguage('ur'));
  expect([result.current.language, api.data.user.language]).toEqual(['ur', 'ur']);
});

test('useIncomingAlert loses the location once she may no longer see the alert', async () => {
  const app = await renderRuntimeHook(() => useIncomingAlert('alert-amna'), {
    arrange: ({ api }) => api.data.incomingAlerts.push(createIncomingAlert()),
  });
  expect(app.result.current.data.location).not.toBeNull();
  app.api.data.incomingAlerts = [];
  await emitEvent(app, 'contacts:changed');
  expect(app.result.current.data).toBeNull();
});

describe('useEmergencyNumber', () => {
  test('is that of the city she is in', async () => {
    const { result, runtime } = await renderRuntimeHook(useEmergencyNumber);
    const fix = { lat: 25.4, lng: 68.35, accuracyM: 10, timestampMs: Date.now() };
    await runAndSettle(() => runtime.position.acceptFix(fix));
    expect(result.current).toBe(HYDERABAD.emergencyNumber);
  });

  test('is that of her home city without a fix', async () => {
    const { result } = await renderRuntimeHook(useEmergencyNumber, {
      arrange: ({ api }) => (api.data.user.cityId = HYDERABAD.id),
    });
    expect(result.current).toBe(HYDERABAD.emergencyNumber);
  });

  test('exists on a first launch without a network', async () => {
    const { result } = await renderRuntimeHook(useEmergencyNumber, { ...OFFLINE, signedIn: false });
    expect(result.current).toBe('15');
  });
});

describe('useServerNow', () => {
  test("follows the server's clock, also after an offline restart", async () => {
    const app = await renderRuntimeHook(() => useServerNow(), {
      arrange: ({ api }) => (api.clockOffsetMs = -HOUR_MS),
    });
    await advanceTime(3_000);
    expect(app.result.current).toBeCloseTo(app.api.getNowMs(), -2);
    app.unmount();
    await setConnected(app, false);
    await app.restart();
    expect(app.runtime.clock.getServerNow()).toBe(app.api.getNowMs());
  });
});

describe('useLocationPermission', () => {
  test.each([
    [{}, 'precise'],
    [{ isPrecise: false }, 'approximate'],
    [{ areServicesEnabled: false }, 'servicesOff'],
    [{ status: 'denied' }, 'denied'],
    [{ status: 'blocked' }, 'blocked'],
  ])('with %j is %s', async (permission, expectedAvailability) => {
    const { result } = await renderRuntimeHook(useLocationPermission, {
      arrange: ({ device }) => device.location.setPermission(permission),
    });
    expect(result.current.availability).toBe(expectedAvailability);
  });

  test('shows her answer to the prompt', async () => {
    const { result } = await renderRuntimeHook(useLocationPermission, {
      arrange: ({ device }) => device.location.setPermission({ status: 'undetermined' }),
    });
    await runAndSettle(result.current.requestPermission);
    expect(result.current.availability).toBe('precise');
  });
});
