import { client } from '../../client';
import { Avatar } from '../../components/Avatar';
import { useUnits } from '../../components/brewing/useUnits';
import { Choice } from '../../components/Chip';
import { DetailScreen } from '../../components/DetailScreen';
import { Field } from '../../components/Field';
import { toastError } from '../../components/Overlays';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { SyncNotice } from '../../components/SyncNotice';
import { useUser } from '../../hooks/useUser';
import { AccountActions } from './AccountActions';

const WEIGHTS = [
  { value: 'g', label: 'Grams' },
  { value: 'oz', label: 'Ounces' },
];
const TEMPERATURES = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
];

export function Settings({ navigation }) {
  const user = useUser();
  const { weight, temperature } = useUnits();
  // Signing out empties the account a moment before this screen closes.
  if (!user) return null;

  const set = (name) => (value) =>
    client.update('me', user.id, { [name]: value }).catch(toastError);
  const editProfile = () => navigation.navigate('ProfileEditor');

  return (
    <DetailScreen title="Settings">
      <Section title="Name, home city and privacy" flush>
        <Row
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          subtitle={`${user.homeCity} · ${user.privacy === 'public' ? 'Public' : 'Followers only'}`}
          chevron
          onPress={editProfile}
        />
      </Section>
      <Section>
        <SyncNotice sync={user.sync} onEdit={editProfile} />
        <SwitchRow
          label="Start in advanced mode"
          hint="Reviews and brews open with the ten cupping scores."
          value={user.advancedDefault}
          onChange={set('advancedDefault')}
        />
        <Field label="Weight">
          <Choice
            label="Weight"
            options={WEIGHTS}
            value={weight.unit}
            onChange={set('weightUnit')}
          />
        </Field>
        <Field label="Temperature">
          <Choice
            label="Temperature"
            options={TEMPERATURES}
            value={temperature.unit.slice(1)}
            onChange={set('temperatureUnit')}
          />
        </Field>
      </Section>
      <Row
        icon="info-outline"
        title="Credits"
        chevron
        onPress={() => navigation.navigate('Credits')}
      />
      <AccountActions email={user.email} />
    </DetailScreen>
  );
}
