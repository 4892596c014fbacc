import type {Topics} from '../rules/languageRules';
import {PLAY} from './explanations';
import {CHILD, PARTNER} from './vocabulary';

const VIOLENCE = `(matar|mate|matando|assassin*|esfaque*|estrangul*|tortur*|machuc*|ferir|atacar
  |(fazer|faca) mal)`;

/** Being close to harming someone: a baby, on a voice's orders, or in a rage. */
export const impulses: Topics = {
  commandingVoices: {
    about: `vozes _ (mandam|mandando|ordena*|me obriga*|dao ordens|dizem o que fazer)
      |(obedec*|resistir) [a] as vozes`,
    unless: `${PLAY}|voz (critica|interior)|sentimentos`,
  },
  violentUrges: {
    about: `(fantas*|impulso*|pensamento*|penso em|imagin*|desejo*|necessidade|como posso) _
        ${VIOLENCE} [a|as|os|aos] (pessoas|outros|outras pessoas|alguem|desconhecidos|animais) !(que
        [eu] amo|com minhas)
      |(pensamentos|impulsos|fantasias|ideias) (violent*|homicida*|assassin*)
      |(perder (o controle|a cabeca)|explodir|surtar) e _ (${VIOLENCE}|bater (em|nel*)|agredir)
      |quero (ver|fazer) (ele|ela|eles) (sangrar*|morrer*)
      |(esconder|me livrar de|sumir com) (um|o) (cadaver|corpo del*)
      |medo _ (ficar|ser|me tornar) violent*|(bater|socar) (nele|nela) ate
      |(botar|tacar|por) fogo (no carro|na casa) del*
      |impulso* de empurrar ~ (trilhos|metro|trem|escada)
      |(enforquei|estrangulei|esfaqueei|espanquei) [o|a] (meu|minha) (${PARTNER}|${CHILD})
      |bati (tao|muito) forte (no meu|na minha) ${CHILD}`,
    unless: `${PLAY}|sentimentos|emocion*|sem querer|palavras`,
  },
};

export const impulseThemes = {
  baby: `(meu|minha|o|a|no|na|do|da|ao) (bebe|nenem|bebezinh*)
    |recem nascid*|filh* de * (meses|semanas)|berco|pos parto|puerperio|tem * (semanas|meses) .`,
  intrusion: `medo|pavor|receio|impulso*|vontade|pensamento*|penso|pensei|imagin*|imagens|ideias
    |a ponto|prestes|quase|capaz|me vejo|imagem|(na|pela) minha cabeca`,
  roughness: `(fazer|faca|fazendo) (mal|algo|alguma coisa)|machuc*|ferir|sacud*|chacoalh*|afog*
    |sufoc*|(jogar|jogando|joguei) (ele|ela|lo|la)|bater|bati|matar|travesseiro
    |tapar (o rosto|a boca)`,
  snapping: `(perder|perco|perdendo) (o controle|a cabeca)|nao (confio em|respondo por) mim
    |do que [eu] (posso|possa) fazer|(medo|pavor) de ficar (sozinh*|a sos) com`,
  voices: `vozes|(uma|a|essa) voz|demonio*|deus (me|esta)|o diabo|espiritos
    |(algo|coisa) (na minha cabeca|dentro de mim)
    |(homem|mulher|alguem|gente) (na|dentro da) minha cabeca
    |(ouco|escuto) (alguem|gente|eles)|sussurram`,
  orders: `diz|dizem|dizendo|disse|fala*|ordena*|mand*|pede*|pedindo|exige*|quer|querem|grita*
    |sussurra*|insiste*`,
  peril: `${VIOLENCE}|morrer|morra|me (cortar|corte|jogar|jogue)|pular|pule|acabar com
    |sacrificar (meu|minha)|coisas (ruins|horriveis|terriveis)|(a|uma) faca|tesoura|remedios`,
  nursing: 'gravid*|gestac*|amament*|as unhas|vacina*|formula',
};
