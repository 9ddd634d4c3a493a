// Where each of a metric's numbers came from. Every row opens the place to change it.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../../constants/routes.js';
import { RACE_DAY_FACTOR } from '../../domain/race/standards.js';
import { EFFORT_KINDS, NOT_TESTED } from '../../domain/scoreboard/wording.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDayFrom } from '../../utils/days.js';
import { formatDuration } from '../../utils/durations.js';
import TimeList from './TimeList.js';

function targetDetail(metric, target) {
  if (metric === 'raceTotal') return 'Your goal';
  return target?.targetTyped ? 'Set by you' : 'Follows your goal race time';
}

export default function MetricSources({ row, onOpenLog }) {
  const navigation = useNavigation();
  const today = useToday();
  const { metric, baseline, latest, best, targetSec } = row;
  const target = useRecord('targets', metric);

  const editBaseline = () => navigation.navigate(Routes.EditBaseline);
  const open = (effort) => (effort.logId ? () => onOpenLog(effort.logId) : editBaseline);
  const origin = (effort) => (effort.logId ? formatDayFrom(effort.date, today) : 'Your baseline');
  const conversion = (effort) =>
    effort.kind === 'fresh'
      ? `Estimate: ${formatDuration(effort.sec)} fresh × ${RACE_DAY_FACTOR[metric]}`
      : origin(effort);

  const rows = [
    latest && {
      title: 'Latest',
      detail: `${origin(latest)} · ${EFFORT_KINDS[latest.kind]}`,
      sec: latest.sec,
      onPress: open(latest),
    },
    latest?.kind === 'fresh' && {
      title: 'Race-day equivalent',
      detail: conversion(latest),
      sec: latest.raceDaySec,
    },
    best &&
      best !== latest && {
        title: 'Best for race day',
        detail: conversion(best),
        sec: best.raceDaySec,
        onPress: open(best),
      },
    {
      title: 'Baseline',
      detail: baseline ? EFFORT_KINDS[baseline.kind] : NOT_TESTED,
      sec: baseline?.sec,
      onPress: editBaseline,
    },
    {
      title: 'Target',
      detail: targetDetail(metric, target),
      sec: targetSec,
      onPress: () => navigation.navigate(Routes.EditTargets),
    },
  ];
  return <TimeList title="Where it comes from" rows={rows.filter(Boolean)} />;
}
