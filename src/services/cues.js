// The timer's beeps and buzzes, and a screen that stays on.
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop.js';
import once from 'lodash/once.js';

const TAG = 'timer';

export function createCues({ firstScreen, loadCode }) {
  // Not left until the first beep, by when a browser may be offline.
  const sounds = firstScreen.then(() => loadCode(() => import('./sounds.js')));
  const players = once(async () => (await sounds).createPlayers());

  async function play(cue) {
    const player = (await players())[cue];
    await player.seekTo(0);
    player.play();
  }

  // A phone on a call refuses sound, and one on low power a lit screen. The workout goes on.
  return {
    /** `cue` is 'count' for each of the last seconds, or 'go' as a step ends. */
    give(cue, { muted }) {
      impactAsync(cue === 'go' ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Light);
      if (!muted) play(cue).catch(noop);
    },
    keepAwake: (on) => (on ? activateKeepAwakeAsync : deactivateKeepAwake)(TAG).catch(noop),
  };
}
