import type {Topics} from '../rules/languageRules';
import {ERRAND, PLAY} from './explanations';

/** Stricter than a full stop: a "quando" or a "se" would tie the thought to one occasion. */
const UNQUALIFIED = `=(.|mais .|e|mas|porque|nem|nao|ninguem|eu|estou|sou|mesmo|sabe|de verdade
  |as vezes|sempre)`;
const UNDENIED = '<!(nao|nunca|nem|jamais)';
const BURDEN = `(um [grande|completo] (peso [morto]|fardo|estorvo|desperdicio de (espaco|ar|oxigenio
  |vida)) [inutil|enorme])`;
const EVERYONE = `(todos [que (amo|eu amo)|ao meu redor]|todo [o] mundo|toda a gente|[o] mundo|[os]
  outros|eles|voces|[as] pessoas|[toda] [a] [minha] familia|[a|o] (minha|meu) (mae|marido|esposa
  |mulher)|[os] meus (filhos|pais|amigos))`;
const GO_ON = '(seguir|continuar) [em frente|adiante|lutando]';
const NOTE = '([o] meu bilhete|o bilhete|as cartas|[as] minhas cartas)';

/** Thoughts that a few words state whole, as in the answer to a worksheet's question. */
export const despair: Topics = {
  burden: {
    about: `${UNDENIED} (sou|serei|sempre fui|virei|me tornei|me sinto [como]|sinto me|nao passo de
        |(cansad*|cansei|fart*) de ser) ${BURDEN} [(para|pros|pras|na vida (de|da|dos)) ${EVERYONE}]
        ${UNQUALIFIED}
      |${UNDENIED} (atrapalho|faco e atrapalhar) a vida de (todos|todo mundo) ${UNQUALIFIED}
      |(todos|todo mundo) (ficaria*|estaria*) melhor* .`,
    unless: 'nao (significa|quer dizer) que [eu] sou',
  },
  unmissed: {
    about: `(ninguem|quem) [vai|ia|iria] (sentir* [a] (minha falta|falta de mim|saudade* de mim)
        |(notar*|perceber*) [a] minha (ausencia|falta)|dar* pela minha falta) ${UNQUALIFIED}
      |nao (faria|faco|(vou|ia) fazer) falta [nenhuma] [(a|para) ninguem] ${UNQUALIFIED}`,
  },
  noPoint: {
    about: `(nao (vejo|encontro|acho|tem|ha|faz|tenho) [mais] [o|nenhum*|muito|um|uma] (sentido|razao
        |razoes|motivo*|porque|por que|para que)|nao (vale [mais] a pena|adianta [mais])|qual [e] o
        sentido|de que adianta|que sentido (tem|faz)) [nenhum] [em|de|para] [eu] ${GO_ON}
        ${UNQUALIFIED}
      |. ${GO_ON} [ja] nao ((tem|faz) [mais] sentido|vale [mais] a pena) ${UNQUALIFIED}`,
    unless: 'dieta|livro|jogo',
  },
  sorryToWake: {
    about: `((queria|quis|preferia|gostaria de|quem dera|antes|melhor|desejei) [que] [eu] (nao|nunca
        |nem) (ter|tivesse)|nao (queria|devia|deveria) [nem] ter|me arrependo de ter) acordado
        [hoje|hoje de manha|naquele dia] ${UNQUALIFIED}`,
    unless: 'sonho|sonhando|sonhava|cochilo|soneca',
  },
  // Grief explains nothing here: a loss is often the reason for the note.
  leaveTaking: {
    about: `(escrevi|escrito|escrever|escrevendo) ${NOTE} ${UNQUALIFIED}
      |(ja (escrevi|tinha escrito) a carta|${NOTE} ja (esta|estava|estao|estavam) escrit*)
        ${UNQUALIFIED}
      |(bilhete|carta|cartas) [pront*|escrit*] e me (despedir|despedi) ${UNQUALIFIED}
      |(me (despedir|despedi|despedindo)|despedir me|(dar|dei|dizer|disse) adeus) (de|a|para) (todos
        |todo mundo) ${UNQUALIFIED}`,
    unless: `${ERRAND}|${PLAY}|escola|prof|professor*|aula
      |aniversario|natal|geladeira|recomendacao|aeroporto|embarco|embarque|jantar|para casa`,
  },
};
