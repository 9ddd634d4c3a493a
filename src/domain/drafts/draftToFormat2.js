// In format 1 a draft was its form alone. Only a log's also held what it was opened as.
import { setupDraftToFormat2 } from '../targets/setupDraft.js';
import { formToFormat2 } from '../workForm/formToFormat2.js';

export function draftToFormat2(key, { opened, clashes, ...form }) {
  if (/^(onboarding|setup-)/.test(key)) return { form: setupDraftToFormat2(form) };
  return { form: formToFormat2(form), opened: opened && formToFormat2(opened) };
}
