import { useAppSelector } from './useAppSelector';
import { useCurrentCity } from './useCurrentCity';

/** The police number of Pakistan, for a first launch that has not reached the server. */
const DEFAULT_EMERGENCY_NUMBER = '15';

export function useEmergencyNumber(): string {
  const alertNumber = useAppSelector((state) => state.alert.sent?.emergencyNumber);
  const city = useCurrentCity();
  return alertNumber ?? city?.emergencyNumber ?? DEFAULT_EMERGENCY_NUMBER;
}
