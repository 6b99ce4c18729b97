import { useAppSelector } from './useAppSelector';

export function useIsAppActive(): boolean {
  return useAppSelector((state) => state.device.appStatus === 'active');
}
