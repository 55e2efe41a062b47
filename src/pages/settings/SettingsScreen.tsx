import { useQuery } from '@tanstack/react-query';
import { ScrollView, StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { getAttachmentBytes } from '../../entities/message';
import { savePreference, usePreferences, type Preferences } from '../../entities/preferences';
import { runExport, runRestore } from '../../features/backup';
import { queryKeys, useAppContext } from '../../shared/context';
import { formatByteSize } from '../../shared/lib';
import type { RouteProps } from '../../shared/navigation';
import { strings } from '../../shared/strings';
import { sizes, useSystemPalette } from '../../shared/theme';
import { Chip, Header, OptionRow, runAction, Screen, SectionHeading } from '../../shared/ui';
import { SwitchRow } from './SwitchRow';

const THEME_OPTIONS: Preferences['theme'][] = ['system', 'light', 'dark'];

export function SettingsScreen({ navigation }: RouteProps<'Settings'>) {
  const context = useAppContext();
  const preferences = usePreferences();
  const systemPalette = useSystemPalette(context.system);
  const { data: usedBytes } = useQuery({
    queryKey: queryKeys.storageUsage,
    queryFn: () => context.database.read(getAttachmentBytes),
  });
  const { settings } = strings;

  function changePreference<Key extends keyof Preferences>(key: Key, value: Preferences[Key]) {
    runAction(context, savePreference(context.keyValueStore, key, value));
  }

  return (
    <Screen>
      <Header title={settings.title} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={styles.content}>
        <SectionHeading>{settings.appearance}</SectionHeading>
        <View role="radiogroup" aria-label={settings.appearance} style={styles.themes}>
          {THEME_OPTIONS.map((theme) => (
            <Chip
              key={theme}
              label={settings.themes[theme]}
              isSelected={theme === preferences.theme}
              onPress={() => changePreference('theme', theme)}
              style={styles.theme}
            />
          ))}
        </View>
        {systemPalette && (
          <SwitchRow
            icon="palette"
            label={settings.dynamicColor}
            isOn={preferences.dynamicColor}
            onChange={(isOn) => changePreference('dynamicColor', isOn)}
          />
        )}

        <SectionHeading>{settings.storage}</SectionHeading>
        <OptionRow
          icon="attach"
          label={settings.attachments}
          value={usedBytes === undefined ? '…' : formatByteSize(usedBytes)}
        />
        <OptionRow
          icon="upload"
          label={strings.backup.export}
          onPress={() => void runExport(context)}
        />
        <OptionRow
          icon="download"
          label={strings.backup.restore}
          onPress={() => void runRestore(context)}
        />

        <SectionHeading>{settings.privacy}</SectionHeading>
        <SwitchRow
          icon="bug"
          label={settings.crashReports}
          description={context.crashReporter ? undefined : settings.noCrashReporter}
          isOn={preferences.crashReports}
          onChange={(isOn) => changePreference('crashReports', isOn)}
        />

        <SectionHeading>{settings.app}</SectionHeading>
        <OptionRow
          icon="info"
          label={strings.about.title}
          value={version}
          onPress={() => navigation.navigate('About')}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.gutter },
  themes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 8,
  },
  theme: { flexGrow: 1, minWidth: '30%' },
});
