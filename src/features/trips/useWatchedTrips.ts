import { useAcceptedContacts } from '@/features/sharing/useAcceptedContacts';
import { useEndedCheckIns } from '@/hooks/useEndedCheckIns';
import { useOpenCheckIns } from '@/hooks/useOpenCheckIns';
import type { WatchedCheckIn } from '@/services/api/types';

/** The trips that she watches, after those that have just ended, each with its rider's name. */
export function useWatchedTrips(): { checkIn: WatchedCheckIn; name: string }[] {
  const { data: contacts = [] } = useAcceptedContacts();
  const endedCheckIns = useEndedCheckIns();
  const openCheckIns = useOpenCheckIns().data?.watched ?? [];
  return [...endedCheckIns, ...openCheckIns].flatMap((checkIn) => {
    const rider = contacts.find(({ userId }) => userId === checkIn.riderId);
    return rider ? { checkIn, name: rider.name } : [];
  });
}
