import { render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';

import { FakeMapView } from '../../dev/fakes/map/FakeMapView';
import { startRuntime, type StartOptions } from './startRuntime';
import { advanceTime } from './time';

/** Renders the real App, signed in as Sana with the contacts Amna and Hira by default. */
export async function renderApp(options?: StartOptions) {
  const harness = await startRuntime(options);

  async function mountApp() {
    render(<App runtime={harness.runtime} MapView={FakeMapView} />);
    await advanceTime();
  }

  await mountApp();
  return Object.assign(harness, {
    async restartApp(delayMs = 0) {
      screen.unmount();
      await harness.restart(delayMs);
      await mountApp();
    },
  });
}
