import { canApplyAsExpert, canPublish, TOPICS } from '@coffee-guide/domain/hub/rules';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Fab } from '../../components/Fab';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TopTabs } from '../../components/TopTabs';
import { usePaged } from '../../hooks/usePaged';
import { useUser } from '../../hooks/useUser';
import { PostRow } from './PostRow';

const TABS = Object.entries({ all: 'All', ...TOPICS }).map(([value, label]) => ({ value, label }));

function Invitation({ user, onApply }) {
  if (!canApplyAsExpert(user)) {
    return (
      <Section>
        <Notice icon="schedule">
          Your application is with the moderators. Once they verify you, you can write here.
        </Notice>
      </Section>
    );
  }
  return (
    <Section title="Write for the Hub">
      <Text variant="small" tone="muted">
        {user.expertStatus === 'rejected'
          ? 'The moderators could not verify your application. You can apply again with more detail.'
          : 'Certified graders, barista champions and specialty roasters can publish articles and videos here.'}
      </Text>
      <Button kind="outline" onPress={onApply}>
        Apply as an expert
      </Button>
    </Section>
  );
}

export function HubTab({ navigation }) {
  const user = useUser();
  const [topic, setTopic] = useState('all');
  const posts = usePaged('/posts', { params: topic === 'all' ? {} : { topic } });
  const isExpert = canPublish(user);

  return (
    <Screen
      title="Hub"
      actions={
        isExpert && (
          <Button kind="text" onPress={() => navigation.navigate('MyPosts')}>
            My posts
          </Button>
        )
      }
    >
      <TopTabs tabs={TABS} value={topic} onChange={setTopic} />
      <List
        key={topic}
        {...posts}
        renderRow={(post) => <PostRow post={post} />}
        empty={
          <EmptyState
            icon="auto-stories"
            title="Nothing here yet"
            message="Try another topic, or look again later."
          />
        }
        footer={
          user &&
          !isExpert &&
          !posts.loading && (
            <Invitation user={user} onApply={() => navigation.navigate('ExpertApplication')} />
          )
        }
        underFab={isExpert}
      />
      {isExpert && <Fab onPress={() => navigation.navigate('PostEditor')}>New post</Fab>}
    </Screen>
  );
}
