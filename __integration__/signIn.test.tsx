import { screen } from '@testing-library/react-native';

import { fillField, getTab, pressButton, pressControl } from './support/interactions';
import { renderApp } from './support/renderApp';
import { advanceTime, MINUTE_MS, runAndSettle } from './support/time';

function renderWelcome(arrange?) {
  return renderApp({ signedIn: false, arrange });
}

async function requestCode(phone = '0300 5550101') {
  await fillField('Mobile number', phone);
  await pressControl('checkbox', 'I am a woman rider');
  await pressButton('Send my code');
}

describe('Welcome', () => {
  it('requests no code until she confirms that she is a woman rider', async () => {
    const { api } = await renderWelcome();

    await fillField('Mobile number', '0300 5550101');
    await pressButton('Send my code');

    expect(screen.getByRole('alert')).toHaveTextContent(/Gulrah is for women riders/);
    expect(api.listRequests('post', '/v1/auth/codes')).toHaveLength(0);
  });

  it('rejects a number that is too short', async () => {
    await renderWelcome();

    await requestCode('0300');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a mobile number/);
  });

  it('sends a number in Urdu digits as typed', async () => {
    const { api } = await renderWelcome();

    await requestCode('۰۳۰۰۵۵۵۰۱۰۱');

    expect(api.listRequests('post', '/v1/auth/codes')[0].body.phone).toBe('۰۳۰۰۵۵۵۰۱۰۱');
  });

  it('keeps the number when the phone is offline', async () => {
    await renderWelcome(({ device }) => device.network.setConnected(false));

    await requestCode();

    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('0300 5550101');
  });

  it('opens code entry when a code was sent a moment ago', async () => {
    await renderWelcome(({ api }) =>
      api.setFault('post', '/v1/auth/codes', { status: 429, code: 'code_resend_too_soon' }),
    );

    await requestCode();

    expect(screen.getByText('Enter your code')).toBeOnTheScreen();
  });

  it('opens the dialer without signing in', async () => {
    const { device } = await renderWelcome();

    await pressButton('In danger now? Call 15');

    expect(device.linking.openedLinks).toEqual([{ kind: 'dialer', phone: '15' }]);
  });

  it('shows the emergency number on a device without a dialer', async () => {
    await renderWelcome(({ device }) => (device.linking.error = new Error('No dialer')));

    await pressButton('In danger now? Call 15');

    expect(screen.getByText(/Dial 15 from a phone/)).toBeOnTheScreen();
  });

  it('starts in Urdu on a phone that is set to Urdu', async () => {
    await renderWelcome(({ device }) => (device.locale.languageCodes = ['ur']));

    expect(screen.getByRole('button', { name: 'میرا کوڈ بھیجیں' })).toBeOnTheScreen();
  });

  it('rewords a visible error when she switches language', async () => {
    await renderWelcome();
    await requestCode('0300');

    await pressButton('اردو');

    expect(screen.getByRole('alert')).toHaveTextContent(/موبائل نمبر لکھیں/);
  });
});

describe('code entry', () => {
  it('signs in as soon as the sixth digit is typed', async () => {
    await renderWelcome();
    await requestCode();

    await fillField('6-digit code', '123456');

    expect(getTab('Home')).toBeSelected();
  });

  it('accepts a code that is pasted with spaces and direction marks', async () => {
    await renderWelcome();
    await requestCode();

    await fillField('6-digit code', '\u200e123 456 ');

    expect(getTab('Home')).toBeSelected();
  });

  it('says that a wrong code is wrong', async () => {
    await renderWelcome();
    await requestCode();

    await fillField('6-digit code', '000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/That code is wrong/);
  });

  it('spends no attempt on an incomplete code', async () => {
    const { api } = await renderWelcome();
    await requestCode();

    await fillField('6-digit code', '123');
    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter all 6 digits/);
    expect(api.listRequests('post', '/v1/auth/sessions')).toHaveLength(0);
  });

  it('offers no new code during the first minute', async () => {
    await renderWelcome();
    await requestCode();

    await advanceTime(MINUTE_MS / 2);

    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  it('sends a new code after a minute', async () => {
    const { api } = await renderWelcome();
    await requestCode();
    await advanceTime(MINUTE_MS);

    await pressButton('Send a new code');

    expect(api.listRequests('post', '/v1/auth/codes')).toHaveLength(2);
    expect(screen.getByText('You can get a new code in 60 s')).toBeOnTheScreen();
  });

  it('goes back to the number that she typed', async () => {
    await renderWelcome();
    await requestCode();

    await pressButton('Back');

    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('0300 5550101');
  });
});

describe('an ended session', () => {
  it('returns to Welcome and says why', async () => {
    const { api, runtime } = await renderApp();

    api.data.sessionToken = null;
    await runAndSettle(() => runtime.queryClient.invalidateQueries());

    expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
  });
});
