import type { ClockTime, Day } from '@leeway/core/time/days';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Today: undefined;
  Calendar: { day?: Day } | undefined;
  Assignments: undefined;
  Grades: undefined;
  Settings: undefined;
};

/** Every route and its parameters. An editor without an id adds a new record. */
export type Routes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Assignment: { id: string };
  Step: { stepId: string };
  Subjects: undefined;
  Commitments: undefined;
  StudyMode: { stepId?: string } | undefined;
  SubjectGrades: { subjectId: string };
  Scan: undefined;
  Family: undefined;
  Plans: undefined;
  ParentHome: undefined;
  ManageFamily: undefined;

  AssignmentEditor: { id: string } | undefined;
  SubjectEditor: { id: string } | undefined;
  CommitmentEditor: { id?: string; date?: Day; start?: ClockTime } | undefined;
  CategoryEditor: { subjectId: string; id?: string };
  ScoreEditor: { subjectId: string; id?: string; whatIf?: boolean };
  MoveSitting: { stepId: string; key?: string };
  FinishStep: undefined;
  StudyTime: undefined;
  NudgeTime: undefined;
  TimerLengths: undefined;
  DisplayName: undefined;
  Upgrade: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigator = NativeStackNavigationProp<Routes>;
