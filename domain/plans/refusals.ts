export type PlanRefusal =
  | 'planAlreadySent'
  | 'planClosed'
  | 'planHourGone'
  | 'planHourPaid'
  | 'planHourTooFar'
  | 'planHoursChanged'
  | 'planNeedsThread'
  | 'planPriceChanged'
  | 'tooManyPlans';
