// Plan check's verdict on a block, leading to its findings.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../../constants/routes.js';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { usePlanCheck } from '../../hooks/usePlanCheck.js';
import { countOf } from '../../utils/words.js';
import Banner from '../kit/Banner.js';

const CLEAR = {
  title: 'Plan check: all clear',
  detail: 'Nothing to flag in the days ahead',
  tone: 'ahead',
  icon: 'checkmark-circle',
};

function Verdict({ block, sessions, compact }) {
  const navigation = useNavigation();
  const findings = usePlanCheck(block, sessions);
  const { detail, ...verdict } = findings.length
    ? {
        title: `Plan check: ${countOf(findings.length, 'thing')}${compact ? '' : ' to look at'}`,
        detail: findings[0].message,
      }
    : CLEAR;

  return (
    <Banner
      {...verdict}
      detail={!compact && detail}
      onPress={() => navigation.navigate(Routes.PlanCheck, { blockId: block.id })}
    />
  );
}

export default function PlanCheckBanner({ block, sessions, compact }) {
  // The list is drawn first, on opening and after each change, and the check catches up.
  const checked = useAfterPaint(sessions, null);
  if (checked) return <Verdict block={block} sessions={checked} compact={compact} />;
  return (
    <Banner
      tone="muted"
      icon="ellipse-outline"
      title="Plan check"
      detail={!compact && 'Looking over your weeks'}
    />
  );
}
