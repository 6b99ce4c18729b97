import { restartApp, updateDevice } from './support/device';
import { expect, test } from './support/test';

test('each tab keeps its own account across a restart', async ({ createRider, openApp }) => {
  const sanaPage = await openApp(await createRider());
  const signedOutPage = await openApp(null);

  await restartApp(sanaPage);
  await restartApp(signedOutPage);

  await expect(sanaPage.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(signedOutPage.getByLabel('Mobile number')).toBeVisible();
});

test('airplane mode survives a restart', async ({ openApp }) => {
  const page = await openApp(null);
  await updateDevice(page, { isAirplaneMode: true });

  await restartApp(page);

  expect(await page.evaluate(() => window.preview.getDeviceState().isAirplaneMode)).toBe(true);
});

test('airplane mode closes the socket', async ({ createRider, openApp }) => {
  let socketOpened;
  const page = await openApp(await createRider(), {
    beforeLoad: async (newPage) => {
      socketOpened = newPage.waitForEvent('websocket', (socket) => /socket\.io/.test(socket.url()));
    },
  });
  const socket = await socketOpened;

  await updateDevice(page, { isAirplaneMode: true });

  await expect.poll(() => socket.isClosed()).toBe(true);
});

test('the control panel of a wide window steers the framed phone', async ({ openApp }) => {
  const page = await openApp(null);
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.reload();

  await page.getByRole('button', { name: 'Airplane mode' }).click();

  await expect(page.getByRole('button', { name: 'Airplane mode', pressed: true })).toBeVisible();
});
