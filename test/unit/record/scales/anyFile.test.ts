import fc from 'fast-check';
import {readFhirQuestionnaire, scoreAnswers} from '../../../../domain';
import {INSTRUMENTS} from '../../../../domain/record/scales/instruments';
import {
  choice,
  coded,
  questionnaire,
  weighing,
} from '../../../support/questionnaires';

const [PHQ, GAD] = INSTRUMENTS.map(({itemCodes}) => itemCodes);

/** Each way that published files give a question its options. */
const STYLES = {
  onOption: (options, name) => ({
    answerOption: options.map(({weight, ...valueCoding}) => ({
      valueCoding,
      ...weighing(weight, name),
    })),
  }),
  onCoding: (options, name) => ({
    answerOption: conceptsOf(options, name).map(valueCoding => ({valueCoding})),
  }),
  composed: (options, name, id, contained) => {
    const include = [{concept: conceptsOf(options, name)}];
    contained.push({resourceType: 'ValueSet', id, compose: {include}});
    return {answerValueSet: `#${id}`};
  },
  expanded: (options, name, id, contained) => {
    const expansion = {contains: conceptsOf(options, name)};
    contained.push({resourceType: 'ValueSet', url: `urn:${id}`, expansion});
    return {answerValueSet: `urn:${id}|1.0`};
  },
  codeSystem: (options, _, id, contained) => {
    const concept = options.map(({weight, ...one}) => ({
      ...one,
      property: [{code: 'itemWeight', valueDecimal: weight}],
    }));
    const include = [{system: `urn:${id}`}];
    contained.push(
      {resourceType: 'CodeSystem', url: `urn:${id}`, concept},
      {resourceType: 'ValueSet', id, compose: {include}},
    );
    return {answerValueSet: `#${id}`};
  },
};

const conceptsOf = (options, name) =>
  options.map(({weight, ...one}) => ({...one, ...weighing(weight, name)}));

const shuffled = all => fc.shuffledSubarray(all, {minLength: all.length});

const anyItem = weights =>
  fc.record({
    weights,
    style: fc.constantFrom(...Object.keys(STYLES)),
    name: fc.constantFrom('ordinalValue', 'itemWeight'),
    codeInLinkId: fc.boolean(),
    depth: fc.nat(2),
    pick: fc.option(fc.nat(), {freq: 20}),
  });

const anyScale = fc.oneof(
  ...[PHQ, GAD].map(codes =>
    fc.record({
      codes: shuffled(codes),
      items: fc.tuple(...codes.map(() => anyItem(shuffled([0, 1, 2, 3])))),
    }),
  ),
  fc.record({
    codes: fc.constant([]),
    items: fc.array(
      anyItem(fc.array(fc.integer({min: -3, max: 9}), {minLength: 2})),
      {minLength: 1},
    ),
  }),
);

test('however a file is written, the total is the sum of the chosen weights', () => {
  fc.assert(
    fc.property(anyScale, fc.boolean(), ({codes, items}, isBundled) => {
      const contained = [];
      const answers = {closing: 'o3'};
      const chosen = [];
      const written = items.map((one, at) => {
        const {weights, style, name, codeInLinkId, depth, pick} = one;
        const code = codes[at];
        const linkId = code && codeInLinkId ? `/panel/${code}` : `q${at}`;
        const options = weights.map((weight, place) => ({
          code: `c${place}`,
          display: `Label ${place}`,
          weight,
        }));
        if (pick !== null) {
          answers[linkId] = `c${pick % weights.length}`;
          chosen.push({code, weight: weights[pick % weights.length]});
        }
        let item = {
          linkId,
          type: 'choice',
          text: `Question ${at}`,
          ...(code && !codeInLinkId && coded(code)),
          ...STYLES[style](options, name, `set${at}`, contained),
          item: [{linkId: `help${at}`, type: 'display', text: 'Help'}],
        };
        for (let level = 0; level < depth; level++) {
          item = {linkId: `g${at}.${level}`, type: 'group', item: [item]};
        }
        return item;
      });
      const all = [
        ...written,
        choice('closing', coded('69722-7')),
        {linkId: 't', type: 'decimal', text: 'Total score'},
      ];
      const entry = [questionnaire(all), ...contained].map(resource => ({
        resource,
      }));
      const form = readFhirQuestionnaire(
        `\uFEFF${JSON.stringify(isBundled ? {resourceType: 'Bundle', entry} : questionnaire(all, {contained}))}`,
      );

      expect(form.questions).toHaveLength(items.length + 1);
      expect(scoreAnswers(form, answers)).toEqual({
        total:
          chosen.length === items.length
            ? chosen.reduce((sum, {weight}) => sum + weight, 0)
            : null,
        risk: chosen.some(({code, weight}) => code === '44260-8' && weight > 0),
      });
    }),
    {seed: 21, numRuns: 300},
  );
});
