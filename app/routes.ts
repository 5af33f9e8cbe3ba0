import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Monitor: undefined;
  SleepLog: undefined;
  Feeding: undefined;
  Audio: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  BabySetup: undefined;
  PairMat: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SessionReport: { sessionId: string; startAt: number };
};
