/**
 * @jest-environment node
 */
import { once } from 'node:events';
import { createServer } from 'node:http';

import { Server } from 'socket.io';

import { openSocketIo } from '@/services/realtime/socketIo';

const TOKEN = 'valid-token';
const CANNED_EVENT = ['share:stopped', { sharerId: 'user-amna' }];

let server;
let connection;

afterEach(async () => {
  connection.close();
  await server.close();
});

/** A callback whose next call can be awaited. */
function createCallback() {
  let notify = () => {};
  const callback = jest.fn((...values) => notify(values));
  callback.waitForCall = () => new Promise((resolve) => (notify = resolve));
  return callback;
}

/** Connects to a stand-in server on localhost, which emits a canned event to each new socket. */
async function connectClient({ token = TOKEN, refusals = [] } = {}) {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const receivedEvents = [];
  server = new Server(httpServer, { transports: ['websocket'] });
  server.use((socket, next) => {
    const refusal = socket.handshake.auth.token === TOKEN ? refusals.shift() : 'unauthorized';
    next(refusal && new Error(refusal));
  });
  server.on('connection', (socket) => {
    socket.onAny((name, payload) => receivedEvents.push([name, payload]));
    socket.on('point', (_, acknowledge) => acknowledge({ isTracking: true }));
    socket.emit(...CANNED_EVENT);
  });

  const callbacks = {
    onConnect: createCallback(),
    onDisconnect: createCallback(),
    onUnauthorized: createCallback(),
    onEvent: createCallback(),
  };
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  connection = openSocketIo({ url, token, ...callbacks });
  return { ...callbacks, receivedEvents };
}

function dropConnections() {
  for (const socket of server.sockets.sockets.values()) socket.conn.close();
}

test("delivers the server's events", async () => {
  const { onEvent } = await connectClient();
  expect(await onEvent.waitForCall()).toEqual(CANNED_EVENT);
});

test('resolves a request to its acknowledgement', async () => {
  const { onConnect } = await connectClient();
  await onConnect.waitForCall();
  await expect(connection.request('point', { lat: 1 })).resolves.toEqual({ isTracking: true });
});

test('reconnects after a dropped connection and receives events again', async () => {
  const { onDisconnect, onEvent } = await connectClient();
  await onEvent.waitForCall();
  dropConnections();
  await onDisconnect.waitForCall();
  expect(await onEvent.waitForCall()).toEqual(CANNED_EVENT);
});

test('replays nothing that was sent while disconnected', async () => {
  const { onConnect, onDisconnect, receivedEvents } = await connectClient();
  await onConnect.waitForCall();
  dropConnections();
  await onDisconnect.waitForCall();
  connection.emit('arrivals:unwatch');
  await expect(connection.request('point', { lat: 1 })).rejects.toThrow('disconnected');
  await onConnect.waitForCall();
  await connection.request('point', { lat: 2 });
  expect(receivedEvents).toEqual([['point', { lat: 2 }]]);
});

test('sends an event without a payload as an empty object', async () => {
  const { onConnect, receivedEvents } = await connectClient();
  await onConnect.waitForCall();
  connection.emit('arrivals:unwatch');
  await connection.request('point', { lat: 1 });
  expect(receivedEvents[0]).toEqual(['arrivals:unwatch', {}]);
});

test('reconnects after the server ends the connection', async () => {
  const { onConnect } = await connectClient();
  await onConnect.waitForCall();
  server.disconnectSockets(true);
  await onConnect.waitForCall();
  expect(onConnect).toHaveBeenCalledTimes(2);
});

test('retries after a refusal that is not about the token', async () => {
  const { onConnect, onUnauthorized } = await connectClient({ refusals: ['service_unavailable'] });
  await onConnect.waitForCall();
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('reports a refused token', async () => {
  const { onConnect, onUnauthorized } = await connectClient({ token: 'revoked-token' });
  await onUnauthorized.waitForCall();
  expect(onConnect).not.toHaveBeenCalled();
});
