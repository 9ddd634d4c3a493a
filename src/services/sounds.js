// The timer's two beeps, ready to play.
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import mapValues from 'lodash/mapValues.js';
import count from '../../assets/count.wav';
import go from '../../assets/go.wav';

export async function createPlayers() {
  // iOS dips other audio only for sound that also plays with the ringer off.
  await setAudioModeAsync({ interruptionMode: 'duckOthers', playsInSilentMode: true });
  return mapValues({ count, go }, (sound) => createAudioPlayer(sound));
}
