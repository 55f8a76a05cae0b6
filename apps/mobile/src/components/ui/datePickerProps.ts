import type { LocalDate } from '@fellglow/core/time/zoned';
import type { ReactNode } from 'react';

/** The sky calculations are checked for these years. */
export const FIRST_DATE = '2000-01-01';
export const LAST_DATE = '2060-12-31';

export interface DatePickerProps {
  label: string;
  value: LocalDate;
  onChange(date: LocalDate): void;
  frameClassName?: string;
  className?: string;
  /** What the user taps to open the system's calendar. */
  children: ReactNode;
}
