// Runs the stand-in model on the local stack's port.
import { PORTS } from '../ports.js';
import { startStandIn } from './standIn.js';

await startStandIn({ port: PORTS.model, tokensPerSec: process.env.STAND_IN_TOKENS_PER_SEC ?? 400 });
