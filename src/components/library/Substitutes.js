// What can replace a station when its kit is missing.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../../constants/routes.js';
import { useLibrary } from '../../hooks/useRecords.js';
import Chip from '../kit/Chip.js';
import Row from '../kit/Row.js';
import SectionTitle from '../kit/SectionTitle.js';

export default function Substitutes({ exerciseId }) {
  const navigation = useNavigation();
  const substitutes = [...useLibrary().values()].filter(
    ({ standsInFor, archived }) => standsInFor === exerciseId && !archived,
  );
  if (substitutes.length === 0) return null;

  return (
    <>
      <SectionTitle small title="Substitutes" />
      <Row wrap>
        {substitutes.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            onPress={() => navigation.push(Routes.ExerciseDetail, { exerciseId: id })}
          />
        ))}
      </Row>
    </>
  );
}
