import { StyleSheet, View } from 'react-native';
import { client } from '../../../client';
import { useUnits } from '../../../components/brewing/useUnits';
import { toastError } from '../../../components/Overlays';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useUser } from '../../../hooks/useUser';
import { colors, radius, space } from '../../../theme';

const SWITCHES = [
  {
    measure: 'weight',
    setting: 'weightUnit',
    options: [
      ['g', 'g', 'grams'],
      ['oz', 'oz', 'ounces'],
    ],
  },
  {
    measure: 'temperature',
    setting: 'temperatureUnit',
    options: [
      ['C', '°C', 'Celsius'],
      ['F', '°F', 'Fahrenheit'],
    ],
  },
];

/** Changes the units for the whole app, as Settings does. */
export function UnitsSwitch() {
  const units = useUnits();
  const user = useUser();
  return (
    <View style={styles.switches}>
      {SWITCHES.map(({ measure, setting, options }) => {
        const shown = units[measure].unit;
        const [value, , name] = options.find(([, symbol]) => symbol !== shown);
        return (
          <Touchable
            key={measure}
            label={`Show in ${name}`}
            onPress={() => client.update('me', user.id, { [setting]: value }).catch(toastError)}
          >
            <View style={styles.track}>
              {options.map(([, symbol]) => (
                <Text
                  key={symbol}
                  variant="caption"
                  weight="medium"
                  center
                  tone={symbol === shown ? 'primary' : 'muted'}
                  style={[styles.option, symbol === shown && styles.shown]}
                >
                  {symbol}
                </Text>
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  switches: { flexDirection: 'row', gap: space.sm },
  track: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.line,
  },
  option: { minWidth: 30, padding: 6 },
  shown: { backgroundColor: colors.fill },
});
