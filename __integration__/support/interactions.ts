import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/navigation/TabBar';

import { advanceTime } from './time';

/** Presses a control, then runs the requests and renders that follow. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', { name });
}

export function getTab(name: string) {
  return screen.getByRole(TAB_ROLE, { name });
}

export function openTab(name: string) {
  return pressControl(TAB_ROLE, name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
