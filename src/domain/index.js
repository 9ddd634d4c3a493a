// The rules that stand on their own, for use outside the app. The app imports each by its path.
export { outlineBlock } from './plan/outline.js';
export { projectFinish } from './race/projection.js';
export { readRaceResult } from './race/raceResult.js';
export { suggestTargets } from './race/splits.js';
export { readLogMessage } from './parsing/logMessage.js';
export { readQuickAdd } from './parsing/quickAdd.js';
export { setsOf } from './items/sets.js';
export { buildScoreboard } from './scoreboard/scoreboard.js';
export { buildBlock } from './planner/buildBlock.js';
export { readActivities } from './imports/readActivities.js';
export { racePlan } from './race/racePlan.js';
