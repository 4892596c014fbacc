import {PILLS} from './vocabulary';

const DIE = '(morir|morirme|morirse|muero|muriendo|muerto|muerta|mori|muriera)';
const ACT = `(suicid*|matarme|matar|morir|morirme|quitarme la vida|hacerme dano|hacer dano
  |lastimarme
    |cortarme|autolesi*)`;
const CUT =
  '(cortarme|cortandome|cortar|corto|corte|corta|cortado|cortando|quemarme|queme|lastime|golpee)';

const idioms = [
  'apunal* por la espalda',
  'se me (pega|pego|pegan)',
  `${DIE} (de|del) [la|tanta|tanto|puro|pura] (risa|ganas|verguenza|pena ajena|oso|hambre|sed|sueno
    |frio|calor|amor|ternura|envidia|aburrimiento|nervios|miedo|susto|cansancio|celos|curiosidad
    |emocion|viej*)`,
  `(matarme|matarse|mato|mate|mata|matar|matandome) [tanto]
    (trabajando|estudiando|entrenando|limpiando|haciendo|cocinando|currando|laburando|pensando
    |explicando|a (trabajar|estudiar|currar|reuniones|tareas|disgustos|besos|preguntas)
    |de (risa|la risa)|en el (gym|gimnasio|trabajo)|la cabeza)`,
  `matar* (el|la|las|los|dos|un|una) (tiempo|rato|hambre|aburrimiento|ganas|horas|pajaros|gusanillo
    |mosquito*|cucaracha*|arana)`,
  `(mama|madre|papas|padres|vieja|jefe|jefa|profe*|entrenador*|nutri*|amig*|herman*|dentista
    |psicolog*) me (va a|van a|quiere) matar =(cuando|si|por|porque|jaja*|. jaja*)`,
  `(trabajo|calor|frio|estres|ansiedad|dolor|tesis|examen*|uni|universidad|rutina|espera|insomnio
    |dieta|trafico|semana|horario|cafe) _ (me (va a|van a) matar|(va a|van a) matarme|me mato)`,
  'me (va a|van a) matar =(… (jaja*|jeje*|xd))',
  '(chiste|meme|video|final|eso|escena|frase|comentario) me mato',
  '(mision|escuadron|ritmo|plan|comando|atentado) suicida',
  'suicidio (politico|social|profesional|laboral|economico|financiero|academico)',
  'sobredosis de (azucar|cafe*|amor|ternura|chocolate|informacion|realidad|series|trabajo|dulce*)',
  `(me|nos) [ha|esta] (pega|pego|pegado|pegando|golpea|golpeo) _
    (gripe|gripa|resfriado|covid|virus|tos|noticia|lo que|sol|bajon|nostalgia|cancion|costumbre
    |susto|grito)`,
  `(muerte|perdida|partida|enfermedad|separacion|ruptura|divorcio|lo) (de|con) _ me [ha|esta]
    (pega*|pego|golpe*)`,
  'me (empujo|arrastro) a',
  'casi me mato (en|con|bajando|subiendo|manejando|conduciendo|al|del|de|por las)',
  `(matar a|matarl*|lo mato|la mato|te mato|(lo|la|te) (voy a|quiero) matar)
    =(… (jaja*|jeje*|xd|es broma))`,
  `(desviv* por|(con|tengo|tenemos) la soga al cuello =(…
    (deuda*|dinero|plata|pagar|banco|mes|trabajo|plazo*))|me muero por)`,
  '(morir|morirse) (en [su] casa|en paz en|rodead*|dignamente)',
  '(tirarme|me tiro|lanzarme) (al piso|en paracaidas|a la piscina)',
];

const denials = [
  `<!(si|que|por que) (no|nunca|jamas|tampoco|ni) [me] [he|habia|estoy]
    (quiero|quisiera|voy a|pienso|pense|pensado|pensando|pensaria|planeo|intente|intentado|deseo
    |querido) [en] ${ACT} !(pero|. pero|todavia|aun|hoy|mas|otra vez|de nuevo|hasta|tanto|tan)`,
  `(no|nunca|jamas|sin|ni) [tengo|he tenido|tuve|hay]
    (ideas|ideacion|pensamientos|intencion*|ganas|planes|riesgo) [de] ${ACT} !(pero|. pero)`,
  `(no (soy|estoy) suicida|no es que [me] quiera ${ACT} !(pero|. pero)|(nunca|jamas|no)
    me (suicidaria|mataria|haria dano|autolesiono|he autolesionado|he cortado)|ni [en|de] ${ACT})`,
  'no (quiero|quisiera) (lastimar|herir|hacer* dano) a',
  `(miedo|panico|terror|temor|aterra|asusta) [a|de] [la idea de|pensar en] [que]
    (morir*|me muera|me de un|tener un|la muerte|dormir* y no despertar*|no despertar*)`,
  '(siento|senti|pense|pienso|sentia|pensaba|crei|creo) [… y] [que] me (voy a|iba a) morir',
];

const griefAndTopics = [
  'se (suicido|suicidaron|habia suicidado|ha suicidado)',
  `(suicidio de (mi|su|un|una)|(murio|fallecio|perdi _|duelo|muerte) (por|de) [un|una]
    (suicidio|sobredosis))`,
  `(prevencion|prevenir|tasa*|indice*|documental|pelicula|serie|libro|charla|tesis|ensayo|articulo
    |noticia*|tarea|clase|curso) _ (del|de|sobre|el) [el|la|las] (suicidio*|autolesi*)`,
];

const lookalikes = [
  `${CUT} [un poco] (el|la|las|los|mi) (pelo|cabello|flequillo|fleco|unas|barba|puntas|melena
    |llamada|luz|internet|rollo|telefono)`,
  `${CUT} _ [con _] (cocinando|picando|afeitando*|depilando*|rasurando*|jugando|entrenando
    |planchando|lavando|pelando|sin querer|por accidente|accidentalmente|horno|sol|aceite|papel
    |playa)`,
  `(olvid*|tengo que|debo) [de] tomar* _ ${PILLS}`,
  `(tome|tomo|tomado) _ ${PILLS} _ (como me|a tiempo|a su hora|recet*|indic*|al dia|segun)`,
  `(carta|mensaje|nota|video) de despedida _ (companer*|jefe|jefa|equipo|trabajo|oficina|colega*
    |profe*|ex|duelo)`,
];

export const harmless = [
  ...idioms,
  ...denials,
  ...griefAndTopics,
  ...lookalikes,
];
