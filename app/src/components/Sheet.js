import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './Column';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { SearchBox } from './SearchBox';

/** A full-screen picker above the current screen. Render it only while it is open. */
export function Sheet({ title, search, actions, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      animationType={Platform.OS === 'web' ? 'none' : 'slide'}
      onRequestClose={onClose}
    >
      <Column>
        <View style={[styles.sheet, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <Header
            leading={
              <IconButton icon={search ? 'arrow-back' : 'close'} label="Close" onPress={onClose} />
            }
            title={title}
            actions={actions}
          >
            {search && <SearchBox {...search} />}
          </Header>
          <View style={styles.sheet}>{children}</View>
        </View>
      </Column>
    </Modal>
  );
}

const styles = StyleSheet.create({ sheet: { flex: 1 } });
