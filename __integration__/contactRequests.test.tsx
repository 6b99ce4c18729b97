import { screen } from '@testing-library/react-native';

import { AMNA } from '../dev/fakes/api/factories';
import { addContact, createRequest, renderContacts } from './support/contacts';
import { pressButton } from './support/interactions';
import { runAndSettle } from './support/time';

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
