import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Alert, Platform } from 'react-native';
import { formatLocalDate } from '../../ui/format.ts';
import { ValuePill } from '../../ui/value-pill.tsx';
import type { Confirmation, DateTimeInputProps, DialogService } from '../services.ts';

/** Any date without a daylight-saving change serves to carry a time of day. */
const TIME_CARRIER_DATE = '2001-01-15';

function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

// The pickers work in the phone's time zone, and so does an ISO date-time without an offset.
function parsePickerValue(mode: DateTimeInputProps['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `${TIME_CARRIER_DATE}T${value}:00`);
}

function formatPickerValue(mode: DateTimeInputProps['mode'], date: Date): string {
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  if (mode === 'time') return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

function DateTimeInput({ mode, value, onChange, accessibilityLabel, minimumDate }: DateTimeInputProps): ReactNode {
  const options = {
    mode,
    value: parsePickerValue(mode, value),
    minimumDate: minimumDate ? parsePickerValue('date', minimumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(formatPickerValue(mode, date)),
  };
  if (Platform.OS === 'ios')
    return <DateTimePicker {...options} display="compact" accessibilityLabel={accessibilityLabel} />;

  return (
    <ValuePill
      text={mode === 'date' ? formatLocalDate(value) : value}
      accessibilityLabel={accessibilityLabel}
      onPress={() => DateTimePickerAndroid.open({ ...options, is24Hour: true })}
    />
  );
}

export const dialogs: DialogService = { confirm, DateTimeInput };
