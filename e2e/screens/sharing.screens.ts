import { getButton, getHeading, openContactMap, STREET_POINT } from '../support/alerts';
import { captureScreen } from '../support/capture';
import { updateDevice } from '../support/device';
import { failRequests, stallRequests } from '../support/requests';
import { expect, test } from '../support/test';

test.slow();

test('sharing from Home', async ({ createRider, openApp }) => {
  const sana = await createRider();
  await sana.linkTo(await createRider({ name: 'Amna' }), await createRider({ name: 'Hira' }));
  const page = await openApp(sana);
  await expect(page.getByText('2 contacts get your alerts')).toBeVisible();
  await captureScreen(page, 'sharing/home');

  await getButton(page, 'Share my location').click();
  await page.getByRole('checkbox', { name: 'Amna' }).click();
  await captureScreen(page, 'sharing/sheet');

  await getButton(page, 'Start sharing').click();
  await expect(getButton(page, 'Not now')).toBeVisible();
  await captureScreen(page, 'sharing/disclosure');

  await getButton(page, 'Continue').click();
  await expect(page.getByText('She can see where you are')).toBeVisible();
  await captureScreen(page, 'sharing/home-live');

  await updateDevice(page, { isAirplaneMode: true });
  await captureScreen(page, 'sharing/home-offline');

  await getButton(page, 'Stop sharing my location').click();
  await captureScreen(page, 'sharing/home-stop-waiting');
});

test('share sheet without contacts', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider());
  await getButton(page, 'Share my location').click();
  await expect(getHeading(page, 'Add someone you trust')).toBeVisible();
  await captureScreen(page, 'sharing/sheet-empty');
});

const LOCATION_PERMISSIONS = {
  denied: { status: 'denied' },
  blocked: { status: 'blocked' },
  approximate: { isPrecise: false },
  'services-off': { areServicesEnabled: false },
} as const;

test('share sheet with each location problem', async ({ createRider, openApp }) => {
  const sana = await createRider();
  await sana.linkTo(await createRider({ name: 'Amna' }));
  const page = await openApp(sana);
  await getButton(page, 'Share my location').click();

  for (const [name, permission] of Object.entries(LOCATION_PERMISSIONS)) {
    const granted = { status: 'granted', isPrecise: true, areServicesEnabled: true } as const;
    await updateDevice(page, { locationPermission: { ...granted, ...permission } });
    await expect(getButton(page, /can't find you without it/)).toBeVisible();
    await captureScreen(page, `sharing/sheet-location-${name}`);
  }
});

test('Contact Map', async ({ createRider, openApp }) => {
  const sana = await createRider();
  const amna = await createRider({ name: 'Amna' });
  await sana.linkTo(amna);
  await sana.request('PUT', `/shares/${amna.id}`, { expiresInS: 3600 });
  const page = await openApp(sana);
  await openContactMap(page);
  await expect(getHeading(page, 'Location not shared')).toBeVisible();
  await captureScreen(page, 'sharing/map-not-shared');

  await amna.request('PUT', `/shares/${sana.id}`, { expiresInS: 3600 });
  await expect(getHeading(page, 'Waiting for her location')).toBeVisible();
  await captureScreen(page, 'sharing/map-no-point');

  await amna.request('POST', '/points', STREET_POINT);
  await expect(page.getByTestId('map-marker-contact')).toBeVisible();
  await captureScreen(page, 'sharing/map-live');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'sharing/contact-rows');

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(getButton(page, 'Amna is sharing her location')).toBeVisible();
  await captureScreen(page, 'sharing/home-incoming');
});

test('Contact Map with a stale point', async ({ server, createRider, openApp }) => {
  const sana = await createRider();
  const amna = await createRider({ name: 'Amna' });
  await sana.linkTo(amna);
  await amna.request('PUT', `/shares/${sana.id}`, { expiresInS: null });
  await amna.request('POST', '/points', STREET_POINT);
  await server.advanceClock(420);
  const page = await openApp(sana);
  await openContactMap(page);
  await expect(page.getByText('Not updating')).toBeVisible();
  await captureScreen(page, 'sharing/map-stale');

  await updateDevice(page, { isAirplaneMode: true });
  await captureScreen(page, 'sharing/map-offline');
});

for (const [state, interceptRequests, role] of [
  ['loading', stallRequests, 'progressbar'],
  ['error', failRequests, 'button'],
] as const) {
  test(`Contact Map in its ${state} state`, async ({ createRider, openApp }) => {
    const sana = await createRider();
    await sana.linkTo(await createRider({ name: 'Amna' }));
    const page = await openApp(sana, {
      beforeLoad: (newPage) => interceptRequests(newPage, '**/v1/shares/incoming'),
    });
    await openContactMap(page);
    await expect(page.getByRole(role, { name: /Loading|Try again/ })).toBeVisible();
    await captureScreen(page, `sharing/map-${state}`);
  });
}
