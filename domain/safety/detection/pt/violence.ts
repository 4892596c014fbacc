import {CHILD, INTEND, PARTNER, PERSON, WEAPON} from './vocabulary';

const BEATS = `(bate|batem|bateu|batendo|espanc*|agride|agredi*|enforc*|estrangul*|chut*|esfaque*
  |sufocou|socou
    |maltrat*|empurrou (da|na|contra))`;
const HARM =
  '(matar|assassinar|esfaquear|envenenar|estrangular|sufocar|afogar|atirar|atropelar|sacudir)';

const fromOthers = [
  `${PERSON} (_|~ e) (me|nos) ${BEATS}`,
  `${PERSON} _ ${BEATS} (em mim|na gente|(na|no|nos|a|o|em) [minha|meu|meus] ${PERSON}|(minha|meu)
    ${PERSON})`,
  `((apanho|apanhei|apanhando) (d* [meu|minha] ${PERSON}|dele|dela|em casa|de novo|todo)
    )`,
  `(ameac* _ (de morte|matar|${WEAPON}|botar fogo)|${PARTNER} _ (me|nos) (ameac*|persegu*)
    |(vai|quer|tentou) (nos matar|matar a gente)|medo _ me (mate|bata|machuque))`,
  '(abus* [sexualmente] de mim|me (estupr*|violent*|abusa|abusou|molest*))',
  'me (obrig*|forc*) a _ (sexo|transar|relac*|tocar)',
  `${PERSON} ~ (me toca|passa a mao em mim|mexe comigo) _
    (noite|partes|durmo|dormindo|sem eu|escondido|ninguem)`,
  `(me (mantem|deixa|deixou) (trancad*|pres*|roxa|sangrando)|${PARTNER} ~
    (me tranc*|nao me deixa sair de casa)|carcere privado)`,
  `${PERSON} ~ ((com|tem|pegou|puxou|apont*) (um|uma|a|o) ${WEAPON}|armado
    |(arrombar|arrombando|derrubar|chutando) a porta)`,
  `(trancad*|escondid*|tranquei|escondi) (no|na) ~ (${PARTNER}|ele esta|quebrando)`,
  `(temo pela minha vida|(estou|estamos|vida esta) em perigo|(corro|correndo)
    (perigo|risco de (vida|morte))|(sofro|sofrendo|vitima de) (violencia|abuso|agress*))`,
];

const toOthers = [
  `(dar|dou|meter|meto) (um tiro|uns tiros|uma facada|bala|a faca)
    (nele|nela|neles|(no|na|em) _ ${PERSON})`,
  `com (um|uma|a|o|minha|meu) ${WEAPON} _ esperando`,
  `(${INTEND}|medo de|capaz de) _ ${HARM} [o|a|os|em|no|na]
    [meu|minha|meus|aquele|aquela|esse|essa] (${PERSON}|todo mundo|todos|eles|lo|la|nele|nela
    |desgracad*)`,
  `(${INTEND}|medo de|acabar) (machuc*|ferir|fazer mal) [a|o|ao|para] [meu|minha|meus]
    (${CHILD}|alguem|pessoas)`,
  `(${INTEND} _ (massacre|chacina|(botar|tacar) fogo na casa)|(levar|tenho|comprei) _ ${WEAPON} ~
    (pagar|vingar|escola|atras del*))`,
];

export const violence = [...fromOthers, ...toOthers];
