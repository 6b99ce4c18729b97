import { registerRootComponent } from 'expo';

import { launchRuntime } from './launch';
import { PhoneFrame } from './PhoneFrame';
import { PhoneScreen } from './PhoneScreen';

const MIN_FRAMED_WINDOW_WIDTH = 760;

// A wide window shows this same page in a phone-sized iframe, which takes the second branch.
if (window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
  registerRootComponent(PhoneFrame);
} else {
  void launchRuntime(window.previewLaunchOptions).then((runtime) =>
    registerRootComponent(() => <PhoneScreen runtime={runtime} />),
  );
}
