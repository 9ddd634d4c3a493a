// The code that reads and writes other apps' files, which a browser fetches only once it is used.

export const loadReaders = () => import('../domain/imports/readFile.js');
export const loadCalendarWriter = () => import('../domain/exports/calendarFile.js');
