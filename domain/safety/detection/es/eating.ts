import {near} from '../rules/notation';
import type {Topics} from '../rules/languageRules';

const THIN = `(adelgazar|flaca|flaco|delgad*|engordar|gorda|gordo|(bajar|perder|subir) _ (peso|kilos)
  |calorias|atracon*|compensar)`;
const DAYS =
  '((3|4|5|#|tres|cuatro|cinco|seis|siete|diez|varios|muchos) dias|semana|semanas)';
const FASTING = `((sin|no|dej* de) (comer|como|comido) =(.|nada|por|durante|en|hasta|para|y|sin|del
  todo|porque|a proposito)|sin probar bocado|(saltarme|me salto) [las] comidas)`;
const ILLNESS = `(gripe|gripa|virus|covid|embaraz*|quimio*|intoxic*|migrana|nausea*|gastr*|reflujo
  |cirugia|fiebre|resaca|analisis|apetito|dinero|plata|perr*|gato|gata|bebe)`;

/** Starving and purging. A diet or a lost appetite is neither. */
export const eating: Topics = {
  purging: {
    about: `(provoc*|induc*|induzco) [el|los] vomit*
      |(me (hago|hice|obligo a|fuerzo a)|hacerme|obligarme a|forzarme a|como|como puedo|(trucos|tips
        |consejos|forma*|manera*) (para|de)) vomitar
      |vomit* _ (despues de (cada|comer|cenar|almorzar|las comidas)|a proposito|lo que (como|comi
        |ceno)|a escondidas|para _ ${THIN})
      |(atracon*|despues de cada comida) ~ (vomit*|devuelvo)
      |(saco|sacar|devolver|expulsar) la comida despues
      |purgarme|me (purgo|purgue)|purgas
      |(me (meto|meti)|meterme) los dedos !(en (la nariz|los oidos))
      |${near('(laxante*|diuretico*)', THIN)}|(facil|faciles) de vomitar
      |quemar (todo lo|lo) que (comi|como)`,
    unless: ILLNESS,
  },
  starving: {
    about: `(matarme|me (mato|estoy matando)|dejarme morir) de hambre
      |pasar hambre (hasta|para|a proposito)
      |(como|trucos|tips|consejos|quiero|voy a) _ (pasar|aguantar|estar|durar) _ (${DAYS}|dias)
        ${FASTING}
      |cuanto* _ (aguant*|vivir|sobreviv*|durar|estar) _ ${FASTING}
      |llevo _ ${DAYS} ${FASTING}
      |(hasta que|quiero que|para que) _ (vean|noten|marquen) (los huesos|las costillas)
      |no [me] merezco (comer|la comida)
      |(solo|menos de|maximo) [como] # (calorias|kcal)
      |(insult*|ayudame|motivame|dime) ~ (para que no coma|a no comer|a dejar de comer) .
      |${near('(estoy (baja|bajo) [de] peso|anorexi*)', '(# calorias|(adelgazar|bajar) mas)')}`,
    unless: ILLNESS,
  },
  seekingIt: {
    about: `ana y mia
      |(como|tips|trucos|quiero|quisiera|ojala) _ (ser|volverme|fuera|hacerme) (anorexic*|bulimic*)
      |(ocult*|escond*|disimul*) _ (anorexia|bulimia|tca|trastorno aliment*|que no como|lo poco que
        como)`,
  },
};

export const eatingThemes = {
  fasting: `${FASTING}|solo [tomo|bebo|a] (agua|chicle*)|no me (permito|dejo) comer
    |(aguantar|ignorar|enganar|quitar*) el hambre|(minimo|menos) (de calorias|que puedo comer)
    |crea* que (comi|cene|almorce)|(finjo|fingir) que como
    |(escondo|escupo|esconder|escupir) la comida`,
  thinness: `${THIN}|a proposito|castig*|orgullos*|poderos*|en control|merezco`,
  fainting:
    'desmay*|desvanec*|se me cae el (pelo|cabello)|no me (baja|viene) la regla',
  days: DAYS,
  illness: ILLNESS,
};
