export interface Reminder {
  at: Date;
  text: string;
}

export interface Notifier {
  /** Resolves to the reminder's id, which is `reminderId`. */
  schedule(at: Date, text: string): Promise<string>;
  cancel(id: string): Promise<void>;
  /** Asks the first time. When it is denied, reminders show in the app only. */
  permission(): Promise<'granted' | 'denied'>;
  /** The ids of the reminders still to come, including those from before a restart. */
  pending(): Promise<string[]>;
}

export const reminderId = ({ at, text }: Reminder): string => `${at.getTime()} ${text}`;

/** Leaves exactly the wanted reminders pending. */
export async function replaceReminders(
  notifier: Notifier,
  wanted: readonly Reminder[],
): Promise<void> {
  const pending = await notifier.pending();
  const wantedIds = wanted.map(reminderId);
  for (const id of pending) if (!wantedIds.includes(id)) await notifier.cancel(id);
  for (const reminder of wanted) {
    if (!pending.includes(reminderId(reminder)))
      await notifier.schedule(reminder.at, reminder.text);
  }
}
