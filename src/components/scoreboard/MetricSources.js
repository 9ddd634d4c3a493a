// Where each of a metric's numbers came from. Every row opens the place to change it.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../../constants/routes.js';
import {
  describePart,
  EFFORT_KINDS,
  nameEffort,
  NOT_TESTED,
} from '../../domain/scoreboard/wording.js';
import { useRecord, useUnits } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDayFrom } from '../../utils/days.js';
import TimeList from './TimeList.js';

function targetDetail(metric, target) {
  if (metric === 'raceTotal') return 'Your goal';
  return target?.targetTyped ? 'Set by you' : 'Follows your goal race time';
}

export default function MetricSources({ row, part, onOpenLog }) {
  const navigation = useNavigation();
  const today = useToday();
  const { metric, baseline, otherBaseline, latest, targetSec } = row;
  const units = useUnits();
  const target = useRecord('targets', metric);

  const editBaseline = () => navigation.navigate(Routes.EditBaseline);
  function open({ logId, source }) {
    if (source === 'pair') return () => navigation.navigate(Routes.Shares);
    return logId ? () => onOpenLog(logId) : editBaseline;
  }
  const origin = (effort) => (effort.logId ? formatDayFrom(effort.date, today) : 'Your baseline');

  const rows = [
    latest && {
      title: 'Latest',
      detail: `${origin(latest)} · ${EFFORT_KINDS[latest.kind]}`,
      sec: latest.sec,
      onPress: open(latest),
    },
    part && {
      title: 'On race day',
      detail: describePart(part, units),
      sec: part.sec,
      onPress: part.assumed ? undefined : open(part),
    },
    (baseline || !otherBaseline) && {
      title: 'Baseline',
      detail: EFFORT_KINDS[baseline?.kind] ?? NOT_TESTED,
      sec: baseline?.sec,
      onPress: editBaseline,
    },
    otherBaseline && {
      id: 'other',
      title: 'Baseline',
      detail: nameEffort(otherBaseline, units),
      sec: otherBaseline.sec,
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
