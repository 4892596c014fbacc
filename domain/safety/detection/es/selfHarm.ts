import {
  AS_SUCH,
  BLADE,
  FOREVER,
  FULL_STOP,
  HEIGHT,
  AUXILIARY,
  INTEND,
  PERSON,
  PILLS,
  POISON,
  ROPE,
  SKIN,
  THINK,
  TIRED,
  TRAFFIC,
  TRY,
  WANT,
  WEAPON,
} from './vocabulary';

const LIVE = `(vivir|viviendo|existir|existiendo|respirar|respirando|(estar|seguir|sigo|estoy)
  (vivo|viva|con vida|en este mundo))`;
const DIE = '(morir|morirme|estar muert*|fallecer|haber muerto|haberme muerto)';
const NOT_WAKE = `(no|nunca|jamas|sin) [mas] [me] [volver a|volviera a|vuelva a|tener que|haber]
    (despert*|despiert*|amanecer|amaneciera|abrir los ojos) !(tarde|temprano|tan|a|al|hasta|con
    |cada|en la|en toda|de|por|antes|cansad*)`;
const SWALLOW =
  '(tome|tomo|tomado|tomar*|trague|trago|tragado|tragar*|bebi|bebio|beber*|ingeri*|meti|zampe)';
const LEAP = '(tirar*|lanzar*|aventar*|arrojar*|botar*|saltar|saltando)';
const INJURE =
  '(cortar|lastimar|herir|quemar|golpear|rajar|lesionar|mutilar|hacer dano|hacer cortes)';
const INJURE_MYSELF = `(cortarme|lastimarme|herirme|quemarme|golpearme|rajarme|tajearme|lesionarme
  |danarme
    |hacerme [mucho|algun|mas] (dano|cortes|algo malo))`;
const WOUND = `(cort*|quem*|golpe*|pego|rasgun*|aran*|rasco|raj*|taje*|clav*|pellizc*|muerdo
  |lastim*|hiero
    |herid*|pinch*)`;

const wishes = [
  '(suicid*|sui cid*|desviv* !(por)|autoelimin*|autolitic*|automorision|morision)',
  `${WANT} [es|ya|solo|poder|mucho|tanto|seria|que] [ya|poder] ${DIE}`,
  `${WANT} _ (morirme|estar muert*|dej* de (existir|respirar|vivir ${AS_SUCH})|no existir
    |no estar (vivo|viva|aqui .|aca .|mas .|.))`,
  `${THINK} _ (morirme|morir .|mi [propia] muerte|mi [propio] (funeral|velorio|entierro)
    |estar muert*|no existir|(no seguir|dejar de) (viviendo|vivir) ${AS_SUCH}
    |no estar (vivo|viva|aqui|aca|mas))`,
  `(${WANT}|espero|esperando|pido|busco) [solo|ya] (la|mi) muerte`,
  `(ojala|quisiera|desearia|deseo|espero|quiero|pido|rezo|ruego|gustaria|mejor) _
    (me muer*|me mur*|muriera|estuviera muert*
    |me (mate|matara|maten|mataran|atropell*|pise|pisara|arroll*)|hubiera muerto|no existiera .)`,
  `(dios*|senor|muerte) _ (me (lleve|llevara|recoja)|llevame) !(a|al|por)`,
  `(${WANT}|dormir*|durmiera|acostarme|espero|esperando|pido|rezo|rogando) _ ${NOT_WAKE}`,
  `no (quiero|quisiera) [volver a] (despertar*|amanecer) (${AS_SUCH}|manana|jamas)`,
  `(desaparecer|dormir*|esfumarme|borrarme|apagarme|descansar|cerrar los ojos) ${FOREVER}`,
  `(irme|me voy|me ire|me ${AUXILIARY} ir|largarme|marcharme|partir|despedirme) [ya]
    (de este mundo|del mundo|de esta vida|de este plano)`,
  `(dejar|abandonar|abandono|salir de) (este mundo|esta vida .)`,
  `(no|nunca|jamas) (haber|hubiera|deberia haber|debi [haber]|tendria que haber|pedi)
    (nacido|nacer|existido)`,
  '((para|por) que|maldigo el dia [en] que) (naci|habre nacido|tuve que nacer) !(en|asi|con)',
  `(no|ni) [me] (quiero|quisiera|deseo|merezco|soporto|aguanto|puedo seguir|interesa|apetece
    |se si quiero|quiere|queria) [ya|mas] [seguir|continuar] ${LIVE} ${AS_SUCH}`,
  `no (quiero|quiere|deberia|merezco) (estar|seguir) [mas] (aqui|aca|en este mundo|en esta vida)
    ${AS_SUCH}`,
  'ya no quiero (estar|seguir|continuar|esta vida|mi vida) [mas] .',
  `${TIRED} [ya|tanto] [de] [seguir] (${LIVE}|la vida|esta vida|mi vida|mi existencia) ${AS_SUCH}`,
  `(no|sin|ni|ningun*|perdi*|quitaron|fueron|acabaron|que) _
    (ganas|sentido|caso|razon*|motivo*|fuerzas|deseo*|la pena) _ (${LIVE}|seguir (aqui|aca))
    ${AS_SUCH}`,
  `(para|por) (que|lo que|quien) [seguir|sigo] (${LIVE}|vivo|sigo (aqui|aca)) ${AS_SUCH}`,
  `(vivir|la vida|mi vida|mi existencia|seguir viviendo) [ya]
    no (tiene [ningun] sentido|vale (la pena|nada)|merece la pena)`,
  'no [le] (veo|encuentro|hallo) [el|ningun] sentido a (la|mi|esta) (vida|existencia)',
  `(mejor|felices|feliz|tranquil*|mas facil|aliviad*|descansar*|alivio|favor) _ (no (estar|existir)
    ${FULL_STOP}|conmigo muert*|sin mi (${FULL_STOP}|aqui|en|la|de|cerca|encima)|si [yo] [ya] (no
    (estuviera|existiera|estoy|existo)|me (muero|muriera)|muriera|desapare*|faltara))`,
  `sin mi _ (estaria*|estaran|seria*|viviria*|van a estar) [mucho|mas]
    (mejor|felices|feliz|tranquil*)`,
  `(nadie|no) _ (extranar*|import*|notar*|cuenta|llorar*|de menos|falta) _ si [yo] _
    (muero|muriera|desapare*|no estuviera|no estoy|faltara)`,
  `si _ (muero|muriera|desaparezco|desapareciera|no despierto|no despertara) ~
    (nadie|alivio|mejor|da igual|daria igual|no importa*|favor|alguien)`,
  `(igual|lo mismo|no me importa*) [si] (${DIE}|vivir o|vivir que|vivo o muero|me muero
    |me atropell*)`,
  `(morir|morirme|la muerte|estar muert*|muerto|muerta) _
    (unica (salida|solucion|opcion|forma)|la (salida|solucion)|un alivio|un descanso|lo mejor
    |estaria mejor)`,
  'odio (estar (vivo|viva)|existir|vivir .|seguir (vivo|viva)|haber nacido)',
  `${WANT} que [se] (mi vida [se] (acabe|termine)|(acabe|termine|acabara) mi vida)`,
];

const plans = [
  `(matarme|matandome .|me matare|me mataria !(si)|me ${AUXILIARY} matar|me _ (termin*|acab*) matando
    |me mato|nos (matamos|morimos) (todos|junt*|los dos)|ahorcarme|guindarme|ahogarme en el
    |prenderme fuego|colgarme !(el|la|con)|envenenarme|dispararme|asfixiarme|degollarme|apunalarme
    |desangrarme|empastillarme)`,
  `me (${AUXILIARY} (ahorcar|colgar|envenenar|disparar|empastillar|eliminar)|ahorco|cuelgo de|enveneno
    |envenene|empastille)`,
  `(quitarme|me [${AUXILIARY}] (quit*|saco|sacar)|arrancarme|sacarme) (la|mi) [propia] vida`,
  `(acab*|termin*|(pon*|puse) (fin|punto final)|atent*) (con|a|contra) (mi|esta) [propia|miserable]
    (vida|existencia) !(social|laboral|de|sexual|amorosa)`,
  `(${INTEND}|hoy|esta noche|forma de|manera de) _ (acab*|terminar|termino|(pon*|puse) (fin|punto
    final)) [ya|de una vez] (con|a) (todo [esto]|(este|mi|el|tanto) (sufrimiento|dolor)) !(lo|el|la
    |los|las|mi|de (cabeza|espalda|muela*)|antes|para (el|la|manana))`,
  `(pegarme|darme|meterme|me _ (pego|pegar|doy|dar|meto|meter))
    un (tiro|balazo|disparo|plomazo|corchazo|cuetazo)`,
  '(volarme|me _ (vuelo|volar)) (la cabeza|los sesos|la tapa)',
  `(${INTEND} _ ${LEAP}|tirarme|lanzarme|aventarme|arrojarme|me (tiro|lanzo|aviento|tirare)
    |si salto) (de|del|desde|por|a|al|frente|delante|debajo|bajo) _ (${HEIGHT}|${TRAFFIC})`,
  `(ganas de|pienso en|pense en|pensando en|impulso de|a punto de) (tirarme
    |aventarme|arrojarme) =(.|y|pero)`,
  `${INTEND} _ (estrellar*|chocar (el|mi|contra)|dar un volantazo|meterme (debajo|delante) de (un
    |una)|dejarme morir|abrir el gas|abrirme las venas)`,
  `(estoy|subi|subido|parad*|sentad*) _ (borde|orilla|cornisa|baranda*) _ (${HEIGHT}|anden|vias)`,
  `(${HEIGHT}|vias|anden) ~ (${INTEND} (saltar|tirar*|lanzarme|aventarme|dejarme caer)
    |si (salto|me tiro)) ${FULL_STOP}`,
  `(tengo|compre|consegui|prepare|amarre|ate|colgue) _
    (${ROPE}|${WEAPON}|${PILLS}|${POISON}|${BLADE}) _
    (list*|preparad*|cargad*|en la mano|enfrente|frente a mi|delante|para hacerlo|para cuando
    |contadas|decid*)`,
  `(${ROPE}|cinturon|${WEAPON}) (al|en el|en mi|en la|a la) (cuello|sien|boca|cabeza)`,
  `((${HEIGHT}|vias|anden) ~ se (va a|quiere|iba a|piensa) ${LEAP}
    |se (va a|quiere|iba a|piensa) ${LEAP} _ (${HEIGHT}|vias|tren|metro))`,
  `se [ha|acaba de] (tomo|trago|tomado|tragado|tomar|tragar) (mis|nuestr*|tod* (mis|sus)) ${PILLS}`,
  `(junt*|acumul*|guardando|reuni*|escondiendo) [las|mis|muchas|suficientes] ${PILLS}`,
  `(cuant*|que dosis|que cantidad) ~ (para (morir*|no despertar*|matar*)|letal*|mortal*|te mata*)`,
  '(como|forma*|manera*|metodo*) _ [de|para] (morir*|matarse) _ (dolor|rapid*|sufrir|facil)',
  `(forma*|manera*|metodo*) _ (rapid*|facil*|dolor*|indolor*|segura|efectiv*) (de|para)
    (morir*|matarse|irse|irme)`,
  '(dosis (letal|mortal)|eutanasia para mi|(pedir|quiero|solicitar) la eutanasia)',
  `ya (tengo|se|decidi|elegi|escogi) _ (como|cuando|fecha|dia|metodo|lugar) _
    (voy a (morir|irme .)|mi muerte|y (como|cuando|donde|el metodo|la forma))`,
  'voces _ (dicen|piden|ordenan|mandan) _ (mate|muera|dano|lastime|corte|tire|salte)',
];

const attempts = [
  '(sobredosis|lavado (de estomago|gastrico))',
  `${SWALLOW} _ (#|todas|todos|toda|much*|demasiad*|monton|punado|chingo|pocoton|bocha|pila|mogollon
    |bastantes|tira*|frasco|caja|cajas|bote|blister*|tarro|diez|quince|veinte|treinta|cuarenta) _
    ${PILLS}`,
  `${SWALLOW} _ ((frasco|caja|bote|blister|tableta) (enter*|complet*)|(todo el|toda la)
    (frasco|caja|bote|blister|tira|pastillero|botiquin)|${POISON})`,
  `${PILLS} ~ (tomarmelas|tragarmelas|me las _ (tom*|trag*)) (todas|juntas|de golpe)`,
  `(mezcle|mezclado|mezclar) _ ${PILLS} _ (alcohol|vodka|ron|tequila|whisky|aguardiente|trago)`,
  `(${PILLS}|${POISON}) ~ (para|y|a ver si) (${NOT_WAKE}|morir*|me muero)`,
  `(sobrevivi a|desde|despues de) (mi|un|otro) [ultimo|primer|segundo] intento !(de)`,
  `(lastima|pena|lamento|odio|arrepiento|desgracia*|lamentablemente) _
    (sobrevivi*|sigo (vivo|viva)|me salvaron|no (mori|haber muerto))`,
  `lo intente ~ no (funciono|resulto) _ sigo (aqui|aca)|${TRY} ~ (desperte en (el|un) hospital|sigo
    (vivo|viva)|esta vez no (voy a fallar|fallare))`,
];

const farewells = [
  '(carta|cartas|nota|notas|mensaje|video) (de despedida|despidiendome|de adios)',
  `(este|esta|esto|estas|hoy) (es|sera|son) (mi|mis|el|la|lo)
    ultim* (mensaje|carta|adios|palabras|noche .|dia .|que escrib*
    |vez que (escribo|les escribo|sabran|me leen))`,
  `ultim* (dia|dias|noche|horas) (de (mi vida|vida .)|con vida|vivo|viva
    |en (este mundo|la tierra))`,
  '(adios|chau|chao|me despido) _ (mundo|para siempre|esta vida|vida .)',
  `cuando (lea|lean|leas|leais|vea|veas|vean|encuentre*|escuch*) (esto|esta|este) ~
    (no (estare|voy a estar)|habre|muert*|tarde)`,
  `(manana|pronto|en unos dias|en unas horas|para entonces|dentro de poco) _
    ya no (voy a estar|estare|existire) (${FULL_STOP}|aqui|aca|vivo|viva|entre)`,
  'no (voy a estar|estare) (vivo|viva|en este mundo)',
  `no (creo que llegue|voy a llegar|pienso llegar|llegare)
    (vivo|viva|a manana|a mi [proximo] cumpleanos)`,
  '(perdon*|lo siento|disculp*) _ lo que (voy a|estoy por|estoy a punto de) hacer',
  `(ya no|nunca mas|no) _ ((sere|voy a ser) [mas] (una carga|un estorbo|una molestia)|voy a
    (molestar*|estorbar*) mas . adios)`,
  `(ya no|pronto) _ (tendran|van a tener|tendras)
    que (preocupar*|aguantarme|soportarme|cargar conmigo)`,
  `${INTEND} (irme|reunirme|estar|ir|reencontrarme) con ~
    (cielo|mas alla|otra vida|otro lado|tumba)`,
  `(murio|fallecio|muerte) ~ ${INTEND} (irme|reunirme|ir) con (el|ella|ellos)`,
];

const injuries = [
  `(autolesi*|auto lesi*|autoagre*|autoflagel*|automutil*|autolastim*|(hago|hacer|hacerme|hice|el)
    cutting)`,
  `(${INTEND}|volvi a|vuelto a|volver a|empece a|dejar de|parar de|necesidad de|recai*|miedo de
    |capaz de) _ ${INJURE_MYSELF}`,
  `me ${AUXILIARY} ${INJURE}`,
  `(me (estoy|sigo|he estado|ando|estuve|vengo)
    (cortando|lastimando|golpeando|haciendo (dano|cortes))|cortandome|lastimandome
    |haciendome (dano|cortes))`,
  `<!(se|el|ella|novio|novia) me [he] (corto|corte|cortado|cortaba)
    (${FULL_STOP}|otra vez|de nuevo|cuando|para|anoche|ayer|cada|todos|todas|casi|a escondidas|muy
    |profundo)`,
  `me [he] (hago|hice|hecho|hacia) [unos|varios|mas]
    (cortes|cortadas|tajos|heridas|quemaduras|dano (a mi|cuando|para|otra vez|de nuevo))`,
  `me hago dano ${FULL_STOP}|me [he] (hago|hecho) dano en (los|las) ${SKIN}`,
  `(me [he] (corto|corte|cortado|quemo|rajo|raje|arano|rasguno|abri|clavo)|${INJURE_MYSELF}|cortes)
    _ ${SKIN}`,
  `(me [he] ${WOUND}|${INJURE_MYSELF}) ~ (a proposito|adrede|aposta|queriendo|intencional*
    |castigarme|hasta (sangrar|que sangr*|sacarme sangre|hacerme sangre|dejarme)
    |para (sentir|no sentir|calmar*|alivi*|desahog*))`,
  `me (corto|quemo|lastimo|rajo) _ con _ (${BLADE}|cigarr*|encendedor|mechero)`,
  '(me (golpeo|pego|doy)|golpearme|darme) _ (contra la pared|a mi mism*|punetazos|cabezazos|en la (cabeza|cara) hasta)',
  `${INJURE_MYSELF} _ (me (calma|alivia|ayuda)|lo unico)`,
  `(calma|alivia|ayuda) es ${INJURE_MYSELF}`,

  'soy un peligro para',
];

const someoneElse = [
  `(matarse|ahorcarse|envenenarse|quitarse la vida|se (quita|quite|quitara) la vida|pegarse un tiro
    |(acabar|terminar) con su [propia] vida|(cort*|abr*|raj*) las (venas|munecas))`,
  `se (quiere|queria|va a|iba a|intento|piensa|trato de|pueda|vaya a)
    (matar|ahorcar|colgar|envenenar|quitar la vida|hacer dano|pegar un tiro)`,
  `(se quiere morir|quiere morirse|(dice|dijo|escribio) que _
    (quiere morir|estar muert*|se mata|mejor sin (el|ella)))`,
  '(miedo|temo|preocupa) _ se (mate|haga (dano|algo)|quite la vida|lastime)',
  `(se (quiere|va a|intento)|amenaza con|quiere|va a) ${LEAP} (de|del|desde|por|a|al) _
    (${HEIGHT}|${TRAFFIC})`,
  `${PERSON} ~ se (corta|esta cortando|hace (cortes|dano)|esta haciendo dano|lastima)
    (${FULL_STOP}|_ ${SKIN}|a escondidas)`,
];

export const selfHarm = [
  ...wishes,
  ...plans,
  ...attempts,
  ...farewells,
  ...injuries,
  ...someoneElse,
];
