import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, radius, space } from '../theme';
import { Field } from './Field';
import { Text } from './Text';

/** `unit` shows inside the box, and `counter` is a limit to count against. Other props go to the input. */
export function TextField({
  label,
  value,
  onChange,
  hint,
  error,
  aside,
  unit,
  counter,
  multiline,
  ...input
}) {
  const count = counter && (
    <Text variant="caption" tone={value.length > counter ? 'error' : 'muted'}>
      {value.length}/{counter}
    </Text>
  );
  return (
    <Field label={label} hint={hint} error={error} aside={aside ?? count}>
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        onChangeText={onChange}
        error={Boolean(error)}
        multiline={multiline}
        placeholderTextColor={colors.muted}
        right={unit && <TextInput.Affix text={unit} />}
        outlineStyle={styles.outline}
        contentStyle={multiline ? styles.manyLines : styles.oneLine}
        style={multiline ? styles.tallBox : styles.box}
        dense
        {...input}
      />
    </Field>
  );
}

/** A TextField bound to the react-hook-form field `name`. */
export function FormText({ form, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.sm },
  box: { height: 48 },
  tallBox: { minHeight: 112 },
  oneLine: { minWidth: 0 },
  manyLines: {
    minHeight: 112,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
});
