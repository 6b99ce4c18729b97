import { pressButton } from './interactions';
import { advanceTime } from './time';

const TAP_GUARD_MS = 500;

export async function sendAlert() {
  await pressButton('Alert');
  await advanceTime(TAP_GUARD_MS);
  await pressButton('Send now');
}

export async function confirmSafety() {
  await pressButton("I'm safe");
  await pressButton("Yes, I'm safe");
}
