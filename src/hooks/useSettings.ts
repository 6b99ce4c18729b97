import { useCallback } from 'react';

import type { Language } from '@/i18n/language';
import { settingsChanged, type Settings } from '@/store/settingsSlice';

import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

interface SettingsControls extends Settings {
  updateSettings(changes: Partial<Omit<Settings, 'language'>>): void;
  /** Also tells the server, which words her texts and pushes. */
  setLanguage(language: Language): void;
}

export function useSettings(): SettingsControls {
  const { store, outbox } = useRuntime();
  const settings = useAppSelector((state) => state.settings);

  const updateSettings = useCallback(
    (changes: Partial<Settings>) => void store.dispatch(settingsChanged(changes)),
    [store],
  );

  function setLanguage(language: Language): void {
    updateSettings({ language });
    if (store.getState().session.accountId) outbox.enqueue({ kind: 'updateLanguage', language });
  }

  return { ...settings, updateSettings, setLanguage };
}
