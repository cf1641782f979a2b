import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useFirstLoad } from '../../hooks/useCollection';
import { openTab } from '../../navigation/openTab';

export function MissingBag() {
  const navigation = useNavigation();
  const actions = [{ label: 'Open the shelf', onPress: () => openTab(navigation, 'ShelfTab') }];
  return (
    <Screen>
      {useFirstLoad('bags') ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="search-off"
          title="This bag is not on your shelf"
          message="It may have been deleted."
          actions={actions}
        />
      )}
    </Screen>
  );
}
