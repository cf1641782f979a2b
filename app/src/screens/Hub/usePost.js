import { ScreenPlaceholder } from '../../components/ScreenPlaceholder';
import { useRemote } from '../../hooks/useRemote';

const GONE = {
  title: 'This post is gone',
  message: 'It was deleted or hidden. The Hub has others.',
};

export const usePost = (postId) =>
  useRemote(postId ? `/posts/${encodeURIComponent(postId)}` : null);

export function PostPlaceholder(read) {
  return <ScreenPlaceholder {...read} gone={GONE} />;
}
