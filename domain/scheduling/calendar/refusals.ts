export type CalendarRefusal =
  'calendarNotGranted' | 'calendarScopesMissing' | 'calendarUnreachable';
