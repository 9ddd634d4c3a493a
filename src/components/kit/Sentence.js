// A sentence in which every second part of `words` is stressed: [before, stressed, after, …].
import AppText from './AppText.js';

export default function Sentence({ words, variant }) {
  const stress = (part, index) => (
    <AppText key={index} variant={variant} weight="bold">
      {part}
    </AppText>
  );
  return (
    <AppText variant={variant} tone="secondary">
      {words.map((part, index) => (index % 2 ? stress(part, index) : part))}
    </AppText>
  );
}
