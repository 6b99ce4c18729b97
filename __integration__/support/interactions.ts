import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './time';

/** Presses a control, then runs the requests and renders that follow. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
