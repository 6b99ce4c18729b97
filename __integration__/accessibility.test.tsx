import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';

import { setConnected } from './support/actions';
import { openTab, pressButton } from './support/interactions';
import { renderApp } from './support/renderApp';

function spyOnAnnouncements() {
  return jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
}

it('announces a change on the visible screen', async () => {
  const app = await renderApp();
  const announce = spyOnAnnouncements();

  await setConnected(app, false);

  expect(announce).toHaveBeenCalledWith("You're offline");
});

it('announces nothing from a hidden screen', async () => {
  const app = await renderApp();
  await openTab('Settings');
  const announce = spyOnAnnouncements();

  await setConnected(app, false);

  expect(announce).not.toHaveBeenCalled();
});

it('opens a sheet without animation when motion is reduced', async () => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValueOnce(true);
  await renderApp();
  await openTab('Settings');

  await pressButton(/Delete account/);

  const sheet = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
  expect(sheet.props.animationType).toBe('none');
});
