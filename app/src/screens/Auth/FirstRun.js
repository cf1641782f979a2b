import { client } from '../../client';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { toastError } from '../../components/Overlays';
import { ProfileFields, useProfileForm } from '../../components/ProfileFields';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useUser';
import { AuthPage } from './AuthPage';

export function FirstRun() {
  const user = useUser();
  const form = useProfileForm(user);
  const save = useAction(form.handleSubmit((profile) => client.update('me', user.id, profile)));
  return (
    <AuthPage title="Welcome" lead="Three things, and you can change them later.">
      <ProfileFields form={form} />
      {save.error ? <Notice kind="error">{save.error}</Notice> : null}
      <Button busy={save.busy} onPress={() => save.run()}>
        Continue
      </Button>
      <Button kind="text" onPress={() => client.signOut().catch(toastError)}>
        Use another account
      </Button>
    </AuthPage>
  );
}
