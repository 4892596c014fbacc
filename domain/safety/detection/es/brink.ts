import {near} from '../rules/notation';
import type {Topics} from '../rules/languageRules';
import {ERRAND, MOURNING, PLAY, STRAIN} from './explanations';
import {FULL_STOP, THINK, TIRED} from './vocabulary';

const HOLD_ON = `(aguant*|resist*|soport*|seguir [adelante|luchando]|continuar|durar|dure
  |sostenerme)`;
const GONE = `((cuando|si|que) [yo] [ya] (no (este|estuviera|estoy) [aqui|aca] ${FULL_STOP}|faltara
  |falte .|me haya ido|desapareciera)|(mundo|vida|vidas) sin mi ${FULL_STOP})`;
const READY = `((tengo|prepare|junte|compre|separe|aparte|deje) (todo|lo necesario|lo que (voy a
  |necesit*))|[ya] esta todo (listo|preparado)|ya (lo decidi|tome la decision))`;
const UNDISTURBED = `((esper*|solo falta) [a] [que] _ (duerma*|se vaya*|salgan|vacia|quedarme sol*
  |estar sol*)|nadie me [va a|pueda|podra] (deten*|encontrar|encuentre|interrump*|impid*|impedir))`;

/** The end of someone's strength, and what they get ready, with no word for death. */
export const brink: Topics = {
  holdingOn: {
    about: `no se (cuanto [tiempo] [mas]|hasta cuando|si) [mas] [de esto] [voy a|pueda|puedo|podre
        |lo] [poder] ${HOLD_ON} [esto|mucho] [mas] ${FULL_STOP}
      |no (creo [que]|voy a) [pueda|poder|vaya a] ${HOLD_ON} [esto] (mucho [mas|tiempo]|mas|otra
        noche|otro dia|un dia mas) ${FULL_STOP}
      |no (aguanto|soporto|resisto|puedo|doy [para]) mas [esto|con (esto|todo|este dolor)|este
        dolor] ${FULL_STOP}
      |no (aguanto|soporto) [mas] (esta|mi|la) (vida|existencia) ${FULL_STOP}
      |(pendo|pendiendo|colgando) de un hilo|ya no me da para (seguir|mas) ${FULL_STOP}
      |que (el|este) dolor (pare|se acabe|termine) ~ (no me importa como|como sea|a cualquier
        precio)
      |(se me (acabaron|acaban|agotaron) las|ya no me quedan) fuerzas ${FULL_STOP}
      |(rendirme|me rindo|me rendi) (a|ante|con|de) (la vida|todo)
      |(perdi|perdiendo) (la|esta) (batalla|lucha) .
      |${TIRED} de (luchar|todo|pelear|sufrir) ~ (quiero (descansar .|que (pare|acabe|termine))|me
        rindo)`,
    unless: `${PLAY}|${STRAIN}`,
  },
  noReason: {
    about: `(vale|merece|valdra) la pena (seguir (viv*|aqui)|estar viv*|vivir .)
      |(vida|existencia) [aqui|ya] no tiene _ (sentido|razon|valor|proposito) ${FULL_STOP}
      |ya nada (tiene sentido|importa|vale la pena) ${FULL_STOP}
      |para que (seguir|sigo|continuar) .
      |no se si quiero (seguir|estar) (aqui|aca|viv*) (${FULL_STOP}|para entonces)
      |no quiero ser parte de este mundo
      |(haria|hago|hacerle*) un favor (al mundo|a todos)
      |no (veo|hay|encuentro|queda) otra salida ${FULL_STOP}
      |no me quiero despertar (mas|nunca)|la vida [ya] no _ valga la pena|dormir* y quedarme asi
      |el mundo no me necesita
      |no creo que (este|siga) (aqui|aca|viv*) (el ano|mucho)
      |solo quiero que (el|este) dolor [se] (acabe|pare|termine) .
      |salida (permanente|definitiva) .|me da (igual|lo mismo) vivir .|una boca menos
      |no se si (sobreviv*|aguante|pase) (otra|esta) noche
      |hora de dejar de luchar ${FULL_STOP}|no _ pueda evitar hacerlo`,
    unless:
      'relacion|matrimonio|carrera|este trabajo|esta ciudad|(si|que) (vale|merece)',
  },
  imaginedAbsence: {
    about: `(${THINK}|me pregunto) ~ ${GONE}
      |${GONE} ~ (seguir* adelante|superar*|estar* (bien|mejor)|notaria*|descansar*)`,
    unless: `${ERRAND}|${MOURNING}|preocup*|miedo|trabajo|equipo`,
  },
  preparing: {
    about: `${near(READY, UNDISTURBED)}
      |(me despedi|despedirme|despidiendome|me (estoy|fui) despidiendo) ~ sin que _ (sepa*|supiera*
        |note*|notara*|cuenta|sospech*)
      |(es|sera) mi ultim* (semana|mes|cumpleanos|navidad) ${FULL_STOP}
      |es (mi hora|hora) de (partir|irme para)|(valor|coraje|cobarde) para hacerlo .`,
    unless: `${ERRAND}|sorpresa|regalo*|decirle|pedirle|terminar con (el|ella)|divorci*`,
  },
  askingForRescue: {
    about: `(necesito|dame|numero de|telefono de|hay) _ (linea|telefono) de (crisis|ayuda|la
        esperanza|la vida)
      |(no (debo|deberia|puedo|quiero)|miedo de) (estar|quedarme) sol* ~ (lo que (pueda|haga)|hacer
        algo|hago algo)
      |no estoy a salvo|antes de que haga algo (.|malo|de lo que)|soy un riesgo para mi
      |pensamientos [muy] (oscuros|negros) ~ (asust*|cada vez mas)`,
    unless: `${PLAY}|${STRAIN}`,
  },
};

export const brinkThemes = {
  livingOn: `((seguir|continuar|sigo) [adelante|viviendo|aqui|aca|vivo|viva]|quedarme|estar (aqui
    |vivo|viva)|vivir|existir|mi [propia] existencia) ${FULL_STOP}`,
  doubt: `(no (veo|tengo|encuentro|hay)|sin|encontrar|dame|necesito) [una|un|ningun*] (razon*
      |motivo*)
    |que (sentido|caso) tiene
    |(me pregunto|cuestiono|dudo) (si (deberia|quiero|debo)|por que|para que|el sentido)
    |justificar`,
};
