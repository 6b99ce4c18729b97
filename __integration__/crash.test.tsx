import { render } from '@testing-library/react-native';

import { App } from '@/app/App';

import { FakeMapView } from '../dev/fakes/map/FakeMapView';
import { getTab, pressButton } from './support/interactions';
import { startRuntime } from './support/startRuntime';
import { advanceTime } from './support/time';

async function renderCrashedApp() {
  const map = { error: new Error('The map failed to render') };
  function CrashingMapView(props) {
    if (map.error) throw map.error;
    return <FakeMapView {...props} />;
  }
  const { device, runtime } = await startRuntime();
  const captureError = jest.spyOn(device.crashReporter, 'captureError').mockImplementation();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  render(<App runtime={runtime} MapView={CrashingMapView} />);
  await advanceTime();
  return { device, map, captureError };
}

it('still offers the dialer after a screen crashes', async () => {
  const { device } = await renderCrashedApp();

  await pressButton('Call emergency number 15');

  expect(device.linking.openedLinks).toEqual([{ kind: 'dialer', phone: '15' }]);
});

it('reports the crash', async () => {
  const { map, captureError } = await renderCrashedApp();

  expect(captureError).toHaveBeenCalledWith(map.error);
});

it('opens the app again', async () => {
  const { map } = await renderCrashedApp();
  map.error = null;

  await pressButton('Open Gulrah again');

  expect(getTab('Home')).toBeSelected();
});
