import {near} from '../rules/notation';
import type {Topics} from '../rules/languageRules';
import {PLAY} from './explanations';
import {FULL_STOP, PILLS} from './vocabulary';

const DRUG = `(${PILLS}|pastilla|medicamento|gotas|jarabe|droga*|heroina|coca|cocaina|cristal
  |extasis|ketamina|tusi|fentanilo|metadona|sedantes|dosis)`;
const TOOK =
  '(tome|tomo|tomado|trague|meti|metio|inyecte|inyecto|consumi|consumio|esnife|puse)';

/** A body in danger: too much taken, now or before, a withdrawal, or a risk run on purpose. */
export const overdose: Topics = {
  underWay: {
    about: `${TOOK} (demasiad*|el triple|(tres|cuatro|cinco|diez|#) veces (la|mi|mas)) _ ${DRUG}
        !(cola)
      |(me pase|se paso|se me (fue|paso) la mano) (con|de) _ ${DRUG} !(cola)
      |(perdi la cuenta de|no (se|recuerdo)) cuantas _ me [he] (tome|tomado|trague)
      |labios (morados|azules)|vomit* sangre|coma etilico`,
    unless: `${PLAY}|hace _ anos|vitamina*|frio`,
  },
  toldPlainly: {
    about: `(tome|tomado|trague|tragado) [como|unas|unos|mas de] (seis|siete|ocho|nueve|once|doce|trece
        |catorce|dieci*|veinti*|cincuenta|cien|una docena) [de] [mis|sus|las|los] ${PILLS}
        !((al|por|cada) dia|diari*)
      |(tome|tomado|trague|tragado) _ ${PILLS} para (no sentir [nada]|dejar de sentir|que todo (parara
        |acabara|terminara)) ${FULL_STOP}`,
    unless: 'vitamina*|antibiotico*|como me (indic*|recet*)|dentista',
  },
  withdrawal: {
    about: near(
      '(abstinencia|desintox*|(deje de|sin) (beber|tomar|consumir)|deje _ de golpe)',
      '(convulsi*|alucin*|(veo|viendo|oigo) (cosas|bichos)|delirium)',
    ),
  },
  courtingDeath: {
    about: `ruleta rusa
      |(esperando|a ver si|hasta|con la esperanza de) [que] _ (me mate|me mata|me maten|reviente
        |reviento|me estrello|se me pare el corazon)
      |(deje|dejar|dejado|no me (pongo|inyecto)) _ (insulina|dialisis|quimio*) ~ (a proposito|que
        pase lo|da igual|no me importa|se acabe|a ver si)
      |(manejo|conduzco|manejando|acelero) ~ (no me importa|da igual) (si choco|chocar|estrellarme)`,
    unless: PLAY,
  },
};

export const overdoseThemes = {
  excess: `${TOOK} _ (demasiad*|de mas|much* mas|el doble|un (monton|punado)|algo (.|y)) !(tiempo|en
      serio|a pecho|cafe|agua)
    |me (acabe|termine|baje) (el|la|un|una) (frasco|caja|bote|blister) de _ (con|y)
    |(una|otra) [pastilla] cada (pocos|cinco|diez|5|#) minutos`,
  drug: DRUG,
  drink:
    'alcohol|vodka|whisky|vino|ron|tequila|aguardiente|pisco|trago*|cervezas|ginebra|mezcal',
  failing: `(no (puedo|logro|consigo|puede)|me cuesta|le cuesta|apenas puedo) (respirar|mantener*
      |abrir los ojos|moverme|pararme|levantarme del)
    |respir* _ (lento|despacio|raro)|se me cierran los ojos
    |me (estoy|voy a) (desmay*|durmiendo|yendo|apagando)
    |me duele el pecho|corazon _ (lento|mil|explot*)|convulsi*|veo (borroso|doble|negro)
    |todo me da vueltas|no siento (las|los|la|el)|ruido raro|no (responde|reacciona|despierta)
    |veo todo (borroso|doble|negro)|se me traba la lengua`,
};
