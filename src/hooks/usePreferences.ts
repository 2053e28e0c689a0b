import { useStore } from 'zustand';
import type { Preferences } from '../store/preferenceStore';
import { updatePreferences } from '../usecases/updatePreferences';
import { useAppContext } from './useAppContext';
import { useToast } from './useToast';

export function usePreferences() {
  const app = useAppContext();
  const showToast = useToast();

  function changePreferences(changes: Partial<Preferences>) {
    return updatePreferences(app, changes).catch(() =>
      showToast('errors.saveFailed'),
    );
  }

  return { preferences: useStore(app.preferenceStore), changePreferences };
}
