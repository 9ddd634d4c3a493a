// `npm run rules`: writes firestore.rules from the records' schemas.
import { writeFileSync } from 'node:fs';
import { RULES_FILE, rulesText } from './rules/rulesText.js';

writeFileSync(RULES_FILE, rulesText());
