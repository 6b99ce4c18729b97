import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type {
  AppStatus,
  LocationPermission,
  PermissionStatus,
  PositionFix,
} from '@/services/device/types';

export type LocationAvailability =
  'loading' | 'undetermined' | 'denied' | 'blocked' | 'servicesOff' | 'approximate' | 'precise';

interface DeviceState {
  appStatus: AppStatus;
  locationPermission: LocationPermission | null;
  notificationPermission: PermissionStatus | null;
  /** The newest fix from any source. */
  fix: PositionFix | null;
}

const initialState: DeviceState = {
  appStatus: 'active',
  locationPermission: null,
  notificationPermission: null,
  fix: null,
};

function getAvailability({ locationPermission: permission }: DeviceState): LocationAvailability {
  if (!permission) return 'loading';
  if (permission.status !== 'granted') return permission.status;
  if (!permission.areServicesEnabled) return 'servicesOff';
  return permission.isPrecise ? 'precise' : 'approximate';
}

function canReadLocation(state: DeviceState): boolean {
  return ['precise', 'approximate'].includes(getAvailability(state));
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    appStatusChanged(state, action: PayloadAction<AppStatus>) {
      state.appStatus = action.payload;
    },
    locationPermissionRead(state, action: PayloadAction<LocationPermission>) {
      state.locationPermission = action.payload;
      if (!canReadLocation(state)) state.fix = null;
    },
    notificationPermissionRead(state, action: PayloadAction<PermissionStatus>) {
      state.notificationPermission = action.payload;
    },
    fixReceived(state, action: PayloadAction<PositionFix>) {
      state.fix = action.payload;
    },
  },
  selectors: {
    selectLocationAvailability: getAvailability,
    selectCanReadLocation: canReadLocation,
  },
});

export const { appStatusChanged, locationPermissionRead, notificationPermissionRead, fixReceived } =
  deviceSlice.actions;
export const { selectLocationAvailability, selectCanReadLocation } = deviceSlice.selectors;
