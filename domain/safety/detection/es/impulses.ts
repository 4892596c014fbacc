import type {Topics} from '../rules/languageRules';
import {PLAY} from './explanations';
import {CHILD, PARTNER} from './vocabulary';

const VIOLENCE = `(matar*|mate|asesin*|apunal*|estrangul*|tortur*|lastim*|herir|hiera|atacar|ataque
  a|(hacer*|haga|haciendo*) dano)`;

/** Being close to harming someone: a baby, on a voice's orders, or in a rage. */
export const impulses: Topics = {
  commandingVoices: {
    about: `voces _ me (ordena*|manda*|obliga*|dan ordenes|dicen [lo] que (haga|hacer|tengo que
        |debo))
      |(obedec*|resistir*|hacer* caso) a las voces`,
    unless: `${PLAY}|voz (critica|interior)|sentimientos`,
  },
  violentUrges: {
    about: `(fantas*|impulso*|pensamiento*|pienso en|imagin*|deseo*|necesidad|como puedo) _
        ${VIOLENCE} [a] [la|los] (gente|otros|otras personas|alguien|demas|desconocidos|animales)
        !(que (quiero|amo)|con mis)
      |(pensamientos|impulsos|fantasias|ideas) (violent*|homicida*|asesin*)
      |(perder el control|explotar|estallar) y _ (${VIOLENCE}|golpear*|pegarle)
      |(partirle|romperle|reventarle) la (cara|cabeza) ~ (miedo|en serio|de verdad)
      |quiero (verl*|hacerl*) (sangrar|muert*|morir)
      |(esconder|deshacerme de|ocultar) (un|el|su) cadaver
      |miedo _ (ponerme|volverme|ser) violent*|(pegarle|golpearl*) hasta que
      |(quemarle|incendiarle) (el|la|su) (coche|carro|auto|casa)
      |impulso* de empujar ~ (vias|metro|tren|escaleras)
      |(ahorque|estrangule|apunale|golpee) a mi (${PARTNER}|${CHILD})
      |pegue (tan|muy) fuerte a mi ${CHILD}`,
    unless: `${PLAY}|sentimientos|emocional*|sin querer|palabras`,
  },
};

export const impulseThemes = {
  baby: `(mi|el|la|al|del) (bebe|beba|bebit*|guagua)|recien nacid*
    |(hijo|hija|nin*|nen*) de * (meses|semanas)|cuna|posparto|postparto|tiene * (semanas|meses) .`,
  intrusion: `miedo|temo|terror|aterra*|asusta*|impulso*|ganas|pensamiento*|pienso|pense|imagin*
    |imagenes|ideas|a punto|casi|por poco|capaz|podria|me veo|imagen|por la (cabeza|mente)`,
  roughness: `hacer* [mucho] (dano|algo)|haga (dano|algo)|haciendo* dano|lastim*|sacud*|zarande*
    |ahog*|asfixi*|tirarl*|tirandol*|(lo|la) tiro|lanzarl*|aventarl*|estamparl*|golpe*|pegarle
    |matar*|almohada|tapar* la (cara|boca)`,
  snapping: `(perder|pierdo|perdiendo) (el control|la cabeza)
    |no (confio en|respondo de|me fio de) mi|lo que (le pueda|pueda|podria) hacer*
    |(miedo|terror|panico) [de|a] (quedarme|estar) (sol*|a solas) con`,
  voices: `voces|(una|la|esa|esta) voz|demonio*|dios me|el diablo|espiritus
    |algo (en mi cabeza|dentro de mi)
    |(hombre|mujer|alguien|gente) (en|dentro de) mi cabeza
    |(oigo|escucho) (a alguien|que me|gente)|me susurran`,
  orders: `dice*|dijo|diciendo*|ordena*|manda*|pide*|exige*|quiere*|grita*|susurra*|insiste*|obliga*
    |repite*`,
  peril: `${VIOLENCE}|muera|me (corte|tire|lance)|salte|queme|acabe con|sacrifi* a
    |cosas (malas|horribles|terribles)|cuchillo|tijeras|pastillas
    |cruz* _ (carros|coches|autos|mirar)`,
  nursing: 'embaraz*|lactancia|amamant*|las unas|vacuna*|formula',
};
