// Three devices with clocks a day apart edit one account through cuts, lost replies and kills.
import { createHash } from 'node:crypto';
import sum from 'lodash/sum.js';
import { aProfile } from '../device/records.js';
import { seedAthlete } from '../seed.js';
import { INTERRUPTIONS, SKEWS_MS, openActor } from './actor.js';
import { createConsentWatch } from './consentWatch.js';
import { nextEdit } from './edits.js';
import { createLedger } from './ledger.js';
import { nextOldEdit, openOldPhone } from './oldPhone.js';

// A repair that one round of syncs sets off takes the next to push and another to reach everyone.
const HEALING_ROUNDS = 4;
const FORMAT_1_SHARE = 0.06;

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
  const consent = createConsentWatch();
  const made = {};
  const struck = Object.fromEntries(INTERRUPTIONS.map((kind) => [kind, 0]));
  const onInterruption = (kind) => (struck[kind] += 1);
  const counts = () => ({
    saves: ledger.acknowledged.length,
    interruptions: sum(Object.values(struck)),
  });

  const { login } = await seedAthlete({ changes: [aProfile()] });
  const actors = await Promise.all(
    SKEWS_MS.map((skewMs) => openActor({ login, skewMs, dice, ledger, consent, onInterruption })),
  );
  const oldPhone = await openOldPhone(login);
  const lastUndo = new Map();

  function acknowledge(name, { writeId }) {
    made[name] = (made[name] ?? 0) + 1;
    ledger.acknowledged.push(writeId);
    onProgress?.(counts());
  }

  async function save(actor, turn) {
    const undo = lastUndo.get(actor) ?? [];
    const { name, changes } = nextEdit(actor.device.state('records'), { ...turn, undo });
    if (name === 'consent') consent.noteGiven(changes[0].record.aiConsentAt);
    const inverse = await actor.save(changes);
    lastUndo.set(actor, name === 'purge' ? [] : inverse);
    if (inverse.length > 0) acknowledge(name, inverse[0].undoes);
  }

  async function saveInFormat1(actor, turn) {
    const entry = actor.saveInFormat1(nextOldEdit(actor.device.state('records'), turn));
    if (!entry) return;
    lastUndo.delete(actor);
    const isTaken = await oldPhone.push(entry);
    acknowledge(isTaken ? 'format1Taken' : 'format1HeldBack', entry.record);
  }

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
      const turn = { dice: diceFrom(editSeed), serial };
      await (dice.chance(FORMAT_1_SHARE) ? saveInFormat1 : save)(actor, turn);
      await actor.run(dice.below(8));
    }

    for (let round = 0; round < HEALING_ROUNDS; round += 1) {
      for (const each of actors) await each.heal();
    }
    const audit = await ledger.audit(actors.map(({ device }) => device));
    return { ...counts(), struck, made, ...audit, consentReturns: consent.returns() };
  } finally {
    actors.forEach(({ device }) => device.close());
    oldPhone.close();
  }
}
