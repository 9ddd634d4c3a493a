// The finished messages of the chat, oldest first.
import { useMemo } from 'react';
import { inOrder } from '../domain/chat/messages.js';
import { useRecords } from './useRecords.js';
import { useStoreState } from './useStores.js';

export function useConversation() {
  const stored = useRecords('chatMessages');
  const earlier = useStoreState('chat', (state) => state.earlier);
  return useMemo(() => inOrder(new Map([...earlier, ...stored]).values()), [earlier, stored]);
}
