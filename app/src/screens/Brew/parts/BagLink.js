import { useNavigation } from '@react-navigation/native';
import { Row } from '../../../components/Row';
import { Thumb } from '../../../components/Thumb';
import { useRow } from '../../../hooks/useRow';

export const BagThumb = () => <Thumb icon="shelves" />;

export function BagLink({ bagId }) {
  const navigation = useNavigation();
  const bag = useRow('bags', bagId);
  if (!bag) return null;
  return (
    <Row
      leading={<BagThumb bag={bag} />}
      title={bag.name}
      subtitle={bag.roaster || 'On your shelf'}
      chevron
      onPress={() => navigation.navigate('BagDetail', { bagId })}
    />
  );
}
