export type PlanRefusal =
  | 'planAlreadySent'
  | 'planClosed'
  | 'planHourGone'
  | 'planHourPaid'
  | 'planHourTooFar'
  | 'planHoursChanged'
  | 'planNeedsThread'
  | 'planPatientArchived'
  | 'planPriceChanged'
  | 'tooManyPlanProposals'
  | 'tooManyPlans';
