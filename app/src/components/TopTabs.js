import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `tabs` is a list of `{value, label}`. */
export function TopTabs({ tabs, value, onChange }) {
  const index = tabs.findIndex((tab) => tab.value === value);
  const [position] = useState(() => new Animated.Value(index));
  const [barWidth, setBarWidth] = useState(0);
  const width = barWidth / tabs.length;

  useEffect(() => {
    Animated.timing(position, {
      toValue: index,
      duration: 180,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [index, position]);

  return (
    <View
      role="tablist"
      style={styles.bar}
      onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
    >
      {tabs.map((tab) => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={styles.tab}
        >
          <Text
            variant="small"
            weight="medium"
            tone={tab.value === value ? 'primary' : 'muted'}
            maxFontSizeMultiplier={1.3}
            center
          >
            {tab.label}
          </Text>
        </Touchable>
      ))}
      <Animated.View
        style={[
          styles.underline,
          { width, transform: [{ translateX: Animated.multiply(position, width) }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.line },
  tab: { flex: 1, minHeight: 48, paddingHorizontal: space.xs },
  underline: {
    position: 'absolute',
    left: 0,
    bottom: -1,
    height: 3,
    backgroundColor: colors.primary,
  },
});
