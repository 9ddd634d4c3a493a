// Ready-made sessions, in the order the chooser lists them.
import { BENCHMARK_TEMPLATES } from './templates/benchmarks.js';
import { GYM_TEMPLATES } from './templates/gym.js';
import { RUNNING_TEMPLATES } from './templates/running.js';

/** By id. */
export const TEMPLATES = new Map(
  [...RUNNING_TEMPLATES, ...GYM_TEMPLATES, ...BENCHMARK_TEMPLATES].map((template) => [
    template.id,
    template,
  ]),
);
