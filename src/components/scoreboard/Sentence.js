// A sentence with one stressed part. `words` are [before, stressed, after].
import AppText from '../kit/AppText.js';

export default function Sentence({ words: [before, stressed, after], variant }) {
  return (
    <AppText variant={variant} tone="secondary">
      {before}
      <AppText variant={variant} weight="bold">
        {stressed}
      </AppText>
      {after}
    </AppText>
  );
}
