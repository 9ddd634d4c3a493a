// First run: profile, baseline and goal in three steps. Saving opens Today.
import { useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import AppButton from '../../components/kit/AppButton.js';
import Appear from '../../components/kit/Appear.js';
import AppText from '../../components/kit/AppText.js';
import Column from '../../components/kit/Column.js';
import { feelSuccess } from '../../components/kit/haptics.js';
import ProgressBar from '../../components/kit/ProgressBar.js';
import RoundButton from '../../components/kit/RoundButton.js';
import Screen from '../../components/kit/Screen.js';
import BaselineFields from '../../components/onboarding/BaselineFields.js';
import ProfileFields from '../../components/onboarding/ProfileFields.js';
import SetupFooter from '../../components/onboarding/SetupFooter.js';
import TargetFields from '../../components/onboarding/TargetFields.js';
import { Spacing } from '../../constants/theme.js';
import { useBackPress } from '../../hooks/useBackPress';
import { useSetupForm } from '../../hooks/useSetupForm.js';
import { useStores } from '../../hooks/useStores.js';

const STEPS = [
  {
    part: 'profile',
    Fields: ProfileFields,
    title: 'Who’s racing?',
    intro: 'Your division sets your loads and splits.',
  },
  {
    part: 'baseline',
    Fields: BaselineFields,
    title: 'Where are you now?',
    intro: 'One recent run is enough to start.',
  },
  { part: 'targets', Fields: TargetFields, title: 'What’s the goal?' },
];

export default function OnboardingScreen() {
  const { account } = useStores();
  const setup = useSetupForm('onboarding');
  const scroll = useRef(null);
  const { step = 0 } = setup.form;
  const { part, Fields, title, intro } = STEPS[step];
  const fields = setup.fieldsOf(part);
  const isLast = step === STEPS.length - 1;

  function goTo(next) {
    Keyboard.dismiss();
    setup.draft.change({ step: next });
    scroll.current.scrollTo({ y: 0, animated: false });
  }

  async function finish() {
    if (setup.check(part) && (await setup.save({}))) feelSuccess();
  }

  const goBack = () => goTo(step - 1);
  useBackPress(step > 0 ? goBack : null);

  const header = (
    <Column gap="sm" style={styles.header}>
      <ProgressBar label="Setup" share={(step + 1) / STEPS.length} />
      <AppText variant="caption" tone="secondary" align="center" aria-live="polite">
        Step {step + 1} of {STEPS.length}
      </AppText>
    </Column>
  );
  const footer = (
    <SetupFooter errors={fields.errors}>
      {step > 0 && <RoundButton icon="arrow-back" tone="text" label="Back" onPress={goBack} />}
      {isLast ? (
        <AppButton grow label="Save and start" onPress={finish} />
      ) : (
        <AppButton grow label="Continue" onPress={() => setup.check(part) && goTo(step + 1)} />
      )}
    </SetupFooter>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scroll}>
      <Appear key={part} style={styles.step}>
        <Column gap="sm">
          <AppText role="heading" variant="display">
            {title}
          </AppText>
          {intro && <AppText tone="secondary">{intro}</AppText>}
        </Column>
        <Fields {...fields} />
        {step === 0 && (
          <AppButton
            kind="text"
            label="Not you? Sign out"
            onPress={() => account.getState().signOut({})}
          />
        )}
      </Appear>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: Spacing.gutter, paddingTop: Spacing.xl, paddingBottom: Spacing.sm },
  step: { gap: Spacing.md },
});
