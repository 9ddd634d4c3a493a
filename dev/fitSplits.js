// Refits src/data/splitModel.js from a CSV of finish bands: node dev/fitSplits.js bands.csv
// docs/splits.md describes the columns.
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import { fitSplitModel } from './splitFit.js';

const MODEL_FILE = fileURLToPath(new URL('../src/data/splitModel.js', import.meta.url));
const HEADER = `// Written by dev/fitSplits.js; docs/splits.md credits the results behind it.
// A segment's share of a finish is a + bx + cx², where x = ln(finish / PIVOT_SEC) and the finish
// lies between minSec and maxSec. rankSec is the finish at each of RANK_PERCENTS.`;

const [bandsFile] = process.argv.slice(2);
try {
  if (!bandsFile) throw new Error('Usage: node dev/fitSplits.js bands.csv');
  const { pivotSec, percents, divisions } = fitSplitModel(await readFile(bandsFile, 'utf8'));
  const source = `${HEADER}

export const PIVOT_SEC = ${pivotSec};
export const RANK_PERCENTS = ${JSON.stringify(percents)};

export const SPLIT_MODEL = ${JSON.stringify(divisions)};`;
  const style = await resolveConfig(MODEL_FILE);
  await writeFile(MODEL_FILE, await format(source, { ...style, filepath: MODEL_FILE }));
  console.log(`Fitted ${Object.keys(divisions).join(', ')} into ${MODEL_FILE}`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
