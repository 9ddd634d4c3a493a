// The ways to the race plan and, in Doubles, to the pair's shares.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../../constants/routes.js';
import { DIVISIONS } from '../../data/race.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDay } from '../../utils/days.js';
import Banner from '../kit/Banner.js';

export function RacePlanLink() {
  const navigation = useNavigation();
  const { raceDate } = useProfile();
  const day = raceDate >= useToday() ? formatDay(raceDate, 'd MMMM') : 'race day';
  return (
    <Banner
      tone="accent"
      icon="flag"
      title="Race plan"
      detail={`Splits and clock times for ${day}`}
      onPress={() => navigation.navigate(Routes.RacePlan)}
    />
  );
}

export function SharesLink() {
  const navigation = useNavigation();
  const { division, partner } = useProfile();
  if (!DIVISIONS[division].doubles) return null;
  return (
    <Banner
      tone="accent"
      icon="people"
      title={partner ? 'Who does what' : 'Add your partner'}
      detail={
        partner
          ? `Shares and swaps with ${partner.name}`
          : 'Then your solo times count, and each station is shared out'
      }
      onPress={() => navigation.navigate(Routes.Shares)}
    />
  );
}
