// A figure over its name, read out as one. Other props go to their column.
import AppText from './AppText.js';
import Column from './Column.js';

export default function Figure({ label, value, variant = 'title', tone, align, ...column }) {
  return (
    <Column accessible align={align} {...column}>
      <AppText variant={variant} weight="bold" tone={tone} tabular maxFontSizeMultiplier={1.2}>
        {value}
      </AppText>
      <AppText variant="caption" tone="secondary" align={align}>
        {label}
      </AppText>
    </Column>
  );
}
