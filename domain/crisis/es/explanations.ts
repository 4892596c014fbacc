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
