// The {id, createdAt} of the record that a form would add. It is made once, so a double tap adds one.
import { useState } from 'react';
import { useStores } from './useStores.js';

export function useNewRecord() {
  const { newId, now } = useStores();
  return useState(() => ({ id: newId(), createdAt: now() }))[0];
}
