import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { InertWhenCovered } from '@/components/ui/inert-when-covered';
import type { Routes, TabRoutes } from '@/constants/routes';
import { usePalette } from '@/contexts/palette-context';
import { keepOfflineCopy } from '@/lib/platform/offline-copy';
import { later, loadLaterScreens } from './later';
import { TodayTab } from './screens/today-tab';
import { TabBar } from './tab-bar';

const Stack = createNativeStackNavigator<Routes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

const NO_HEADER = { headerShown: false };
const AS_SHEET = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;
/** Makes a browser's Back button go back a screen. The address itself never changes. */
const BROWSER_HISTORY = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};
const PRELOAD_AFTER_MS = 100;

const screenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <InertWhenCovered>{children}</InertWhenCovered>
);

const CalendarTab = later('CalendarTab');
const AssignmentsTab = later('AssignmentsTab');
const SettingsTab = later('SettingsTab');
const GradesTab = later('GradesTab', 'grades');

function StudentTabs(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={NO_HEADER}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Today" component={TodayTab} />
      <Tabs.Screen name="Calendar" component={CalendarTab} />
      <Tabs.Screen name="Assignments" component={AssignmentsTab} />
      <Tabs.Screen name="Grades" component={GradesTab} />
      <Tabs.Screen name="Settings" component={SettingsTab} />
    </Tabs.Navigator>
  );
}

const plans = <Stack.Screen name="Plans" component={later('PlansPage')} />;

const setUpSheets = (
  <Stack.Group screenOptions={AS_SHEET}>
    <Stack.Screen name="SubjectEditor" component={later('SubjectSheet')} />
    <Stack.Screen name="CommitmentEditor" component={later('CommitmentSheet')} />
  </Stack.Group>
);

const SCREENS = {
  newStudent: (
    <>
      <Stack.Screen name="Onboarding" component={later('OnboardingPage')} />
      {setUpSheets}
    </>
  ),
  student: (
    <>
      <Stack.Screen name="Tabs" component={StudentTabs} />
      <Stack.Screen name="Assignment" component={later('AssignmentPage')} />
      <Stack.Screen name="Step" component={later('StepPage')} />
      <Stack.Screen name="Subjects" component={later('SubjectsPage')} />
      <Stack.Screen name="Commitments" component={later('CommitmentsPage')} />
      <Stack.Screen name="Family" component={later('FamilyPage')} />
      <Stack.Screen name="StudyMode" component={later('StudyPage', 'study')} />
      <Stack.Screen name="SubjectGrades" component={later('SubjectGradesPage', 'grades')} />
      <Stack.Screen name="Scan" component={later('ScanPage', 'scan')} />
      {plans}
      {setUpSheets}
      <Stack.Group screenOptions={AS_SHEET}>
        <Stack.Screen name="AssignmentEditor" component={later('AssignmentSheet')} />
        <Stack.Screen name="CategoryEditor" component={later('CategorySheet')} />
        <Stack.Screen name="ScoreEditor" component={later('ScoreSheet')} />
        <Stack.Screen name="MoveSitting" component={later('MoveSheet')} />
        <Stack.Screen name="FinishStep" component={later('FinishStepSheet')} />
        <Stack.Screen name="StudyTime" component={later('StudyTimeSheet')} />
        <Stack.Screen name="NudgeTime" component={later('NudgeTimeSheet')} />
        <Stack.Screen name="TimerLengths" component={later('TimerLengthsSheet')} />
        <Stack.Screen name="DisplayName" component={later('NameSheet')} />
        <Stack.Screen name="Upgrade" component={later('UpgradeSheet')} />
      </Stack.Group>
    </>
  ),
  parent: (
    <>
      <Stack.Screen name="ParentHome" component={later('ParentHomePage')} />
      <Stack.Screen name="ManageFamily" component={later('ManageFamilyPage')} />
      {plans}
    </>
  ),
};

export function Navigation({ audience }: { audience: keyof typeof SCREENS }): ReactNode {
  const palette = usePalette();
  const base = palette.scheme === 'dark' ? DarkTheme : DefaultTheme;
  useEffect(() => {
    const timer = setTimeout(() => {
      loadLaterScreens();
      keepOfflineCopy();
    }, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <NavigationContainer
      key={audience}
      linking={BROWSER_HISTORY}
      documentTitle={{ enabled: false }}
      theme={{ ...base, colors: { ...base.colors, background: palette.page } }}
    >
      <Stack.Navigator screenOptions={NO_HEADER} screenLayout={screenLayout}>
        {SCREENS[audience]}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
