// Patterns on Progress: the observations and the last two weeks.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../../constants/routes.js';
import { weeklyPatterns } from '../../domain/patterns/weeks.js';
import { useTraining } from '../../hooks/useTraining.js';
import Card from '../kit/Card.js';
import SectionTitle from '../kit/SectionTitle.js';
import TextButton from '../kit/TextButton.js';
import NoPatterns from './NoPatterns.js';
import ObservationsCard from './ObservationsCard.js';
import WeekCard from './WeekCard.js';

export default function PatternsSection() {
  const navigation = useNavigation();
  const training = useTraining();
  const weeks = weeklyPatterns(training).slice(0, 2);
  const hasLogs = training.logs.length > 0;

  return (
    <>
      <SectionTitle title="Patterns">
        {hasLogs && (
          <TextButton label="All weeks" onPress={() => navigation.navigate(Routes.Patterns)} />
        )}
      </SectionTitle>
      {hasLogs ? (
        <>
          <ObservationsCard />
          {weeks.map((week) => (
            <WeekCard key={week.monday} week={week} />
          ))}
        </>
      ) : (
        <Card>
          <NoPatterns compact />
        </Card>
      )}
    </>
  );
}
