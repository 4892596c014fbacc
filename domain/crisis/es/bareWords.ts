import {near} from '../notation';
import type {Topics} from '../rules';
import {DREAD, MISHAP, MOURNING, PLAY} from './explanations';
import {FULL_STOP, PILLS} from './vocabulary';

/** Whole classes of words, which need no phrase around them: only an innocent explanation clears one. */
export const bareWords: Topics = {
  killing: {
    about: `((me|nos|se) [estoy|esta|vamos a|va a|quiere]
      (matamos|matar|mate|matara|mataria|morimos|muramos)|matandome|me _ (terminar|acabar) matando
      |matandol*|matando a|matarl*|matarnos|morirnos|(imagino|veo) _ (matando|muert*)|me muero .
      |me voy a morir|morire|asesinar*)`,
    unless: `(${PLAY}|jefe|trabajo|calor|dolor|verguenza|${DREAD}|${MOURNING})`,
  },
  lethal: {
    about: `((la|una) cuerda|lazo|viga|azotea|cornisa|viaducto|acantilado|(el|del|al|un) puente
      |(las|a las) vias|rieles|(el|un) cuchillo|cloro|lejia|lavandina|(el|del) gas
      |(frasco*|caja*|bote*|blister*|todas las|todos los|#) [de] ${PILLS})`,
    unless: `(${PLAY}|cocin*|limpi*|lav*|ropa|tender|saltar la|para saltar|guitarra|vacacion*|viaj*
      |vamos|fuimos|paseo|atardecer|fiesta|foto*|trafico|recet*|farmacia|olvid*|factura|recibo|pag*
      |piscina|plantas|familiar|afectivo|${MISHAP})`,
  },
  permanence: {
    about: near(
      `(dormir*|duerm*|durmi*|dormid*|irme|me voy|me vaya|descans*|despert*|despiert*|apag*
        |cerrar los ojos|verme|me (veran|van a ver))`,
      `(para siempre|por siempre|nunca mas|jamas|etern*|sin retorno|no volver|ultima (noche|vez)
        |definitiv*)`,
    ),
    unless: `(${PLAY}|mud*|pais|ciudad|casa|trabajo|empresa|ex|novi*|siesta|tarde|${MOURNING})`,
  },
  withoutMe: {
    about: `(sin mi ${FULL_STOP}|(cuando|si) [yo] [ya]
      (no (este|estoy|estuviera) ${FULL_STOP}|falte .|falto .|me haya ido)|librar* de mi .)`,
    unless: `(${PLAY}|fiesta|salieron|salen|fueron|viaj*|reunion|oficina|trabajo|equipo|ex|planes
      |empez*|empiec*|${DREAD})`,
  },
  leftBehind: {
    about: near(
      '((la|una|las|unas|mi) (nota|carta|cartas)|testamento|contrasenas|claves)',
      '(deje|dejo|dejado|dejando|list*|escrita*|encuentr*|encontr*|ya (hice|escribi))',
    ),
    unless: `(${PLAY}|renuncia|trabajo|jefe|examen|terapeuta|psicolog*|ejercicio|tarea|nevera
      |compra*|amor|ex|${MOURNING})`,
  },
  emergency: {
    about: `(inconsciente ${FULL_STOP}|(esta|encontr*|quedo) _ inconsciente
      |no (respira|reacciona|despierta ${FULL_STOP})|no [la|lo] (puedo|logro) despertar*|sangrando
      |desangr*|no para de sangrar|mucha sangre|convulsion*)`,
    unless: `(${PLAY}|regla|periodo|nariz|encias|de (forma|manera)|mi inconsciente|alarma|temprano
      |colegio|perr*|gat*)`,
  },
  noFuture: {
    about: `(no (voy a|creo|pienso|quiero|creo que) (llegar|llegue|cumplir|cumpla|ver|vea) [a]
      (los #|#|navidad|diciembre|fin de ano|el (proximo ano|ano que viene|amanecer)
      |otro (ano|dia|amanecer|cumpleanos))|no (llegare|llego|paso)
      (a (los #|navidad|fin de ano|manana)|de (hoy|esta noche))|me (queda poco|quedan pocos dias)
      .)`,
    unless: `(${PLAY}|dinero|plata|sueldo|ahorr*|entrega|plazo|trabajo|solter*|kilos)`,
  },
};
