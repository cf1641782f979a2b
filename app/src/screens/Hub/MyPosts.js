import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { usePaged } from '../../hooks/usePaged';
import { PostRow } from './PostRow';

export function MyPosts({ navigation }) {
  const posts = usePaged('/posts/mine');
  return (
    <Screen title="My posts">
      <List
        {...posts}
        renderRow={(post) => <PostRow post={post} />}
        empty={
          <EmptyState
            icon="edit-note"
            title="No posts yet"
            message="Your drafts and published posts will be here."
            actions={[
              { label: 'New post', icon: 'add', onPress: () => navigation.navigate('PostEditor') },
            ]}
          />
        }
      />
    </Screen>
  );
}
