// The finished messages of the chat, oldest first.
import { conversationOf } from '../domain/chat/messages.js';
import { useRecords } from './useRecords.js';
import { useStoreState } from './useStores.js';

export function useConversation() {
  const stored = useRecords('chatMessages');
  const earlier = useStoreState('chat', (state) => state.earlier);
  return conversationOf(new Map([...earlier, ...stored]));
}
