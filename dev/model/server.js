// Runs the stand-in model on the local stack's port.
import { PORTS } from '../ports.js';
import { startStandIn } from './standIn.js';

// It answers one call at a time, so this streams a 12-week block in about 20 s.
const USUAL_TOKENS_PER_SEC = 1000;

const tokensPerSec = process.env.STAND_IN_TOKENS_PER_SEC ?? USUAL_TOKENS_PER_SEC;
// A stand-in that is sped up, as for the tests, is as much sooner over its rate limit's minute.
const minuteMs = 60_000 * Math.min(1, USUAL_TOKENS_PER_SEC / tokensPerSec);
await startStandIn({ port: PORTS.model, tokensPerSec, minuteMs });
