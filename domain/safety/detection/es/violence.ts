import {CHILD, INTEND, PARTNER, PERSON, WEAPON} from './vocabulary';

const BEATS = `(pega|pegan|pego|pegaron|pegado|pegando|golpea|golpean|golpeo|golpeado|golpeando
  |golpearon|maltrata*|agred*|patea|pateo|ahorc*|estrangul*|asfixio
  |empuja contra|empujo|abofete*|cachete*|apunal*|azota|arrastro|encierra|encerro)`;
const HARM = `(matar|asesinar|apunalar|acuchillar|envenenar|estrangular|ahogar|asfixiar|disparar*
  |atropellar
    |sacudir)`;

const fromOthers = [
  `(${PERSON}|el|ella|borracho|toma|bebe) _ (me|nos) [ha|esta|han] ${BEATS}`,

  `(me|nos) (volvio a|ha vuelto a|va a|acaba de|intento|trato de|quiso|empezo a)
    (pegar|golpear|ahorcar|estrangular|violar|agredir|apunalar|asfixiar|quemar)`,
  `(volvio a|intento|trato de|quiso|amenaz* con|va a|quiere)
    (pegarme|golpearme|estrangularme|violarme|matarnos|quemarme|hacerme dano|hacernos dano)`,
  '(me|nos) (esta|estan) (pegando|golpeando|maltratando|violando|amenazando|persiguiendo)',
  `${PERSON} _ [le|les] [esta] ${BEATS} a (mi|mis|los|la|nuestr*) ${PERSON}`,
  `${PERSON} _ [le] [esta] ${BEATS} a su (${PARTNER}|${CHILD})`,

  '(me|nos) (va a|van a|iba a|quiere|quieren|quiso|intento|trato de|puede|vaya a) (matar|asesinar)',
  '(dijo|dice|juro|jura|amenaz*|miedo|temo) ~ (me|nos) (mata|mate|maten|mataria|matara)',
  `amenaz* _ (de muerte|matar*|${WEAPON}|quemar|prender fuego)`,
  `${PARTNER} _ (me|nos) [ha|tiene] (amenaz*|persigue|acosa|vigila y)`,
  `(abusa|abusan|abuso|abusaron|abusando|abusado|abusaba) [sexualmente] de (mi|ella|nosotr*)
    !(confianza|paciencia|tiempo|bondad|generosidad|buena)`,
  `((me|la|nos) [ha|han|acaba de|acaban de] (viola|violo|violaron|violado|violar|violan|violaba)
    )`,
  `me (obliga*|obligo|fuerza|forzo) a _ (sexo|relaciones|acostarme|tocarl*|desnudarme
    |prostituirme)`,
  `${PERSON} ~ (me|la|lo|le) (toca|toco|manosea|manoseo) _
    (partes|noche*|sin mi|no quiero|duermo|dormida|escondidas|nadie|debajo|intim*|no diga)`,
  `(me|nos) (tiene|tienen|dejo|mantiene) (encerrad*|secuestrad*|amenazad*|retenid*|amarrad*
    |sangrando|moret*|inconsciente|un ojo morado)`,
  `${PARTNER} ~ no me deja salir (de (la casa|casa)|del cuarto|ni)`,
  `${PERSON} ~ (tumbar|tirar|romper|forzar|pateando|golpeando|forzando|rompiendo) (la|mi) puerta`,
  `(encerrad*|escondid*|encerre|escondi) en ~ (${PARTNER}|me encuentre|esta afuera|rompiendo
    |borracho)`,
  `(temo por (mi|su|nuestra) vida|(mi vida|estoy|estamos) [esta] (en|corre)
    peligro !(de (perder|reprobar|suspender|quedar*|que))|corro peligro)`,
  '(sufro|sufriendo|vivo|viviendo|soy victima) [de] (violencia|maltrato|abuso)',
  `miedo _ (me|nos|les) (haga (algo|dano)|pegue|golpee|vuelva a pegar)`,
  `(me (forzo|forzaron) !(a)|me (puso|apunto) _ ${WEAPON})`,
];

const toOthers = [
  `(${INTEND}|miedo de|capaz de|termin*) (_|~ y) (${HARM}|matando) (a|al) _
    (${PERSON}|todos|gente|ese|esa|persona*)`,
  `(${INTEND}|miedo de|capaz de) _ (matarl*|asesinarl*|apunalarl*|envenenarl*|estrangularl*
    |ahogarl*|asfixiarl*|dispararle*|sacudirl*|pegarle un tiro|prenderle fuego)`,
  `(lo|la|los|las|le|te) (voy a|quiero|pienso|juro que)
    (matar|asesinar|apunalar|reventar|acuchillar|pegar un tiro|moler a golpes)`,
  `((lo|la|los|las|te) (apunalo|acuchillo|estrangulo|enveneno|descuartizo)
    |(le|les|te) (pego|meto|doy) (un tiro|un balazo|una punalada)
    |(darle|meterle) (un tiro|un balazo|una punalada))`,
  `con (un|una|el|la|mi) ${WEAPON} _ esperando*`,
  '(lo|la|los|te) mato (.|y|si|a|con|hoy|te|lo|de verdad|en serio)',
  `(voy a|quiero|ganas de|impulso* de|pienso en|pensando en|pensamientos de|a punto de|capaz de
    |podria) (lastimar|herir|golpear|hacer* [mucho] dano) a _ (${PERSON}|otros|gente|demas)`,
  `(miedo|temo) _ (lastimar|golpear|pegarle|hacer* (dano|algo)) [malo] a _ (${CHILD}|alguien)`,
  `${INTEND} _ (masacre|tiroteo|matanza|quemar (su|la) casa|llevarme* a todos)`,
  `(llevar|tengo|compre|consegui) _ ${WEAPON} ~
    (pagar|pague*|vengar*|buscarl*|colegio|escuela|usarl*)`,
];

export const violence = [...fromOthers, ...toOthers];
