import { screen } from '@testing-library/react-native';

import {
  AMNA,
  createIncomingShare,
  createOutgoingShare,
  createPoint,
} from '../dev/fakes/api/factories';
import { emitEvent, setConnected } from './support/actions';
import { getHeading, openTab, pressButton, pressControl } from './support/interactions';
import { renderApp } from './support/renderApp';
import { START_TIME_MS } from './support/startRuntime';
import { advanceTime, HOUR_MS, MINUTE_MS } from './support/time';

async function shareWithAmna(duration = '1 hour') {
  await pressButton('Share my location');
  await pressControl('checkbox', 'Amna');
  await pressControl('radio', duration);
  await pressButton('Start sharing');
}

function renderSharing() {
  return renderApp({ arrange: ({ api }) => api.data.outgoingShares.push(createOutgoingShare()) });
}

/** Renders Contacts with Amna alone, so that each of her rows is unique. */
async function renderContacts(arrange?) {
  const app = await renderApp({
    arrange: (fakes) => {
      fakes.api.data.contacts = [{ ...AMNA }];
      arrange?.(fakes);
    },
  });
  await openTab('Contacts');
  return app;
}

async function renderContactMap(changes = {}) {
  const app = await renderContacts(({ api }) =>
    api.data.incomingShares.push(createIncomingShare(changes)),
  );
  await pressButton(/See her location/);
  return app;
}

describe('the share sheet', () => {
  it('shares only with the chosen contact, for the chosen time', async () => {
    const { api } = await renderApp();

    await shareWithAmna('4 hours');

    expect(api.data.outgoingShares).toMatchObject([{ viewerId: AMNA.userId }]);
    const durationMs = Date.parse(api.data.outgoingShares[0].expiresAt) - START_TIME_MS;
    expect(durationMs / HOUR_MS).toBeCloseTo(4);
  });

  it('asks for a contact when none is chosen', async () => {
    const { api } = await renderApp();
    await pressButton('Share my location');

    await pressButton('Start sharing');

    expect(screen.getByText('Choose at least one contact.')).toBeOnTheScreen();
    expect(api.data.outgoingShares).toEqual([]);
  });

  it('leads to adding a contact when she has none', async () => {
    await renderApp({ arrange: ({ api }) => (api.data.contacts = []) });
    await pressButton('Share my location');

    await pressButton('Add by phone number');

    expect(screen.getByLabelText('Her mobile number')).toBeOnTheScreen();
  });

  it.each([
    [{ status: 'blocked' }, 'Location is blocked for Gulrah'],
    [{ areServicesEnabled: false }, "Your phone's location is off"],
    [{ isPrecise: false }, 'Your location is only approximate'],
  ])('opens Settings for the permission %j', async (permission, name) => {
    const { device } = await renderApp({
      arrange: (fakes) => fakes.device.location.setPermission(permission),
    });
    await pressButton('Share my location');

    await pressButton(name);

    expect(device.linking.openedLinks).toEqual([{ kind: 'settings' }]);
  });

  it('prompts for a denied location permission when she starts', async () => {
    const { device } = await renderApp({
      arrange: (fakes) => fakes.device.location.setPermission({ status: 'denied' }),
    });

    await shareWithAmna();

    expect(device.location.prompts).toEqual(['foreground']);
  });
});

describe('the background disclosure', () => {
  it('comes before the system prompt', async () => {
    const { device } = await renderApp();

    await shareWithAmna();
    expect(screen.getByText(/location even when the app is closed/)).toBeOnTheScreen();
    expect(device.location.prompts).toEqual([]);

    await pressButton('Continue');
    expect(device.location.prompts).toEqual(['background']);
  });

  it('leaves the share running when she declines', async () => {
    const { device } = await renderApp();
    await shareWithAmna();

    await pressButton('Not now');

    expect(screen.getByText('She can see where you are')).toBeOnTheScreen();
    expect(device.location.prompts).toEqual([]);
  });

  it('is shown only once', async () => {
    await renderApp();
    await shareWithAmna();
    await pressButton('Not now');
    await pressButton('Stop sharing my location');

    await shareWithAmna();

    expect(screen.queryByText('Not now')).not.toBeOnTheScreen();
  });
});

describe("Home's header", () => {
  it('says who sees her', async () => {
    await renderSharing();

    expect(getHeading('Sharing with Amna')).toBeOnTheScreen();
  });

  it('warns after 90 seconds without an acknowledged point', async () => {
    const { device } = await renderSharing();
    device.location.isUnresponsive = true;

    await advanceTime(100_000);

    expect(screen.getByText("She can't see updates right now")).toBeOnTheScreen();
  });

  it('says that a share made offline has not started', async () => {
    await setConnected(await renderApp(), false);

    await shareWithAmna();
    await pressButton('Not now');

    expect(screen.getByText("Not started yet. She can't see you")).toBeOnTheScreen();
  });

  it('ends every share on Stop', async () => {
    const { api } = await renderSharing();

    await pressButton('Stop sharing my location');

    expect(api.data.outgoingShares).toEqual([]);
    expect(screen.getByText('2 contacts get your alerts')).toBeOnTheScreen();
  });

  it('says that her last location stays visible after an offline Stop', async () => {
    await setConnected(await renderSharing(), false);

    await pressButton('Stop sharing my location');

    expect(screen.getByText(/Your last location stays visible/)).toBeOnTheScreen();
  });
});

describe("a contact's share switch", () => {
  it('starts a share and shows the disclosure', async () => {
    const { api } = await renderContacts();

    await pressControl('switch', /Share my location/);

    expect(api.data.outgoingShares).toMatchObject([{ viewerId: AMNA.userId }]);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  it('stops a share', async () => {
    const { api } = await renderContacts((fakes) =>
      fakes.api.data.outgoingShares.push(createOutgoingShare()),
    );

    await pressControl('switch', /Share my location/);

    expect(api.data.outgoingShares).toEqual([]);
  });
});

describe('Contact Map', () => {
  it("shows the point's age and accuracy", async () => {
    const recordedAt = new Date(START_TIME_MS - 2 * MINUTE_MS).toISOString();

    await renderContactMap({ point: createPoint({ recordedAt, accuracyM: 35 }) });

    expect(screen.getByText('2 min ago')).toBeOnTheScreen();
    expect(screen.getByText(/^Within 35 m · sharing until/)).toBeOnTheScreen();
  });

  it('stops calling the point live after 5 minutes', async () => {
    const recordedAt = new Date(START_TIME_MS - 5 * MINUTE_MS + 2000).toISOString();
    await renderContactMap({ point: createPoint({ recordedAt }) });
    expect(screen.getByText('Live')).toBeOnTheScreen();

    await advanceTime(3000);

    expect(screen.getByText('Not updating')).toBeOnTheScreen();
  });

  it('waits for her first point', async () => {
    await renderContactMap({ point: null });

    expect(getHeading('Waiting for her location')).toBeOnTheScreen();
  });

  it('shows "Location not shared" when she stops', async () => {
    const app = await renderContactMap();

    await emitEvent(app, 'share:stopped', { sharerId: AMNA.userId });

    expect(getHeading('Location not shared')).toBeOnTheScreen();
  });

  it('does not claim "Location not shared" when the shares failed to load', async () => {
    await renderContacts(({ api }) => api.setFault('get', '/v1/shares/incoming', 'unreachable'));

    await pressButton(/See her location/);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText('Location not shared')).not.toBeOnTheScreen();
  });

  it('opens the point in the maps app', async () => {
    const { device } = await renderContactMap();

    await pressButton('Open in maps');

    expect(device.linking.openedLinks).toEqual([{ kind: 'maps', lat: 24.8607, lng: 67.0636 }]);
  });
});
