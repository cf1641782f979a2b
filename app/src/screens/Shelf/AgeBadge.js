import { daysSinceRoast, showsAgeBadge } from '@coffee-guide/domain/shelf/rules';
import { Pill } from '../../components/Pill';
import { colors } from '../../theme';

/** Gives the age and no verdict: light roasts are often rested for weeks. */
export function AgeBadge({ bag, today }) {
  if (bag.status !== 'active' || !showsAgeBadge(bag, today)) return null;
  return (
    <Pill icon="schedule" color={colors.warningFill} tone="warning">
      {daysSinceRoast(bag, today)} days old
    </Pill>
  );
}
