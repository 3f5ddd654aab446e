import type { LocalDay } from '../time/localDay';

/** Each kind has a switch in Settings. Those that can fall at any hour make no sound. */
export const notificationKinds = {
  goal_reminder: {
    label: 'Goal reminders',
    description: 'At the time you chose, unless the goal is already met',
    sound: true,
  },
  guidance_nudge: {
    label: 'Guidance nudges',
    description: 'When a snooze ends, and twice a week while a step is waiting',
    sound: true,
  },
  goal_achieved: { label: 'Goal achieved', description: 'When you meet a goal', sound: false },
  sync_stale: {
    label: 'Device not synced',
    description: 'Once, when a device has been silent for 48 hours',
    sound: false,
  },
  home_week: {
    label: 'Blood pressure week',
    description: 'Morning and evening, while a week of home readings is under way',
    sound: true,
  },
} as const;

export type NotificationKind = keyof typeof notificationKinds;

/** The screen that a tap opens. */
export type NotificationTarget =
  { screen: 'GoalDetail' | 'Guidance'; goalId: string } | { screen: 'Devices' | 'HomeWeek' };

/** It can show on the lock screen, so it never holds a health value. */
export interface Message {
  title: string;
  body: string;
  opens: NotificationTarget;
}

/** A time on the clock of whichever zone the phone is in. */
export interface LocalTime {
  day: LocalDay;
  /** Minutes after midnight. */
  minute: number;
}

export interface PlannedNotification extends Message {
  when: LocalTime | { at: number };
}
