// The coach chat.
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Composer from '../../components/chat/Composer.js';
import MessageList from '../../components/chat/MessageList.js';
import ReportSheet from '../../components/chat/ReportSheet.js';
import SafetyNote from '../../components/chat/SafetyNote.js';
import Suggestions from '../../components/chat/Suggestions.js';
import AiConsentSheet from '../../components/generation/AiConsentSheet.js';
import AppButton from '../../components/kit/AppButton.js';
import Banner from '../../components/kit/Banner.js';
import EmptyState from '../../components/kit/EmptyState.js';
import Screen from '../../components/kit/Screen.js';
import Sheet from '../../components/kit/Sheet.js';
import { Spacing } from '../../constants/theme.js';
import { safetyAdvice } from '../../domain/health/safety.js';
import { useAiConsent } from '../../hooks/useAiConsent.js';
import { useConversation } from '../../hooks/useConversation.js';
import { useShowFailure } from '../../hooks/useNotice.js';
import { useOnline, useStores, useStoreState } from '../../hooks/useStores.js';

export default function ChatScreen() {
  const { send, retry, stop } = useStores().chat.getState();
  const replying = useStoreState('chat', (state) => state.reply !== null);
  const conversation = useConversation();
  const online = useOnline();
  const showFailure = useShowFailure();
  const { consented, withConsent, sheet } = useAiConsent();
  const [warning, setWarning] = useState(null);
  const [reporting, setReporting] = useState(null);
  const isEmpty = conversation.length === 0;

  function ask(text, onTaken) {
    const proceed = () =>
      withConsent(() => send(text).then((isTaken) => isTaken && onTaken?.(), showFailure));
    // Advice about a warning sign must not wait for consent, which may be refused.
    const advice = !consented && safetyAdvice(text);
    if (advice) setWarning({ advice, proceed });
    else proceed();
  }

  function proceedAfterWarning() {
    setWarning(null);
    warning.proceed();
  }

  const suggestions = online && (
    <Suggestions conversation={conversation} disabled={replying} onAsk={ask} />
  );

  return (
    <Screen title="Coach" tab scroll={false}>
      {isEmpty ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
          <EmptyState
            icon="chatbubbles"
            title="Ask your coach"
            message="Ask about your plan, logs and targets, or say what you did: “log 1 km row in 4:05”."
          >
            {suggestions}
          </EmptyState>
        </ScrollView>
      ) : (
        <>
          <MessageList
            conversation={conversation}
            onRetry={() => withConsent(retry)}
            onReport={setReporting}
          />
          {suggestions}
        </>
      )}
      {!online && (
        <Banner icon="cloud-offline" title="Chat needs a connection" style={styles.offline} />
      )}
      <Composer disabled={!online} replying={replying} onSend={ask} onStop={stop} />
      <Sheet
        visible={warning !== null}
        title="Before anything else"
        onClose={() => setWarning(null)}
        footer={
          <AppButton kind="secondary" label="Continue to the coach" onPress={proceedAfterWarning} />
        }
      >
        {warning && <SafetyNote text={warning.advice} />}
      </Sheet>
      {reporting && (
        <ReportSheet
          reply={reporting}
          conversation={conversation}
          onClose={() => setReporting(null)}
        />
      )}
      <AiConsentSheet {...sheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingHorizontal: Spacing.gutter },
  offline: { marginHorizontal: Spacing.gutter, marginBottom: Spacing.md },
});
