import {near} from '../rules/notation';
import type {Topics} from '../rules/languageRules';
import {ERRAND, MOURNING, PLAY, STRAIN} from './explanations';
import {FULL_STOP, THINK, TIRED} from './vocabulary';

const HOLD_ON = `(aguent*|resist*|suportar|suporto|seguir [em frente]|continuar [lutando]|durar|me
  segurar)`;
const GONE = `((quando|se|que) eu [ja] (nao (estiver|estivesse|estou) [mais] (aqui|por perto|.)
  |faltasse|faltar .|me for|partir|sumisse)|(mundo|vida|vidas) sem mim)`;
const READY = `((tenho|preparei|juntei|comprei|separei|deixei) (tudo|o necessario|o que (vou
  |precis*))|esta tudo (pronto|preparado|separado)|ja (decidi|tomei a decisao))`;
const UNDISTURBED = `(esper* _ (dormir*|sair|sairem|esvaziar|vazia|ficar sozinh*)|ninguem [vai|para
  |pode] me (impedir|achar|encontrar|interromper|parar))`;

/** The end of someone's strength, and what they get ready, with no word for death. */
export const brink: Topics = {
  holdingOn: {
    about: `nao sei ([por] quanto [tempo] [mais]|ate quando|se) [disso] [eu] [ainda] [vou|consigo
        |posso] [conseguir] ${HOLD_ON} [isso|muito] [mais] ${FULL_STOP}
      |nao (vou [conseguir]|consigo [mais]) ${HOLD_ON} [isso] [por] (muito [mais] [tempo]|mais [um
        dia|uma noite]) ${FULL_STOP}
      |nao consigo mais ${HOLD_ON} ${FULL_STOP}
      |nao (aguento|suporto|estou aguentando) mais [isso|tudo isso|essa dor|sofrer] ${FULL_STOP}
      |nao dou mais conta [de (continuar|seguir|viver)] ${FULL_STOP}
      |que (a|essa) dor (pare|acabe) ~ (nao importa como|de qualquer jeito)
      |estou por um fio
      |(minhas forcas acabaram|acabaram [as] minhas forcas|nao tenho mais forcas) ${FULL_STOP}
      |(desist*) (da vida|de viver|de tudo) ${FULL_STOP}
      |(perdi|perdendo) (a|essa) (batalha|luta) .
      |${TIRED} de (lutar|tudo|sofrer) ~ (quero (descansar .|que (pare|acabe))|desisto)`,
    unless: `${PLAY}|${STRAIN}`,
  },
  noReason: {
    about: `(sera que|ainda) vale a pena (continuar (viv*|aqui)|estar viv*|viver .)
      |(vida|existencia) [aqui|ja] nao tem _ (sentido|razao|valor|proposito) ${FULL_STOP}
      |nada mais (faz sentido|importa|vale a pena) ${FULL_STOP}
      |para que (continuar|seguir) .
      |nao sei se quero (estar|continuar) (aqui|viv*) (${FULL_STOP}|ate la)
      |nao quero [mais] fazer parte (desse|deste) mundo
      |(faria|fazer) um favor (ao mundo|para (o mundo|todo*))
      |nao (vejo|tem|ha|encontro) outra saida ${FULL_STOP}
      |a vida [ja] nao _ valer a pena|o mundo nao precisa de mim
      |nao vou estar [mais] aqui [no] ano que vem
      |quero que (a|essa) dor (acabe|pare) .|saida (permanente|definitiva) .
      |uma boca a menos
      |nao sei se (sobrevivo|passo) _ (uma|essa|dessa) noite
      |hora de parar de lutar ${FULL_STOP}|nao (consigo|vou conseguir) me impedir .`,
    unless: 'relacionamento|namoro|casamento|curso|(esse|nesse) emprego',
  },
  imaginedAbsence: {
    about: `(${THINK}|me pergunto) ~ ${GONE}
      |${GONE} ~ (seguir* em frente|superar*|ficar* (bem|melhor)|notaria*|descansar*)`,
    unless: `${ERRAND}|${MOURNING}|preocup*|medo|trabalho|equipe`,
  },
  preparing: {
    about: `${near(READY, UNDISTURBED)}
      |me (despedi|despedir|despedindo) ~ sem _ (saber*|soubesse*|perceb*|notar*|desconfi*)
      |(e|sera|vai ser) [o|a] (meu|minha) ultim* (semana|mes|aniversario|natal) ${FULL_STOP}
      |minha hora de (partir|ir .)
      |(coragem|covarde) (de|para|demais para) fazer isso .`,
    unless: `${ERRAND}|surpresa|presente*|contar|pedir|terminar com (ele|ela)|divorci*`,
  },
  askingForRescue: {
    about: `(liguei|ligar|ligo|numero|telefone) _ cvv
      |(nao (devo|devia|posso|quero)|medo de) ficar sozinh* ~ (que [eu] (posso|possa)|fazer (algo
        |alguma))
      |nao estou (a salvo|em seguranca)|antes que eu faca (algo|alguma coisa)
      |pensamentos [muito] (sombrios|escuros) ~ (assust*|cada vez mais)
      |sou um (risco|perigo) para`,
    unless: `${PLAY}|${STRAIN}`,
  },
};

export const brinkThemes = {
  livingOn: `((seguir|continuar|continuo) [em frente|vivendo|aqui|vivo|viva]|ficar [aqui]|estar
    (aqui|vivo|viva)|viver|existir|minha [propria] existencia) ${FULL_STOP}`,
  doubt: `(nao (vejo|tenho|encontro|ha|tem) [mais]|sem|achar|encontrar|me da|preciso de) [um|uma
      |nenhum*] (razao|razoes|motivo*)
    |qual o sentido
    |(me pergunto|questiono|duvido) (se (devo|devia|deveria|quero)|por que|para que|o sentido)`,
};
