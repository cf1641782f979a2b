import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme';
import { ActionBar } from './ActionBar';
import { HEADER_BAR_HEIGHT } from './Header';

/** Scrolling fields under a Header, above a `footer` that stays clear of the keyboard. */
export function FormBody({ footer, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top + HEADER_BAR_HEIGHT}
      style={styles.body}
    >
      <ScrollView contentContainerStyle={styles.fields} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
      <ActionBar>{footer}</ActionBar>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  fields: { gap: space.lg, padding: space.xl, paddingTop: space.sm },
});
