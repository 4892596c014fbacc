import type {Spelling} from '../rules/spelling';

export const spelling: Spelling = {
  sounds: [
    [/c{1,9}h+/g, 'x'],
    [/h/g, ''],
    [/l{2,9}(?=[aeiou*])/g, 'y'],
    [/c{1,9}(?=[ei])|z/g, 's'],
    [/qu*|c/g, 'k'],
    [/g(?=[ei])/g, 'j'],
    [/v/g, 'b'],
    // Or "perro" would shrink to "pero", and "ahorra" to "ahora".
    [/(?<=^(?:pe|ao))r{2,9}/, 'rh'],
  ],
  variants: {
    que: 'q',
    quiero: 'kro qro kiro kierp qiuero kiwro',
    porque: 'xq pq porq xk',
    por: 'x',
    para: 'pa',
    de: 'd',
    me: 'm',
    te: 't',
    todo: 'td to',
    todos: 'tds',
    nada: 'nd na',
    estoy: 'toy stoy estoi toi',
    voy: 'voi',
    'voy a': 'voa',
    soy: 'soi',
    'ya no': 'yano',
    'me quiero': 'mekiero',
    tambien: 'tb tmb',
    siempre: 'smp',
    pastillas: 'pastis pastilas pepas',
    dano: 'danio',
    vida: 'vdia',
    verdad: 'vdd',
    'no se': 'nose',
    'en serio': 'enserio',
    morirme: 'morime morilme',
    matarme: 'matalme',
    estuviera: 'estuviese',
    hubiera: 'hubiese',
    existiera: 'existiese',
    despertara: 'despertase',
  },
  fillers: `realmente simplemente literalmente literal sinceramente honestamente seriamente
    definitivamente puta puto pinche maldita maldito jodida jodido nomas puro re neta posta wn weon
    wey parce altiro ahorita doc licenciada licenciado ultimamente constantemente totalmente
    verdaderamente nuevamente practicamente`,
  oftenMistyped: `suicidio suicidarme suicidarse suicidar suicida suicidas suicido suicide suicidado
    sobredosis pastillas pastilla desaparecer desaparece autolesion autolesiono ahorcarme ahorcarse
    morirme morirse quitarme quitarse quitarle existir`,
  oftenMasked: `matar matarme matarse mato morir muerte muerto muerta cortar cortarme corto corte
    violo violaron violacion abuso`,
};

export const WANT = `(quiero|quisiera|queria|querria|querer|queriendo|quise|deseo|desearia|deseando
    |desear|deseaba|anhelo|ganas [locas|horribles|enormes|terribles|tremendas|inmensas|fuertes
    |reales] de|deseos de|daria (todo|lo que fuera) por|necesito|prefiero|preferiria|me gustaria|me
    encantaria|me provoca|me apetece|ojala|merezco|deberia|debi|mejor|decidi|decidido)`;
export const THINK = `(pienso|pense|pensa*|penso|idea|ideas|planeo|planea*|planee|plan|planes
  |considero|considera*|fantase*|imagino|imagina*|plante*|impulso*|tentacion|por la cabeza
  |por la mente)`;
export const TRY = '(intent*|trate de|tratado de|trato de|a punto de)';
export const INTEND = `(${WANT}|${THINK}|${TRY}|voy a|iba a|estoy por|estuve por|valor para|valor de
    |list* para)`;
/** What stands between a pronoun and its verb: me "quiero volver a" cortar. */
export const AUXILIARY = `([he|estoy|ando|habia] (quiero|quisiera|queria|quise|querido|queriendo
  |voy [a]|iba a|pienso|puedo|podria|pudiera|deberia|debo|tengo que
  |intent*|trate de|volvi a|vuelto a|vuelvo a|empece a|empezado a|acabo de|suelo|sigo|estado|estuve
  |termino|termine|gustaria|necesito) [volver a|ir a])`;
export const TIRED =
  '(cansad*|canse|cansa|harto|harta|hartos|harte|agotad*|aburrid*|mamad*|podrid*|pesa|duele)';
export const FOREVER = `(para siempre|por siempre|eternamente|de una vez|de una buena vez
  |de este mundo|del mundo
    |de la faz|del planeta|de la (tierra|existencia)|de esta vida)`;
/** What may follow a verb that has no object. */
export const FULL_STOP = `=(.|mas .|mas y|mas asi|asi|ya|y|pero|porque|ni|no|nunca|nada|nadie|me|estoy
    |soy|siento|quiero|todo|solo quiero|es|esta vida|mi vida|en este mundo|en esta vida|un dia mas
    |otro dia|la verdad|de verdad|en serio|ayuda*|por favor|hoy|a veces|desde|si|aunque|cuando|antes
    |despues|para nadie|sin el|sin ella|con este dolor|con esto|que|tengo|he|jaja*)`;
/** What may follow a verb such as "vivir" when it means life itself, not a place or a way. */
export const AS_SUCH = `(${FULL_STOP}|!([mas] (con|en|de|del|a|al|para|por|sin|como|la|el|lo|los|las
    |un|una|otr*|ese|esa|eso|este|esta|esto|mi|su|bajo|entre|aqui|aca|ahi|alli|alla|lejos|cerca
    |junt*|solo|sola|fuera|donde|tan|tranquil*|feliz|libre|disponible|presente|tarde|temprano
    |pendiente|*ndo|*ada|*ado)))`;

export const PILLS = `(pastillas|pildoras|comprimidos|tabletas|capsulas|medicamentos|medicacion
  |medicinas|remedios|somniferos|calmantes|antidepresivos|ansioliticos
  |clonazepam|diazepam|lorazepam|bromazepam|lormetazepam|alprazolam|midazolam
  |paracetamol*|acetaminofen|ibuprofeno*|sertralina*|quetiapina*|fluoxetina*|zolpidem
  |rivotril|orfidal*|tramadol|morfina|litio|amitriptilina|tafil|lexatin|clona|insulina)`;
export const POISON = `(veneno|raticida|matarratas|cloro|lejia|lavandina|cianuro|pesticida
  |insecticida|herbicida
    |plaguicida)`;
export const BLADE = `(cuchill*|navaja*|cuter|cutter|gillette|bisturi|hojilla*|sacapuntas|vidrio
  |tijera*
    |hoja de afeitar)`;
export const WEAPON =
  '(arma|armas|pistola|revolver|escopeta|rifle|cuchillo|navaja|machete|fierro|bate)';
export const ROPE = '(soga|cuerda|lazo|mecate|horca)';
export const HEIGHT = `(puente|balcon|ventana|azotea|terraza|techo|tejado|edificio|piso|acantilado
  |barranco|precipicio
    |vacio|viaducto|cornisa)`;
export const TRAFFIC = `(tren|metro|subte|vias|rieles|bus|autobus|camion|colectivo|micro|carro
  |carros|coche|coches|auto
    |autos|transmilenio)`;
export const SKIN =
  '(brazo*|antebrazo*|muneca*|pierna*|muslo*|piel|venas|cuello|barriga|abdomen|cuerpo)';

export const PARTNER = `(esposo|esposa|marido|mujer|pareja|novio|novia|ex|exnovi*|expareja|exmarido
  |exespos*|pololo
    |polola|conviviente)`;
export const CHILD =
  '(hijo|hija|hijos|hijas|bebe|nino|nina|ninos|ninas|nene|nena|guagua|hermanit*)';
export const PERSON = `(${PARTNER}|${CHILD}|papa|papas|mama|padre|padres|madre|viejo|vieja
  |padrastro|madrastra|herman*|tio|tia|primo|prima|abuel*|cunad*|suegr*|sobrin*
  |amig*|vecin*|roomie|niet*|paciente|jefe|jefa|companer*|alumn*|profesor*|familia|hombre|tipo|alguien)`;
