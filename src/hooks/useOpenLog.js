// Opens the right screen for a log: a race has its own form, and a review once it has a time.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../constants/routes.js';
import { fitsRaceForm } from '../domain/logs/raceItems.js';
import { resultOf } from '../domain/raceDay/results.js';
import { plansWholeRace } from '../domain/scoreboard/efforts.js';
import { useProfile } from './useRecords.js';

const routeFor = (asRace) => (asRace ? Routes.LogRace : Routes.LogSession);

export function useOpenLog() {
  const navigation = useNavigation();
  const { division } = useProfile();
  const editLog = (log) => navigation.navigate(routeFor(fitsRaceForm(log)), { logId: log.id });
  return {
    startLog: (session) =>
      navigation.navigate(routeFor(plansWholeRace(session, division)), {
        plannedSessionId: session.id,
      }),
    continueLog: ({ isRace, params }) => navigation.navigate(routeFor(isRace), params),
    openTimedLog: (log) => navigation.navigate(routeFor(fitsRaceForm(log)), { workoutId: log.id }),
    editLog,
    openLog: (log) =>
      resultOf(log, division)
        ? navigation.navigate(Routes.RaceReview, { logId: log.id })
        : editLog(log),
  };
}
