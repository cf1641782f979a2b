import { Platform, ScrollView, StyleSheet } from 'react-native';
import { space } from '../theme';
import { ActionBar } from './ActionBar';
import { Screen } from './Screen';

/** A scrolling page of Sections. `footer` stays on screen below it. */
export function DetailScreen({ footer, children, ...screen }) {
  return (
    <Screen {...screen}>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
        automaticallyAdjustKeyboardInsets
      >
        {children}
      </ScrollView>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.xl } });
