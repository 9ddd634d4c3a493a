// Three devices with clocks a day apart edit one account through cuts, lost replies and kills.
import { createHash } from 'node:crypto';
import sum from 'lodash/sum.js';
import { aProfile } from '../device/records.js';
import { seedAthlete } from '../seed.js';
import { INTERRUPTIONS, SKEWS_MS, openActor } from './actor.js';
import { nextEdit } from './edits.js';
import { createLedger } from './ledger.js';

// A repair that one round of syncs sets off takes the next to push and another to reach everyone.
const HEALING_ROUNDS = 4;

function diceFrom(seed) {
  let rolls = 0;
  const roll = () =>
    createHash('sha1').update(`${seed}/${rolls++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (count) => Math.floor(roll() * count);
  return { below, chance: (odds) => roll() < odds, pick: (list) => list[below(list.length)] };
}

/** The seed fixes the dice. How requests interleave is up to the emulator, so runs differ a little. */
export async function simulate({ seed, saves, interruptions, onProgress }) {
  const dice = diceFrom(seed);
  const ledger = createLedger();
  const struck = Object.fromEntries(INTERRUPTIONS.map((kind) => [kind, 0]));
  const onInterruption = (kind) => (struck[kind] += 1);
  const counts = () => ({
    saves: ledger.acknowledged.length,
    interruptions: sum(Object.values(struck)),
  });

  const { login } = await seedAthlete({ changes: [aProfile()] });
  const actors = await Promise.all(
    SKEWS_MS.map((skewMs) => openActor({ login, skewMs, dice, ledger, onInterruption })),
  );

  try {
    let actor;
    let editSeed;
    for (
      let serial = 0;
      counts().saves < saves || counts().interruptions < interruptions;
      serial++
    ) {
      // Often the same record is saved again, while its last save is still on its way.
      if (!actor || dice.chance(0.7)) [actor, editSeed] = [dice.pick(actors), `${seed}:${serial}`];
      await actor.recover();
      if (counts().interruptions / interruptions <= counts().saves / saves) {
        actor.interrupt(dice.pick(INTERRUPTIONS));
      }
      const records = actor.device.state('records');
      const [saved] = await actor.save(nextEdit(records, { dice: diceFrom(editSeed), serial }));
      if (saved) {
        ledger.acknowledged.push(saved.record.writeId);
        onProgress?.(counts());
      }
      await actor.run(dice.below(8));
    }

    for (let round = 0; round < HEALING_ROUNDS; round += 1) {
      for (const each of actors) await each.heal();
    }
    return { ...counts(), struck, ...(await ledger.audit(actors.map(({ device }) => device))) };
  } finally {
    actors.forEach(({ device }) => device.close());
  }
}
