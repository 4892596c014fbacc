import {readFileSync} from 'node:fs';
import {splitLinks} from '../../domain/core/webLinks';
import {detectCrisis} from '../../domain/safety/detection/detectCrisis';
import {seal, unseal} from '../../domain/sealing/envelope';
import {accountKeyOf, pairKeyOf} from '../../domain/sealing/keys';
import {readRecoveryCode} from '../../domain/sealing/recoveryCode';
import stored from '../cases/envelopes-v1.json';
import {hasHermes, onHermes} from '../hermes/hermes';

(hasHermes ? describe : describe.skip)('on Hermes', () => {
  let run;
  beforeAll(() => {
    run = onHermes('test/hermes/cases.ts');
  });

  test('version 1’s envelopes open, a moved one does not, and Node opens what is sealed there', () => {
    const mine = accountKeyOf(readRecoveryCode(stored.code).secret);
    const keys = [mine, pairKeyOf(mine, stored.peerPublicKey)];
    const {place} = stored.entry;
    const samples = [
      stored.entry,
      stored.message,
      ...['', 'ñandú 👩‍👩‍👧 \u0000\n"', '🌤'.repeat(20_000)].map(text => ({
        place,
        content: {text},
        envelope: seal(mine, place, {text}),
      })),
    ];
    const moved = {...stored.entry, place: stored.message.place};

    const {code, opened, sealed} = run('sealAndOpen', {
      ...stored,
      samples: [...samples, moved],
    });

    expect(code).toBe(stored.code);
    expect(opened).toEqual([...samples.map(({content}) => content), null]);
    samples.forEach((sample, at) =>
      expect(
        sealed[at].map(envelope => unseal(keys, sample.place, envelope)),
      ).toEqual([sample.content, sample.content]),
    );
  });

  test('links lead where they lead in Node', () => {
    const texts = [
      '¿Viste «example.org/sueño»?🙂 Gracias.Me ayudó',
      'https://amaina.app@example.org/a',
      'https://\u0435xample.org y \u0435xample.com',
      'España.com y https://ｅxam\u200bple.org/\u202egpj',
    ];
    expect(run('findLinks', texts)).toEqual(texts.map(splitLinks));
  });

  test('every crisis case gets the answer that it gets in Node', () => {
    const texts = ['phrases', 'kinds', 'messages'].flatMap(name =>
      readFileSync(`test/cases/crisis-${name}.jsonl`, 'utf8')
        .trim()
        .split('\n')
        .map(line => JSON.parse(line).text),
    );
    const answers = run('detect', texts);

    expect(
      texts.filter((text, at) => answers[at] !== detectCrisis(text)),
    ).toEqual([]);
  });
});
