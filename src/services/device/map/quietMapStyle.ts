import type { MapStyleElement } from 'react-native-maps';

import { colors, foregroundColors } from '@/theme/colors';

const HIDDEN = [{ visibility: 'off' }];

/** Mutes the base map so that routes and markers stand out. Street and place names remain. */
export const QUIET_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: colors.map.land }] },
  { elementType: 'labels.icon', stylers: HIDDEN },
  { elementType: 'labels.text.fill', stylers: [{ color: foregroundColors.secondary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.map.road }] },
  { featureType: 'poi.business', stylers: HIDDEN },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.map.park }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.map.road }] },
  { featureType: 'transit', stylers: HIDDEN },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.map.water }] },
];
