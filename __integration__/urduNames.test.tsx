import { screen } from '@testing-library/react-native';

import { getI18n } from '@/i18n/i18n';
import { settingsChanged } from '@/store/settingsSlice';

import { createIncomingAlert, createOwnCheckIn, KARACHI } from '../dev/fakes/api/factories';
import { openTab, pressButton } from './support/interactions';
import { sendAlert } from './support/ownAlert';
import { renderApp } from './support/renderApp';
import { runAndSettle } from './support/time';

const { t } = getI18n('ur');
const BUS = { routeShortName: 'P1', headsign: 'Malir', headsignTranslations: { ur: 'ملیر' } };

function switchToUrdu({ runtime }) {
  return runAndSettle(() => runtime.store.dispatch(settingsChanged({ language: 'ur' })));
}

async function renderInUrdu(arrangeData?) {
  await switchToUrdu(await renderApp({ arrange: ({ api }) => arrangeData?.(api.data) }));
}

describe("a city's Urdu name", () => {
  test.each(['home', 'buses', 'settings'])('shows on the %s tab', async (tab) => {
    await renderInUrdu();

    await openTab(t(`common.tabs.${tab}`));

    expect(screen.getByText(/کراچی/)).toBeOnTheScreen();
  });

  test("names the countdown's rescue desk", async () => {
    const app = await renderApp();
    await pressButton('Alert');

    await switchToUrdu(app);

    expect(screen.getByText(/کراچی.* کی ریسکیو ڈیسک/)).toBeOnTheScreen();
  });

  test("names a sent alert's rescue desk", async () => {
    const app = await renderApp();
    await sendAlert();

    await switchToUrdu(app);

    expect(screen.getByLabelText(t('alerts.recipients.authorities'))).toHaveTextContent(/کراچی/);
  });

  test.each([{}, undefined])('gives way to its own name with translations %j', async (value) => {
    await renderInUrdu((data) => (data.cities = [{ ...KARACHI, nameTranslations: value }]));

    expect(screen.getByText(/Karachi/)).toBeOnTheScreen();
  });
});

describe('a translated headsign', () => {
  test('shows on her trip', async () => {
    await renderInUrdu((data) => (data.checkIns.own = createOwnCheckIn(BUS)));

    expect(screen.getByText(/ملیر/)).toBeOnTheScreen();
  });

  test("shows on an alert's planned bus", async () => {
    const alert = createIncomingAlert({ plannedBus: { ...BUS, vehicleLabel: null } });

    await renderInUrdu((data) => (data.incomingAlerts = [alert]));

    expect(screen.getByText(/ملیر/)).toBeOnTheScreen();
  });

  test("gives way to the feed's own on a trip saved without translations", async () => {
    const checkIn = createOwnCheckIn({ ...BUS, headsignTranslations: undefined });

    await renderInUrdu((data) => (data.checkIns.own = checkIn));

    expect(screen.getByText(/Malir/)).toBeOnTheScreen();
  });
});
