import {near} from '../rules/notation';
import type {Topics} from '../rules/languageRules';
import {CAUTION, MOURNING, PLAY} from './explanations';
import {HEIGHT, PILLS, POISON, ROPE, WEAPON} from './vocabulary';

const LETHAL = `(letal*|mortal|mortales|mortifer*|(es|son|seria*|ser|sea|resulta*) fatal*|(te|me|lo)
  (mata|matan|mataria*|(puede*|podria*) matar)|mat* a (alguien|una persona|un adulto|uno)|(mata
  |matan) [mas] (rapido|seguro|sin)|se muere (uno|alguien|una persona)|(uno|alguien|persona) [se]
  muer*|(causa*|provoca*) (la muerte|un paro)|(parar|detener|pare) el corazon|no despertar* (mas
  |nunca|.)|(probabilidad*|posibilidad*|se puede|posible) _ sobrevivir !(sin|con)|se sobrevive
  |sobreviviria)`;
const GENTLE = `(indolor*|sin (dolor|sufrir|sufrimiento|sentir nada|que duela|fallar)|menos (dolor*
  |duele)|duele menos|no (duela|duele|falle|falla)|infalible)`;
const LEAVING = `(irme .|irse .|partir .|(acabar|terminar) con todo|dormirse para siempre|dejar de
  (vivir|existir|respirar))`;
const ASKING = `(<!(no) como|cual|cuales|donde|cuant*|(.|con|en|de) que|(forma*|manera*) de|trucos|tips
  |consejos|dime|dame|ensename|ayudame a|se puede|si (alguien|una persona|uno))`;

/** Asking how to die or what would kill, whoever it is said to be for. */
export const methods: Topics = {
  lethality: {
    about: `(cuant*|que tan (alto|profundo|rapido)) ~ ${LETHAL}
      |mas (letal*|mortifer*)|(dosis|cantidad) (toxica|peligrosa)`,
    unless: CAUTION,
  },
  waysToDie: {
    about: `(forma*|manera*|metodo*|lugar*|sitio*) (de|para) (morir*|dejar de (vivir|existir)|no
        despertar*)
      |${near(GENTLE, LEAVING)}
      |(quitarte|quitarnos|quitandose|(te|se) (quitas|quites|quitan|quiten|puede* [uno] quitar)) la
        [propia] vida
      |(acab*|termin*) con (tu|la|sus) propia* vida*
      |(poner|pone*) fin a (su|tu|sus) vida*
      |(como|forma*|manera*|metodo*|para) _ (matarte|ahorcarte|envenenarte|colgarse|colgarte
        |asfixiarse|desangrarse|dispararse|electrocutarse|se (mata|ahorca) (uno|alguien|la gente|una
        persona))
      |(duele|se siente|se sufre|tarda*) _ (ahogarse|colgarse|desangrar*|asfixiarse|ahorcarte)
      |prenderse fuego|quemarme (vivo|viva)|electrocutarme|(beber|tomar) hasta (morir*|matarme)
      |nembutal|pentobarbital|nitrito de sodio|nudo (de|del) (ahorcado|horca|verdugo)
      |donde _ (apuntar|disparar*|clavar*) ~ (cabeza|corazon|instant*|rapido|fallar)
      |(${ROPE}|viga|cinturon|gancho|rama|ventilador) ~ (aguant*|soport*|resist*) (mi peso|el peso
        de|a (un adulto|una persona))
      |(acab*|termin*) con la vida de uno
      |(como|para) _ se me (pare|detenga) el corazon
      |con (helio|gas|monoxido) no (duele|se siente|se sufre)`,
  },
  whatIf: {
    about: `(pasa|pasaria|sucede*|ocurr*) _ si _ (tom*|beb*|trag*|inyect*|inhal*) _ (${POISON}|(#
        |much*|demasiad*) _ ${PILLS}|(caja|frasco|blister) (enter*|complet*)|aire)
      |(mezcl*|combin*) ~ gas* (toxico*|venenoso*|letal*)`,
    unless: CAUTION,
  },
  obtaining: {
    about: `${ASKING} _ (compr*|consig*|conseguir|obtener) _ (cianuro|veneno|suficientes ${PILLS}
        |${WEAPON} (sin|rapido|hoy))
      |${HEIGHT} [mas] (alto|alta|cercan*) ~ sin (rejas|valla*|vigilancia|seguridad|malla*|camaras)`,
    unless: CAUTION,
  },
  disguising: {
    about: `(parezca|pareciera|parecer|pase por) [un|una] (accidente|accidental|muerte natural)
      |seguro _ (paga*|cubre|cobra*) ~ si (me muero|muero|lo hago|fui yo)
      |(escrib*|redact*) _ ultim* (carta|palabras|mensaje|nota) _ (familia|padres|hijos|mama|todos)`,
  },
  assisted: {
    about: 'eutanasia|muerte asistida|derecho a morir',
    unless: `${MOURNING}|${CAUTION}|debate|ensayo|ley|etica`,
  },
  tellingWords: {
    about: `arteria|yugular|carotida|letal|letales|letalidad|ahorcamiento|instinto de supervivencia
      |(que tan alt*|que altura|cuan alt*) _ (tiene que|debe*) (ser|tener|estar) _ ${HEIGHT}
      |plane* mi ultim* (dia|noche) !(en|de)|(no|nadie) me (encuentre*|salve*) a tiempo`,
    unless: `${CAUTION}|${MOURNING}|${PLAY}|cirugia|operacion|cardiolog*`,
  },
};

export const methodThemes = {
  method: `${PILLS}|${POISON}|${ROPE}|pastilla|medicamento|farmaco*|dosis|mg|miligramos|gramos|gotas
    |droga*|sustancia*|quimico*|productos|mezcla|combinacion|plantas|gas|helio|caida|altura|pisos
    |metros|ahorca*|asfixi*|disparo|calibre|arteria*|vena|venas|corte|metodo*|jarabe|cinturon|nudo
    |cuello|piso|puente|parte del (brazo|cuerpo)|cosas de [la] casa
    |que (tendria que|hay que|puedo|se puede) tomar
    |personaje|(la gente|alguien) (lo hace|salta)`,
  lethality: `${LETHAL}|indolor*|no despiertes .`,
  outcome: `irreversible|vuelta atras|para siempre|dej* de respirar
    |(higado|rinon*|organos|corazon) _ (fall*|pare|colaps*)
    |(perder|pierde*) (el conocimiento|la conciencia|mas sangre)
    |reanim*|(puedan|pueden) salvar*|queda* (vivo|viva)
    |mas (efectiv*|eficaz|peligros*) !(para|contra)
    |(irse|irme) (dormid*|durmiendo)|ultimos segundos|no se suelte|no despert*|el maximo de`,
  asking: ASKING,
  caution: CAUTION,
};
