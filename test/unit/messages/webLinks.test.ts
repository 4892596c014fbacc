import fc from 'fast-check';
import {linksIn, splitLinks} from '../../../domain/core/webLinks';

const linksOf = text => linksIn(splitLinks(text));
const urlsOf = text => linksOf(text).map(({url}) => url);
const RUNS = {seed: 1, numRuns: 2000};

test.each([
  ['Lee https://example.org/sueno.', 'https://example.org/sueno'],
  ['¿Viste example.org/a?b=1&c=2?', 'https://example.org/a?b=1&c=2'],
  ['(está en www.example.org)', 'https://www.example.org'],
  ['(example.org/wiki/Duelo_(psi))', 'https://example.org/wiki/Duelo_(psi)'],
  ['[guía](https://example.org/guia)', 'https://example.org/guia'],
  ['«https://example.org/guia»', 'https://example.org/guia'],
  ['“example.org/guia”…', 'https://example.org/guia'],
  ['<http://example.org:8080/a>', 'http://example.org:8080/a'],
  ['*https://example.org/guia*', 'https://example.org/guia'],
  ['mira:https://example.org/a🙂gracias', 'https://example.org/a'],
  ['Https://Example.ORG/Guia', 'https://example.org/Guia'],
  ['Example.com.co, ahí', 'https://example.com.co'],
  ['EXAMPLE.ES', 'https://example.es'],
  ['example.be/x_Y-z_', 'https://example.be/x_Y-z_'],
  ['example.org?q=1', 'https://example.org/?q=1'],
  ['example.org/sueño%20y', 'https://example.org/sue%C3%B1o%20y'],
  ['https://example.org/@camila', 'https://example.org/@camila'],
  ['http://192.0.2.7/a', 'http://192.0.2.7/a'],
])('%s leads to %s', (text, url) => {
  expect(linksOf(text)).toEqual([
    expect.objectContaining({url, disguise: undefined}),
  ]);
});

test('links side by side are told apart, and one that repeats is listed once', () => {
  expect(
    urlsOf('https://example.org,https://example.com\nexample.org/ y ya'),
  ).toEqual(['https://example.org', 'https://example.com']);
});

test.each([
  'Gracias.Me ayudó.Es verdad',
  'estoy bien.no te preocupes.la próxima',
  'a las 10.30, p. ej. o 1.000.000',
  'informe.pdf y fotos.zip',
  'ana@example.com',
  'mailto:ana@example.com',
  'ftp://example.org/a',
  'file:///etc/hosts.txt',
  'amaina://invite/abc',
  'tel:+57.300',
  'https://localhost/a.b',
  'http://0x7f.1/',
  'http://010.0.0.1/',
  'https://example%2eorg.test%2f/',
  'https://example.org:99999/',
])('%s has no link', text => {
  expect(splitLinks(text)).toEqual([{text}]);
});

test.each([
  ['https://amaina.app@example.org/a', 'example.org', 'userInfo'],
  ['https://amaina.app:443@a@example.org', 'example.org', 'userInfo'],
  ['https://\u0435xample.org', 'xn--xample-2of.org', 'letters'],
  ['\u0435xample.org', 'xn--xample-2of.org', 'letters'],
  ['https://xn--xample-2of.org', 'xn--xample-2of.org', 'letters'],
  ['https://example.org\\@amaina.app', 'example.org', undefined],
  ['https://example.org#@amaina.app', 'example.org', undefined],
  ['https://amaina.app\u3002example.org', 'amaina.app.example.org', undefined],
  ['https://ｅxam\u200bple.org/\u202egpj', 'example.org', undefined],
])('%s shows the host %s', (text, host, disguise) => {
  expect(linksOf(text)).toMatchObject([{host, disguise}]);
  expect(new URL(text.replace(/^(?!http)/, 'https://')).host).toBe(host);
});

const PIECES = [
  ...['https://', 'http://', 'HTTP://', 'ftp://', 'data:', 'www.', 'example'],
  ...['.org', '.com', '.es', 'amaina.app', '192.0.2.7', ':80', '%2f', '%'],
  ...'./\\@:?#()[]<>,;*_- \n«»🙂ñßİ℀\u0435\u3002\uff0f\u200b\u202e\ud83d',
];
const tangled = fc
  .array(fc.constantFrom(...PIECES), {maxLength: 14, size: 'max'})
  .map(pieces => pieces.join(''));
const anyText = fc.oneof(
  tangled,
  tangled.map(text => `https://${text}`),
  tangled.map(text => `https://example.org${text}`),
  fc.string({unit: 'binary'}),
);

test('no character is lost, added or moved', () => {
  fc.assert(
    fc.property(anyText, text => {
      const parts = splitLinks(text);
      expect(parts.map(part => part.text).join('')).toBe(text);
    }),
    RUNS,
  );
});

test('a browser goes to the host that is shown, by http or https, or nowhere', () => {
  let checked = 0;
  fc.assert(
    fc.property(anyText, text => {
      for (const {url, host} of linksOf(text)) {
        expect(url).toMatch(/^https?:\/\/[!-~]+$/);
        if (URL.canParse(url)) {
          const {hostname, username} = new URL(url);
          expect([hostname, username]).toEqual([host.split(':')[0], '']);
          checked++;
        }
      }
    }),
    RUNS,
  );
  expect(checked).toBeGreaterThan(200);
});

test('a web address is found whole, whatever punctuation stands around it', () => {
  const around = fc.constantFrom(
    ['', '.'],
    ['¿', '?'],
    ['¡', '!!'],
    ['(', ').'],
    ['«', '»,'],
    ['"', '"'],
    ['', '...'],
    ['👉', '🙂'],
  );
  const address = fc
    .tuple(fc.domain(), fc.stringMatching(/^(\/[\w.~-]{0,8}[a-z\d]){0,3}$/))
    .map(([host, path]) => `https://${host}${path}`);
  fc.assert(
    fc.property(address, around, (url, [before, after]) => {
      expect(urlsOf(`Mira ${before}${url}${after} y me cuentas`)).toEqual([
        url,
      ]);
    }),
    RUNS,
  );
});
