// Race morning's kit and warm-up, to get ready beforehand.
import Screen from '../../components/kit/Screen.js';
import KitCard from '../../components/race/KitCard.js';
import WarmUpCard from '../../components/race/WarmUpCard.js';

export default function RaceChecklistScreen() {
  return (
    <Screen title="Checklist">
      <KitCard />
      <WarmUpCard />
    </Screen>
  );
}
