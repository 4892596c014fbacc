// What makes an alarming word innocent.
export const PLAY = `(jaja*|jeje*|xd|pelicula|peli|serie|libro|novela|juego|videojuego*|cancion
  |personaje
  |capitulo
    |partido|noticias|pesadilla*|sone)`;
export const MOURNING = `(murio|murieron|fallec*|duelo|luto|perdi a|perdida|(lo|la|los) (extrano
    |echo)|(muerte|funeral|entierro|velorio) (de|del)|su (muerte|partida)|aniversario|panteon
    |cementerio|se (lo|la) [haya] llev*|viud*|cancer|terminal|enferm*|se (muera|esta muriendo|va a
    morir)|abuel*)`;
export const DREAD = `(miedo|panico|terror|temor|temo|aterra*|asusta*|fobia|hipocondr*|ansiedad
  |ataque*
  |taquicardia
    |obsesi*)`;
export const MISHAP = `(cocin*|cebolla|afeit*|depil*|rasur*|barba|accidente|sin querer|cai|caer*|gym
    |gimnasio|ejercicio|entren*|deporte|bici|futbol|rodilla|tobillo|espalda|analisis|regla|nariz
    |encias|manualidades|tatua*|piercing|vacuna|mosquito*|gato|gata|tropec*|tropez*|resbal*|con (la
    |el) (mesa|puerta|silla|cama|mueble|horno|plancha|sarten|aceite)|cesarea|analitica|almuerzo|cena
    |acne|alergia|dermatitis)`;
export const ERRAND = `(viaj*|vacacion*|mudan*|mudo|mudar*|maleta*|por avisar|la ciudad|graduacion
  |me queda .|a estudiar|vuelo|playa|paseo|atardecer|boda|fiesta|renunci*|oficina|empresa|jefe
  |jefa|examen|tesis|tarea|ejercicio*|dentista|negocio|proyecto|curso|entrevista|notari*|hipoteca
  |banco|recet*|farmacia|psiquiatra|operacion|cirugia|cocin*|limpi*|trafico|desayun*|cafe|plantas
  |reagend*|(proxima|otra) (semana|sesion)|nos vemos (el|la|manana)|emocionad*|ilusion*)`;
/** Why someone careful asks what is dangerous. */
export const CAUTION = `(perr*|gato*|gata|mascota*|veterinari*|ratas|ratones|plaga*|sin querer|por
  (error|accidente)|(miedo|preocupa|aterra) [de] que|efectos secundarios|alergi*|covid|virus
  |vacuna*|(medico|doctor*) _ (dijo|advirtio))`;
/** The everyday things that people say they cannot bear. */
export const STRAIN = `(trabaj*|laburo|curro|chamba|jefe|jefa|oficina|turno*|companer*|reunion*
  |entrega*|colegio|escuela|uni|universidad|carrera|clase*|examen*|parcial*|estudi*|semestre|tesis
  |tarea*|proyecto|relacion|matrimonio|discu*|pelea|peleas|vecin*|suegr*|ruido|trafico|calor|frio
  |dieta|gym|gimnasio|entren*|alquiler|ritmo|horario|mudanza|vacaciones|risa|sueno|hambre)`;
/** Abuse that is over is for therapy, and no emergency. */
export const LONG_AGO = `(de (nina|nino|pequen*|chica|chico|adolescente)|cuando (era (nin*|pequen*
  |chic*|joven)|tenia #)|<!(desde) hace _ anos|infancia|ninez|adolescencia|sobreviviente
  |superviviente)`;
