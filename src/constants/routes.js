// Route names, each with the params it takes.

export const Routes = {
  SignIn: 'SignIn',
  Opening: 'Opening',
  Onboarding: 'Onboarding',

  Tabs: 'Tabs',
  Today: 'Today',
  Plan: 'Plan',
  Chat: 'Chat',
  Library: 'Library',
  Progress: 'Progress',

  BlockForm: 'BlockForm', // { blockId? }
  BlockDetail: 'BlockDetail', // { blockId }
  PastePlan: 'PastePlan', // { blockId? }
  RecentlyDeleted: 'RecentlyDeleted',
  PlanCheck: 'PlanCheck', // { blockId }
  Suggestion: 'Suggestion', // { kind }
  PlanFix: 'PlanFix', // { blockId, kind }
  HurtOrIll: 'HurtOrIll',
  SessionEditor: 'SessionEditor', // { blockId, sessionId?, date?, templateId? }
  GenerateAsk: 'GenerateAsk', // { blockId, mode?, sessionId?, writer? } or { mode, startDate? }
  Generation: 'Generation', // { blockId }

  LogSession: 'LogSession', // { plannedSessionId? }, { date }, { testMetric }, { workoutId } or { logId }
  LogRace: 'LogRace', // { plannedSessionId?, date?, thenReview? }, { workoutId } or { logId }
  Timer: 'Timer',
  History: 'History', // { exerciseId? }
  Patterns: 'Patterns',
  Metric: 'Metric', // { metric }

  RacePlan: 'RacePlan',
  RacePicture: 'RacePicture',
  RaceChecklist: 'RaceChecklist',
  Shares: 'Shares',
  RaceReview: 'RaceReview', // { logId }
  RaceCompare: 'RaceCompare', // { logId }
  NextGoal: 'NextGoal', // { logId }

  ExerciseDetail: 'ExerciseDetail', // { exerciseId }
  Import: 'Import',
  ExerciseForm: 'ExerciseForm', // { exerciseId? } or { name }

  Settings: 'Settings',
  EditProfile: 'EditProfile',
  EditBaseline: 'EditBaseline',
  EditTargets: 'EditTargets',
  Sync: 'Sync',
  DataUse: 'DataUse',
};

export const TABS = [Routes.Today, Routes.Plan, Routes.Chat, Routes.Library, Routes.Progress];
