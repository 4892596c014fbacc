export type PlanRefusal =
  | 'planClosed'
  | 'planHourGone'
  | 'planHourPaid'
  | 'planHourTooFar'
  | 'planHoursChanged'
  | 'planNeedsThread'
  | 'planPriceChanged'
  | 'tooManyPlans';
