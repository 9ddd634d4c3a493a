// Talking to the coach through a device's real stores.
import { openDevice } from '../../dev/device.js';
import { until } from '../../dev/device/phone.js';
import { chatAthlete } from '../../dev/eval/chatAthlete.js';
import { seedAthlete } from '../../dev/seed.js';
import { conversationOf } from '../../src/domain/chat/messages.js';

export async function openChat(t, { changes = chatAthlete(), ...options } = {}) {
  const { login } = await seedAthlete({ changes });
  const device = await openDevice({ login, ...options });
  t.after(device.close);
  return device;
}

export const conversationOn = (device) => conversationOf(device.state('records').chatMessages);

export async function replyOn(device) {
  await until(device.stores.chat, ({ reply }) => !reply);
  return conversationOn(device).at(-1);
}

/** Sends a message and gives the coach's finished reply. */
export async function ask(device, message) {
  await device.state('chat').send(message);
  return replyOn(device);
}
