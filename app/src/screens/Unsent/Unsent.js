import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { whenLabel } from '@coffee-guide/domain/common/days';
import { client } from '../../client';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { toast } from '../../components/Overlays';
import { Photo } from '../../components/photo/Photo';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SyncNotice } from '../../components/SyncNotice';
import { Thumb } from '../../components/Thumb';
import { syncOf } from '../../data/view';
import { useAction } from '../../hooks/useAction';
import { useOnline } from '../../hooks/useOnline';
import { useUnsent } from '../../hooks/useUnsent';
import { space } from '../../theme';
import { describeEntry } from './describeEntry';

const isWaiting = (entry) => entry.state === 'waiting';

function UnsentRow({ entry, navigation }) {
  const { icon, title, change, editor } = describeEntry(entry);
  return (
    <>
      <Row
        leading={
          <Thumb icon={icon}>
            {entry.collection === 'photos' ? <Photo photoKey={entry.rowId} /> : null}
          </Thumb>
        }
        title={title}
        lines={2}
        subtitle={[change, whenLabel(entry.order, new Date())].filter(Boolean).join(' · ')}
      />
      {!isWaiting(entry) && (
        <SyncNotice
          sync={syncOf(entry)}
          onEdit={editor && (() => navigation.navigate(...editor))}
          style={styles.problem}
        />
      )}
    </>
  );
}

function Status({ canSend }) {
  const online = useOnline();
  const send = useAction(async () => {
    await client.sync();
    if (!client.store.getState().online) toast('Still no connection');
  });

  const words = online
    ? 'Saved on this device until they are sent.'
    : 'You are offline. These are saved and will be sent later.';
  const sendNow = { label: send.busy ? 'Sending…' : 'Send now', onPress: send.run };

  return (
    <Notice banner icon={online ? 'cloud-upload' : 'cloud-off'} actions={canSend ? [sendNow] : []}>
      {words}
    </Notice>
  );
}

export function Unsent({ navigation }) {
  const entries = useUnsent();
  const troubleFirst = useMemo(
    () => [...entries.filter((entry) => !isWaiting(entry)), ...entries.filter(isWaiting)],
    [entries],
  );
  return (
    <Screen title="Unsent changes">
      <List
        items={troubleFirst}
        refresh={client.sync}
        header={
          entries.length > 0 ? (
            <Status canSend={entries.some(({ state }) => state !== 'refused')} />
          ) : null
        }
        renderRow={(entry) => <UnsentRow entry={entry} navigation={navigation} />}
        empty={
          <EmptyState
            icon="cloud-done"
            title="Everything is sent"
            message="What you save with no connection waits here until it reaches the server."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  problem: { marginHorizontal: space.lg, marginBottom: space.md },
});
