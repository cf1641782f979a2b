import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useLeaveWarning } from '../device/leaveWarning';
import { useAction } from '../hooks/useAction';
import { space } from '../theme';
import { Button } from './Button';
import { Notice } from './Notice';
import { confirm } from './Overlays';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

/**
 * A form with a full-width Save. `onSave` and `onDelete` do the write and then navigate; if they
 * throw, the form stays open with the error. Leaving while `dirty` asks first. Pass a
 * react-hook-form `form` and `onSave` gets its valid values, and `dirty` defaults to the form's.
 * `problem` shows above Save for as long as it is given.
 */
export function FormScreen({
  form,
  dirty = form?.formState.isDirty,
  onSave,
  saveLabel = 'Save',
  saveDisabled,
  problem,
  onDelete,
  deleteLabel = 'Delete',
  children,
  ...screen
}) {
  const navigation = useNavigation();
  const finishing = useRef(false);

  const action = useAction(async (work) => {
    finishing.current = true;
    try {
      await work();
    } finally {
      // The navigator may handle the action that closes the form on its next render.
      setTimeout(() => (finishing.current = false));
    }
  });

  useLeaveWarning(Boolean(dirty));
  usePreventRemove(Boolean(dirty), async ({ data }) => {
    const leave =
      finishing.current ||
      (await confirm({
        title: 'Discard changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (leave) navigation.dispatch(data.action);
  });

  const save = form ? form.handleSubmit(onSave) : onSave;
  const hasInvalidField =
    form?.formState.isSubmitted && Object.keys(form.formState.errors).length > 0;
  const notice =
    problem || action.error || (hasInvalidField ? 'Check the fields marked in red.' : null);

  return (
    <Screen {...screen}>
      <ScrollBody
        contentContainerStyle={styles.fields}
        footer={
          <>
            {notice ? <Notice kind="error">{notice}</Notice> : null}
            <Button busy={action.busy} disabled={saveDisabled} onPress={() => action.run(save)}>
              {saveLabel}
            </Button>
          </>
        }
      >
        {children}
        {onDelete && (
          <Button kind="danger" icon="delete-outline" onPress={() => action.run(onDelete)}>
            {deleteLabel}
          </Button>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg, padding: space.xl, paddingTop: space.sm },
});
