import type { OpenedLink } from '../fakes/linking';
import { NURSERY_POSITION } from '../fakes/location';
import type { DeviceState, PreviewControls } from './types';

export interface PhoneSnapshot {
  controls: PreviewControls;
  state: DeviceState;
}

type Presets = Record<string, Partial<DeviceState>>;

const GRANTED = { status: 'granted', isPrecise: true, areServicesEnabled: true } as const;

const PRESETS_BY_GROUP: Record<string, Presets> = {
  Network: {
    Online: { isAirplaneMode: false },
    'Airplane mode': { isAirplaneMode: true },
  },
  Position: {
    'Nursery stop': { position: NURSERY_POSITION },
    '200 m away': { position: { lat: 24.8595, lng: 67.065, accuracyM: 20 } },
    'Weak signal': { position: { ...NURSERY_POSITION, accuracyM: 250 } },
    'Far from stops': { position: { lat: 24.99, lng: 66.98, accuracyM: 12 } },
    Hyderabad: { position: { lat: 25.396, lng: 68.3578, accuracyM: 12 } },
    'No signal': { position: null },
  },
  'Location permission': {
    Precise: { locationPermission: GRANTED },
    Approximate: { locationPermission: { ...GRANTED, isPrecise: false } },
    'Not asked': { locationPermission: { ...GRANTED, status: 'undetermined' } },
    Denied: { locationPermission: { ...GRANTED, status: 'denied' } },
    Blocked: { locationPermission: { ...GRANTED, status: 'blocked' } },
    'GPS off': { locationPermission: { ...GRANTED, areServicesEnabled: false } },
  },
  Notifications: {
    Allowed: { notificationPermission: 'granted' },
    'Not asked': { notificationPermission: 'undetermined' },
    Blocked: { notificationPermission: 'blocked' },
  },
  'Text size': {
    '100%': { fontScale: 1 },
    '130%': { fontScale: 1.3 },
    '200%': { fontScale: 2 },
  },
};

function isPresetActive(preset: Partial<DeviceState>, state: DeviceState): boolean {
  const locationPermission = { ...state.locationPermission, ...preset.locationPermission };
  return JSON.stringify({ ...state, ...preset, locationPermission }) === JSON.stringify(state);
}

function describeLink(link: OpenedLink): string {
  switch (link.kind) {
    case 'dialer':
      return `Dialer: ${link.phone}`;
    case 'textMessage':
      return `Text to ${link.phones.join(', ')}: ${link.body}`;
    case 'maps':
      return `Maps: ${link.lat}, ${link.lng}`;
    case 'settings':
      return "The phone's settings";
  }
}

export function ControlPanel({ controls, state }: PhoneSnapshot) {
  const lastLink = controls.device.linking.openedLinks.at(-1);

  function moveToCoordinates(form: FormData): void {
    const lat = Number(form.get('lat'));
    const lng = Number(form.get('lng'));
    controls.updateDeviceState({ position: { ...NURSERY_POSITION, lat, lng } });
  }

  return (
    <aside>
      <h1>Gulrah preview</h1>
      <p>
        Sign-in codes, pushes and the rescue desk&apos;s records arrive in the{' '}
        <a href={`${controls.apiUrl}/dev/inbox`} target="_blank" rel="noreferrer">
          dev inbox
        </a>
        . Each tab is its own phone:{' '}
        <a href={window.location.href} target="_blank" rel="noreferrer">
          open a second one
        </a>
        .
      </p>
      {Object.entries(PRESETS_BY_GROUP).map(([group, presets]) => (
        <fieldset key={group}>
          <legend>{group}</legend>
          {Object.entries(presets).map(([name, preset]) => (
            <button
              key={name}
              aria-pressed={isPresetActive(preset, state)}
              onClick={() => controls.updateDeviceState(preset)}
            >
              {name}
            </button>
          ))}
        </fieldset>
      ))}
      <form action={moveToCoordinates}>
        <fieldset>
          <legend>Other position</legend>
          <input
            name="lat"
            type="number"
            step="any"
            min={-85}
            max={85}
            placeholder="Latitude"
            aria-label="Latitude"
            required
          />
          <input
            name="lng"
            type="number"
            step="any"
            min={-180}
            max={180}
            placeholder="Longitude"
            aria-label="Longitude"
            required
          />
          <button>Move</button>
        </fieldset>
      </form>
      <fieldset>
        <legend>Last opened outside the app</legend>
        <output>{lastLink ? describeLink(lastLink) : 'Nothing yet'}</output>
      </fieldset>
    </aside>
  );
}
