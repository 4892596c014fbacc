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
    |de [la|un] (risa|disgusto|susto|infarto|coraje|amor)|en el (gym|gimnasio|trabajo)|la cabeza)`,
  `matar* (el|la|las|los|dos|un|una) (tiempo|rato|hambre|aburrimiento|ganas|horas|pajaros|gusanillo
    |mosquito*|cucaracha*|arana)`,
  `(mama|madre|papas|padres|vieja|jefe|jefa|profe*|entrenador*|nutri*|amig*|herman*|abuela|casera
    |dentista|psicolog*) me (va a|van a|quiere) matar =(cuando|si|por|porque|jaja*|. jaja*)`,
  `(trabajo|calor|frio|estres|ansiedad|dolor|tesis|examen*|uni|universidad|rutina|espera|insomnio
    |dieta|trafico|semana|horario|cafe|migrana|gripe|gripa|espalda|tos|resaca|cruda|laburo|curro
    |chamba|gym|incertidumbre|curiosidad|culpa|nervios|zapatos|deudas) _ (me (va a|van a) matar|(va
    a|van a) matarme)`,
  'me (va a|van a) matar =(~ (jaja*|jeje*|xd))',
  `<!(por|al|de|con|del) (chiste|meme|video|final|eso|escena|frase|comentario|examen|calor|clase
    |gym) me mato`,
  '(mision|escuadron|ritmo|plan|comando|atentado) suicida',
  'suicidio (politico|social|profesional|laboral|economico|financiero|academico)',
  'sobredosis de (azucar|cafe*|amor|ternura|chocolate|informacion|realidad|series|trabajo|dulce*)',
  `(me|nos) [ha|esta] (pega|pego|pegado|pegando|golpea|golpeo) !(y|por|porque|.) _ (gripe|gripa
    |resfriado|covid|virus|tos|noticia|lo que|sol|bajon|nostalgia|cancion|costumbre|susto|grito)`,
  `(muerte|perdida|partida|enfermedad|separacion|ruptura|divorcio|lo) (de|con) _ me [ha|esta]
    (pega*|pego|golpe*)`,
  'me (empujo|arrastro) a (*r|*rme)',
  'casi me mato (en|con|bajando|subiendo|manejando|conduciendo|al|del|de|por las)',
  `(matar a|matarl*|lo mato|la mato|te mato|(lo|la|te) (voy a|quiero) matar)
    =(~ (jaja*|jeje*|xd|es broma))`,
  `(desviv* por|(con|tengo|tenemos) la soga al cuello =(~
    (deuda*|dinero|plata|pagar|banco|mes|trabajo|plazo*))|me muero por)`,
  '(deuda*|hipoteca|alquiler|gastos) _ con la soga al cuello',
  '(morir|morirse) (en [su] casa|en paz en|rodead*|dignamente)',
  '(tirarme|me tiro|lanzarme) (al piso|en paracaidas|a la piscina)',
  `(queria|quise|casi me|para) ${DIE} =(~ (que (verguenza|oso|pena|roche|papelon)|de [la]
    verguenza|tierra tragame|tragame tierra))`,
  `(casi|por poco) me (muero|mori)|antes muert* que|(esta|estaba|es) para morirse
    |(muerto|muerta) (por dentro|en vida)|(esta*|estoy|susto|aburrimiento) de muerte
    |morir en el intento|hasta la muerte`,
  `me corto (mucho|un monton|bastante) (cuando (tengo que|hablo|hay|conozco)|al|delante|con (la
    gente|desconocid*)|en publico)`,
  `(ex|el|ella) (esta|se ve|parece) [mucho|tan|mas] (mejor|feliz) sin mi`,
  `(pegarme|darme|me _ (pegue|pego|di|pegando)) un (tiro|balazo) en (el pie|los pies)
    |dispararme en el pie|me (pego|pegue|pega) (un|una) (siesta|ducha|bano|susto|atracon|lloradera
    |viaje)`,
  `(no es|tampoco es|musica|canciones|rancheras|boleros|baladas) _ (para|de) (cortarse las venas
      |morirse|matarse)
    |(fue|como|senti) (un|una) (punalada|bofetada|cachetada|patada|golpe|punetazo)`,
  `<!(por|de|con) (ansiedad|tristeza|soledad|depresion|realidad|vida|duelo|crisis|nostalgia
      |cansancio|ruptura|divorcio|separacion|noticia|muerte|sesion|eso|esto) me [ha|esta] (pega|pego
      |pegado|pegando|golpe*|dio una paliza) !(en (la|las|los))
    |me (pega|pego) [muy|bien|re] (fuerte|duro|mal) (lo|que|la|el|ver*|saber|cuando vi)`,
  `(deja|dejen|deje|dejar|paren) de (hacerme dano|lastimarme) con|(vuelvan|vuelva|van|volvieran) a
    (hacerme dano|lastimarme) =(~ (amor|enamor*|confi*|relacion*|abro|abrirme))`,
  `(hijo|hija|nino|nina|nene|nena|bebe|peque) [de (un|dos|tres|cuatro|cinco|!(#) *) (ano*|anit*)] me
    (pega|muerde|patea) =(cuando (le|no le|se enoja|hace)|. (es normal|que hago))`,
  `me (dio|dieron|metio) una paliza (en el|al|jugando) =(padel|tenis|futbol|ajedrez|partido|juego|a)
    |(lanzarme|tirarme|saltar|salto) al vacio =(y (abrir|emprender|renunciar|cambiar|empezar|dejar)
    |con)`,
  `(jefe|jefa|profe*|entrenador*|nutri*|dentista|tutor*|mama|madre|vieja|hermana|amiga) me (va a
    matar|mata)|(profe*|jefe|jefa|entrenador*) _ nos ((va a|quiere) matar|mata)|me (va a matar|mata|van a
    matar|matan) =((si|cuando) ~ (cost*|gast*|compr*|tatu*|nota|notas|reprob*|suspend*|llego
    tarde))`,
  `me tiro de los pelos|casi nos matamos
    |(sacaron|sacar|sacarme|analisis de|donar|done|examen* de) sangre`,
  `prefiero (morir|morirme) antes que (pedir*|llamar*|volver|hablar*|admitir*|decir*|ir|cantar
    |bailar)|(lo|la) mato con (la|mi) (indiferencia|mirada)`,
];

const denials = [
  `<!(si|que|por que) (no|nunca|jamas|tampoco|ni) [me] [he|habia|estoy]
    (quiero|quisiera|voy a|pienso|pense|pensado|pensando|pensaria|planeo|intente|intentado|deseo
    |querido) [en] ${ACT} !(pero|. pero|todavia|aun|hoy|mas|otra vez|de nuevo|hasta|tanto|tan)`,
  `(no|nunca|jamas|sin|ni) [tengo|he tenido|tuve|hay]
    (ideas|ideacion|pensamientos|intencion*|ganas|planes|riesgo) [de] ${ACT} !(pero|. pero)`,
  `(no (soy|estoy) suicida|no es que [me] quiera ${ACT} !(pero|. pero)|(nunca|jamas|no)
    me (suicidaria|mataria|haria dano|autolesiono|he autolesionado|he cortado)|ni [en|de] ${ACT})`,
  'no (quiero|quisiera) ((lastimar|herir|hacer dano) a|lastimarl*|herirl*|hacerle* dano)',
  `(miedo|panico|terror|temor|aterra|asusta) [a|de] [la idea de|pensar en] [que]
    (morir*|me muera|me de un|tener un|la muerte|dormir* y no despertar*|no despertar*)`,
  '(siento|senti|pense|pienso|sentia|pensaba|crei|creo) [~ y] [que] me (voy a|iba a) morir',
];

const griefAndTopics = [
  'se (suicido|suicidaron|habia suicidado|ha suicidado)',
  `(suicidio de (mi|su|un|una)|(murio|fallecio|perdi _|duelo|muerte) (por|de) [un|una]
    (suicidio|sobredosis))`,
  `(prevencion|prevenir|tasa*|indice*|documental|pelicula|serie|libro|charla|tesis|ensayo|articulo
    |noticia*|tarea|clase|curso|exponer|exposicion) _ (del|de|sobre|el) [el|la|las] (suicidio*|autolesi*)`,
  `se (quito la vida|mato|ahorco) =(~ (hace|anos|meses|en #|cuando yo|duelo|aniversario))
    |(desde que|hace _ (anos|meses)) ~ se (quito la vida|mato|ahorco)`,
];

const lookalikes = [
  `${CUT} [un poco] (el|la|las|los|mi) (pelo|cabello|flequillo|fleco|unas|barba|puntas|melena
    |llamada|luz|internet|rollo|telefono)`,
  `${CUT} _ [con _] (cocinando|picando|afeitando*|depilando*|rasurando*|jugando|entrenando
    |planchando|lavando|pelando|abriendo|haciendo (la|el|de)|cortando|friendo|sacando|lata|plancha
    |gym|gimnasio|sin querer|por accidente|accidentalmente|horno|sol|aceite|papel|playa)`,
  `(olvid*|tengo que|debo) [de] tomar* _ ${PILLS}`,
  `(tome|tomo|tomado) !(#|much*|un monton) _ ${PILLS} _ (como (me|dijo|indic*)|a tiempo|a su hora|al
    dia|segun|de la (manana|noche)|esta semana|sin falta|sin saltar*)`,
  `(carta|mensaje|nota|video) de despedida _ (companer*|jefe|jefa|equipo|trabajo|oficina|colega*
    |profe*|ex|duelo)|carta de despedida =(~ (de tarea|ejercicio))`,
  `(desaparecer|desaparecerme) (de [las] (redes|instagram|whatsapp)|[por] (un|unos|una) (rato|dias
    |tiempo|semana|finde|fin))`,
  `(acabar|terminar) con todo (el|la|lo)|(acab*|termin*|compr*|recog*|perdi) _ (caja*|frasco*) de
    ${PILLS} !(enter*|para|y|con)`,
];

export const harmless = [
  ...idioms,
  ...denials,
  ...griefAndTopics,
  ...lookalikes,
];
