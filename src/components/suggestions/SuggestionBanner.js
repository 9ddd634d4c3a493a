// Today's one suggestion, which leads to its preview, and a missed session unless it speaks of that.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../../constants/routes.js';
import { useStores } from '../../hooks/useStores.js';
import { useSuggestion } from '../../hooks/useSuggestions.js';
import Appear from '../kit/Appear.js';
import Banner from '../kit/Banner.js';
import ErrorBoundary from '../kit/ErrorBoundary.js';
import { Waiting } from '../kit/laterPart.js';
import MissedCard from '../today/MissedCard.js';

const LOOKS = {
  harm: { icon: 'medkit', tone: 'behind' },
  newAim: { icon: 'flag', tone: 'accent' },
  absence: { icon: 'refresh', tone: 'accent' },
  tiredness: { icon: 'battery-half', tone: 'behind' },
  newForm: { icon: 'trending-up', tone: 'ahead' },
  freshness: { icon: 'trending-up', tone: 'ahead' },
};
const SETBACK = { icon: 'trending-down', tone: 'behind' };

function Suggestion({ kind, title, detail, intent, isSetback }) {
  const navigation = useNavigation();
  return (
    <Appear>
      <Banner
        {...(isSetback ? SETBACK : LOOKS[kind])}
        title={title}
        detail={detail}
        onPress={() => navigation.navigate(intent ? Routes.Suggestion : Routes.HurtOrIll, { kind })}
      />
    </Appear>
  );
}

function Prompts({ missed }) {
  const { isKnown, suggestion } = useSuggestion();
  if (missed && !isKnown) return <Waiting />;
  return (
    <>
      {missed && suggestion?.kind !== 'absence' && <MissedCard session={missed} />}
      {suggestion && <Suggestion {...suggestion} />}
    </>
  );
}

export default function SuggestionBanner({ missed }) {
  const { errors } = useStores();
  return (
    <ErrorBoundary quiet errors={errors}>
      <Prompts missed={missed} />
    </ErrorBoundary>
  );
}
