import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { getLocalDate } from '@/domain/dates';
import type { DatePickerProps } from '@/types/adapters';
import { logWarning } from '@/utils/logger';

/** The pickers compare instants, so the limits cover the whole first and last day. */
function getDateOptions({
  value,
  minimumDate,
  maximumDate,
}: DatePickerProps): Record<'value' | 'minimumDate' | 'maximumDate', Date> {
  return {
    value: dayjs(value).hour(12).toDate(),
    minimumDate: dayjs(minimumDate).startOf('day').toDate(),
    maximumDate: dayjs(maximumDate).endOf('day').toDate(),
  };
}

function InlineDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...getDateOptions(props)}
      mode="date"
      display="inline"
      locale={props.locale}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(getLocalDate(date.getTime()))}
    />
  );
}

/**
 * Opens the dialog once per mount. The library's component reopens it whenever a callback's
 * identity changes, which resets the user's selection. Its language and colours are the system's.
 */
function DialogDatePicker(props: DatePickerProps): null {
  const closeDialog = useEffectEvent((date: Date | null) => {
    if (date) props.onChange(getLocalDate(date.getTime()));
    props.onClose();
  });
  const getInitialOptions = useEffectEvent(() => getDateOptions(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode: 'date',
      onValueChange: (_event, date) => closeDialog(date),
      onDismiss: () => closeDialog(null),
      onError(error) {
        logWarning('DateTimePickerAndroid.open failed', error);
        closeDialog(null);
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss('date').catch((error: unknown) =>
        logWarning('DateTimePickerAndroid.dismiss failed', error),
      );
    };
  }, []);

  return null;
}

export const NativeDatePicker = Platform.OS === 'ios' ? InlineDatePicker : DialogDatePicker;
