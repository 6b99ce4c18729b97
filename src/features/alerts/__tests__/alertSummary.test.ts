import { formatHelpText, getAlertSummary, listAlertStats } from '@/features/alerts/alertSummary';
import { getI18n } from '@/i18n/i18n';

import { createDelivery } from '../../../../dev/fakes/api/factories';

const { t } = getI18n('en');
const RAISED_AT_MS = new Date(2027, 0, 11, 18, 41).getTime();
const LOCATION = { lat: 24.8607, lng: 67.0636, accuracyM: 12, recordedAtMs: RAISED_AT_MS };
const ALERT = {
  status: 'sent',
  raisedAtMs: RAISED_AT_MS,
  receivedAtMs: RAISED_AT_MS,
  location: LOCATION,
  deliveries: [createDelivery()],
};
const CONTEXT = {
  nowMs: RAISED_AT_MS,
  connectionStatus: 'online',
  isSignedOut: false,
  emergencyNumber: '15',
};
const CONTACT_ACKNOWLEDGEMENT = createDelivery({ state: 'acknowledged' });
const AUTHORITY_ACKNOWLEDGEMENT = createDelivery({
  state: 'acknowledged',
  recipientType: 'authority',
});

function getSummary(alertChanges, contextChanges = {}) {
  return getAlertSummary(t, { ...ALERT, ...alertChanges }, { ...CONTEXT, ...contextChanges });
}

describe('getAlertSummary', () => {
  it.each([
    ['pending', {}, /^Sending it now/],
    ['pending', { connectionStatus: 'offline' }, /^No connection/],
    ['pending', { connectionStatus: 'unreachable' }, /^Gulrah isn't answering/],
    ['failed', {}, /^Gulrah isn't answering/],
    ['failed', { isSignedOut: true, connectionStatus: 'offline' }, /^You were signed out/],
  ])('explains why a %s alert is not sent in the context %j', (status, context, expected) => {
    expect(getSummary({ status }, context).subtitle).toMatch(expected);
  });

  it.each([
    [119_999, 'Your alert is sent'],
    [120_000, 'Call 15 now'],
  ])('titles an unacknowledged alert after %i ms "%s"', (ageMs, expected) => {
    expect(getSummary({}, { nowMs: RAISED_AT_MS + ageMs }).title).toBe(expected);
  });

  it.each([
    ['Amna has seen it', [CONTACT_ACKNOWLEDGEMENT]],
    ['The desk has seen it', [AUTHORITY_ACKNOWLEDGEMENT]],
    ['2 have seen it', [CONTACT_ACKNOWLEDGEMENT, AUTHORITY_ACKNOWLEDGEMENT]],
  ])('titles an old, acknowledged alert "%s"', (expected, deliveries) => {
    expect(getSummary({ deliveries }, { nowMs: RAISED_AT_MS + 600_000 }).title).toBe(expected);
  });

  it('dates a queued alert from when the server received it', () => {
    expect(getSummary({ receivedAtMs: RAISED_AT_MS + 300_000 }).overline).toBe(
      'Alert sent at 6:46\u00A0pm',
    );
  });
});

describe('listAlertStats', () => {
  it("lists the location's age, its accuracy and the acknowledgement count", () => {
    const alert = { ...ALERT, deliveries: [CONTACT_ACKNOWLEDGEMENT, createDelivery()] };

    const values = listAlertStats(t, alert, RAISED_AT_MS + 8_000).map(({ value }) => value);

    expect(values).toEqual(['8\u00A0s ago', '12\u00A0m', '1 of 2']);
  });
});

describe('formatHelpText', () => {
  it("holds the fix's time and a maps link", () => {
    expect(formatHelpText(t, LOCATION)).toBe(
      'I need help. My location at 6:41 pm: https://maps.google.com/?q=24.86070,67.06360',
    );
  });

  it('puts no direction mark next to the link in Urdu', () => {
    expect(formatHelpText(getI18n('ur').t, LOCATION)).toMatch(/ https:\S+67\.06360$/);
  });

  it('asks for a call without a location', () => {
    expect(formatHelpText(t, null)).toContain('Please call me');
  });
});
