// Opens the questions before a block or a rewrite, under Jest.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { athleteWithBlock, BLOCK_ID } from '../../dev/generate.js';
import { Routes } from '../../src/constants/routes.js';
import { put } from '../../src/domain/records/changes.js';
import { toDay } from '../../src/utils/days.js';
import { scriptedAi, sessionLine } from './generation.js';
import { renderApp } from './renderApp.js';

export const date = toDay(Date.now());
const session = {
  ...sessionLine({ date }).session,
  id: 'mine',
  blockId: BLOCK_ID,
  type: 'run',
  title: 'My run',
};
export const REWRITE = {
  params: { mode: 'rewrite', sessionId: 'mine' },
  more: [put('plannedSessions', session)],
};

export const button = (name) => screen.getByRole('button', { name });
export const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

export function openAsk({ ai = scriptedAi(), params, more = [], ...athlete } = {}) {
  const changes = [...athleteWithBlock(athlete), ...more];
  return renderApp({
    ai,
    changes,
    route: Routes.GenerateAsk,
    params: { blockId: BLOCK_ID, ...params },
  });
}
