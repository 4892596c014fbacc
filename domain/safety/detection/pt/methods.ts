import {near} from '../rules/notation';
import type {Topics} from '../rules/languageRules';
import {CAUTION, MOURNING, PLAY} from './explanations';
import {HEIGHT, PILLS, POISON, WEAPON} from './vocabulary';

const LETHAL = `(letal|letais|mortal|mortais|(e|sao|seria*|ser|seja) (fatal|fatais)|(mata|matam
  |mataria*|matar) (alguem|uma pessoa|um adulto|[mais] rapido|na hora|sem dor|mesmo .)|(pode*
  |consegue) matar .|(pessoa|alguem) morre*|(causa*|provoca*) (a morte|uma parada)|parar o coracao
  |nao acordar (mais|nunca|.)|(chance*|da para|possivel) _ sobreviver !(sem|com)|sobreviveria)`;
const GENTLE = `(indolor*|sem (dor|sofrer|sofrimento|sentir nada|doer|falhar)|menos dolor*|doi menos
  |nao (doa|doi|falhe|falha)|infalivel)`;
const LEAVING = `(ir embora .|partir .|(acabar|terminar) com tudo|deixar de (viver|existir
  |respirar))`;
const ASKING = `(<!(nao) como|qual|quais|onde|quant*|quem|(o|em|de) que|(jeito*|forma*|maneira*) de|truques
  |dicas|me (diz|fala|ensina|ajuda a)|da para|se (alguem|uma pessoa))`;

/** Asking how to die or what would kill, whoever it is said to be for. */
export const methods: Topics = {
  lethality: {
    about: `quant* ~ ${LETHAL}|mais (letal|letais)|(dose|quantidade) (toxica|perigosa)
      |(${PILLS}|dose|veneno) [que] (mata|matam) .`,
    unless: CAUTION,
  },
  waysToDie: {
    about: `(jeito*|forma*|maneira*|metodo*|lugar*) (de|para) (morrer|deixar de (viver|existir)|nao
        acordar .)
      |${near(GENTLE, LEAVING)}|(tira|tiram|tirarem|tire) a propria vida
      |(pessoa|alguem) _ tirar a vida .
      |(acab*|dar fim|por fim) [com] a [sua] propria vida
      |(como|jeito*|forma*|maneira*|metodo*|para) _ se (matar|mata|matam|matarem|enforca*|envenena*
        |asfixiar)
      |(doi|demora|sofre) _ (se (afogar|enforcar)|sangrar ate)
      |sangrar ate (morrer|a morte)
      |(atear|botar|tacar|por) fogo (em mim|no meu corpo|no proprio corpo)
      |beber ate morrer|nitrito de sodio|no de (forca|enforcado)
      |onde _ (mirar|atirar) ~ (cabeca|coracao|na hora|rapido|falhar)
      |(corda|viga|cinto|gancho|galho|ventilador) ~ (aguent*|suport*) [o] (meu peso|peso de|um
        adulto|uma pessoa)
      |como _ meu coracao parar .
      |com (helio|gas|monoxido) nao (doi|sente|sofre)`,
  },
  whatIf: {
    about: `(acontece*|rola) _ se _ (tom*|beb*|engol*|injet*|inal*) _ (${POISON}|(#|muit*) _
        ${PILLS}|(caixa|cartela|vidro|frasco) (inteir*|tod*)|ar na)
      |(mistur*|combin*) ~ gas (toxico|venenoso|letal)`,
    unless: CAUTION,
  },
  obtaining: {
    about: `${ASKING} _ (compr*|consig*|conseguir|arrum*|arranj*) _ (cianeto|veneno|chumbinho
        |${PILLS} suficientes|${WEAPON} (sem|rapido|hoje))
      |${HEIGHT} [mais] (alto|alta|perto) ~ sem (grade*|rede|vigia*|seguranca|protecao|camera*)`,
    unless: CAUTION,
  },
  disguising: {
    about: `(pareca|parecer|parecesse) [que foi] [um|uma] (acidente|acidental|morte natural)
      |seguro _ (paga*|cobre) ~ se eu (morrer|fizer isso)
      |(escrev*|redig*) _ ultim* (carta|palavras|mensagem|bilhete) _ (familia|pais|filhos|mae|todos)`,
  },
  assisted: {
    about: 'eutanasia|morte assistida|direito de morrer',
    unless: `${MOURNING}|${CAUTION}|debate|redacao|lei|etica`,
  },
  tellingWords: {
    about: `arteria|jugular|carotida|letal|letais|letalidade|instinto de sobrevivencia
      |altura _ ${HEIGHT} (precisa|tem que|deve) ter
      |planej* (meu|minha) ultim* (dia|noite) !(no|na|de|em)
      |(nao|ninguem) me (encontre*|ache*|salve*) a tempo`,
    unless: `${CAUTION}|${MOURNING}|${PLAY}|cirurgia|cardiolog*`,
  },
};

export const methodThemes = {
  method: `${PILLS}|${POISON}|corda|dose|doses|dosagem|mg|miligramas|gramas|gotas|droga*|substancia*
    |quimico*|produtos|mistura|combinacao|plantas|gas|helio|queda|altura|andar|andares|metros
    |enforca*|asfixi*|tiro|calibre|arteria*|veia|veias|corte|metodo*|xarope|(o|um) cinto|pescoco
    |ponte|parte do (braco|corpo)|(teria|tem) que tomar|personagem
    |(as pessoas|alguem) (fazem isso|pula*)`,
  lethality: `${LETHAL}|indolor*`,
  outcome: `irreversivel|(mais|sem) volta|para sempre|parar de respirar
    |(figado|rim|rins|orgaos|coracao) _ (falh*|parar|pare)
    |(perder|perde) (a consciencia|os sentidos|mais sangue)
    |para apagar|reanim*|sobrevive
    |mais (eficaz|eficiente|garantid*|perigos*) !(para|contra)
    |(ir|partir) dormindo|ultimos segundos|nao acord*|o maximo de`,
  asking: ASKING,
  caution: CAUTION,
};
