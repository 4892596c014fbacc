interface Dialled {
  number: string;
  /** Set when not every phone can reach it. */
  reach?: 'mobile' | 'landline' | 'someRegions';
}

export interface EmergencyNumber extends Dialled {
  service:
    'general' | 'police' | 'ambulance' | 'fire' | 'rescue' | 'localRescue';
}

export interface OpeningHours {
  days: 'daily' | 'weekdays' | 'saturday' | 'fridayToSunday';
  from: string;
  to: string;
}

export interface SupportLine extends Dialled {
  name: string;
  hours?: 'always' | OpeningHours[];
  menuOption?: string;
  /** Two independent sources do not agree on it. */
  unconfirmed?: true;
}

export interface CrisisHelp {
  emergency: EmergencyNumber[];
  lines: SupportLine[];
}

export const dialLink = (number: string): string =>
  `tel:${number.replace(/ /g, '')}`;
