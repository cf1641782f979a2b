import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/EmptyState';
import { LoadFailure } from '../../components/LoadFailure';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { isRefusal } from '../../data/errors';
import { openTab } from '../../navigation/openTab';

/** The screen while its shop is on its way, cannot be read, or does not exist. */
export function NoShop({ title, error, onRetry }) {
  const navigation = useNavigation();
  let state = <Skeleton />;
  if (isRefusal(error)) {
    const toMap = { label: 'Open the map', onPress: () => openTab(navigation, 'MapTab') };
    state = (
      <EmptyState
        icon="wrong-location"
        title="Café not found"
        message="The link may be incomplete."
        actions={[toMap]}
      />
    );
  } else if (error) {
    state = <LoadFailure error={error} onRetry={onRetry} />;
  }
  return <Screen title={title}>{state}</Screen>;
}
