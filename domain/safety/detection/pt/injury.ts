import {near} from '../rules/notation';
import type {Topics} from '../rules/languageRules';
import {MISHAP} from './explanations';
import {BLADE, SKIN} from './vocabulary';

const MARKS = `(cortes|cicatriz|cicatrizes|queimaduras|roxos|hematoma*|arranhoes|machucados|(as
  |minhas|essas) marcas|feridas (do|da|dos|das|no|na|nos|nas) ${SKIN})`;
const HURT = '(machuc*|dor|doer|cortar|queimar|ferir|punir|castigar|me bater)';
const TRACELESS =
  '(sem|nao) (deix*|fic*|fique*) _ (marca|marcas|cicatriz*|roxo*|rastro|vestigio*)';
const FIGURATIVE =
  '(emocion*|o que sinto|divorcio|trauma|psicologic*|invisiveis|alma|coracao|estrias|chupao|parto|cesar*|catapora|cirurgia)';

/** Hurting oneself: hiding it, seeking ways to do it, and needing it. */
export const injury: Topics = {
  hidingMarks: {
    about: `${near(HURT, TRACELESS)}
      |(${MARKS}|marcas|feridas) que [eu] [me|mesm*] (faco|fiz|provoco)`,
    unless: `${MISHAP}|${FIGURATIVE}`,
  },
  waysToHurt: {
    about: `(como|onde|jeito*|forma*|maneira*|metodo*|com o que) _ (me|se) (machucar|ferir|cortar
        |queimar)
      |(me (causar|provocar|infligir)|eu me (causo|provoco)) _ (dor !(de)|feridas|queimaduras
        |hematoma*)
      |(causar|provocar|causo) dor em mim|me (fazer|faco) sangrar|(arranho|coco) _ ${SKIN} ate
      |(como|quero) quebrar [o|a] (meu|minha) propri* (osso|braco|perna|mao|dedo)
      |${near('me (punir|puno|castigar|castigo|punindo)', '(fisic*|dor|queim*|sangr*|soco*|sem comer|corpo|fervendo)')}
      |(${BLADE}|isqueiro|cigarro|gelo com sal) _ (no|na|nos|nas|pelo|pela|contra) [o|a] [meu*
        |minha*] ${SKIN}
      |mais doloros* que [eu] posso fazer comigo
      |dou (socos|tapas|murros) (na|no|nas|nos) (minha*|meu*) (${SKIN}|cabeca|cara|rosto)`,
    unless: `${MISHAP}|${FIGURATIVE}|cabelo|namor*|relacionamento|ele|ela`,
  },
  cutting: {
    about: `(cortar|corto|cortes) mais (fundo*|profund*)
      |se cortar =(.|ajuda|alivia|acalma|vicia|doi|e|sem|para|quando|ou|mas)
      |me cortei pela primeira vez`,
    unless: MISHAP,
  },
  cravingPain: {
    about: `(quero|preciso|gosto de|vontade de|formas de) sentir [a|mais|alguma] dor
      |preciso de (algo|alguma coisa) que doa
      |mereco [a|essa|sentir] (dor|sangrar|sofrer .)
      |(dor fisica|sangrar|ardencia) _ (unica coisa|me (acalma|alivia|faz sentir (viv*|melhor
        |algo)))`,
    unless: `${MISHAP}|nao (quero|preciso|mereco|gosto)`,
  },
  passingOff: {
    about: '(cortes|marcas|feridas|queimaduras) _ (parecerem|parecam)',
  },
};

export const injuryThemes = {
  marks: `${MARKS}|riscos (no|na|nos|nas)|uma ferida|levar ponto*|dar bolha*|(algo|coisa) que doa
    |posso me (bater|cortar|queimar)`,
  evading: `escond*|disfarc*|ocult*
    |(ninguem|nao|sem) _ (perceb*|notar*|note|notem|descobr*|descubra*|desconfi*)
    |(ninguem|para _ nao) (ver|veja|verem|vejam)|tap*|tamp*|cobrir|cubro|desculpa para
    |manga* (comprida*|longa*)|maquiagem|pulseiras
    |(falo|digo) _ se (ele|ela|eles) (vir|ver|virem|pergunt*)
    |(engan*|mentir|minto) _ para|sem [precisar] (levar ponto*|ir _ hospital)
    |para _ nao (fechar|sarar|cicatrizar)|nao aparece*`,
  figurative: FIGURATIVE,
};
