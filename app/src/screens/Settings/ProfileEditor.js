import { useState } from 'react';
import { client } from '../../client';
import { FormScreen } from '../../components/FormScreen';
import { ProfileFields, useProfileForm } from '../../components/ProfileFields';
import { useUser } from '../../hooks/useUser';

export function ProfileEditor({ navigation }) {
  const [opened] = useState(useUser());
  const form = useProfileForm(opened);

  async function save(profile) {
    await client.update('me', opened.id, profile, { from: opened });
    navigation.goBack();
  }

  return (
    <FormScreen title="Your profile" form={form} onSave={save}>
      <ProfileFields form={form} />
    </FormScreen>
  );
}
