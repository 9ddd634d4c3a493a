// An ESLint rule for a pattern that matches in Node and browsers, and never on a phone.
// In a lookbehind, Hermes drops a branch such as the ^a of (?<=^a|b), as it looks for the start of
// the text before it has stepped back over the a.
import { RegExpParser, visitRegExpAST } from '@eslint-community/regexpp';
import attempt from 'lodash/attempt.js';

function isDropped(anchor) {
  let stepsBack = false;
  let isBranch = false;
  for (let branch = anchor.parent; branch?.elements; branch = branch.parent.parent) {
    const { alternatives, type, kind } = branch.parent;
    stepsBack ||= branch.elements.length > 1;
    if (alternatives.length > 1 && !stepsBack) return false;
    isBranch ||= alternatives.length > 1;
    if (type === 'Assertion') return isBranch && kind === 'lookbehind';
  }
  return false;
}

/** Any string may be a pattern. The spaced ^ of a shape is left to parsing/workout/shapes.js. */
function check(context, node, source) {
  if (typeof source !== 'string' || !/\(\?<[=!]/.test(source)) return;
  const pattern = attempt(() => new RegExpParser().parsePattern(source.replace(/ \^|\^ /g, '')));
  if (pattern instanceof Error) return;
  visitRegExpAST(pattern, {
    onAssertionEnter(anchor) {
      if (anchor.kind === 'start' && isDropped(anchor))
        context.report({ node, messageId: 'split' });
    },
  });
}

export const hermesLookbehind = {
  meta: {
    messages: { split: 'Hermes never matches (?<=^a|b) by its ^a. Write (?<![^]) for the ^.' },
  },
  create: (context) => ({
    Literal: (node) => check(context, node, node.regex?.pattern ?? node.value),
    TemplateLiteral(node) {
      const form = node.parent.type === 'TaggedTemplateExpression' ? 'raw' : 'cooked';
      check(context, node, node.quasis.map(({ value }) => value[form]).join('x'));
    },
  }),
};
