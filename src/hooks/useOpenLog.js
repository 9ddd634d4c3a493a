// Opens the right form for a log: a race has its own.
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Routes } from '../constants/routes.js';
import { isFullRace } from '../domain/logs/logs.js';
import { fitsRaceForm } from '../domain/logs/raceForm.js';

const routeFor = (asRace) => (asRace ? Routes.LogRace : Routes.LogSession);

export function useOpenLog() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      startLog: (session) =>
        navigation.navigate(routeFor(isFullRace(session)), { plannedSessionId: session.id }),
      openLog: (log) => navigation.navigate(routeFor(fitsRaceForm(log)), { logId: log.id }),
    }),
    [navigation],
  );
}
