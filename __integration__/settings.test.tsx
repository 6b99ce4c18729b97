import { screen } from '@testing-library/react-native';

import { createAlert } from '../dev/fakes/api/factories';
import { getTab, openTab, pressButton, pressControl } from './support/interactions';
import { renderApp } from './support/renderApp';
import { runAndSettle } from './support/time';

async function renderSettings(arrange?) {
  const app = await renderApp({ arrange });
  await openTab('Settings');
  return app;
}

describe('preferences', () => {
  it('keeps the countdown off after a restart', async () => {
    const app = await renderSettings();

    await pressControl('switch', /Alert countdown/);
    await app.restartApp();
    await openTab('Settings');

    expect(screen.getByRole('switch', { name: /Alert countdown/ })).not.toBeChecked();
  });

  it('changes the default sharing duration', async () => {
    const { runtime } = await renderSettings();

    await pressButton(/Share my location for/);
    await pressControl('radio', '4 hours');

    expect(runtime.store.getState().settings.shareDurationS).toBe(4 * 3600);
  });

  it('switches to Urdu on the same screen', async () => {
    await renderSettings();

    await pressButton(/Language/);
    await pressControl('radio', 'اردو');

    expect(getTab('سیٹنگز')).toBeSelected();
  });

  it('tells the server the new language', async () => {
    const { api } = await renderSettings();

    await pressButton(/Language/);
    await pressControl('radio', 'اردو');

    expect(api.data.user.language).toBe('ur');
  });

  it('explains what is kept', async () => {
    await renderSettings();

    await pressButton(/What we keep/);

    expect(screen.getByText(/erase every position after 24 hours/)).toBeOnTheScreen();
  });

  it('shows the app version', async () => {
    await renderSettings();

    expect(screen.getByText('Gulrah 1.2.3')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('ends the session and returns to Welcome', async () => {
    const { api } = await renderSettings();

    await pressButton(/Sign out/);
    await pressButton('Sign out');

    expect(api.data.sessionToken).toBeNull();
    expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
  });

  it('warns about a change that would be lost', async () => {
    const { device, runtime } = await renderSettings();
    await runAndSettle(() => device.network.setConnected(false));
    await runAndSettle(() => runtime.outbox.enqueue({ kind: 'addContact', phone: '0333 5550177' }));

    await pressButton(/Sign out/);

    expect(screen.getByText(/1 change hasn't been sent yet/)).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  it('deletes it after confirmation and says so', async () => {
    const { api } = await renderSettings();

    await pressButton(/Delete account/);
    await pressButton('Delete my account');

    expect(api.listRequests('delete', '/v1/me')).toHaveLength(1);
    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const { device } = await renderSettings();
    await runAndSettle(() => device.network.setConnected(false));

    await pressButton(/Delete account/);
    await pressButton('Delete my account');

    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
  });
});

it.each([/Sign out/, /Delete account/])('%s waits for an open alert', async (rowName) => {
  await renderSettings(({ api }) => api.data.alerts.push(createAlert()));

  await pressButton(rowName);

  expect(screen.getByRole('button', { name: 'Go to my alert' })).toBeOnTheScreen();
});
