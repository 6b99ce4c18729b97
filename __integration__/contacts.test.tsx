import { screen } from '@testing-library/react-native';

import { AMNA } from '../dev/fakes/api/factories';
import { createRequest, renderContacts } from './support/contacts';
import { pressButton } from './support/interactions';
import { advanceTime, MINUTE_MS, runAndSettle } from './support/time';

async function blockAmna() {
  await pressButton(/^Amna/);
  await pressButton(/Block$/);
  await pressButton('Block');
}

describe('the list', () => {
  it('invites her to add someone when it is empty', async () => {
    await renderContacts([]);

    expect(screen.getByText('Add someone you trust')).toBeOnTheScreen();
  });

  it('shows a skeleton while it loads', async () => {
    await renderContacts([], ({ api }) => api.setFault('get', '/v1/contacts', 'hang'));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on retry after an error', async () => {
    const { api } = await renderContacts([AMNA], ({ api }) =>
      api.setFault('get', '/v1/contacts', { status: 404, code: 'not_found' }),
    );

    api.clearFaults();
    await pressButton('Try again');

    expect(screen.getByText('Amna')).toBeOnTheScreen();
  });

  it('says that she is offline when nothing is cached', async () => {
    await renderContacts([AMNA], ({ device }) => device.network.setConnected(false));

    expect(screen.getByText(/as soon as you're back online/)).toBeOnTheScreen();
  });

  it('shows when a request ends', async () => {
    await renderContacts([createRequest({ isIncoming: false })]);

    expect(screen.getByText('Request ends in 6 days')).toBeOnTheScreen();
  });

  it('drops a request when it expires', async () => {
    await renderContacts([createRequest({ isIncoming: true, expiresInMs: MINUTE_MS })]);

    await advanceTime(MINUTE_MS);

    expect(screen.queryByText('Amna')).toBeNull();
  });
});

describe('a contact', () => {
  it('is removed after confirmation', async () => {
    const { api } = await renderContacts([AMNA]);

    await pressButton(/^Amna/);
    await pressButton(/Remove$/);
    await pressButton('Remove');

    expect(api.data.contacts).toEqual([]);
  });

  it('stays when she cancels the removal', async () => {
    const { api } = await renderContacts([AMNA]);

    await pressButton(/^Amna/);
    await pressButton(/Remove$/);
    await pressButton('Cancel');

    expect(api.data.contacts).toHaveLength(1);
  });

  it('is marked as blocked', async () => {
    await renderContacts([AMNA]);

    await blockAmna();

    expect(screen.getByRole('button', { name: /^Amna/ })).toHaveTextContent(/Blocked/);
  });

  it('is not reported as blocked until the server has the block', async () => {
    const { device } = await renderContacts([AMNA]);
    await runAndSettle(() => device.network.setConnected(false));

    await blockAmna();

    expect(screen.queryByText('Blocked')).toBeNull();
    expect(screen.getByText(/1 change is waiting/)).toBeOnTheScreen();
  });

  it('can be unblocked', async () => {
    const { api } = await renderContacts([{ ...AMNA, status: 'blocked' }]);

    await pressButton('Unblock');
    await pressButton('Unblock');

    expect(api.listRequests('post', '/v1/contacts/{contact_id}/unblock')).toHaveLength(1);
  });

  it('can be called', async () => {
    const { device } = await renderContacts([AMNA]);

    await pressButton(/^Amna/);
    await pressButton(/Call her/);

    expect(device.linking.openedLinks).toEqual([{ kind: 'dialer', phone: AMNA.phone }]);
  });
});
