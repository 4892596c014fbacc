export type BandName =
  'minimal' | 'mild' | 'moderate' | 'moderatelySevere' | 'severe';

export interface SeverityBand {
  name: BandName;
  /** Its lowest total. */
  from: number;
}

/** How a published instrument is scored. A higher total is worse. Codes are LOINC's. */
export interface Instrument {
  id: string;
  name: string;
  panelCode: string;
  totalCode: string;
  /** In the order in which they are asked. */
  itemCodes: string[];
  /** Lowest first. */
  bands: SeverityBand[];
  /** The least change of the total that counts. */
  leastChange: number;
}

/** The weights of each of an instrument's items. */
export const ITEM_WEIGHTS = [0, 1, 2, 3];

/** What LOINC's answers to those items weigh. */
export const ANSWER_WEIGHTS = new Map([
  ['LA6568-5', 0],
  ['LA6569-3', 1],
  ['LA6570-1', 2],
  ['LA18938-3', 2],
  ['LA6571-9', 3],
]);

/** Any answer above 0 to it is a sign of risk, in whichever scale it is asked. */
export const RISK_ITEM = '44260-8';

/** The closing question on daily difficulty, which is no part of any total. */
export const DIFFICULTY_ITEM = '69722-7';

export const INSTRUMENTS: Instrument[] = [
  {
    id: 'phq-9',
    name: 'PHQ-9',
    panelCode: '44249-1',
    totalCode: '44261-6',
    itemCodes: [
      '44250-9',
      '44255-8',
      '44259-0',
      '44254-1',
      '44251-7',
      '44258-2',
      '44252-5',
      '44253-3',
      RISK_ITEM,
    ],
    bands: [
      {name: 'minimal', from: 0},
      {name: 'mild', from: 5},
      {name: 'moderate', from: 10},
      {name: 'moderatelySevere', from: 15},
      {name: 'severe', from: 20},
    ],
    leastChange: 5,
  },
  {
    id: 'gad-7',
    name: 'GAD-7',
    panelCode: '69737-5',
    totalCode: '70274-6',
    itemCodes: [
      '69725-0',
      '68509-9',
      '69733-4',
      '69734-2',
      '69735-9',
      '69689-8',
      '69736-7',
    ],
    bands: [
      {name: 'minimal', from: 0},
      {name: 'mild', from: 5},
      {name: 'moderate', from: 10},
      {name: 'severe', from: 15},
    ],
    leastChange: 4,
  },
];

export const instrumentOf = ({scaleId}: {scaleId?: string}) =>
  INSTRUMENTS.find(({id}) => id === scaleId);

/** Whether a title names an instrument, which proves nothing about its items. */
export const isNamedIn = (title: string, {name}: Instrument): boolean =>
  new RegExp(`${name.replace('-', '[-_ ]?')}\\b`, 'i').test(title);

export const bandOf = ({bands}: Instrument, total: number) =>
  bands.filter(({from}) => from <= total).pop()?.name;
