export type RightsRefusal =
  | 'exportNeeded'
  | 'payoutAccountNeeded'
  | 'closingTermsChanged'
  | 'tooLateToRestore';
