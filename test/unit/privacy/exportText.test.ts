import {exportText} from '../../../domain/privacy/export';

test('an export spells out its instants, a moved session’s old time too, and leaves amounts as numbers', () => {
  const date = '2027-02-01T12:00:00.000Z';
  const session = at => ({
    startAt: at,
    move: {from: at, at, count: 1},
    priceMinor: 12_000_000,
  });

  expect(JSON.parse(exportText(session(Date.parse(date))))).toEqual(
    session(date),
  );
});
