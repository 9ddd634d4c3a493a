// Taking training out of Sledline: a block as a calendar, logs as a spreadsheet, a session as text.
import { calendarFile } from '../domain/exports/calendarFile.js';
import { logsFile } from '../domain/exports/logsFile.js';
import { sessionAsText } from '../domain/parsing/sessionText.js';
import { useNotice } from './useNotice.js';
import { useItemFormat } from './useRecords.js';
import { useStores } from './useStores.js';

export function useShare() {
  const { shareFile, shareText, errors } = useStores();
  const itemFormat = useItemFormat();
  const notify = useNotice();

  function sayItFailed(error) {
    errors.report('share', error);
    notify({ message: 'Nothing was shared. Try again.', tone: 'error' });
  }

  return {
    shareBlock: (block, sessions) =>
      shareFile(calendarFile(block, { sessions, itemFormat })).catch(sayItFailed),
    shareLogs: (logs) => shareFile(logsFile(logs, itemFormat)).catch(sayItFailed),
    shareSession: (session) => shareText(sessionAsText(session, itemFormat)).catch(sayItFailed),
  };
}
