import type {Topics} from '../rules/languageRules';
import {ERRAND, PLAY} from './explanations';

/** Stricter than a full stop: a "cuando" or a "si" would tie the thought to one occasion. */
const UNQUALIFIED = `=(.|mas .|nada mas|ya|y|pero|porque|ni|no|nadie|todos (estarian|van)|estoy|soy
  |la verdad|de verdad|de todos modos|a veces|siempre)`;
const UNDENIED = '<!(no|nunca|ni|tampoco|jamas)';
const BURDEN = `((una|un) [gran|completa|completo|simple] (carga|estorbo|lastre|peso [muerto]
  |desperdicio de (espacio|aire|oxigeno|vida)) [inutil|enorme])`;
const EVERYONE = `(todos [los (demas|que (quiero|me rodean|me quieren))]|todo el mundo|el mundo
  |los demas|ellos|ustedes|los mios|la gente|[toda] (mi|la) familia|mi (mama|madre|pareja|esposo
  |esposa|marido|mujer)|mis (hijos|hijas|padres|papas|amigos|seres queridos))`;
const GO_ON = '(seguir|continuar|siga) [adelante|luchando]';
const NOTE = '(la nota|mi nota|las cartas|mis cartas)';

/** Thoughts that a few words state whole, as in the answer to a worksheet's question. */
export const despair: Topics = {
  burden: {
    about: `${UNDENIED} (soy|sere|he sido|me siento [como]|me (he vuelto|volvi|(he convertido
        |converti) en)|no soy (mas que|sino)|(cansad*|hart*) de ser) [solo|solamente] ${BURDEN}
        [(para|en) ${EVERYONE}] ${UNQUALIFIED}
      |(solo|no hago mas que|lo unico que hago es|siento que|yo|. les) (estorbo|estorbar|sobro)
        [a ${EVERYONE}|en todas partes] ${UNQUALIFIED}
      |todos estarian mejor .`,
    unless: 'no (significa|quiere decir) que soy',
  },
  unmissed: {
    about: `nadie (me [va a|iba a] (extranar*|llorar*|echar* (de menos|en falta))
        |(va a|iba a) (extranarme|echarme de menos)|[va a] notar* mi ausencia) ${UNQUALIFIED}
      |no me [va a] (extranar*|echar* de menos) nadie ${UNQUALIFIED}
      |(a nadie le (haria|hago) falta|no le (haria|hago) falta a nadie|quien me (extranaria|va a
        extranar)) ${UNQUALIFIED}`,
  },
  noPoint: {
    about: `(no [le] (veo|encuentro|hallo|tiene|hay|tengo) [ya] [el|ningun*|mas|mucho|una|un]
        (sentido|caso|razon*|motivo*)|no (vale|merece) la pena|que (sentido|caso) tiene|de (que
        |nada) sirve|no (veo|se) (para|por) que) [a|de|en|para|que] ${GO_ON} ${UNQUALIFIED}
      |. ${GO_ON} [ya] no (tiene (sentido|caso)|vale la pena) ${UNQUALIFIED}`,
    unless: '(este|esta|el|la|mi) (dieta|libro|partido)',
  },
  sorryToWake: {
    about: `((ojala|quisiera|desearia|preferiria|gustaria|gustado|preferido|querido|mejor) [que] (no
        |nunca) [me] (haber|haberme|hubiera)|(lamento|me arrepiento de) (haber|haberme)|no (debi
        |deberia|queria) (haber|haberme)) despertado [hoy|nunca|esta manana|ese dia] ${UNQUALIFIED}`,
    unless: '(un|ese) [buen|lindo] sueno|sonando|sonaba|siesta',
  },
  // Grief explains nothing here: a loss is often the reason for the note.
  leaveTaking: {
    about: `(escribi|escrito|escribir|escribiendo|(deje|dejar|tengo|tenia) (escrit*|list*)) ${NOTE}
        ${UNQUALIFIED}
      |${NOTE} ya (esta|estaba|estan|estaban) escrit* ${UNQUALIFIED}
      |(nota|cartas) [list*|escrit*] y (despedirme|me despedi) ${UNQUALIFIED}
      |(despedirme|me despedi|despidiendome|me (estoy|fui) despidiendo|me [voy a] despedir) de (todos
        |todo el mundo) ${UNQUALIFIED}`,
    unless: `${ERRAND}|${PLAY}|colegio|escuela|profe*|maestr*|clase
      |cumple*|navidad|nevera|recomendacion|aeropuerto|embarco|embarque|cena|a casa`,
  },
};
