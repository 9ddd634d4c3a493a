// The conversation, held to its newest message.
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { unansweredIn } from '../../domain/chat/messages.js';
import { useOnline, useStoreState } from '../../hooks/useStores.js';
import SignInAgainButton from '../account/SignInAgainButton.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import EarlierMessages from './EarlierMessages.js';
import Message from './Message.js';

export default function MessageList({ conversation, onRetry, onReport }) {
  const list = useRef(null);
  const online = useOnline();
  const { reply, failure, needsSignIn, paging, loadEarlier } = useStoreState(
    'chat',
    (state) => state,
  );
  const replyId = reply?.id;
  const finished = conversation.filter(({ id }) => id !== replyId).reverse();

  useEffect(() => {
    if (replyId) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [replyId]);

  const retryOffer = !reply && unansweredIn(conversation) && (
    <Column gap="sm" align="flex-start">
      <AppText role="alert" variant="small" tone="secondary">
        {failure ?? 'The coach didn’t finish replying.'}
      </AppText>
      {needsSignIn ? (
        <SignInAgainButton />
      ) : (
        <AppButton
          kind="secondary"
          icon="refresh"
          label="Retry"
          disabled={!online}
          onPress={onRetry}
        />
      )}
    </Column>
  );

  return (
    <FlatList
      ref={list}
      inverted
      role="log"
      aria-label="Conversation"
      aria-busy={Boolean(reply)}
      tabIndex={0}
      data={reply ? [reply, ...finished] : finished}
      renderItem={({ item }) => (
        <View style={styles.message}>
          <Message message={item} streaming={item === reply} onReport={onReport} />
        </View>
      )}
      ListHeaderComponent={retryOffer || null}
      ListFooterComponent={<EarlierMessages {...paging} onLoad={loadEarlier} />}
      onEndReached={paging.error ? null : loadEarlier}
      initialNumToRender={8}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: Spacing.gutter, paddingVertical: Spacing.sm },
  message: { paddingVertical: 6 },
});
