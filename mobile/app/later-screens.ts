// Screens that the first paint does not need. They form one chunk, because the bundler moves code
// that two chunks share back into the first download.

// Run as soon as the chunk arrives, so that the first sheet does not wait for it.
import '@gorhom/bottom-sheet';

export { CalendarTab } from './screens/calendar-tab';
export { AssignmentsTab } from './screens/assignments-tab';
export { SettingsTab } from './screens/settings-tab';
export { GradesTab } from './screens/grades-tab';
export { OnboardingPage } from './screens/onboarding-page';
export { AssignmentPage } from './screens/assignment-page';
export { StepPage } from './screens/step-page';
export { SubjectsPage } from './screens/subjects-page';
export { CommitmentsPage } from './screens/commitments-page';
export { StudyPage } from './screens/study-page';
export { SubjectGradesPage } from './screens/subject-grades-page';
export { ScanPage } from './screens/scan-page';
export { FamilyPage } from './screens/family-page';
export { PlansPage } from './screens/plans-page';
export { ParentHomePage } from './screens/parent-home-page';
export { ManageFamilyPage } from './screens/manage-family-page';
export { AssignmentSheet } from './sheets/assignment-sheet';
export { SubjectSheet } from './sheets/subject-sheet';
export { CommitmentSheet } from './sheets/commitment-sheet';
export { CategorySheet } from './sheets/category-sheet';
export { ScoreSheet } from './sheets/score-sheet';
export { MoveSheet } from './sheets/move-sheet';
export { FinishStepSheet } from './sheets/finish-step-sheet';
export { UpgradeSheet } from './sheets/upgrade-sheet';
export {
  NameSheet,
  NudgeTimeSheet,
  StudyTimeSheet,
  TimerLengthsSheet,
} from './sheets/preference-sheets';
