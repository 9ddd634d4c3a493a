// Plan check's verdict on a block, leading to its findings.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Routes } from '../../constants/routes.js';
import { usePlanCheck } from '../../hooks/usePlanCheck.js';
import { countOf } from '../../utils/words.js';
import Banner from '../kit/Banner.js';

function PlanCheckBanner({ block, sessions, compact }) {
  const navigation = useNavigation();
  const findings = usePlanCheck(block, sessions);
  const verdict = findings.length
    ? {
        title: `Plan check: ${countOf(findings.length, 'thing')}${compact ? '' : ' to look at'}`,
        detail: !compact && findings[0].message,
      }
    : { title: 'Plan check: all clear', tone: 'ahead', icon: 'checkmark-circle' };

  return (
    <Banner
      {...verdict}
      onPress={() => navigation.navigate(Routes.PlanCheck, { blockId: block.id })}
    />
  );
}

export default memo(PlanCheckBanner);
