// A figure over its name.
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';

export default function Stat({ label, value, tone }) {
  return (
    <Column accessible grow align="center">
      <AppText variant="title" weight="bold" tone={tone} tabular maxFontSizeMultiplier={1.2}>
        {value}
      </AppText>
      <AppText variant="caption" tone="secondary" align="center">
        {label}
      </AppText>
    </Column>
  );
}
