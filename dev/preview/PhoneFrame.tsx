import { useEffect, useRef, useState } from 'react';

import { ControlPanel, type PhoneSnapshot } from './ControlPanel';

const POLL_INTERVAL_MS = 200;

/** An iframe gives the app a phone's window size, and keeps its modals inside the frame. */
export function PhoneFrame() {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [snapshot, setSnapshot] = useState<PhoneSnapshot | null>(null);

  // The app changes the phone too, for example when it asks for a permission.
  useEffect(() => {
    const timer = setInterval(() => {
      const controls = iframeRef.current?.contentWindow?.preview;
      if (controls) setSnapshot({ controls, state: controls.getDeviceState() });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <main className="workbench">
      <iframe ref={iframeRef} title="Gulrah on a phone" src={window.location.href} />
      {snapshot && <ControlPanel {...snapshot} />}
    </main>
  );
}
