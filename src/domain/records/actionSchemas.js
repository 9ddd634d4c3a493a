// What the coach can propose.
import * as v from 'valibot';

export const ProposedAction = v.looseObject({});
