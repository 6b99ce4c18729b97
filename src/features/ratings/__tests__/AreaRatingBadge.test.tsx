import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { RuntimeProvider } from '@/app/RuntimeProvider';
import { getI18n } from '@/i18n/i18n';

import { startRuntime } from '../../../../__integration__/support/startRuntime';
import { advanceTime } from '../../../../__integration__/support/time';
import { createArea } from '../../../../dev/fakes/api/ratings';
import { AreaRatingBadge } from '../AreaRatingBadge';

const STOP = { lat: 24.8607, lng: 67.0636 };

async function renderBadge(arrange?) {
  const { runtime } = await startRuntime({ arrange });
  render(
    <RuntimeProvider runtime={runtime}>
      <I18nextProvider i18n={getI18n('en')}>
        <AreaRatingBadge {...STOP} />
      </I18nextProvider>
    </RuntimeProvider>,
  );
  await advanceTime();
}

it("shows the average of the stop's area", async () => {
  await renderBadge(({ api }) => {
    api.data.ratings.areas = [createArea(STOP, { count: 12, average: 4.2 })];
  });

  const badge = screen.getByLabelText('Safety around this stop: 4.2 out of 5, Safe');
  expect(badge).toHaveTextContent(/Safety 4\.2/);
});

it('says when the area has too few ratings', async () => {
  await renderBadge();

  expect(screen.getByText('Not enough ratings')).toBeOnTheScreen();
});

it('shows nothing when the rating does not load', async () => {
  await renderBadge(({ api }) => api.setFault('post', '/v1/areas/lookup', 'unreachable'));

  expect(screen.toJSON()).toBeNull();
});
