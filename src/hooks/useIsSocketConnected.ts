import { useAppSelector } from './useAppSelector';

export function useIsSocketConnected(): boolean {
  return useAppSelector((state) => state.connection.isSocketConnected);
}
