import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getAllScheduledNotificationsAsync } from 'expo-notifications';
import '@/locales/start-i18n';
import { Root } from './root';

const PATIENT = { timeout: 3000 };
const find = (label) => screen.findByLabelText(label, {}, PATIENT);
const sees = async (text) =>
  expect((await screen.findAllByText(text, {}, PATIENT))[0]).toBeOnTheScreen();
const type = async (label, text) => fireEvent.changeText(await find(label), text);

let taps = 0;

async function tap(...labels) {
  for (const label of labels) {
    const control = await find(label);
    await act(async () =>
      fireEvent.press(control, {
        nativeEvent: { timestamp: (taps += 1) * 1000, pageX: 0, pageY: 0 },
      }),
    );
  }
}

test('a student signs in, plans a heavy essay, and visits every tab', async () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T20:00:00Z') });
  const errors = jest.spyOn(console, 'error');
  // The sheet library warns that the test renderer has no native scroll views.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  render(<Root />);

  await type('E-mail', 'student@example.com');
  await tap('Send me a code');
  await type('Code', '000000');
  await tap('Sign in', 'Continue', 'Add a subject');
  await type('Name', 'English');
  await tap('Custom', 'Save', 'Continue', 'Add a commitment', 'Monday', 'Save', 'Go to Today');
  await sees('Nothing planned today — add an assignment.');

  await tap('Add assignment');
  await type('Title', 'Macbeth');
  await type('Grade weight (%)', '25');
  await tap(/^Due date/, 'Tuesday, March 9', 'Essay');
  await sees('Worth 25%: an 8-day runway instead of 5, and a buffer day.');
  await tap('Save');
  await sees(/^Fits: \d evenings, done by Mon, Mar 8/);
  await tap('Done: Research · Macbeth');
  await sees('1-day streak');
  await waitFor(
    async () => expect(await getAllScheduledNotificationsAsync()).toHaveLength(7),
    PATIENT,
  );

  await tap('Calendar');
  expect(await find(/^Practice, Monday, March 1/)).toBeOnTheScreen();
  await tap('Month', 'Assignments', /^Macbeth, English/, /^Draft,/);
  await sees('Why here?');
  await tap('Open in Study Mode', 'Pro monthly', 'Start timer');
  await sees('Focus');
  await tap('Stop for now', 'Back', 'Back', 'Scan a syllabus');
  await sees('Choose from photo library');
  await tap('Back', 'Grades');
  await sees('Weighted GPA');

  await tap('Settings', 'Dark', /^Sign out/);
  await sees('Homework that fits your week');
  await waitFor(async () => expect(await getAllScheduledNotificationsAsync()).toEqual([]), PATIENT);
  expect(errors).not.toHaveBeenCalled();
});
