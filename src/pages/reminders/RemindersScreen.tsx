import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  listReminderOverviews,
  PermissionWarning,
  type ReminderOverview,
} from '../../features/reminders';
import { queryKeys, useAppContext } from '../../shared/context';
import { openNote, type RouteProps } from '../../shared/navigation';
import { strings } from '../../shared/strings';
import { Header, Notice, QueryFallback, Screen, SectionHeading } from '../../shared/ui';
import { ReminderRow } from './ReminderRow';

function SchedulerWarning() {
  const { scheduler, system } = useAppContext();
  const { data: status, refetch } = useQuery({
    queryKey: [...queryKeys.reminders, 'status'],
    queryFn: () => scheduler.getStatus(),
  });
  // The owner changes permissions in system settings, while the app is in the background.
  useEffect(() => system.subscribeToLifecycle(() => void refetch()), [system, refetch]);

  if (status?.notificationsAllowed === false) {
    return (
      <PermissionWarning
        message={strings.reminders.notificationsOff}
        openSettings={() => scheduler.openNotificationSettings()}
      />
    );
  }
  if (status?.exactAlarmsAllowed === false) {
    return (
      <PermissionWarning
        message={strings.reminders.inexactBody}
        openSettings={() => scheduler.openExactAlarmSettings()}
      />
    );
  }
  return null;
}

function listSectionRows(
  heading: string,
  reminders: ReminderOverview[],
): (string | ReminderOverview)[] {
  return reminders.length > 0 ? [heading, ...reminders] : [];
}

export function RemindersScreen({ navigation }: RouteProps<'Reminders'>) {
  const { database } = useAppContext();
  const query = useQuery({
    queryKey: queryKeys.reminders,
    queryFn: () => database.read(listReminderOverviews),
    enabled: useIsFocused(),
  });

  function renderContent() {
    if (!query.data) return <QueryFallback query={query} />;
    const { upcoming, fired } = query.data;
    const rows = [
      ...listSectionRows(strings.reminders.upcoming, upcoming),
      ...listSectionRows(strings.reminders.fired, fired),
    ];
    if (rows.length === 0) {
      return (
        <Notice
          icon="bell"
          title={strings.reminders.emptyTitle}
          body={strings.reminders.emptyBody}
        />
      );
    }
    return (
      <FlashList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.messageId)}
        getItemType={(row) => typeof row}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={upcoming.length > 0 ? SchedulerWarning : null}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionHeading>{item}</SectionHeading>
          ) : (
            <ReminderRow
              reminder={item}
              onOpen={() => openNote(navigation, item.chatId, item.messageId)}
            />
          )
        }
      />
    );
  }

  return (
    <Screen>
      <Header title={strings.reminders.title} onBack={navigation.goBack} />
      {renderContent()}
    </Screen>
  );
}
