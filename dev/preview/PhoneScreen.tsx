import { useEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { App } from '@/app/App';
import type { Runtime } from '@/app/runtime';
import { getDirection } from '@/i18n/language';

import { FakeMapView } from '../fakes/map/FakeMapView';

export function PhoneScreen({ runtime }: { runtime: Runtime }) {
  const { store } = runtime;
  const lang = useSyncExternalStore(store.subscribe, () => store.getState().settings.language);
  const dir = getDirection(lang);

  useEffect(() => {
    Object.assign(document.documentElement, { lang, dir });
  }, [lang, dir]);

  return (
    // react-native-web resolves `start` and `end` from these props, which React Native's types lack.
    <View id="phone-screen" style={{ flex: 1 }} {...{ lang, dir }}>
      <App runtime={runtime} MapView={FakeMapView} />
    </View>
  );
}
