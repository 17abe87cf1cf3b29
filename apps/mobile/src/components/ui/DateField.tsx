import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { formatDateTime, formatDay } from '@/lib/format';
import { colors } from '@/theme';
import { toDateValue, type DateFieldProps } from './date-value';
import { PickerField } from './Field';

export function DateField({ mode = 'date', value, onChange, ...field }: DateFieldProps) {
  const [expanded, setExpanded] = useState(false);
  const shown = (value ? dayjs(value) : dayjs().add(1, 'hour').startOf('hour')).toDate();
  const pick = (_event: unknown, date: Date) => onChange(toDateValue(date, mode));

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') {
      // The calendar reports only changes, so what it first shows must already be the value.
      if (!value) pick(null, shown);
      return setExpanded(!expanded);
    }
    // Android has no combined picker: the date's dialog leads to the time's.
    const pickTime = (_event: unknown, day: Date) =>
      DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: pick });
    DateTimePickerAndroid.open({
      mode: 'date',
      value: shown,
      onValueChange: mode === 'date' ? pick : pickTime,
    });
  }

  const format = mode === 'date' ? formatDay : formatDateTime;
  return (
    <View className={field.className}>
      <PickerField
        {...field}
        className={undefined}
        icon={Calendar}
        placeholder={mode === 'date' ? 'Choose a date' : 'Choose a date and time'}
        value={value ? format(value) : undefined}
        onPress={open}
      />
      {expanded && (
        <DateTimePicker
          mode={mode}
          display="inline"
          themeVariant="dark"
          accentColor={colors.accent}
          value={shown}
          onValueChange={pick}
        />
      )}
    </View>
  );
}
