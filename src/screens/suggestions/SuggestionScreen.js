// The preview of Today's suggestion.
import ChangePreview from '../../components/suggestions/ChangePreview.js';
import NothingToChange from '../../components/suggestions/NothingToChange.js';
import { suggestionOf } from '../../domain/suggestions/suggestions.js';
import { usePreviewedTraining } from '../../hooks/useSuggestions.js';

export default function SuggestionScreen({ route }) {
  const previewed = usePreviewedTraining();
  const suggestion = suggestionOf(route.params.kind, previewed.training);
  if (!suggestion) return <NothingToChange />;
  return (
    <ChangePreview words={suggestion} intent={suggestion.intent} {...{ suggestion, previewed }} />
  );
}
