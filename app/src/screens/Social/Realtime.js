import { withFeedItem, withoutFeedItem } from '@coffee-guide/domain/social/feed';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { client } from '../../client';
import { openRealtime } from '../../data/realtime';
import { useAccount } from '../../hooks/useAccount';

const PEOPLE = ['/feed', '/follows', '/users', '/top-brewers', '/fingerprint'];
const QUEUES = ['/reports', '/experts'];

function handlersFor({ reads }) {
  const { queryKey } = reads.paged({ path: '/feed' });
  function changeFeed(change, item) {
    const feed = reads.queryClient.getQueryState(queryKey);
    // An answer that is on its way, or an old one from the cache, would not be up to date.
    if (!feed?.data || feed.fetchStatus !== 'idle' || feed.isInvalidated)
      return client.refresh('/feed');
    const pages = change(feed.data.pages, item);
    reads.queryClient.setQueryData(
      queryKey,
      { ...feed.data, pages },
      { updatedAt: feed.dataUpdatedAt },
    );
  }
  return {
    'feed-item': ({ item }) => changeFeed(withFeedItem, item),
    'feed-removed': (gone) => changeFeed(withoutFeedItem, gone),
    follows: () => client.refresh(...PEOPLE),
    moderation: () => client.refresh(...QUEUES),
    account: () => client.sync(),
    missed: () => Promise.all([client.sync(), client.refresh(...PEOPLE, ...QUEUES)]),
  };
}

/** Mount once while signed in. It draws nothing. */
export function Realtime() {
  const account = useAccount();

  useEffect(() => {
    const handlers = handlersFor(account);
    const realtime = openRealtime({
      baseURL: client.api.defaults.baseURL,
      token: client.token,
      onMessage: (message) => handlers[message.type]?.(message),
    });
    const appStates = AppState.addEventListener(
      'change',
      (state) => state === 'active' && realtime.wake(),
    );
    const unsubscribe = client.store.subscribe(
      (now, before) => now.online && !before.online && realtime.wake(),
    );
    return () => {
      appStates.remove();
      unsubscribe();
      realtime.close();
    };
  }, [account]);

  return null;
}
