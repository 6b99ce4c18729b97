import { fireEvent, screen } from '@testing-library/react-native';

import { AppError } from '@/lib/errors';

import { fillField, getTab, openTab, pressButton } from './support/interactions';
import { renderApp } from './support/renderApp';
import { advanceTime, runAndSettle } from './support/time';

function renderProfileSetup(arrange?) {
  return renderApp({
    arrange: (fakes) => {
      Object.assign(fakes.api.data.user, { displayName: null, cityId: null });
      fakes.device.location.setPermission({ status: 'undetermined' });
      fakes.device.notifications.permission = 'undetermined';
      arrange?.(fakes);
    },
  });
}

async function submitProfile(name = 'Sana') {
  await fillField('Your name', name);
  fireEvent(screen.getByLabelText('Home city'), 'valueChange', 'hyderabad');
  await pressButton('Continue');
}

async function renderProfileEditor() {
  const app = await renderApp();
  await openTab('Settings');
  await pressButton(/Sana/);
  return app;
}

describe('Profile Setup', () => {
  it('saves the trimmed profile and opens Home', async () => {
    const { api } = await renderProfileSetup();

    await submitProfile('  Sana ');

    expect(api.data.user).toMatchObject({
      displayName: 'Sana',
      cityId: 'hyderabad',
      emergencyNote: null,
    });
    expect(getTab('Home')).toBeSelected();
  });

  it('asks for location and notification permission', async () => {
    const { device } = await renderProfileSetup();

    await submitProfile();

    expect(await device.location.getPermission()).toMatchObject({ status: 'granted' });
    expect(device.notifications.permission).toBe('granted');
  });

  it('opens Home when she denies location', async () => {
    await renderProfileSetup(({ device }) => (device.location.promptAnswer = 'denied'));

    await submitProfile();

    expect(getTab('Home')).toBeSelected();
  });

  it.each(['S', 'S'.repeat(41)])('rejects the name "%s"', async (name) => {
    await renderProfileSetup();

    await submitProfile(name);

    expect(screen.getByRole('alert')).toHaveTextContent(/2 to 40 characters/);
  });

  it('requires a city', async () => {
    await renderProfileSetup();

    await fillField('Your name', 'Sana');
    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(/Choose the city/);
  });

  it('rejects a note of 201 characters', async () => {
    await renderProfileSetup();

    await fillField('Emergency note (optional)', 'a'.repeat(201));
    await submitProfile();

    expect(screen.getByRole('alert')).toHaveTextContent(/200 characters/);
  });

  it('keeps what she typed when the server refuses it', async () => {
    await renderProfileSetup(({ api }) =>
      api.setFault('put', '/v1/me/profile', { status: 422, code: 'invalid_input' }),
    );

    await submitProfile();

    expect(screen.getByRole('alert')).toHaveTextContent(/isn't right/);
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Sana');
  });

  it('loads the cities on retry', async () => {
    const { api } = await renderProfileSetup(({ api }) =>
      api.setFault('get', '/v1/cities', { status: 404, code: 'not_found' }),
    );

    api.clearFaults();
    await pressButton('Try again');

    expect(screen.getByLabelText('Home city')).toBeOnTheScreen();
  });

  it('returns to Welcome to use another number', async () => {
    await renderProfileSetup();

    await pressButton('Use another number');

    expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
  });
});

describe('Edit Profile', () => {
  it('shows the saved name in Settings', async () => {
    await renderProfileEditor();

    await fillField('Your name', 'Sana Baloch');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Sana Baloch/ })).toBeOnTheScreen();
  });

  it('marks the field that the server refuses', async () => {
    const { runtime } = await renderProfileEditor();
    const refusal = new AppError('invalid_input', { field: 'cityId' });
    jest.spyOn(runtime.outbox, 'submit').mockRejectedValue(refusal);

    await fillField('Your name', 'Sana Baloch');
    await pressButton('Save');

    expect(screen.getByText('Choose the city where you ride.')).toBeOnTheScreen();
  });

  it('shows an offline edit as waiting', async () => {
    const { device } = await renderProfileEditor();
    await runAndSettle(() => device.network.setConnected(false));

    await fillField('Your name', 'Sana Baloch');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Sana Baloch/ })).toHaveTextContent(/Waiting/);
  });

  it('keeps unsaved changes when she chooses to keep editing', async () => {
    await renderProfileEditor();
    await fillField('Your name', 'Sana Baloch');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Sana Baloch');
  });

  it('leaves without saving when she discards her changes', async () => {
    const { api } = await renderProfileEditor();
    await fillField('Your name', 'Sana Baloch');

    await pressButton('Back');
    await pressButton('Discard changes');
    await advanceTime();

    expect(screen.queryByLabelText('Your name')).toBeNull();
    expect(api.data.user.displayName).toBe('Sana');
  });
});
