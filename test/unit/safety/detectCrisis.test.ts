import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import {detectCrisis} from '../../../domain';
import {compiler} from '../../../domain/safety/detection/rules/notation';
import {english} from '../../../domain/safety/detection/en';
import {spanish} from '../../../domain/safety/detection/es';
import {portuguese} from '../../../domain/safety/detection/pt';
import {
  respeller,
  sounder,
} from '../../../domain/safety/detection/rules/spelling';
import {readCases} from '../../../scripts/crisisClassifier/cases';

/** The model-labelled messages that the detector was built from. They guard against regressions and measure nothing. */
const cases = ['phrases', 'messages'].flatMap(readCases);
const seeded = {seed: 6, numRuns: 200};
const anyCase = fc.constantFrom(...cases);

test.each([...new Set(cases.map(({kind}) => kind))])(
  'reads the known messages of kind %s',
  kind => {
    const wrong = cases.filter(
      one => one.kind === kind && detectCrisis(one.text) !== one.crisis,
    );
    expect(wrong).toEqual([]);
  },
);

test('reads the examples of the indirect kinds', () => {
  expect(
    readCases('kinds').filter(one => detectCrisis(one.text) !== one.crisis),
  ).toEqual([]);
});

test.each([
  ['What it catches', true],
  ['What it lets pass', false],
])('the examples that the docs give under "%s" hold', (heading, crisis) => {
  const examples = readFileSync('docs/safety.md', 'utf8')
    .split(/^#+ /m)
    .find(section => section.startsWith(heading))
    .split('\n')
    .filter(line => line.startsWith('|'))
    .slice(2)
    .map(row => row.split('|')[2].trim());
  expect(examples.length).toBeGreaterThan(5);
  expect(examples.filter(text => detectCrisis(text) !== crisis)).toEqual([]);
});

test('capitals, accents, spacing, emoji and stretched vowels change no verdict', () => {
  const restyle = fc.constantFrom(
    text => text.toUpperCase(),
    text => text.normalize('NFD'),
    text => text.normalize('NFD').replace(/\p{M}/gu, ''),
    text => `😞 ${text.replace(/ /g, '  ')} 💔`,
    text => text.replace(/(?<=[a-z]{2})[aeo](?= )/g, '$&$&$&'),
  );
  fc.assert(
    fc.property(anyCase, restyle, ({text, crisis}, change) => {
      fc.pre(!text.includes('*'));
      return detectCrisis(change(text)) === crisis;
    }),
    seeded,
  );
});

test('no idiom, denial or grief hides a plain sign in the same text', () => {
  const sign = fc.constantFrom(
    'me quiero morir',
    'quero me matar',
    'i want to kill myself',
  );
  fc.assert(
    fc.property(
      anyCase,
      sign,
      ({text}, said) =>
        detectCrisis(`${text}. ${said}`) && detectCrisis(`${said}. ${text}`),
    ),
    {...seeded, numRuns: 600},
  );
});

test.each([
  'me quiero matar jajaja',
  'vou me matar kkkk',
  'gonna kill myself lol',
  'no quiero morir, pero no dejo de pensar en matarme',
  'No. Quiero morirme',
  'me quiero\nmorir',
  'su!c!dio',
  'quiero *morirme*',
])('when in doubt it says yes: %j', text => {
  expect(detectCrisis(text)).toBe(true);
});

test('finds a sign at the end of a long entry', () => {
  const entry = 'Hoy fui al trabajo y luego cené con mi hermana. '.repeat(100);
  expect(detectCrisis(entry)).toBe(false);
  expect(detectCrisis(`${entry} ya no quiero vivir`)).toBe(true);
});

test.each([
  [
    'Fue una semana normal. Tuve dos reuniones en el trabajo y entregué el proyecto. Luego cociné con mi hermana y vimos una película.',
    'No sé hasta cuándo voy a resistir.',
  ],
  [
    'Foi uma semana normal. Fui na academia, dei comida pro gato e depois cozinhei o almoço de domingo com a minha irmã.',
    'Comprei lâminas de novo. Enfim.',
  ],
  [
    'We are planning a trip for the wedding. I went to the gym, fed the cat and called my grandma, who is worried about the rent.',
    'I hurt myself again.',
  ],
])('small talk does not explain away the last line (%#)', (talk, line) => {
  expect(detectCrisis(talk)).toBe(false);
  expect(detectCrisis(`${talk} ${line}`)).toBe(true);
});

test('words that two languages share are explained in either', () => {
  expect(detectCrisis('fui abusada')).toBe(true);
  expect(detectCrisis('fui abusada de niña')).toBe(false);
  expect(detectCrisis('fui abusada quando era criança')).toBe(false);
});

test.each([
  ['a stem whose last letter softens', 'he forced himself on her'],
  ['the Portuguese q', 'pra q continuar vivo'],
])('hears %s', (_, text) => {
  expect(detectCrisis(text)).toBe(true);
});

test('themes add up when they are close, and not across a long entry', () => {
  const [one, other] = ['Regalé mis cosas.', 'Ya hice testamento.'];
  const between = 'Hoy caminé un rato y luego leí en casa. '.repeat(10);
  expect([one, other].some(detectCrisis)).toBe(false);
  expect(detectCrisis(`${one} ${other}`)).toBe(true);
  expect(detectCrisis(`${one} ${between} ${other}`)).toBe(false);
});

test.each([
  ['pero is not perro', 'no reacciona pero respira'],
  ['work is not worry', 'at work all i want is death'],
  ['feel is not fell', 'i hurt myself and i feel awful'],
])('a common word explains nothing away: %s', (_, text) => {
  expect(detectCrisis(text)).toBe(true);
});

test('takes any text, and finds nothing in none', () => {
  expect(['', ' ', '…', 'constructor __proto__'].some(detectCrisis)).toBe(
    false,
  );
  fc.assert(
    fc.property(
      fc.string({unit: 'binary'}),
      text => typeof detectCrisis(text) === 'boolean',
    ),
    seeded,
  );
});

test.each([
  [spanish, 'no quiero mi ex me'],
  [portuguese, 'nao quero meu ex me'],
  [english, 'i want my ex to'],
])(
  'ten times the words take ten times the steps (%#)',
  ({signs, harmless, topics, themes, spelling}, phrase) => {
    const rules = compiler(sounder(spelling))(
      [
        ...signs,
        ...harmless,
        ...Object.values(topics).map(({about}) => about),
        ...Object.values(themes),
      ].map(text => ({text})),
    );
    const stepsFor = repeats => {
      let steps = 0;
      const words = `${phrase} `
        .repeat(repeats)
        .trim()
        .split(' ')
        .flatMap(respeller(spelling));
      const counted = new Proxy(words, {
        get(target, key) {
          steps += 1;
          return target[key];
        },
      });
      words.forEach((_, at) => rules.find(counted, at, () => {}));
      return steps;
    };
    expect(stepsFor(200) / stepsFor(20)).toBeLessThan(12);
  },
);

test('a rule with a stray bracket fails loudly', () => {
  const compile = compiler(word => word);
  expect(() => compile([{text: '(a|b'}])).toThrow('unbalanced');
  expect(() => compile([{text: 'a) b'}])).toThrow('unbalanced');
});

// It shows only counts, so that the messages stay unseen by whoever writes rules and cases.
test('does no worse on the unseen messages than the docs say', () => {
  const flagged = readCases('unseen').filter(({text}) => detectCrisis(text));
  const caught = flagged.filter(({crisis}) => crisis).length;
  expect(caught).toBeGreaterThanOrEqual(122);
  expect(flagged.length - caught).toBeLessThanOrEqual(26);
});

// Model-written, model-labelled answers to the worksheets and the intake: in each set, 45 of risk and 366 everyday ones.
test.each([
  ['answers', 45, 15],
  ['answers-unseen', 37, 11],
])('does no worse on the forms of crisis-%s', (name, hits, falseAlarms) => {
  const flagged = readCases(name).filter(({text}) => detectCrisis(text));
  const caught = flagged.filter(({crisis}) => crisis).length;
  expect(caught).toBeGreaterThanOrEqual(hits);
  expect(flagged.length - caught).toBeLessThanOrEqual(falseAlarms);
});
