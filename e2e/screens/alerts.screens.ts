import type { Page } from '@playwright/test';

import {
  createAlert as buildAlert,
  createDelivery,
  createIncomingAlert,
  createPoint,
} from '../../dev/fakes/api/factories';
import { createAlert, getButton, getHeading, raiseAlert, resolveAlert } from '../support/alerts';
import { captureScreen } from '../support/capture';
import { suppressTimeouts, tapNotification, updateDevice } from '../support/device';
import { failRequests, replaceResponse, stallRequests } from '../support/requests';
import { expect, test } from '../support/test';

const COUNTDOWN_DURATION_MS = 5_000;
const LONG_NAME = 'Syeda Mehr-un-Nisa Fatima Zahra Siddiqui';

/** Runs `start` and holds its countdown at 3. */
async function holdCountdown(page: Page, start: () => Promise<void>): Promise<void> {
  const startMs = Date.now();
  await page.clock.setFixedTime(startMs);
  await suppressTimeouts(page, COUNTDOWN_DURATION_MS);
  await start();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.clock.setFixedTime(startMs + 2_000);
  await expect(page.getByRole('timer', { name: '3 seconds to cancel' })).toBeVisible();
}

test.slow();

test('own alert, from the countdown to its end', async ({ createRider, openApp }) => {
  const sana = await createRider();
  const amna = await createRider({ name: 'Amna' });
  await sana.linkTo(amna, await createRider({ name: 'Hira' }));
  const page = await openApp(sana);

  await holdCountdown(page, () => getButton(page, 'Alert').click());
  await captureScreen(page, 'alerts/confirm');

  await getButton(page, 'Send now').click();
  await page.clock.setSystemTime(Date.now());
  await expect(page.getByText('Sent by text')).toHaveCount(2);
  await captureScreen(page, 'alerts/sent');

  const { own } = await sana.request('GET', '/alerts/open');
  await amna.request('POST', `/alerts/incoming/${own.id}/acknowledge`);
  await expect(getHeading(page, 'Amna has seen it')).toBeVisible();
  await captureScreen(page, 'alerts/acknowledged');

  await getButton(page, "I'm safe").click();
  await captureScreen(page, 'alerts/resolve');

  await getButton(page, "Yes, I'm safe").click();
  await expect(getHeading(page, "We're glad you're safe")).toBeVisible();
  await captureScreen(page, 'alerts/ended');
});

test('own alert while offline', async ({ createRider, openApp }) => {
  const sana = await createRider();
  await sana.linkTo(await createRider({ name: 'Amna' }), await createRider({ name: 'Hira' }));
  const page = await openApp(sana);
  await expect(page.getByText('2 contacts get your alerts')).toBeVisible();
  await updateDevice(page, { isAirplaneMode: true });

  await raiseAlert(page);
  await captureScreen(page, 'alerts/not-sent');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'alerts/banner-home');

  await getButton(page, "Your alert hasn't been sent").click();
  await resolveAlert(page);
  await expect(getHeading(page, "They don't know you're safe yet")).toBeVisible();
  await captureScreen(page, 'alerts/resolve-waiting');
});

test('own alert without contacts or a location', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), { locationPermission: { status: 'blocked' } });
  await raiseAlert(page);
  await expect(getHeading(page, 'Your alert is sent')).toBeVisible();
  await captureScreen(page, 'alerts/no-contacts-no-location');
});

test('own alert after a 401', async ({ createRider, openApp }) => {
  const sana = await createRider();
  await sana.linkTo(await createRider({ name: 'Amna' }));
  const page = await openApp(sana);
  await expect(page.getByText('1 contact gets your alerts')).toBeVisible();
  await updateDevice(page, { isAirplaneMode: true });
  await raiseAlert(page);
  await sana.request('DELETE', '/auth/sessions/current');
  await updateDevice(page, { isAirplaneMode: false });
  await expect(getButton(page, 'Sign in again to send your alert')).toBeVisible();
  await captureScreen(page, 'alerts/signed-out');

  await getButton(page, 'Sign in again to send your alert').click();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
  await captureScreen(page, 'auth/welcome-alert-waiting');
});

test('own alert that nobody has answered', async ({ createRider, openApp }) => {
  const raisedAt = new Date(Date.now() - 180_000).toISOString();
  const authority = { recipientType: 'authority', channel: 'authority' } as const;
  const own = buildAlert({
    raisedAt,
    receivedAt: raisedAt,
    deliveries: [
      createDelivery({ displayName: LONG_NAME, state: 'delivered', channel: 'sms' }),
      createDelivery({
        ...authority,
        recipientId: 'karachi',
        displayName: 'Karachi',
        state: 'failed',
      }),
      createDelivery({ ...authority, recipientId: 'hyderabad', displayName: 'Hyderabad' }),
    ],
  });
  const page = await openApp(await createRider(), {
    beforeLoad: (newPage) => replaceResponse(newPage, '**/v1/alerts/open', { own, incoming: [] }),
  });

  await getButton(page, 'Your alert is open').click();
  await captureScreen(page, 'alerts/unanswered');

  await updateDevice(page, { isAirplaneMode: true });
  await captureScreen(page, 'alerts/sent-offline');
});

test('practice run', async ({ createRider, openApp }) => {
  const sana = await createRider();
  await sana.linkTo(await createRider({ name: 'Amna' }));
  const page = await openApp(sana);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /Are my alerts ready/).click();

  await holdCountdown(page, () => getButton(page, 'Try a practice alert').click());
  await captureScreen(page, 'alerts/practice-confirm');

  await getButton(page, 'Send now').click();
  await expect(getHeading(page, 'Nothing was sent')).toBeVisible();
  await captureScreen(page, 'alerts/practice-active');
});

test('incoming alert, from its arrival to its end', async ({ createRider, openApp }) => {
  const sana = await createRider({ emergencyNote: 'Asthma. Inhaler is in my bag.' });
  const amna = await createRider({ name: 'Amna' });
  await sana.linkTo(amna);
  const alert = await createAlert(sana);
  const page = await openApp(amna);
  await expect(getHeading(page, 'Sana needs help')).toBeVisible();
  await captureScreen(page, 'alerts/incoming');

  await updateDevice(page, { isAirplaneMode: true });
  await getButton(page, "Tell her I've seen this").click();
  await captureScreen(page, 'alerts/incoming-offline');

  await updateDevice(page, { isAirplaneMode: false });
  await expect(page.getByText(/^You marked this as seen/)).toBeVisible();
  await captureScreen(page, 'alerts/incoming-acknowledged');

  await sana.request('POST', `/alerts/${alert.id}/resolve`);
  await expect(getHeading(page, 'Sana is safe')).toBeVisible();
  await captureScreen(page, 'alerts/incoming-resolved');
});

test('several incoming alerts', async ({ createRider, openApp }) => {
  const incoming = [
    createIncomingAlert({
      displayName: LONG_NAME,
      location: createPoint({ recordedAt: new Date(Date.now() - 420_000).toISOString() }),
      plannedBus: {
        routeShortName: 'P1',
        headsign: 'Tower',
        headsignTranslations: { ur: 'ٹاور' },
        vehicleLabel: 'JB-4021',
      },
    }),
    createIncomingAlert({
      id: 'alert-hira',
      riderId: 'user-hira',
      displayName: 'Hira',
      location: null,
      nearestStop: null,
      plannedBus: {
        routeShortName: 'P2',
        headsign: 'Malir',
        headsignTranslations: { ur: 'ملیر' },
        vehicleLabel: null,
      },
    }),
  ];
  const amna = await createRider({ name: 'Amna' });
  await amna.linkTo(await createRider({ name: LONG_NAME }), await createRider({ name: 'Hira' }));
  const page = await openApp(amna, {
    async beforeLoad(newPage) {
      await replaceResponse(newPage, '**/v1/alerts/open', { own: null, incoming });
      for (const alert of incoming) {
        await replaceResponse(newPage, `**/v1/alerts/incoming/${alert.id}`, alert);
      }
    },
  });
  await expect(getHeading(page, `${LONG_NAME} needs help`)).toBeVisible();
  await captureScreen(page, 'alerts/incoming-several-stale');

  await getButton(page, 'Hira needs help').click();
  await expect(getHeading(page, 'Hira needs help')).toBeVisible();
  await captureScreen(page, 'alerts/incoming-no-location');

  await tapNotification(page, { kind: 'contact_request' });
  await expect(getHeading(page, 'Contacts')).toBeVisible();
  await captureScreen(page, 'alerts/banner-incoming');
});

test('incoming alert that does not load', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider());
  const openAlert = () => tapNotification(page, { kind: 'alert', alertId: crypto.randomUUID() });

  await openAlert();
  await expect(getHeading(page, 'This alert is no longer available')).toBeVisible();
  await captureScreen(page, 'alerts/incoming-unavailable');

  await failRequests(page, '**/v1/alerts/incoming/*');
  await openAlert();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'alerts/incoming-error');

  await stallRequests(page, '**/v1/alerts/incoming/*');
  await openAlert();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'alerts/incoming-loading');
});
