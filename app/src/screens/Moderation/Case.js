import { StyleSheet, View } from 'react-native';
import { client } from '../../client';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { toast } from '../../components/Overlays';
import { Section } from '../../components/Section';
import { useAction } from '../../hooks/useAction';
import { colors, space } from '../../theme';

/** One thing to decide, above its `choices`. Each is `{label, kind, body, done}`, and is PUT to `path`. */
export function Case({ title, path, choices, children }) {
  const decide = useAction(async ({ body, done }) => {
    await client.api.put(path, body);
    toast(done);
    await client.refresh('/reports', '/experts', '/reviews', '/shops', '/offerings', '/posts');
  });
  return (
    <Section title={title} style={styles.case}>
      {children}
      {decide.error && <Notice kind="error">{decide.error}</Notice>}
      <View style={styles.choices}>
        {choices.map((choice) => (
          <Button
            key={choice.label}
            kind={choice.kind}
            disabled={decide.busy}
            onPress={() => decide.run(choice)}
            style={styles.choice}
          >
            {choice.label}
          </Button>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  case: { paddingVertical: space.lg, borderBottomWidth: 1, borderBottomColor: colors.line },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  choice: { flexGrow: 1, flexBasis: 120 },
});
