import { useIsFocused, useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';

import { openTab } from '../../../navigation/openTab';
import { useStillLoading } from './useSourcePlan';

/** Stands in for a page whose subject was deleted, or has not reached this device yet. */
export function Missing({ what }) {
  const navigation = useNavigation();
  const loading = useStillLoading();
  // A page that is sliding away after a delete has nothing to say.
  if (!useIsFocused()) return <Screen />;
  const actions = [{ label: 'Go to Brew', onPress: () => openTab(navigation, 'BrewTab') }];
  return (
    <Screen>
      {loading ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="search-off"
          title={`This ${what} is not here`}
          message="It may have been deleted, or the link may be wrong."
          actions={actions}
        />
      )}
    </Screen>
  );
}
