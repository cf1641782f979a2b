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
  const { icon, title, editor } = describeEntry(entry);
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
        subtitle={whenLabel(entry.order, new Date())}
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

function Status({ allWaiting }) {
  const online = useOnline();
  const send = useAction(async () => {
    await client.sync();
    if (!client.store.getState().online) toast('Still no connection');
  });

  let words = 'These are saved on this device and are being sent.';
  if (!online)
    words = 'You are offline. These are saved on this device and will be sent by themselves.';
  else if (!allWaiting)
    words = 'These are saved on this device. Some need you before they can be sent.';

  return (
    <Notice
      banner
      icon={online ? 'cloud-upload' : 'cloud-off'}
      actions={[{ label: send.busy ? 'Sending…' : 'Send now', onPress: send.run }]}
    >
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
        header={entries.length > 0 ? <Status allWaiting={entries.every(isWaiting)} /> : null}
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
