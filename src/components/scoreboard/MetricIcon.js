// The glyph of the race, the run, a station or the transitions.
import Icon from '../kit/Icon.js';

const ICONS = { raceTotal: 'flag', run1k: 'run', transitions: 'swap-horizontal' };

export const iconOfMetric = (metric) => ICONS[metric] ?? metric;

export default function MetricIcon({ metric, size = 22 }) {
  return <Icon name={iconOfMetric(metric)} size={size} tone="accent" />;
}
