import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DateTimePickerProps } from '../../shared/ports';
import { clock } from '../system/clock';

/** Android has no combined picker, so this shows the date dialog and then the time dialog. */
export function DialogDateTimePicker({
  initialTime,
  minimumTime,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  // Copied into state, because reopening a dialog for new props would reset its selection.
  const [minimumDate] = useState(new Date(minimumTime));
  const [step, setStep] = useState<{ mode: 'date' | 'time'; value: Date }>({
    mode: 'date',
    value: new Date(initialTime),
  });

  const handleValue = useEffectEvent((value: Date) => {
    if (step.mode === 'date') {
      setStep({ mode: 'time', value });
    } else {
      onConfirm(value.getTime());
    }
  });
  const handleDismiss = useEffectEvent(onCancel);

  useEffect(() => {
    let isCurrentStep = true;
    DateTimePickerAndroid.open({
      ...step,
      minimumDate,
      is24Hour: clock.uses24HourFormat(),
      onValueChange: (_event, value) => handleValue(value),
      onDismiss: () => {
        // The cleanup's `dismiss` triggers this callback too.
        if (isCurrentStep) {
          handleDismiss();
        }
      },
      // Without this callback the library discards the error.
      onError: (error) => {
        handleDismiss();
        throw error;
      },
    });
    return () => {
      isCurrentStep = false;
      void DateTimePickerAndroid.dismiss(step.mode);
    };
  }, [step, minimumDate]);

  return null;
}
