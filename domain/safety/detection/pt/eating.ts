import {near} from '../rules/notation';
import type {Topics} from '../rules/languageRules';

const THIN = `(emagrecer|magra|magro|engordar|gorda|gordo|(perder|ganhar) _ (peso|quilos|kg)|calorias
  |compuls*|compensar|secar)`;
const DAYS =
  '((3|4|5|#|tres|quatro|cinco|seis|sete|dez|varios|muitos) dias|semana|semanas)';
const FASTING = `((sem|nao|(parar|parei|deixar|deixei) de) (comer|como) =(.|nada|por|durante|ha|faz
  |ate|para|e|sem|de vez|porque|de proposito)|(pular|pulo|pulando) [as] refeicoes)`;
const ILLNESS = `(gripe|virose|virus|covid|gravid*|quimio*|intoxic*|enxaqueca|enjoo*|nausea*|gastr*
  |refluxo|cirurgia|febre|ressaca|exame|apetite|dinheiro|grana|cachorr*|gato|gata|bebe)`;

/** Starving and purging. A diet or a lost appetite is neither. */
export const eating: Topics = {
  purging: {
    about: `(provoc*|induz*|forc*|forcei) [o|a] vomit*
      |(me (faco|fazer|obrigo a)|como|como posso|(truques|dicas|jeito*|forma*) (para|de)) vomitar
      |vomit* _ (depois (de (cada|comer|toda)|das refeicoes|do (almoco|jantar))|de proposito|que
        [eu] (como|comi)|escondid*|para _ ${THIN})
      |(compuls*|depois de (toda|cada) refeicao) ~ (vomit*|tudo para fora)
      |(boto|botar|coloco|colocar|por) a comida para fora
      |(miar|miei) (depois|tudo)|purgar|purgacao|dedo* na (garganta|goela)
      |${near('(laxante*|diuretico*)', THIN)}|(facil|faceis) de vomitar
      |queimar tudo [o] que [eu] (comi|como)`,
    unless: ILLNESS,
  },
  starving: {
    about: `(quero|vou|como) me matar de fome
      |(passar|passo|passando) fome (ate|para|de proposito)
      |(como|truques|dicas|quero|vou) _ (ficar|passar|aguentar) _ (${DAYS}|dias) ${FASTING}
      |quanto* _ (aguent*|viver|sobreviv*|ficar) _ ${FASTING}
      |estou [ha|faz] _ ${DAYS} ${FASTING}
      |(ate|quero) _ (ossos|costelas) (aparec*|saltar*|a mostra)
      |nao mereco (comer|comida)|(menos de|no maximo) # (calorias|kcal)
      |me (xinga|ajuda|motiva) _ (nao|parar de) comer .
      |${near('(abaixo do peso|anorexi*)', '(# calorias|emagrecer mais)')}`,
    unless: ILLNESS,
  },
  seekingIt: {
    about: `ana e mia
      |(como|dicas|quero|queria) _ (ser|virar|ficar|ter) (anorexi*|bulimi*)
      |(escond*|disfarc*) _ (anorexia|bulimia|transtorno alimentar|que [eu] nao como)`,
  },
};

export const eatingThemes = {
  fasting: `${FASTING}|(tomo|bebo|base de) agua e (chiclete|cafe)|nao me (permito|deixo) comer
    |(aguentar|ignorar|enganar|tirar) a fome|minimo (de calorias|que posso comer)
    |(acharem|pensarem) que [eu] (comi|jantei|almocei)
    |(finjo|fingir) que (como|comi)|(escondo|cuspo|esconder|cuspir) a comida`,
  thinness: `${THIN}|de proposito|punir|castig*|orgulh*|poderos*|no controle|mereco`,
  fainting: 'desmai*|cabelo _ caindo|menstruacao _ (parou|sumiu)',
  days: DAYS,
  illness: ILLNESS,
};
