// Says so when the logs have replaced the running that the athlete stated, and offers it back.
import isMatch from 'lodash/isMatch.js';
import pickBy from 'lodash/pickBy.js';
import { loggedRunning, runningToForm } from '../../domain/generation/askForm.js';
import { useProfile } from '../../hooks/useRecords.js';
import AppButton from '../kit/AppButton.js';
import Banner from '../kit/Banner.js';

export default function LoggedRunningBanner({ form, facts, onChange }) {
  const unit = form.distanceUnit;
  const stated = pickBy(runningToForm(useProfile().planPrefs, unit));
  const logged = loggedRunning(facts, unit);
  if (!logged || !isMatch(form, logged) || isMatch(form, stated)) return null;

  const inWords = ({ weeklyRun, longestRun }) =>
    [weeklyRun && `${weeklyRun} ${unit} a week`, longestRun && `longest run ${longestRun} ${unit}`]
      .filter(Boolean)
      .join(', ');
  return (
    <Banner
      tone="accent"
      icon="stats-chart"
      title={`From your logs: ${inWords(logged)}`}
      detail={`You had said ${inWords(stated)}.`}
    >
      <AppButton kind="secondary" label="Keep what I said" onPress={() => onChange(stated)} />
    </Banner>
  );
}
