import { useAcceptedContacts } from '@/features/sharing/useAcceptedContacts';
import { useOpenCheckIns } from '@/hooks/useOpenCheckIns';
import type { WatchedCheckIn } from '@/services/api/types';

/** The trips that she watches, recently ended ones included, each with its rider's name. */
export function useWatchedTrips(): { checkIn: WatchedCheckIn; name: string }[] {
  const { data: contacts = [] } = useAcceptedContacts();
  const checkIns = useOpenCheckIns().data?.watched ?? [];
  return checkIns.flatMap((checkIn) => {
    const rider = contacts.find(({ userId }) => userId === checkIn.riderId);
    return rider ? { checkIn, name: rider.name } : [];
  });
}
