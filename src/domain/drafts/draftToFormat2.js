// In format 1 a draft was its form alone. Only a log's also held what it was opened as.

export function draftToFormat2(key, { opened, clashes, ...form }) {
  return { form, opened };
}
