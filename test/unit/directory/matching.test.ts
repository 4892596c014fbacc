import fc from 'fast-check';
import {
  BANDS,
  bandsIn,
  ceilingOf,
  dearestOf,
} from '../../../domain/directory/bands';
import {STARTING_RATES as RATES} from '../../../domain/directory/rates';
import {packRow, unpackRow} from '../../../domain/directory/row';
import {chooseMatches} from '../../../domain/directory/matching/matches';
import {bestFirst, fitFor} from '../../../domain/directory/matching/ranking';
import {CURRENCIES} from '../../../domain/core/money';
import {slotsByDate} from '../../../domain/scheduling/slotsByDate';
import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {ANSWERS} from '../../support/answers';

/** A Monday, 07:00 in Bogotá and 13:00 in Madrid. */
const NOW = Date.parse('2027-02-01T12:00:00Z');

const row = (traits = {}) => ({
  id: 'sara',
  foldedName: 'sara quintero',
  specialties: ['anxiety'],
  languages: ['es'],
  gender: null,
  ...dearestOf(2),
  country: 'CO',
  approaches: ['emdr'],
  slots: [NOW + HOUR],
  ...traits,
});

describe('the matching formula', () => {
  test.each([
    ['everything fits', {}, {}, 1],
    ['another specialty', {}, {specialties: ['grief']}, 0.5],
    ['another language', {language: 'pt'}, {}, 0.8],
    ['a cheaper band', {}, dearestOf(1), 1],
    ['one band above', {}, dearestOf(3), 0.925],
    ['two bands above', {}, dearestOf(4), 0.85],
    ['three bands above', {}, dearestOf(5), 0.85],
    ['no slot', {}, {slots: []}, 0.85],
    ['a slot just inside 7 days', {}, {slots: [NOW + 7 * DAY - MINUTE]}, 1],
    ['a slot in exactly 7 days', {}, {slots: [NOW + 7 * DAY]}, 0.85],
    [
      'the main concern but not the second',
      {secondConcern: 'grief'},
      {},
      0.875,
    ],
    [
      'high anxiety but not the main concern',
      {mainConcern: 'grief', anxiety: 4},
      {},
      0.625,
    ],
    ['low mood adds depression', {mood: 2}, {}, 0.875],
    [
      'the main concern named three times',
      {secondConcern: 'anxiety', anxiety: 5, mood: 1},
      {},
      0.875,
    ],
    [
      'a lesser need named twice',
      {secondConcern: 'depression', mood: 1},
      {},
      0.875,
    ],
  ])('%s', (_name, answers, traits, score) => {
    const fitOf = fitFor(
      {...ANSWERS, ...answers},
      {timezone: 'America/Bogota', country: 'CO'},
      RATES,
      NOW,
    );
    expect(fitOf(row(traits)).score).toBe(score);
  });

  test('ties go to gender, then the patient’s country, then time of day on the patient’s clock, then the soonest slot', () => {
    const rows = [
      row({
        id: 'dearer',
        gender: 'female',
        ...dearestOf(3),
        slots: [NOW + 7 * HOUR],
      }),
      row({id: 'man', gender: 'male', slots: [NOW + HOUR, NOW + 6 * HOUR]}),
      row({
        id: 'abroad',
        gender: 'female',
        country: 'MX',
        slots: [NOW + HOUR, NOW + 6 * HOUR],
      }),
      row({id: 'at08', gender: 'female', slots: [NOW + HOUR]}),
      row({id: 'at16', gender: 'female', slots: [NOW + 9 * HOUR]}),
      row({id: 'at15', gender: 'female', slots: [NOW + 8 * HOUR]}),
    ];
    const rankedIn = zone =>
      rows
        .map(
          fitFor(
            {...ANSWERS, gender: 'female', timeOfDay: 'afternoon'},
            {timezone: zone, country: 'CO'},
            RATES,
            NOW,
          ),
        )
        .sort(bestFirst)
        .map(fit => fit.row.id)
        .join(' ');

    expect(rankedIn('America/Bogota')).toBe('at15 at16 at08 abroad man dearer');
    expect(rankedIn('Europe/Madrid')).toBe('at08 at15 at16 abroad man dearer');
  });
});

describe('the assistant’s advice', () => {
  const shortlist = [1, 0.9, 0.9, 0.8, 0.7, 0.6, 0.5].map((score, index) => ({
    listing: {id: 'abcdefg'[index]},
    nextSlot: null,
    score,
  }));
  const advised = (ids, candidates = shortlist) =>
    chooseMatches(candidates, {
      summary: 'Summary',
      picks: [...ids].map(id => ({therapistId: id, reason: id.toUpperCase()})),
    });
  const shown = ({matches}) =>
    matches.map(({listing, reason}) => listing.id + reason).join(' ');

  test('picks the five and orders ties, but the list stays sorted by score', () => {
    expect(shown(advised('gcbfae'))).toBe('aA cC bB fF gG');
  });

  test('never overrides gender, and then the patient’s own country, in a tie', () => {
    const tied = [...'abcdefg'].map(id => ({
      listing: {id},
      score: 0.9,
      fitsGender: 'abc'.includes(id),
      fitsCountry: 'ad'.includes(id),
    }));

    expect(shown(advised('gfcba', tied))).toBe('aA cC bB d gG');
  });

  test('is topped up by the formula when it picks too few', () => {
    expect(shown(advised('g'))).toBe('a b c d gG');
  });

  test.each(['az', 'aa', ''])('is dropped whole when it picks %p', ids => {
    expect(advised(ids).summary).toBe('');
    expect(shown(advised(ids))).toBe('a b c d e');
  });
});

test('in every currency a band includes its ceiling and nothing above it', () => {
  for (const currency of CURRENCIES) {
    for (const band of BANDS.slice(0, -1)) {
      const ceiling = ceilingOf(band, currency, RATES);
      expect(
        [ceiling, ceiling + 1]
          .map(priceMinor => ({priceMinor, currency}))
          .map(bandsIn(currency, RATES)),
      ).toEqual([band, band + 1]);
    }
  }
});

test('a foreign price is banded by the estimate that the patient sees', () => {
  const bandOf = bandsIn('MXN', RATES);

  expect(ceilingOf(2, 'MXN', RATES)).toBe(65_000);
  // 654.72 and 655.65 pesos, which show as 650 and 660.
  expect(bandOf({priceMinor: 14_080_000, currency: 'COP'})).toBe(2);
  expect(bandOf({priceMinor: 14_100_000, currency: 'COP'})).toBe(3);
});

test('a row of version 1 keeps its band in every currency', () => {
  const rows = BANDS.map(band =>
    unpackRow('ana', `["ana",["grief"],["es"],null,${band},[],2]`, NOW),
  );

  expect(rows[0]).toMatchObject({country: null, approaches: []});
  for (const currency of CURRENCIES) {
    expect(rows.map(bandsIn(currency, RATES))).toEqual(BANDS);
  }
});

test('for two days after packing, a row knows its next slot and all of the coming week', () => {
  const minutes = fc.uniqueArray(fc.integer({min: 1, max: 30 * 1440}), {
    maxLength: 40,
  });
  fc.assert(
    fc.property(
      minutes,
      fc.nat(2 * DAY),
      fc.string({unit: 'grapheme'}),
      fc.integer({min: 1, max: 72}),
      (starts, elapsed, foldedName, notice) => {
        const slots = starts
          .sort((a, b) => a - b)
          .map(minute => NOW + minute * MINUTE);
        const later = NOW + elapsed;
        const essence = ({slots: all, ...rest}) => ({
          ...rest,
          slots: all.filter(
            (slot, index) => index === 0 || slot < later + 7 * DAY,
          ),
        });

        expect(
          essence(
            unpackRow(
              'sara',
              packRow(row({slots, foldedName}), NOW, notice),
              later,
            ),
          ),
        ).toEqual(
          essence(
            row({
              slots: slots.filter(slot => slot >= later + notice * 60 * MINUTE),
              foldedName,
            }),
          ),
        );
      },
    ),
    {seed: 1},
  );
});

test('the calendar puts each slot still to come on the viewer’s date, across a clock change', () => {
  const now = Date.parse('2027-03-27T12:00Z');
  const slots = ['27T12:00', '27T22:00', '27T23:00', '28T22:00'].map(time =>
    Date.parse(`2027-03-${time}Z`),
  );
  const last = now + 30 * DAY - MINUTE;
  const countsIn = zone =>
    slotsByDate([...slots, last], zone, now).map(day => day.slots.length);

  expect(countsIn('Europe/Madrid')).toEqual([1, 1, 1, ...Array(27).fill(0), 1]);
  expect(countsIn('America/Bogota')).toEqual([2, 1, ...Array(28).fill(0), 1]);
});
