import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';

/**
 * Lays out its subtree in the language's direction. I18nManager would need a restart. A Modal
 * starts a new layout root, so each one needs its own DirectionView.
 */
export function DirectionView({ children }: PropsWithChildren): ReactElement {
  const { direction } = useLanguage();
  return <View style={{ flex: 1, direction }}>{children}</View>;
}
