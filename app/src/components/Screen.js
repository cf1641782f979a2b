import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { SearchBox } from './SearchBox';

/**
 * The frame of every screen: safe areas and the header, with Back on all but the tabs.
 * `search` is `{label, value, onChange}` and takes the title's place.
 */
export function Screen({ title, search, actions, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = navigation.getState()?.type === 'tab';
  const back = !isTab && (
    <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
  );
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}
    >
      <Header leading={back} title={title} actions={actions}>
        {search && <SearchBox {...search} />}
      </Header>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
});
