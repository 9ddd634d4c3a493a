// The code that reads and writes other apps' files. A phone runs a module only once it is used.
import { calendarFile } from '../domain/exports/calendarFile.js';
import { readFiles } from '../domain/imports/readFile.js';

export const loadReaders = async () => ({ readFiles });
export const loadCalendarWriter = async () => ({ calendarFile });
