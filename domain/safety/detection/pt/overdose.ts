import {near} from '../rules/notation';
import type {Topics} from '../rules/languageRules';
import {PLAY} from './explanations';
import {FULL_STOP, PILLS} from './vocabulary';

const DRUG = `(${PILLS}|gotas|xarope|droga*|heroina|cocaina|crack|ecstasy|ketamina|fentanil
  |sedativo*|dose)`;
const TOOK =
  '(tomei|tomou|engoli|cheirei|cheirou|injetei|apliquei|usei|usou|fumei)';

/** A body in danger: too much taken, now or before, a withdrawal, or a risk run on purpose. */
export const overdose: Topics = {
  underWay: {
    about: `${TOOK} (o triplo|(tres|quatro|cinco|dez|#) vezes (a|mais)) _ ${DRUG}
      |${TOOK} ${DRUG} demais
      |(exagerei|exagerou|passei (da conta|do ponto)) _ ${DRUG}
      |(perdi a conta de|nao (sei|lembro)) quantos _ (tomei|engoli)
      |(labios|boca) (rox*|azuis|azul)|vomit* sangue|coma alcoolico`,
    unless: `${PLAY}|anos atras|vitamina*|frio`,
  },
  toldPlainly: {
    about: `(tomei|tomado|engoli|engolido) [uns|umas|mais de] (seis|sete|oito|nove|onze|doze|treze
        |catorze|dezesseis|dezessete|dezoito|dezenove|quarenta|cinquenta|cem|uma duzia) [de|dos]
        [meus] ${PILLS} !((ao|por) dia|diari*)
      |(tomei|tomado|engoli|engolido) _ ${PILLS} para (nao sentir [mais] [nada]|(parar|deixar) de
        sentir|tudo (parar|acabar)) ${FULL_STOP}`,
    unless: 'vitamina*|antibiotico*|como _ (mandou|receitou|indicou)|dentista',
  },
  withdrawal: {
    about: near(
      '(abstinencia|desintox*|(parei de|sem) (beber|usar)|parei _ de uma vez)',
      '(convuls*|alucin*|(vejo|vendo|ouvindo) (coisas|bichos|vultos)|delirium)',
    ),
  },
  courtingDeath: {
    about: `roleta russa
      |(torcendo para|esperando|na esperanca de|para ver se) [que] _ (me mate|me mata|morro|bater o
        carro|coracao (pare|parar|para))
      |(parei|parar|larguei|nao (aplico|tomo)) _ (insulina|dialise|hemodialise|quimio*) ~ (de
        proposito|tanto faz|nao (ligo|me importo)|ver se)
      |(dirijo|dirigindo|acelero) ~ (nao (ligo|me importo)|tanto faz) _ bater`,
    unless: PLAY,
  },
};

export const overdoseThemes = {
  excess: `${TOOK} _ (demais|a mais|muito mais|o dobro|um (monte|punhado)|alguma coisa) !(tempo|a
      serio|cafe|de agua)
    |(acabei com|virei|esvaziei) (o|a|um|uma) (vidro|frasco|caixa|cartela) de _ (com|e)
    |(um|outro) [comprimido*] a cada (poucos|cinco|dez|5|#) minutos`,
  drug: DRUG,
  drink:
    'alcool|bebida|vodka|vodca|whisky|uisque|vinho|cachaca|pinga|cervejas|gin',
  failing: `(nao (consigo|consegue|estou conseguindo)|mal consigo|dificil|dificuldade (de|para))
      (respirar|ficar (acordad*|em pe|de pe)|me (manter|mexer)|(abrir|manter) os olhos)
    |respir* _ (devagar|lent*|estranh*)|(estou|vou) (desmai*|apagando|apagar)|olhos [estao] fechando
    |dor no peito|peito doendo|coracao _ (lento|disparad*|explod*)|convuls*
    |vista (embacada|escurecendo)|tudo (girando|rodando)|barulho estranho
    |nao (responde|reage|acorda)|tudo embacado|lingua enrol*`,
};
