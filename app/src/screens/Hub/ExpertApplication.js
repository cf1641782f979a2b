import { applicationInput, MAX_CREDENTIALS } from '@coffee-guide/domain/hub/schema';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { client } from '../../client';
import { FormScreen } from '../../components/FormScreen';
import { NeedsConnection } from '../../components/NeedsConnection';
import { toast } from '../../components/Overlays';
import { Text } from '../../components/Text';
import { FormText } from '../../components/TextField';

export function ExpertApplication({ navigation }) {
  const form = useForm({
    resolver: zodResolver(applicationInput),
    defaultValues: { credentials: '' },
  });

  async function apply(input) {
    await client.api.put('/experts/application', input);
    client.sync();
    toast('Application sent');
    navigation.goBack();
  }

  return (
    <FormScreen title="Apply as an expert" form={form} onSave={apply} saveLabel="Send application">
      <NeedsConnection>Applying needs a connection.</NeedsConnection>
      <Text tone="muted">
        Experts are certified graders, barista champions and specialty roasters. A moderator checks
        each one before they can publish.
      </Text>
      <FormText
        form={form}
        name="credentials"
        label="Your credentials"
        hint="Name your certificate, result or roastery, with a link or number that can be checked. Only moderators see this."
        counter={MAX_CREDENTIALS}
        multiline
      />
    </FormScreen>
  );
}
