import { useState, type ReactElement } from 'react';

import { GreetingHeader } from '@/features/sharing/GreetingHeader';
import { ShareSheet } from '@/features/sharing/ShareSheet';
import { SharingHeader } from '@/features/sharing/SharingHeader';
import { useOutgoingShares } from '@/hooks/useOutgoingShares';

export function HomeHeader(): ReactElement {
  const { shares } = useOutgoingShares();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {shares.length > 0 ? (
        <SharingHeader />
      ) : (
        <GreetingHeader onShare={() => setIsSheetOpen(true)} />
      )}
      <ShareSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
