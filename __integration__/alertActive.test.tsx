import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { AMNA, createAlert, createDelivery, HIRA } from '../dev/fakes/api/factories';
import { emitEvent, listAlertRequests, setConnected } from './support/actions';
import { getHeading, pressButton } from './support/interactions';
import { confirmSafety, sendAlert } from './support/ownAlert';
import { renderApp } from './support/renderApp';
import { START_TIME_MS } from './support/startRuntime';
import { advanceTime, MINUTE_MS, SECOND_MS } from './support/time';
import { setFontScale } from './support/window';

async function renderOpenAlert(changes = {}) {
  const app = await renderApp({ arrange: ({ api }) => api.data.alerts.push(createAlert(changes)) });
  await pressButton('Your alert is open');
  return app;
}

async function renderUnsentAlert() {
  const app = await renderApp();
  await setConnected(app, false);
  await sendAlert();
  return app;
}

function acknowledgeAsAmna(app) {
  const deliveries = [createDelivery({ state: 'acknowledged' })];
  return emitEvent(app, 'alert:ack', createAlert({ status: 'acknowledged', deliveries }));
}

afterEach(() => jest.clearAllMocks());

describe('a sent alert', () => {
  it('lists each authority apart from the contacts', async () => {
    const createAuthority = (city, state) =>
      createDelivery({ recipientType: 'authority', recipientId: city, displayName: city, state });

    await renderOpenAlert({
      deliveries: [
        createDelivery(),
        createAuthority('Karachi', 'failed'),
        createAuthority('Hyderabad', 'delivered'),
      ],
    });

    expect(screen.getByLabelText('Your contacts')).toHaveTextContent(/Amna.*Sending$/);
    expect(screen.getByLabelText('Emergency services')).toHaveTextContent(
      /Karachi.*Trying again.*Hyderabad.*Sent$/,
    );
  });

  it('shows an acknowledgement, with a haptic and an announcement', async () => {
    const app = await renderOpenAlert();

    await acknowledgeAsAmna(app);

    expect(getHeading('Amna has seen it')).toBeOnTheScreen();
    expect(app.device.haptics.playedPatterns).toEqual(['success']);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('Amna, Seen'),
    );
  });

  it('puts the call button above the recipients with large text', async () => {
    setFontScale(2);

    await renderOpenAlert();

    const [first] = screen.getAllByText(/^(Call emergency number 15|Amna)$/);
    expect(first).toHaveTextContent('Call emergency number 15');
  });

  it('urges a call after 2 minutes without an acknowledgement', async () => {
    const raisedAt = new Date(START_TIME_MS - 2 * MINUTE_MS + SECOND_MS).toISOString();
    await renderOpenAlert({ raisedAt });

    await advanceTime(SECOND_MS);

    expect(getHeading('Call 15 now')).toBeOnTheScreen();
  });

  it('says that the location is unavailable, without a permission prompt', async () => {
    const { device } = await renderApp({
      arrange: (fakes) => fakes.device.location.setPermission({ status: 'denied' }),
    });

    await sendAlert();

    expect(getHeading('Your alert is sent')).toBeOnTheScreen();
    expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
    expect(device.location.prompts).toEqual([]);
  });

  it('says when it has no contact to go to', async () => {
    await renderApp({ arrange: ({ api }) => (api.data.contacts = []) });

    await sendAlert();

    expect(
      within(screen.getByLabelText('Your contacts')).getByText('No contacts'),
    ).toBeOnTheScreen();
  });

  it('warns when the connection is lost', async () => {
    const app = await renderOpenAlert();

    await setConnected(app, false);

    expect(screen.getByText(/aren't updating/)).toBeOnTheScreen();
  });

  it('offers a text to her contacts when the connection is lost', async () => {
    const app = await renderOpenAlert();
    await setConnected(app, false);

    await pressButton('Text my location to contacts');

    expect(app.device.linking.openedLinks).toMatchObject([{ kind: 'textMessage' }]);
  });

  it('opens again from the Alert button without a second alert', async () => {
    const app = await renderOpenAlert();
    await pressButton('Back');

    await pressButton('Alert');

    expect(getHeading('Your alert is sent')).toBeOnTheScreen();
    expect(listAlertRequests(app)).toEqual([]);
  });
});

describe('an alert that is not sent', () => {
  it('offers the dialer at once', async () => {
    const { device } = await renderUnsentAlert();

    await pressButton('Call emergency number 15');

    expect(getHeading('Not sent yet')).toBeOnTheScreen();
    expect(device.linking.openedLinks).toEqual([{ kind: 'dialer', phone: '15' }]);
  });

  it('prefills a text to her contacts with her location', async () => {
    const { device } = await renderUnsentAlert();

    await pressButton('Text my location to contacts');

    expect(device.linking.openedLinks).toEqual([
      {
        kind: 'textMessage',
        phones: [AMNA.phone, HIRA.phone],
        body: expect.stringContaining('?q=24.86070,67.06360'),
      },
    ]);
  });

  it('says when the phone cannot send texts', async () => {
    const { device } = await renderUnsentAlert();
    device.linking.error = new Error('No activity handles the URL');

    await pressButton('Text my location to contacts');

    expect(screen.getByText("This phone can't send texts.")).toBeOnTheScreen();
  });

  it('leads to sign-in after a 401', async () => {
    const { api } = await renderApp();
    api.data.sessionToken = null;
    await sendAlert();

    await pressButton('Sign in again to send your alert');

    expect(screen.getByRole('button', { name: 'Send my code' })).toBeOnTheScreen();
  });
});

describe('"I\'m safe"', () => {
  it('leaves the alert open until she confirms', async () => {
    const { api } = await renderOpenAlert();

    await pressButton("I'm safe");
    await pressButton('Keep my alert on');

    expect(api.data.alerts[0].status).toBe('sent');
  });

  it('resolves the alert and removes its banner', async () => {
    const { api } = await renderOpenAlert();

    await confirmSafety();
    await pressButton('Done');

    expect(api.data.alerts[0].status).toBe('resolved');
    expect(screen.queryByText('Your alert is open')).not.toBeOnTheScreen();
  });

  it('says that nobody has been told until the server confirms', async () => {
    const app = await renderOpenAlert();
    await setConnected(app, false);

    await confirmSafety();
    expect(getHeading("They don't know you're safe yet")).toBeOnTheScreen();

    await setConnected(app, true);
    expect(getHeading("We're glad you're safe")).toBeOnTheScreen();
  });

  it('offers a text while it waits', async () => {
    const app = await renderOpenAlert();
    await setConnected(app, false);
    await confirmSafety();

    await pressButton("Text my contacts I'm safe");

    expect(app.device.linking.openedLinks).toMatchObject([{ body: "I'm safe now." }]);
  });

  it('lets her raise a new alert from the ended one', async () => {
    const { api } = await renderOpenAlert();
    await confirmSafety();

    await sendAlert();

    expect(getHeading('Your alert is sent')).toBeOnTheScreen();
    expect(api.data.alerts.map(({ status }) => status)).toEqual(['resolved', 'sent']);
  });
});
