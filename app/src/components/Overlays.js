import { useEffect, useId } from 'react';
import { AccessibilityInfo, Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { errorMessage } from '../data/errors';
import { colors, radius, space } from '../theme';
import { Button } from './Button';
import { HEADER_BAR_HEIGHT } from './Header';
import { Text } from './Text';

const TOAST_MS = 3000;
const ABOVE_TABS_AND_FAB = 140;

const useOverlays = create(() => ({ question: null, toast: null, layers: [] }));

/** Asks before something is lost. Resolves to true when the user agrees. */
export const confirm = (question) =>
  new Promise((resolve) => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    useOverlays.getState().question?.resolve(false);
    useOverlays.setState({ question: { ...question, resolve } });
  });

export function toast(message) {
  useOverlays.setState({ toast: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** For a one-tap write with no form to show its failure in: `write().catch(toastError)`. */
export const toastError = (error) => toast(errorMessage(error));

function Question({ title, message, confirmLabel, cancelLabel = 'Cancel', resolve }) {
  const { top, bottom } = useSafeAreaInsets();
  function answer(agreed) {
    useOverlays.setState({ question: null });
    resolve(agreed);
  }
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(false)}>
      <View
        style={[styles.scrim, { paddingTop: top + space.xl, paddingBottom: bottom + space.xl }]}
      >
        <View onAccessibilityEscape={() => answer(false)} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.words}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text tone="muted">{message}</Text> : null}
          </ScrollView>
          <View style={styles.answers}>
            <Button kind="text" onPress={() => answer(false)}>
              {cancelLabel}
            </Button>
            <Button kind="danger" onPress={() => answer(true)}>
              {confirmLabel}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

function Toast({ shown }) {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    const timer = setTimeout(() => useOverlays.setState({ toast: null }), TOAST_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  const place = Keyboard.isVisible()
    ? { top: insets.top + HEADER_BAR_HEIGHT }
    : { bottom: insets.bottom + ABOVE_TABS_AND_FAB };
  return (
    <View role="status" style={[styles.toast, place]}>
      <Text variant="small" tone="onPrimary">
        {shown.message}
      </Text>
    </View>
  );
}

/**
 * Draws the toast and the question. The app has one and so has each Sheet, and only the newest
 * draws: a Sheet would cover the toast, and iOS presents no second modal from under the first.
 */
export function Overlays() {
  const layer = useId();
  const { question, toast: shown, layers } = useOverlays();
  useEffect(() => {
    useOverlays.setState(({ layers }) => ({ layers: [...layers, layer] }));
    return () =>
      useOverlays.setState(({ layers }) => ({ layers: layers.filter((each) => each !== layer) }));
  }, [layer]);
  if (layers.at(-1) !== layer) return null;
  return (
    <>
      {shown && <Toast shown={shown} />}
      {question && <Question {...question} />}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    gap: space.md,
    padding: space.xl,
    paddingBottom: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.page,
  },
  words: { gap: space.md },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginRight: -space.md,
  },
  toast: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
