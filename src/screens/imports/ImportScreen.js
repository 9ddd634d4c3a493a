// Import: choose files, see what they hold, and save it.
import ImportPreview from '../../components/imports/ImportPreview.js';
import ImportSources from '../../components/imports/ImportSources.js';
import AppButton from '../../components/kit/AppButton.js';
import EmptyState from '../../components/kit/EmptyState.js';
import ProgressBar from '../../components/kit/ProgressBar.js';
import Screen from '../../components/kit/Screen.js';
import { useImport } from '../../hooks/useImport.js';
import { useTapShield } from '../../hooks/useTapShield.js';
import { formatNumber } from '../../utils/numbers.js';

export default function ImportScreen({ navigation }) {
  const importing = useImport();
  const { plan, work, pick, save, cancel } = importing;
  useTapShield(work?.verb);

  if (work) {
    const { verb, done, total } = work;
    return (
      <Screen
        key="work"
        title="Import"
        onBack={cancel}
        footer={<AppButton kind="secondary" label="Cancel" onPress={cancel} />}
      >
        <EmptyState
          icon="download"
          title={`${verb}…`}
          message={`${formatNumber(done)} of ${formatNumber(total)}`}
        >
          <ProgressBar label={verb} share={done / total} />
        </EmptyState>
      </Screen>
    );
  }
  if (plan) {
    return (
      <ImportPreview
        importing={importing}
        onSave={async () => (await save()) && navigation.goBack()}
      />
    );
  }
  return (
    <Screen
      title="Import"
      footer={<AppButton icon="folder-open" label="Choose files" onPress={() => void pick()} />}
    >
      <ImportSources />
    </Screen>
  );
}
