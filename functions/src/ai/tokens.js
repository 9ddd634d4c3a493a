// How much of a context window a prompt takes. Each model counts in its own way, so this errs high:
// it takes every digit for a token, as the common local models do.

const TOKEN = /[a-z]{1,8}|[!-/:-@[-`{-~]{1,3}|\S/gi;

export const tokensIn = (text) => text.match(TOKEN)?.length ?? 0;

function tokensFor({ system, messages, tools = {}, answerTokens }) {
  const definitions = Object.entries(tools).map(([name, { description, inputSchema }]) =>
    JSON.stringify({ name, description, parameters: inputSchema.jsonSchema }),
  );
  const texts = [system, ...messages.map(({ content }) => content), ...definitions];
  return tokensIn(texts.join(' <|end|><|role|> ')) + answerTokens;
}

/** The first of these prompts that leaves room for its `answerTokens`, or else the last. */
export function firstThatFits(prompts, contextTokens = Infinity) {
  let sized;
  for (const prompt of prompts) {
    sized = { ...prompt, tokens: tokensFor(prompt) };
    if (sized.tokens <= contextTokens) break;
  }
  return sized;
}
