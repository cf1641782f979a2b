import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colors, radius, space } from '../theme';
import { TABS } from './routes';

export function TabBar({ state, navigation, insets }) {
  return (
    <View role="tablist" aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, title: label, icon }, index) => {
        const selected = index === state.index;
        const tone = selected ? 'primary' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={label}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.badge, selected && styles.selected]}>
              <Icon name={icon} tone={tone} />
            </View>
            <Text variant="caption" weight="medium" tone={tone} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  badge: { paddingHorizontal: space.lg, paddingVertical: 2, borderRadius: radius.round },
  selected: { backgroundColor: colors.fill },
});
