import { screen } from '@testing-library/react-native';

import { AMNA } from '../dev/fakes/api/factories';
import { fillField, openTab, pressButton } from './support/interactions';
import { renderApp } from './support/renderApp';
import { START_TIME_MS } from './support/startRuntime';
import { advanceTime, HOUR_MS, MINUTE_MS, runAndSettle } from './support/time';

function createRequest({ isIncoming, expiresInMs = 6 * 24 * HOUR_MS }) {
  return {
    ...AMNA,
    status: 'pending',
    isIncoming,
    displayName: isIncoming ? AMNA.displayName : null,
    userId: null,
    expiresAt: new Date(START_TIME_MS + expiresInMs).toISOString(),
  };
}

async function renderContacts(contacts, arrange?) {
  const app = await renderApp({
    arrange: (fakes) => {
      fakes.api.data.contacts = contacts.map((contact) => ({ ...contact }));
      arrange?.(fakes);
    },
  });
  await openTab('Contacts');
  return app;
}

async function addContact(phone = '0333 5550177') {
  await pressButton('Add by phone number');
  await fillField('Her mobile number', phone);
  await pressButton('Send request');
}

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

describe('adding', () => {
  it('lists the number as pending', async () => {
    await renderContacts([]);

    await addContact();

    expect(screen.getByRole('button', { name: /0333 5550177/ })).toHaveTextContent(/Pending/);
  });

  it('shows a refusal beside the number', async () => {
    await renderContacts([], ({ api }) =>
      api.setFault('post', '/v1/contacts', { status: 422, code: 'contact_is_self' }),
    );

    await addContact();

    expect(screen.getByRole('alert')).toHaveTextContent(/That's your own number/);
  });

  it('shows an offline request as waiting', async () => {
    const { device } = await renderContacts([]);
    await runAndSettle(() => device.network.setConnected(false));

    await addContact();

    expect(screen.getByLabelText('0333 5550177')).toHaveTextContent(/Not sent yet.*Waiting/);
  });

  it('reports a queued request that the server later refuses', async () => {
    const { api, device } = await renderContacts([]);
    await runAndSettle(() => device.network.setConnected(false));
    await addContact();

    api.setFault('post', '/v1/contacts', { status: 409, code: 'contact_limit' });
    await runAndSettle(() => device.network.setConnected(true));

    expect(screen.getByText(/request wasn't sent. The limit of 20 contacts/)).toBeOnTheScreen();
  });
});

describe('a request', () => {
  it('becomes a contact when she accepts it', async () => {
    await renderContacts([createRequest({ isIncoming: true })]);

    await pressButton('Accept');

    expect(screen.getByRole('button', { name: /^Amna/ })).toHaveTextContent(/Accepted/);
  });

  it('is deleted when she declines it', async () => {
    const { api } = await renderContacts([createRequest({ isIncoming: true })]);

    await pressButton('Decline');

    expect(api.data.contacts).toEqual([]);
  });

  it('can be answered by blocking', async () => {
    const { api } = await renderContacts([createRequest({ isIncoming: true })]);

    await pressButton(/^Amna/);
    await pressButton('Block');

    expect(api.data.contacts[0].status).toBe('blocked');
  });

  it('lets its sender text an invitation', async () => {
    const { device } = await renderContacts([createRequest({ isIncoming: false })]);

    await pressButton(/Text her about Gulrah/);

    expect(device.linking.openedLinks).toMatchObject([
      { kind: 'textMessage', phones: [AMNA.phone] },
    ]);
  });

  it('can be withdrawn by its sender', async () => {
    const { api } = await renderContacts([createRequest({ isIncoming: false })]);

    await pressButton(/0300 5550102/);
    await pressButton('Withdraw request');

    expect(api.data.contacts).toEqual([]);
  });
});

describe('a withdrawn request that was still queued', () => {
  async function withdrawOfflineRequest() {
    const app = await renderContacts([]);
    await runAndSettle(() => app.device.network.setConnected(false));
    await addContact('0300 5550102');
    await pressButton(/0300 5550102/);
    await pressButton('Withdraw request');
    return app;
  }

  it('leaves the list at once', async () => {
    await withdrawOfflineRequest();

    expect(screen.getByText('Add someone you trust')).toBeOnTheScreen();
  });

  it('is not sent after reconnecting', async () => {
    const { api, device } = await withdrawOfflineRequest();

    await runAndSettle(() => device.network.setConnected(true));

    expect(api.data.contacts).toEqual([]);
  });

  it('is listed again if an earlier attempt reached the server', async () => {
    const { api, device } = await withdrawOfflineRequest();
    api.data.contacts = [createRequest({ isIncoming: false })];

    await runAndSettle(() => device.network.setConnected(true));

    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('leaves her other queued request in the queue', async () => {
    const { api, device } = await renderContacts([]);
    await runAndSettle(() => device.network.setConnected(false));
    await addContact('0300 5550102');
    await addContact('0300 5550103');
    await pressButton(/0300 5550102/);
    await pressButton('Withdraw request');

    await runAndSettle(() => device.network.setConnected(true));

    expect(api.listRequests('post', '/v1/contacts')).toMatchObject([
      { body: { phone: '0300 5550103' } },
    ]);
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
