// The way to a whole plan, for an athlete who has none ahead.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../../constants/routes.js';
import { describeLength, suggestedBlock } from '../../domain/blocks/blockForm.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import AppButton from '../kit/AppButton.js';
import Card from '../kit/Card.js';
import CardHeading from '../kit/CardHeading.js';

export default function BuildPlanCard() {
  const navigation = useNavigation();
  const { raceDate } = useProfile();
  const block = suggestedBlock({ today: useToday(), raceDate });
  return (
    <Card selected gap="md">
      <CardHeading icon="flag" title={block.name} detail={describeLength(block, raceDate)} />
      <AppButton
        icon="flash"
        label="Build my plan"
        onPress={() => navigation.navigate(Routes.GenerateAsk, { mode: 'build' })}
      />
    </Card>
  );
}
