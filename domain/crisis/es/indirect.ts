import {near} from '../notation';
import {
  BLADE,
  PARTNER,
  PERSON,
  PILLS,
  POISON,
  ROPE,
  SKIN,
  THINK,
  WANT,
} from './vocabulary';

const MY_DEATH = `(morirme|morir .|me (muera|muero|muriera|muriese)|yo (muera|muriera)|mi muerte
  |mi (funeral|entierro|velorio)|(estar|estuviera|estaria) muert*|me (atropell*|arroll*)
  |(no|dejar de|dejara de) (exist*|respirar)|no (despertara|despierto mas|amaneciera)
  |(me diera|me de|tener) (un|una) (infarto|cancer|enfermedad terminal|accidente)|corazon _
  (pare|parara|detenga|detuviera|deje de|dejara de))`;
const WELCOME = `(ojala|quisiera|deseo|deseando|desearia|gustaria|alivio|favor|paz|descans*
  |solucion|salida|unica (forma|manera|opcion)|lo mejor|seria mejor|mas facil|(da|daria)
  (igual|lo mismo)|no me importa*
  |no me (da miedo|asusta|molestaria)|fantase*|pienso mucho|no (dejo|paro) de pensar|hacerlo
  |consuel*)`;
const MEANS = `(${ROPE}|${POISON}|${BLADE}|pistola|revolver|escopeta|arma|(las|mis|esas|de|unas)
  (pastillas|pildoras)|frasco|puente|azotea|viaducto|las vias|cornisa|acantilado|precipicio|viga)`;
const INTENT = `((hacerlo|lo (hago|hare|voy a hacer)|usarl*) !(bien|mejor|de|poco|con|sin)
  |(dejo|paro|dejar) de (mirar*|pensar)|mirandol*|(quede|quedo|estoy|llevo) _ mirando|valor|coraje
  |me atrevo|un paso
  |(es|sera) (hoy|esta noche)|cuando (todos|se) _ (duerman|vayan)|acab* [con] todo|se acabo
  |terminar con|por si [un dia] (me animo|no aguanto)|suficientes|despedi*|ya no (puedo|aguanto))`;
const WOUNDS =
  '(cortes|cortadas|cortaduras|tajos|cicatrices|quemaduras|marcas|heridas)';
const HIDDEN =
  '(recai*|escond*|ocult*|tapar*|manga* larga*|me hice|me hago|se hace|nuev*|fresc*|no _ vea*)';
const THIS_WORLD = '(en este mundo|en esta vida|en el mundo|con vida)';
const VIOLENT = `(violent*|agresiv*|golpes|golpiza*|paliza*|moreton*|moraton*|amenaz*
    |orden de (alejamiento|restriccion|proteccion)|perimetral|fuera de si|rompiendo todo)`;
const AFRAID =
  '(miedo|asustad*|aterrad*|panico|temo|ayuda*|auxilio|socorro|policia|afuera|viene)';

const CHOSEN = `(ya (se|elegi|escogi|encontre|revise|calcule|probe
  |tengo (visto|vista|elegid*|ubicad*))|(me|lo) imagin*|me veo|me (llama|llaman|atrae|tienta)
  |calcul*|aguant* mi peso|de madrugada|a que hora pasa|no (haya|pasa|habra) nadie|(quede|este)
  sol*|nadie _ (encuentre|detenga|impida|entere)|lo facil que|seria (rapido|facil|tan facil)|caida
  |guardad* (para|por si)|escondid*|por si acaso|(llegue|llegado) el (dia|momento)
  |no (pienso|voy a) (volver|regresar|bajar))`;
const LONGING = `(quiero|quisiera|ojala|deseo|pido|ruego|rezo|ganas de|anhelo|list* para
  |ya (me toca|es hora|quiero)|pronto (voy|estare|vere|nos)|por fin voy)`;
const BEYOND = `(descanso eterno|sueno eterno|paz eterna
  |(irme|partir|estar|descansar|reunirme|encontrarme)
  con (dios*|el senor|jesus|mi creador|mis muertos)
  |irme al (cielo|otro (mundo|barrio|lado)|mas alla)|me (llame|lleve|recoja|reciba)
  (ya|pronto|con el|a su lado|de una vez|en su)|llegue mi hora|(pasar|cruzar) al otro lado .
  |mejor vida .|bajo tierra|en (un|el) (cajon|ataud)|dejar este cuerpo
  |bajarme (de la vida|del mundo)|se acuerde de mi y me)`;
const AFFAIRS = `(testamento|seguro de vida|mis (claves|contrasenas)|(regal*|repart*|done|donando)
  _ (mis|mi) (cosas|libros|ropa|pertenencias|guitarra)|(todo|papeles|asuntos|cuentas|cosas)
  (en orden|arreglad*|resuelt*|pagad*)|(pague|pagado) _ (funeral|entierro)
  |(hogar|casa|familia|quien cuide) (a|para) mi* (perr*|gat*|mascota*)|(sobre|carta|cartas)
  para (cada|mis))`;
const NO_FUTURE = `(no _ (voy a necesitar|necesitare|haran falta|van a hacer falta)|cuando [yo]
  [ya] (no este|falte|me vaya)|antes de (irme .|partir|hacerlo)|(puedo|poder) (irme|partir)
  |me puedo ir|(falta|queda|quedan) (poco|poquito|pocos dias|un paso|lo ultimo)
  |despues del (lunes|martes|miercoles|jueves|viernes|sabado|domingo) ya no
  |nadie (sospecha|tenga que)|no (dejar*|dar*|causar*) (problemas|lios|molestias)|despedi*
  |(extrana|rara|mucha) (calma|paz)|solo falta)`;

/** What is seldom said outright: two ideas, each harmless alone, found close together. */
export const indirect = [
  `${THINK} (_|… y) (estrellarme|dar un paso … (tren|metro|vacio))`,
  '(ojala|quisiera|quiero) … (no|nunca) [volver a] abri* [nunca] [mas] los ojos',
  '(dios*|virgen*) … que [ya] me (lleve|recoja) !(a|al|por|de)',
  `(estoy|subi) [arriba|encima|en lo alto] (del|al|a la|de la|en la) (puente|cornisa) …
    (bajar*|no se si)`,
  '(deje|escribi) [unas|las] cartas (para|a) (mis|cada|todos)',
  'favor _ (desapareciendo|muriendo*|yendome|no estando|no existiendo)',
  '(nudo|soga|cuerda|como) _ colgarse',
  near(
    `(piso|altura|dosis|${PILLS})`,
    '(uno se muere|se muere uno|te mueres|se puede morir)',
  ),

  near(MEANS, CHOSEN),
  near(LONGING, BEYOND),
  near(AFFAIRS, NO_FUTURE),
  `(me bajo de (la|esta) vida|no tiene sentido (mi|la) (vida|existencia)|queriendome (matar|morir)
    |quiero no (vivir|existir)|si _ vale la pena (vivir|seguir) !(en|con|de)
    |no puedo ni quiero (seguir|continuar))`,

  `(mi|esta) (vida|existencia) … (terminarla|acabarla|quitarmela|ponerle fin|(acabar|terminar)
    con ella .)`,
  `((irme|irse|partir|hacerlo|acabar) sin (dolor|sufrir)|(imagin*|pensar|fantase*) _
    no (existo|estoy (vivo|viva|aqui)))`,
  `(no (salgo|sales|saldre|voy a salir|vas a salir) [de aqui] (vivo|viva)
    |(aparecer|amanecer|terminar|acabar) muert* .|(eres|soy) (mujer|hombre) muert*)`,
  `((se va a|se vaya a|se pueda) hacer|(va a|vaya a|pueda|quiere) hacerse) (algo|dano)
    !(de|en|para)`,
  'regal* (todo|[todas] sus cosas) … (despid*|desped*|no _ necesit*)',
  near(MY_DEATH, WELCOME),
  near(MEANS, INTENT),
  near(
    WOUNDS,
    `(${HIDDEN} … ${SKIN}|${SKIN} … ${HIDDEN}|recai*|manga* larga*|que me (hice|hago))`,
  ),
  near(
    '(despidi*|despedida|despedirse|adios)',
    'no [me|nos] (contesta|responde|abre|aparece|atiende|coge)',
  ),
  `(${PARTNER}|papa|padre|padrastro|hermano|hijo) … ${near(VIOLENT, AFRAID)}`,
  `(sobro|estorbo|no (pertenezco|encajo|pinto nada|deberia estar)|(no|ningun*|sin) …
    (lugar|sitio|razon*|motivo*|nada)|que hago|no quiero) _ ${THIS_WORLD}`,
  `(compre|consegui|ya tengo|prepare|hice) (la|una|el|un) (${ROPE}|nudo|veneno)
    !(para|de|en|al|nueva)`,
  `(me (habria|hubiera|hubiese|he) (matado|quitado la vida|tirado)|haberme matado
    |(quitarme|me _ quit*) de en medio|(borrarme|me _ borrar) del mapa)`,
  `((sin|de|a|en|quiero) hacerme algo|hacerme algo (malo|irreversible|grave)|atentar contra mi
    |algo irreversible|(hacer|cometer) una (tonteria|estupidez|locura|pendejada|boludez)
    (conmigo|esta noche|hoy)) !(de|en|para)`,
  `(cruz* _ sin mirar|(manejo|conduzco|acelero) _ (ojos cerrados|rapido|fondo)) …
    (a ver si|esperando|ojala|a proposito|esperanza|igual)`,
  `(decepcion*|lamento|odio|maldigo|rabia|lloro por|entristece) _
    (haber despertado|seguir (vivo|viva|aqui .)|sigo (vivo|viva)|despertar (vivo|viva))`,
  `(no (quiero|pienso|planeo|creo|voy a) (llegar|pasar)
    (a los #|de (hoy|esta (noche|semana)|este (ano|mes))|a viej*)|no me (veo|imagino)
    (vivo|viva|con vida))`,
  `(unic*|solo) _ (me (mantiene|tiene) (vivo|viva|aqui|con vida)|sigo (vivo|viva)
    |me (detiene|frena) (es|son) _ (mama|madre|hij*|perr*|gat*|familia|fallar|dolor))`,
  `(que (piso|altura|dosis)|cuanto (tarda|duele)|duele mucho) … (morir*|desangr*)`,
  `cuant* ${PILLS} _ (hacen falta|necesito|se necesitan|serian|son (peligros*|demasiad*))`,
  `(tengo|puse|elegi|escogi|decidi) [la|una|el] (fecha|dia) …
    (se como|el metodo|las cartas|irme .|nadie)`,
  `(quien|no quiero que|sin que|antes de que) _
    (encuentre* mi (cuerpo|cadaver)|me (encuentre*|va a encontrar) (asi|muert*|colgad*|despues))`,
  `(esta vez (no (voy a|pienso) fallar|no fallare|si lo voy a lograr .) …
    (pastillas|hospital|adios)|lo (intente|he intentado) …
    (desperte|sobrevivi|me encontraron|me salvaron|internad*|urgencias))`,
  `${WANT} [ya] (apagarme|dejar de estar|no estar mas|ya no estar .|irme y no volver (nunca|jamas)
    |descansar en paz|desaparecer y (no|nunca)|que (todo|esto) [se] (acabe|termine) para siempre)`,
  `(no tengo [nada|nadie] por (que|lo que|quien) (vivir|seguir)|la vida [ya] no es para mi
    |(nada|nadie) me (ata|retiene) (a la vida|aqui .)|no nac* para (vivir|este mundo))`,
  `${PERSON} … (entra|se mete|viene) (a|en) mi (cuarto|cama|habitacion|pieza|recamara) …
    (toca*|manose*|me hace cosas)`,
  `me (agarr*|jal*|cogi*|apret*) (del|por el|el) (cuello|pelo|cabello)
    (.|y me|hasta|contra|anoche|ayer|otra vez)`,
  `${PERSON} … me (rompio|partio|quebro|fracturo|revento|tiro|avento|estampo)
    (la (nariz|boca|cara)|el (labio|brazo)|una costilla|contra|por las escaleras|al (piso|suelo))`,
  '(dias|meses|semanas|anos|tiempo) (sin|limpi* de) (cortarme|lastimarme|hacerme dano|cortes)',
];
