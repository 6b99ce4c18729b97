import {
  createAlert,
  getButton,
  getHeading,
  isAuthorityRecordOf,
  raiseAlert,
  resolveAlert,
  STREET_POINT,
  waitForAuthorityRecord,
} from './support/alerts';
import { listOpenedLinks, updateDevice } from './support/device';
import { expect, test } from './support/test';

test('AC04 an alert reaches both contacts by push and the authority with coordinates', async ({
  server,
  createRider,
  openApp,
}) => {
  const sana = await createRider();
  const contacts = [await createRider({ name: 'Amna' }), await createRider({ name: 'Hira' })];
  await sana.linkTo(...contacts);
  for (const contact of contacts) {
    await contact.request('PUT', '/me/push-token', { token: contact.id, platform: 'android' });
  }
  const page = await openApp(sana);

  await raiseAlert(page);

  await expect(getHeading(page, 'Your alert is sent')).toBeVisible();
  await expect(page.getByText('Sent', { exact: true })).toHaveCount(3);
  for (const { phone } of contacts) {
    const push = await server.waitForMessage(
      ({ kind, recipient, data }) =>
        kind === 'push' && recipient === phone && data?.kind === 'alert',
    );
    expect(push.text).toContain('Sana needs help');
  }
  const record = await waitForAuthorityRecord(server, sana);
  expect(record.data.location).toMatchObject({ lat: 24.8607, lng: 67.0636 });
  expect((await sana.request('GET', '/alerts/open')).own.status).toBe('sent');
});

test('AC05 cancelling the countdown at 3 s creates no alert', async ({ createRider, openApp }) => {
  const sana = await createRider();
  const page = await openApp(sana, { beforeLoad: (newPage) => newPage.clock.install() });
  await expect(getButton(page, 'Alert')).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);

  await getButton(page, 'Alert').click();
  await expect(getHeading(page, 'Sending your alert')).toBeVisible();
  await page.clock.runFor(3_000);
  await getButton(page, 'Cancel').click();
  await page.clock.runFor(30_000);

  await expect(getButton(page, 'Share my location')).toBeVisible();
  await expect(getButton(page, /^Your alert/)).toBeHidden();
  expect((await sana.request('GET', '/alerts/open')).own).toBeNull();
});

test('AC06 an alert raised offline offers the dialer and is sent after reconnecting', async ({
  server,
  createRider,
  openApp,
}) => {
  const sana = await createRider();
  const page = await openApp(sana);
  await updateDevice(page, { isAirplaneMode: true });

  await raiseAlert(page);
  await expect(getHeading(page, 'Not sent yet')).toBeVisible();
  await getButton(page, 'Call emergency number 15').click();
  expect(await listOpenedLinks(page)).toEqual([{ kind: 'dialer', phone: '15' }]);
  expect((await sana.request('GET', '/alerts/open')).own).toBeNull();
  await updateDevice(page, { isAirplaneMode: false });

  await expect(getHeading(page, 'Your alert is sent')).toBeVisible();
  await waitForAuthorityRecord(server, sana);
  const messages = await server.listMessages();
  expect(messages.filter((message) => isAuthorityRecordOf(sana, message))).toHaveLength(1);
});

test('the desk marks the alert received, the rider sees it, and "I\'m safe" reaches everyone', async ({
  server,
  createRider,
  openApp,
  page: deskPage,
}) => {
  const sana = await createRider();
  const amna = await createRider({ name: 'Amna' });
  const hira = await createRider({ name: 'Hira' });
  await sana.linkTo(amna, hira);
  const amnaPage = await openApp(amna);
  const sanaPage = await openApp(sana);
  await raiseAlert(sanaPage);
  await expect(getHeading(amnaPage, 'Sana needs help')).toBeVisible();

  await deskPage.goto((await waitForAuthorityRecord(server, sana)).link);
  await getButton(deskPage, 'Mark received').click();
  await expect(getHeading(sanaPage, 'The desk has seen it')).toBeVisible();
  await resolveAlert(sanaPage);

  await expect(getHeading(amnaPage, 'Sana is safe')).toBeVisible();
  await server.waitForMessage(
    ({ recipient, text }) => recipient === hira.phone && text.includes('Sana is safe'),
  );
  await server.waitForMessage(
    (message) => isAuthorityRecordOf(sana, message) && message.text.includes('Sana is safe'),
  );
  await deskPage.reload();
  await expect(getHeading(deskPage, 'Sana is safe')).toBeVisible();
});

test("a contact's acknowledgement reaches the rider", async ({ createRider, openApp }) => {
  const sana = await createRider();
  const amna = await createRider({ name: 'Amna' });
  await sana.linkTo(amna);
  const amnaPage = await openApp(amna);
  const sanaPage = await openApp(sana);
  await raiseAlert(sanaPage);

  await getButton(amnaPage, "Tell her I've seen this").click();

  await expect(getHeading(sanaPage, 'Amna has seen it')).toBeVisible();
});

test('an incoming alert follows her position and its nearest stop', async ({
  createRider,
  openApp,
}) => {
  const sana = await createRider();
  const amna = await createRider({ name: 'Amna' });
  await sana.linkTo(amna);
  await createAlert(sana);
  const page = await openApp(amna);
  await expect(getButton(page, /m from Nursery stop.*Within 35\sm/)).toBeVisible();

  await sana.request('POST', '/points', { ...STREET_POINT, lat: 24.8607 });

  await expect(getButton(page, /^At Nursery stop/)).toBeVisible();
});

test('blocking ends access to an open alert and its link at once', async ({
  server,
  createRider,
  openApp,
  page: linkPage,
}) => {
  const sana = await createRider();
  const amna = await createRider({ name: 'Amna' });
  await sana.linkTo(amna);
  await createAlert(sana);
  const { link } = await server.waitForMessage(
    (message) => message.recipient === amna.phone && message.link !== null,
  );
  const page = await openApp(amna);
  await expect(page.getByTestId('map-marker-contact')).toBeVisible();
  const [contact] = await sana.request('GET', '/contacts');

  await sana.request('POST', `/contacts/${contact.id}/block`);

  await expect(getHeading(page, 'This alert is no longer available')).toBeVisible();
  await expect(page.getByTestId('map-marker-contact')).toBeHidden();
  await linkPage.goto(link);
  await expect(getHeading(linkPage, 'This link no longer works')).toBeVisible();
});
