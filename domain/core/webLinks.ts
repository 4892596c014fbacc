import {find} from 'linkifyjs';
import punycode from 'punycode.js';
import {COUNTRY_CODES} from './places';
import {withoutInvisibles} from './text';

export interface WebLink {
  /** Built from `host` and `path`, so that no browser can read another host into it. */
  url: string;
  /** In ASCII, as the network knows it, with any port. */
  host: string;
  /** All that follows the host. It is empty for a site's front page. */
  path: string;
  /** How the text could pass for another site: by what stands before an `@`, or by letters outside ASCII. */
  disguise?: 'userInfo' | 'letters';
}

export interface TextPart {
  text: string;
  link?: WebLink;
}

/** What people put right beside a link, and linkifyjs would take into it. */
const BESIDE_LINKS =
  /([\s<>"«»“”‘’…¿¡\p{Extended_Pictographic}]+|[,;](?=https?:\/\/))/iu;
const ADDRESS =
  /^(?:(https?):\/\/)?([^/\\?#]*@)?([^/\\?#:]+)(:\d+)?([/\\?#].*)?$/is;
const NAME = /^([a-z\d_-]{1,63}\.)+[a-z][a-z\d-]{1,62}$/;
/** A browser reads numbers with a leading zero as octal, so those are left out. */
const IP_ADDRESS = /^((25[0-5]|(2[0-4]|1\d|[1-9])?\d)(\.(?!$)|$)){4}$/;
const UNSAFE_IN_PATH = /%(?![\da-f]{2})|[^\w!#$%&'()*+,./:;=?@~-]/giu;
const LONGEST_HOST = 253;
const HIGHEST_PORT = 65_535;

const USUAL_ENDINGS = new Set([
  ...'com org net edu gov int info app io tv cat eus gal eu uk pt br'.split(
    ' ',
  ),
  ...COUNTRY_CODES.map(country => country.toLowerCase()),
]);

/** A missing space makes `gracias.Me` or `bien.no` look like a host, so a bare one needs a usual ending that starts no sentence. */
function isMeantAsHost(name: string) {
  const ending = name.slice(name.lastIndexOf('.') + 1);
  return (
    /^www\./i.test(name) ||
    (USUAL_ENDINGS.has(ending.toLowerCase()) && !/^[A-Z][a-z]/.test(ending))
  );
}

function asciiNameOf(typed: string): string | undefined {
  if (typed.length > LONGEST_HOST) {
    return undefined;
  }
  const plain = withoutInvisibles(typed).normalize('NFKC').toLowerCase();
  const name = punycode.toASCII(plain).replace(/\.$/, '');
  return NAME.test(name) || IP_ADDRESS.test(name) ? name : undefined;
}

/** Half an emoji cannot be encoded. */
const escaped = (character: string) =>
  encodeURIComponent(character.replace(/^[\ud800-\udfff]$/, '\ufffd'));

function webLinkOf(address: string): WebLink | undefined {
  const [, scheme, userInfo, typed = '', port = '', rest = ''] =
    ADDRESS.exec(address) ?? [];
  const name = asciiNameOf(typed);
  // With no scheme, an `@` makes it an e-mail address.
  const isMeant =
    scheme || (!userInfo && (rest.startsWith('/') || isMeantAsHost(typed)));
  if (!name || !isMeant || Number(port.slice(1)) > HIGHEST_PORT) {
    return undefined;
  }
  const host = name + port;
  const path = rest
    .replace(/^[/\\]?/, '/')
    .replace(UNSAFE_IN_PATH, escaped)
    .replace(/^\/$/, '');
  const hasOtherLetters = /(^|\.)xn--/.test(name);
  return {
    url: `${scheme?.toLowerCase() ?? 'https'}://${host}${path}`,
    host,
    path,
    disguise: userInfo ? 'userInfo' : hasOtherLetters ? 'letters' : undefined,
  };
}

/** On an engine with no Unicode properties linkifyjs knows only ASCII letters, and would take `España.com` for `a.com`. */
const inAsciiLetters = (word: string) =>
  word.replace(/(?![a-zA-Z])[\p{L}\p{M}]/gu, letter =>
    'x'.repeat(letter.length),
  );

function linksInWord(word: string) {
  // linkifyjs builds its tables at first use, which most texts can spare the phone.
  const found = /\.[^.]/.test(word) ? find(inAsciiLetters(word), 'url') : [];
  return found.flatMap(({start, end}) => {
    const text = word.slice(start, end).replace(/[*~]+$/, '');
    const link = webLinkOf(text);
    return link ? [{text, link, start}] : [];
  });
}

/** A text in order, with each http or https link as a part of its own. */
export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let wordStart = 0;
  let taken = 0;
  for (const word of text.split(BESIDE_LINKS)) {
    for (const {start, ...part} of linksInWord(word)) {
      parts.push({text: text.slice(taken, wordStart + start)}, part);
      taken = wordStart + start + part.text.length;
    }
    wordStart += word.length;
  }
  return [...parts, {text: text.slice(taken)}].filter(part => part.text);
}

/** Where a text's links lead, each once. */
export const linksIn = (parts: TextPart[]): WebLink[] => [
  ...new Map(
    parts.flatMap(({link}) => (link ? [[link.url, link] as const] : [])),
  ).values(),
];
