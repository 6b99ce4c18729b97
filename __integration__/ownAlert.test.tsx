import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Dimensions } from 'react-native';

import { AMNA, createAlert, createDelivery, HIRA } from '../dev/fakes/api/factories';
import { emitEvent, listAlertRequests, setAppStatus, setConnected } from './support/actions';
import { getTab, openTab, pressButton, pressControl } from './support/interactions';
import { renderApp } from './support/renderApp';
import { START_TIME_MS } from './support/startRuntime';
import { advanceTime, MINUTE_MS, runAndSettle, SECOND_MS } from './support/time';

const TAP_GUARD_MS = 500;
const DEFAULT_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

async function sendAlert() {
  await pressButton('Alert');
  await advanceTime(TAP_GUARD_MS);
  await pressButton('Send now');
}

async function confirmSafety() {
  await pressButton("I'm safe");
  await pressButton("Yes, I'm safe");
}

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

describe('the countdown', () => {
  it('names the recipients', async () => {
    await renderApp();

    await pressButton('Alert');

    expect(screen.getByText('to Amna, Hira and the Karachi rescue desk')).toBeOnTheScreen();
  });

  it('sends the alert after 5 seconds', async () => {
    await renderApp();
    await pressButton('Alert');

    await advanceTime(5 * SECOND_MS);

    expect(getHeading('Your alert is sent')).toBeOnTheScreen();
  });

  it('marks each second with a haptic tick', async () => {
    const { device } = await renderApp();
    await pressButton('Alert');

    await advanceTime(1.1 * SECOND_MS);

    expect(device.haptics.playedPatterns).toEqual(['tick', 'tick']);
  });

  it('announces the countdown once', async () => {
    await renderApp();
    await pressButton('Alert');

    await advanceTime(1.1 * SECOND_MS);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '5 seconds to cancel',
    );
  });

  it('lets a screen reader cancel from the heading', async () => {
    const { api } = await renderApp();
    await pressButton('Alert');
    await advanceTime(SECOND_MS);

    fireEvent(getHeading('Sending your alert'), 'accessibilityAction');
    await advanceTime(5 * SECOND_MS);

    expect(api.data.alerts).toEqual([]);
  });

  it.each(['Cancel', 'Send now'])('ignores "%s" during the first 500 ms', async (label) => {
    await renderApp();
    await pressButton('Alert');
    await advanceTime(400);

    await pressButton(label);

    expect(getHeading('Sending your alert')).toBeOnTheScreen();
  });

  it('sends nothing after Cancel', async () => {
    const app = await renderApp();
    await pressButton('Alert');
    await advanceTime(3 * SECOND_MS);

    await pressButton('Cancel');
    await advanceTime(10 * SECOND_MS);

    expect(listAlertRequests(app)).toEqual([]);
    expect(getTab('Home')).toBeOnTheScreen();
  });

  it("keeps running after Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp();
    const [, pressBack] = addListener.mock.lastCall;
    await pressButton('Alert');

    await runAndSettle(pressBack);
    await advanceTime(5 * SECOND_MS);

    expect(getHeading('Your alert is sent')).toBeOnTheScreen();
  });

  it('is skipped when she has turned it off', async () => {
    await renderApp();
    await openTab('Settings');
    await pressControl('switch', /Alert countdown/);

    await pressButton('Alert');

    expect(getHeading('Your alert is sent')).toBeOnTheScreen();
  });
});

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
    Dimensions.set({ window: { ...DEFAULT_WINDOW, fontScale: 2 } });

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
    expect(getHeading('Nobody has been told yet')).toBeOnTheScreen();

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

describe('a practice run', () => {
  async function renderPractice() {
    const app = await renderApp();
    await openTab('Settings');
    await pressButton(/Are my alerts ready/);
    await pressButton('Try a practice alert');
    return app;
  }

  it('shows both screens, marked as practice, and sends nothing', async () => {
    const app = await renderPractice();
    expect(getHeading('This is only practice')).toBeOnTheScreen();

    await advanceTime(5 * SECOND_MS);
    expect(getHeading('Nothing was sent')).toBeOnTheScreen();

    await confirmSafety();
    expect(screen.getByRole('button', { name: 'Try a practice alert' })).toBeOnTheScreen();
    expect(listAlertRequests(app)).toEqual([]);
    expect(app.api.data.alerts).toEqual([]);
  });

  it('sends nothing when she leaves the app during its countdown', async () => {
    const app = await renderPractice();

    await setAppStatus(app, 'background');

    expect(listAlertRequests(app)).toEqual([]);
  });

  it.each([
    ['countdown', 0],
    ['second screen', 5 * SECOND_MS],
  ])('raises a real alert from its %s', async (_, elapsedMs) => {
    await renderPractice();
    await advanceTime(elapsedMs);

    await pressButton('Real alert');
    await advanceTime(5 * SECOND_MS);

    expect(getHeading('Your alert is sent')).toBeOnTheScreen();
  });
});
