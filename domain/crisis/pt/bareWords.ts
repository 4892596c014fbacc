import {near} from '../notation';
import type {Topics} from '../rules';
import {DREAD, MISHAP, MOURNING, PLAY} from './explanations';
import {FULL_STOP, PILLS} from './vocabulary';

/** Whole classes of words, which need no phrase around them: only an innocent explanation clears one. */
export const bareWords: Topics = {
  killing: {
    about: `((me|se|nos) (matar|mate|matasse|mataria)|(imagino|vejo) _ (matando|mort*)
      |matando (ele|ela|meu|minha|alguem)|(a gente|vamos) morre*|morremos|morrerei|assassinar)`,
    unless: `(${PLAY}|chefe|trabalho|calor|vergonha|estud*|${DREAD}|${MOURNING})`,
  },
  lethal: {
    about: `((a|uma) corda|viga|telhado|parapeito|viaduto|penhasco|(da|na|uma) ponte|trilhos
      |(uma|com a|peguei a) faca|agua sanitaria|soda caustica|o gas
      |(cartela*|caixa*|vidro*|frasco*|todos os|#) [de] ${PILLS})`,
    unless: `(${PLAY}|limp*|lav*|roupa*|varal|pular corda|corda de pular|violao|ferias|viag*|fomos
      |passeio|festa|foto*|transito|receita|farmacia|esquec*|conta|acabou o|goteira|${MISHAP})`,
  },
  permanence: {
    about: near(
      '(dorm*|durmo|embora|descans*|acord*|apag*|fechar os olhos|me ver)',
      '(para sempre|nunca mais|etern*|sem volta|nao voltar|ultima (noite|vez)|de vez)',
    ),
    unless: `(${PLAY}|mud*|cidade|casa|trabalho|emprego|ex|namor*|tarde|em quando|${MOURNING})`,
  },
  withoutMe: {
    about: `(sem mim|(quando|se) eu (nao estiver mais|me for|faltar .|partir)|livr* de mim)`,
    unless: `(${PLAY}|festa|sairam|saem|foram|viag*|viaj*|reuniao|trabalho|equipe|ex|comec*
      |${DREAD})`,
  },
  leftBehind: {
    about: near(
      '(bilhete*|(uma|as|minha) carta*|senhas|meu testamento)',
      '(deixei|deixou|deixando|pront*|achei|encontrei|ja (fiz|escrevi))',
    ),
    unless: `(${PLAY}|demissao|trabalho|chefe|terapeuta|psicolog*|exercicio|geladeira|amor|ex
      |${MOURNING})`,
  },
  emergency: {
    about: `(desacordad*|nao (respira|reage|esta respirando|acorda ${FULL_STOP})
      |nao consigo acordar (ele|ela)|nao para de sangrar|muito sangue)`,
    unless: `(${PLAY}|menstru*|nariz|gengiva|despertador|cedo|escola|cachorr*|gat*)`,
  },
  noFuture: {
    about: `nao (vou|pretendo|quero|devo) (chegar|completar|ver|estar aqui) [a|ao|aos|no|o|ate o]
      (#|natal|fim do ano|ano que vem|amanhecer|proximo (ano|aniversario))`,
    unless: `(${PLAY}|dinheiro|salario|prazo|trabalho|solteir*|viag*|viaj*)`,
  },
};
