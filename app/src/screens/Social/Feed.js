import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TopTabs } from '../../components/TopTabs';
import { usePaged } from '../../hooks/usePaged';
import { useRemote } from '../../hooks/useRemote';
import { useSettled } from '../../hooks/useSettled';
import { ActivityList } from './ActivityList';
import { PersonRow } from './PersonRow';
import { TopBrewers } from './TopBrewers';

const TABS = [
  { value: 'feed', label: 'Feed' },
  { value: 'top', label: 'Top brewers' },
];

function People({ query }) {
  const q = useSettled(query);
  const { data, ...read } = useRemote('/users', {
    params: { q },
    keepPrevious: true,
    persist: false,
  });
  return (
    <List
      {...read}
      items={data?.items}
      renderRow={(person) => <PersonRow person={person} />}
      empty={
        <EmptyState
          icon="person-search"
          title="Nobody by that name"
          message="Try part of their display name."
        />
      }
    />
  );
}

function Timeline({ feed, onFindPeople }) {
  return (
    <>
      {feed.fromCache && (
        <Notice banner icon="cloud-off">
          Could not refresh. This is the feed as it last was.
        </Notice>
      )}
      <ActivityList
        {...feed}
        named
        empty={
          <EmptyState
            icon="group"
            title="See what friends are drinking"
            message="Search for them by name above. Their reviews, brews and bags will show here."
            actions={[{ label: 'See top brewers', onPress: onFindPeople }]}
          />
        }
      />
    </>
  );
}

export function Feed() {
  const [query, setQuery] = useState('');
  const [tab, setTab] = useState('feed');
  const feed = usePaged('/feed');
  const isSearching = query.trim() !== '';

  return (
    <Screen
      search={{ label: 'Search people', value: query, onChange: setQuery }}
      // A browser and a screen reader have no pull-to-refresh.
      actions={
        !isSearching &&
        tab === 'feed' && (
          <IconButton icon="refresh" label="Refresh feed" onPress={() => feed.refresh()} />
        )
      }
    >
      {isSearching ? (
        <People query={query.trim()} />
      ) : (
        <>
          <TopTabs tabs={TABS} value={tab} onChange={setTab} />
          {tab === 'feed' ? (
            <Timeline feed={feed} onFindPeople={() => setTab('top')} />
          ) : (
            <TopBrewers />
          )}
        </>
      )}
    </Screen>
  );
}
