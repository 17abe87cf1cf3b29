import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { formatDateTime, formatDay, formatTime } from '@/lib/format';
import { colors } from '@/theme';
import { toDateValue, type DateFieldProps } from './date-value';
import { PickerField } from './Field';

const LOOKS = {
  date: { format: formatDay, icon: Calendar, placeholder: 'Choose a date' },
  datetime: { format: formatDateTime, icon: Calendar, placeholder: 'Choose a date and time' },
  time: { format: formatTime, icon: Clock, placeholder: 'Choose a time' },
};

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
    if (mode === 'time') return pickTime(null, shown);
    DateTimePickerAndroid.open({
      mode: 'date',
      value: shown,
      onValueChange: mode === 'date' ? pick : pickTime,
    });
  }

  const { format, ...look } = LOOKS[mode];
  return (
    <View className={field.className}>
      <PickerField
        {...field}
        className={undefined}
        {...look}
        value={value ? format(value) : undefined}
        onPress={open}
      />
      {expanded && (
        <DateTimePicker
          mode={mode}
          display={mode === 'time' ? 'spinner' : 'inline'}
          themeVariant="dark"
          accentColor={colors.accent}
          value={shown}
          onValueChange={pick}
        />
      )}
    </View>
  );
}
