import { selectConnectionStatus, type ConnectionStatus } from '@/store/connectionSlice';

import { useAppSelector } from './useAppSelector';

export function useConnectionStatus(): ConnectionStatus {
  return useAppSelector(selectConnectionStatus);
}
