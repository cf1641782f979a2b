import { canPublish, POST_KINDS, TOPICS } from '@coffee-guide/domain/hub/rules';
import { MAX_POST_BODY, postInput } from '@coffee-guide/domain/hub/schema';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { client } from '../../client';
import { Choice } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { confirm, toast } from '../../components/Overlays';
import { Screen } from '../../components/Screen';
import { FormText } from '../../components/TextField';
import { newId } from '../../device/ids';
import { useUser } from '../../hooks/useUser';
import { openTab } from '../../navigation/openTab';
import { NeedsConnection } from '../../components/NeedsConnection';
import { PostPlaceholder, usePost } from './usePost';

const STATUSES = { draft: 'Draft', published: 'Published' };

function FormChoice({ form, name, label, hint, labels }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const options = Object.entries(labels).map(([value, words]) => ({ value, label: words }));
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Choice label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

function PostForm({ navigation, post }) {
  const [id] = useState(() => post?.id ?? newId());
  const form = useForm({
    resolver: zodResolver(postInput),
    defaultValues: {
      kind: post?.kind ?? 'article',
      topic: post?.topic ?? null,
      title: post?.title ?? '',
      videoUrl: post?.videoUrl ?? '',
      bodyMarkdown: post?.bodyMarkdown ?? '',
      status: post && post.status !== 'draft' ? 'published' : 'draft',
    },
  });
  const [kind, status, videoUrl] = useWatch({
    control: form.control,
    name: ['kind', 'status', 'videoUrl'],
  });
  const isPublishing = status === 'published' && (post?.status ?? 'draft') === 'draft';

  async function save(input) {
    await client.api.put(`/posts/${id}`, input);
    await client.refresh('/posts');
    if (isPublishing) toast('Published');
    if (post) navigation.goBack();
    else navigation.replace('Post', { postId: id });
  }

  async function remove() {
    if (
      !(await confirm({
        title: 'Delete this post?',
        message: 'It cannot be brought back.',
        confirmLabel: 'Delete',
      }))
    )
      return;
    await client.api.delete(`/posts/${id}`);
    openTab(navigation, 'HubTab');
    client.refresh('/posts');
  }

  return (
    <FormScreen
      title={post ? 'Edit post' : 'New post'}
      form={form}
      onSave={save}
      saveLabel={isPublishing ? 'Publish' : status === 'draft' ? 'Save draft' : 'Save'}
      onDelete={post && remove}
      deleteLabel="Delete post"
    >
      <NeedsConnection>Saving a post needs a connection.</NeedsConnection>
      <FormText form={form} name="title" label="Title" />
      <FormChoice form={form} name="topic" label="Topic" labels={TOPICS} />
      <FormChoice form={form} name="kind" label="Kind" labels={POST_KINDS} />
      {(kind === 'video' || videoUrl !== '') && (
        <FormText
          form={form}
          name="videoUrl"
          label="Video link"
          hint="YouTube, Vimeo, or a link to a video file"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FormText
        form={form}
        name="bodyMarkdown"
        label={kind === 'video' ? 'Description' : 'Article'}
        hint="Markdown works: ## Heading, **bold**, - list. A video link on a line of its own plays in place."
        counter={MAX_POST_BODY}
        multiline
        rows={10}
      />
      {post?.status !== 'hidden' && (
        <FormChoice
          form={form}
          name="status"
          label="Status"
          hint="Only you can see a draft."
          labels={STATUSES}
        />
      )}
    </FormScreen>
  );
}

function ForExpertsOnly({ navigation }) {
  return (
    <Screen title="New post">
      <EmptyState
        icon="verified"
        title="Only verified experts publish"
        message="You can apply from the Hub."
        actions={[{ label: 'Open the Hub', onPress: () => openTab(navigation, 'HubTab') }]}
      />
    </Screen>
  );
}

export function PostEditor({ navigation, route }) {
  const user = useUser();
  const postId = route.params?.postId;
  const { data, ...read } = usePost(postId);
  // Once open, the form stays, whatever a later read says: it may hold an hour's writing.
  const [post, setPost] = useState(data);
  if (data && !post) setPost(data);
  const [allowed, setAllowed] = useState(false);
  if (!allowed && canPublish(user)) setAllowed(true);
  if (!postId && !allowed) return <ForExpertsOnly navigation={navigation} />;
  return postId && !post ? (
    <PostPlaceholder {...read} />
  ) : (
    <PostForm navigation={navigation} post={post} />
  );
}
