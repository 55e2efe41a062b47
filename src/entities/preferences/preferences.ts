import { z } from 'zod';
import { create } from 'zustand';
import type { KeyValueStore } from '../../shared/ports';

// Each setting has its own key, and falls back to its default alone when missing or invalid.
const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  dynamicColor: z.stringbool().catch(true),
  crashReports: z.stringbool().catch(false),
  exactAlarmsOffered: z.stringbool().catch(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferences = create<Preferences>(() => preferencesSchema.parse({}));

export async function loadPreferences(store: KeyValueStore): Promise<void> {
  const entries = await Promise.all(
    Object.keys(preferencesSchema.shape).map(async (key) => [key, await store.getItem(key)]),
  );
  usePreferences.setState(preferencesSchema.parse(Object.fromEntries(entries)));
}

/** Applies the value at once, and reverts it if it cannot be stored. */
export async function savePreference<Key extends keyof Preferences>(
  store: KeyValueStore,
  key: Key,
  value: Preferences[Key],
): Promise<void> {
  const previousValue = usePreferences.getState()[key];
  usePreferences.setState({ [key]: value });
  try {
    await store.setItem(key, String(value));
  } catch (error) {
    usePreferences.setState({ [key]: previousValue });
    throw error;
  }
}
