import { countOf } from '@coffee-guide/domain/common/text';
import { client } from '../../client';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { confirm } from '../../components/Overlays';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { saveZipFile } from '../../device/saveFile';
import { useAction } from '../../hooks/useAction';
import { useUnsent } from '../../hooks/useUnsent';
import { setStartState } from '../../navigation/startState';

async function exportData() {
  await client.sync();
  await saveZipFile(client, '/me/archive', 'coffee-guide-export.zip');
}

// The next person to sign in here should start on the map, not in Settings.
async function leave(options) {
  setStartState({ routes: [{ name: 'Tabs' }] });
  await client.signOut(options);
}

export function AccountActions({ email }) {
  const unsent = useUnsent().length;

  async function signOut() {
    const question = {
      title: `${countOf(unsent, 'change')} not sent yet`,
      message:
        'Unsent changes stay on this device, and go out when you next sign in here with this account.',
      confirmLabel: 'Sign out anyway',
    };
    if (unsent === 0 || (await confirm(question))) await leave();
  }

  async function deleteAccount() {
    const agreed = await confirm({
      title: 'Delete your account?',
      message: 'Your reviews, brews, bags, recipes and photos are deleted for good.',
      confirmLabel: 'Delete everything',
    });
    if (!agreed) return;
    await client.api.delete('/me');
    await leave({ erase: true });
  }

  const action = useAction((work) => work());
  return (
    <Section title="Account">
      <Text variant="small" tone="muted">
        Signed in as {email}
      </Text>
      {action.error ? <Notice kind="error">{action.error}</Notice> : null}
      <Button
        kind="outline"
        icon="download"
        disabled={action.busy}
        onPress={() => action.run(exportData)}
      >
        Export my data
      </Button>
      <Button
        kind="outline"
        icon="logout"
        disabled={action.busy}
        onPress={() => action.run(signOut)}
      >
        Sign out
      </Button>
      <Button kind="danger" disabled={action.busy} onPress={() => action.run(deleteAccount)}>
        Delete account
      </Button>
    </Section>
  );
}
