// Patterns in full: every week, newest first.
import { StyleSheet } from 'react-native';
import CardList from '../../components/kit/CardList.js';
import Screen from '../../components/kit/Screen.js';
import NoPatterns from '../../components/patterns/NoPatterns.js';
import ObservationsCard from '../../components/patterns/ObservationsCard.js';
import WeekCard from '../../components/patterns/WeekCard.js';
import { Spacing } from '../../constants/theme.js';
import { weeklyPatterns } from '../../domain/patterns/weeks.js';
import { useTraining } from '../../hooks/useTraining.js';

export default function PatternsScreen() {
  const training = useTraining();
  const weeks = training.logs.length ? weeklyPatterns(training) : [];
  return (
    <Screen title="Patterns" scroll={false}>
      <CardList
        data={weeks}
        initialNumToRender={2}
        keyExtractor={(week) => week.monday}
        renderItem={({ item }) => <WeekCard week={item} />}
        ListHeaderComponent={weeks.length ? ObservationsCard : null}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={NoPatterns}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: Spacing.md } });
