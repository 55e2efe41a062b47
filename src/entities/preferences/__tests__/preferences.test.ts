import { loadPreferences, savePreference, usePreferences } from '..';
import { createMemoryKeyValueStore } from '../../../../test/support/memoryKeyValueStore';

it('starts with the system theme, dynamic colour on and crash reports off', async () => {
  await loadPreferences(createMemoryKeyValueStore());
  expect(usePreferences.getState()).toMatchObject({
    theme: 'system',
    dynamicColor: true,
    crashReports: false,
  });
});

it('reads the values that version 1 stores', async () => {
  await loadPreferences(
    createMemoryKeyValueStore({
      theme: 'dark',
      dynamicColor: 'false',
      crashReports: 'true',
      exactAlarmsOffered: 'true',
    }),
  );
  expect(usePreferences.getState()).toEqual({
    theme: 'dark',
    dynamicColor: false,
    crashReports: true,
    exactAlarmsOffered: true,
  });
});

it('resets only the value that is invalid', async () => {
  await loadPreferences(createMemoryKeyValueStore({ theme: 'sepia', dynamicColor: 'false' }));
  expect(usePreferences.getState()).toMatchObject({ theme: 'system', dynamicColor: false });
});

it('reverts a value that cannot be stored', async () => {
  const store = {
    ...createMemoryKeyValueStore(),
    setItem: () => Promise.reject(new Error('ENOSPC')),
  };
  await loadPreferences(store);
  await expect(savePreference(store, 'theme', 'dark')).rejects.toThrow('ENOSPC');
  expect(usePreferences.getState().theme).toBe('system');
});
