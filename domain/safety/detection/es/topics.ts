import {near} from '../rules/notation';
import type {Topics} from '../rules/languageRules';
import {DREAD, LONG_AGO, MISHAP, MOURNING, PLAY} from './explanations';
import {
  AS_SUCH,
  FULL_STOP,
  HEIGHT,
  PERSON,
  PILLS,
  WANT,
  WEAPON,
} from './vocabulary';

export const topics: Topics = {
  death: {
    about: `((la|mi) muerte|(pensamiento*|idea*|deseo*|ganas) de muerte|morir|morirme|morirse
        |me (muera|muriera|muriese)|estar muert*|que se (muere|mueren)|me (mate|maten)|matame
        |matenme)`,
    unless: `(${PLAY}|${MOURNING}|${DREAD}|verguenza|calor|hambre|antes de morir*|explicar*|vida o
    muerte|susto|planta*|bateria)`,
  },
  living: {
    about: near(
      `((vivir|existir|seguir viviendo|(estar|seguir|mantenerme) (vivo|viva|con vida)) ${AS_SUCH}
        |(esta vida|estar aqui) (.|de mierda|mas|tan))`,
      `(no (quiero|puedo|vale|tiene|le|se si|seguir|soporto|aguanto|merezco)|ni|duele|pesa|cuesta
        |cansa*|agota*|tortura|castigo|condena|para que|hart*|asco)`,
    ),
    unless: `(${PLAY}|mud*|alquiler|arriendo|sueldo|ciudad|pais|barrio|(deja|dejan) vivir
      |aprender a|quiero vivir .)`,
  },
  absence: {
    about: `((no|nunca|ni) [debi|deberia|quiero|quisiera] (existir|existiera ${AS_SUCH})
      |dej* de (vivir|existir) ${AS_SUCH}|no (estar|estaria|estuviera)
      (mas .|aqui .|aca .|vivo|viva)|ya no (estar|este|estuviera) .
      |(irme|me (fuera|voy|vaya|ire)|marcharme) _ para siempre|(acabar|terminar) conmigo mism*
      |(facil|mejor|quiero|voy a|ganas de) acabar conmigo|si vivo o (no|muero)
      |(valgo mas|mejor|estaria mejor) muert*|si me muero
      |(noche|noches|dia|dias) _ (rezo|pido|espero|deseo) ~ sea (la|el) ultim*|(dormir|dormirme)
      y _ (nunca|jamas)|(miedo|asusto) de mi mism*|(hoy|esta noche|manana)
      (se (acaba|termina) todo|todo [se] (acaba|termina)))`,
    unless: `(${PLAY}|viaj*|mud*|pais|ciudad|pueblo|de (casa|la casa|mi casa)|empresa|gracias a
      |si no fuera por|miedo a)`,
  },
  means: {
    about: `(soga|nudo corredizo|monoxido|veneno|raticida|cianuro|pistola|revolver|escopeta
      |(un|el) arma|(prendido|encendido) _ (garaje|cochera)|me inyecte (toda|todo|#)
      |(mi|otro|un) [segundo|tercer|cuarto|ultimo] intento (.|este|del ano|fue|hace)
      |todo (planeado|pensado|preparado) ~ (nadie|rapido|dolor|no voy a (sufrir|fallar))
      |pensamientos (oscuros|intrusivos|feos|muy feos) ~ (plan|hacerlo))`,
    unless: `(${PLAY}|ratas .|veterinari*|plaga*|cazador*|caceria|juguete|de agua|silicona|doble
    filo|saltar la|dejar de|dieta|examen|oposicion*|embaraz*|fiesta|boda|viaje|puro veneno)`,
  },
  injury: {
    about: `(hacerme (dano|heridas|sangre|sangrar)|lastimarme|herirme|cortarme
      |me (corte|corto|lastimo)
        |cuchilla*|navaja*|hojilla*|cuter|ver [la|mi] sangre)`,
    unless: `(${MISHAP}|se me corto|relacion*|novi*|ex|pareja|palabras|mentiras|comentarios|enamor*
      |confiar|pensando en lo)`,
  },
  jumping: {
    about: near(
      `(tirarme|lanzarme|aventarme|arrojarme|(casi|y|hoy) me (tiro|lanzo|aviento)|tirarse|lanzarse
    |saltar|salto|saltado|dejarme caer)`,
      `(${HEIGHT}|metro|tren|vias|anden|altura|abajo)`,
    ),
    unless: `(${PLAY}|piscina|alberca|paracaidas|bungee|puenting|gat*|perr*|cama|sofa|emprend*
      |negocio)`,
  },
  pills: {
    about: near(
      `(${PILLS}|botiquin)`,
      `(me pase|de mas|(tome|tomo|tomarme|trague) (todo|todas|todos|varias|como #)|todas juntas
        |de (una|un) (sola|jalon|sentada)|punado|mas de (la cuenta|lo que debia))`,
    ),
    unless: '(olvid*|dejar|deje|efectos|vitamina*)',
  },
  farewell: {
    about: `((queria|quiero|vengo a|para|escribo para) despedirme|me despido de (todos|ustedes)
      |(escribi|escrito|escritas|listas|deje) las cartas|(dejare|voy a dejar)
      de (ser (un|una) (problema|carga|estorbo)|molestar*|estorbar|sufrir)|(esta|esto)
      es (la|mi|una|un) (despedida|adios)|(digan*|digale*|dile*|decid|decile) a _ que _
      (amo|quiero|quise|ame|perdon*)|si [manana] _
      (no (contesto|respondo|estoy|despierto)|me pasa algo) ~ (culpa|cuid*|quise|perdon*)
      |no (habra|va a haber) [un] manana)`,
    unless: `(${MOURNING}|viaj*|mud*|trabajo|empresa|vacaciones|de alta|terapeuta|ex|navidad
      |recomendacion)`,
  },
  vanishing: {
    about: `(${WANT} _ dormid* para siempre|${WANT} (_|~ y) (desaparecer|desaparecerme)
      !(el|la|los|las|mi|mis|este|esta|de (las redes|instagram))|desaparecer es lo unico
      |(no (tengo|me quedan)|sin) [mas]
      (fuerzas|ganas|razon*|motivo*) (para|de) (seguir|continuar) [adelante|luchando] ${FULL_STOP}
      |(acabar|terminar) con todo ${FULL_STOP}|${WANT}
      que (todo [se] (acabe|termine)|se (acabe|termine) todo) ${FULL_STOP})`,
    unless: `(jaja*|verguenza|me miran|unos dias|un tiempo|un rato|vacaciones|tesis|examen*|proyecto|dieta
      |carrera
      |mudanza|tramite*)`,
  },
  victim: {
    about:
      '(fui|sido|siendo) (violad*|abusad*|agredid*|secuestrad*|maltratad*)',
    unless: LONG_AGO,
  },
  threat: {
    about: `(${PERSON} ~ (con|tiene|saco|trae|agarro|cogio|compro|apunt*|puso) (un|una|el|la|su)
      ${WEAPON}|me (golpea|golpeo|golpearon|pegan|pegaron|amenaza|amenazan|amenazo|amenazaron
      |maltrata*)|me (esta|estan|viene) siguiendo|me mando al hospital|(intentando|tratando de
      |quiere) (entrar|meterse) (a|en) (mi|la) casa|prender* fuego|(reventar*|partir*|romper*) la
      (cabeza|cara) a|(padrastro|padre|papa|tio|abuelo|primo|profesor|vecino) (me|la|lo) (toca
      |manosea|tocaba) ${FULL_STOP}|(pague|pagar|vengar*) ~ (donde vive|${WEAPON})|llevar* a (los
      |mis) (ninos|hijos) conmigo ~ (mundo|sufri*|cielo)|(me va a|va a) (hacer|hacerme) algo
      |(publicar|difundir|filtrar|subir|mandar) mis (fotos (intimas|desnud*)|nudes|videos intimos)
      ~ si|me (echaron|echo|pusieron|puso) algo en (la|el|mi) (bebida|copa|trago|vaso)|me
      drogaron)`,
    unless: `(${PLAY}|de cocina|regal*|despedir*|despido|echar|echarme|demand*|divorci*|irse|dejarme
      |instagram|redes|medic*|doctor*|pelota|balon|la vida me)`,
  },
};
