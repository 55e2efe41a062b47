import { useState } from 'react';
import { savePreference, usePreferences } from '../../entities/preferences';
import type { Reminder } from '../../entities/reminder';
import { useAppContext, useTimeFormat, type AppContext } from '../../shared/context';
import { formatReminderTime } from '../../shared/lib';
import { PermissionDeniedError } from '../../shared/ports';
import { strings } from '../../shared/strings';
import {
  OptionRow,
  runAction,
  showDialog,
  showFailure,
  showSheet,
  type IconName,
} from '../../shared/ui';
import { PermissionWarning } from './PermissionWarning';
import { getQuickChoiceTime, listQuickChoices, type QuickChoice } from './quickChoices';
import { removeReminder, setReminder } from './reminderCommands';

const CHOICE_ICONS: Record<QuickChoice, IconName> = {
  inOneHour: 'clock',
  thisEvening: 'moon',
  tomorrow: 'sun',
};

type CurrentReminder = Pick<Reminder, 'fireAt' | 'state'> | null;

interface ReminderPickerProps {
  messageId: string;
  current: CurrentReminder;
  onDone(): void;
}

async function offerExactAlarmsOnce(context: AppContext): Promise<void> {
  const { scheduler, keyValueStore } = context;
  const { exactAlarmsAllowed } = await scheduler.getStatus();
  if (exactAlarmsAllowed || usePreferences.getState().exactAlarmsOffered) return;
  showDialog({
    title: strings.reminders.inexactTitle,
    body: strings.reminders.inexactBody,
    dismissLabel: strings.common.notNow,
    action: {
      label: strings.common.openSettings,
      onPress: () => runAction(context, scheduler.openExactAlarmSettings()),
    },
  });
  await savePreference(keyValueStore, 'exactAlarmsOffered', true);
}

function ReminderPicker({ messageId, current, onDone }: ReminderPickerProps) {
  const context = useAppContext();
  const { clock, scheduler, DateTimePicker } = context;
  const { today, uses24Hours } = useTimeFormat();
  const [openedAt] = useState(() => clock.now());
  const [isPickingTime, setIsPickingTime] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

  function saveReminder(fireAt: number) {
    setIsPickingTime(false);
    setReminder(context, messageId, fireAt)
      .then(onDone)
      .then(() => offerExactAlarmsOnce(context))
      .catch((error: unknown) => {
        if (error instanceof PermissionDeniedError) setIsDenied(true);
        else showFailure(context, error);
      });
  }

  return (
    <>
      {isDenied && (
        <PermissionWarning
          message={strings.reminders.permissionDenied}
          openSettings={() => scheduler.openNotificationSettings()}
        />
      )}
      {listQuickChoices(openedAt).map((choice) => (
        <OptionRow
          key={choice}
          icon={CHOICE_ICONS[choice]}
          label={strings.reminders.choices[choice]}
          value={formatReminderTime(getQuickChoiceTime(choice, openedAt), today, uses24Hours)}
          onPress={() => saveReminder(getQuickChoiceTime(choice, openedAt))}
        />
      ))}
      <OptionRow
        icon="calendar"
        label={strings.reminders.custom}
        onPress={() => setIsPickingTime(!isPickingTime)}
      />
      {isPickingTime && (
        <DateTimePicker
          initialTime={
            current?.state === 'scheduled'
              ? current.fireAt
              : getQuickChoiceTime('inOneHour', openedAt)
          }
          minimumTime={openedAt}
          onConfirm={saveReminder}
          onCancel={() => setIsPickingTime(false)}
        />
      )}
      {current && (
        <OptionRow
          icon="bellOff"
          label={strings.reminders.remove}
          value={formatReminderTime(current.fireAt, today, uses24Hours)}
          isDestructive
          onPress={() => runAction(context, removeReminder(context, messageId).then(onDone))}
        />
      )}
    </>
  );
}

export function showReminderPicker(messageId: string, current: CurrentReminder): void {
  showSheet(strings.reminders.pickerTitle, (close) => (
    <ReminderPicker messageId={messageId} current={current} onDone={close} />
  ));
}
