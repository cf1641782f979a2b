import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { dayLabel, localDay } from '@coffee-guide/domain/common/days';
import { Button } from '../components/Button';
import { PickerField } from '../components/PickerField';
import { colors } from '../theme';

// Noon exists on every day, whatever the clocks do.
const noonOf = (day) => new Date(`${day}T12:00:00`);

/** A calendar day, or null, from the platform's own picker. */
export function DayInput({ value, onChange, latest, ...field }) {
  const [open, setOpen] = useState(false);

  function choose(day) {
    setOpen(false);
    onChange(day);
  }

  function toggle() {
    // The iOS calendar opens on today, and tapping the chosen day there reports nothing.
    if (Platform.OS === 'ios' && !open && !value) onChange(latest);
    setOpen(!open);
  }

  return (
    <>
      <PickerField
        {...field}
        value={value && dayLabel(value)}
        placeholder="Choose a date"
        onPress={toggle}
      />
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          accentColor={colors.primary}
          value={noonOf(value ?? latest)}
          maximumDate={new Date(`${latest}T23:59:59`)}
          onValueChange={(event, date) => choose(localDay(date))}
          onDismiss={() => setOpen(false)}
        />
      )}
      {value && (
        <Button kind="text" label={`Clear ${field.label}`} onPress={() => choose(null)}>
          Clear date
        </Button>
      )}
    </>
  );
}
