/** Names that are also everyday words in Spanish, Portuguese or English, spelled as the word is. */
export const WORD_NAMES = new Set(
  `abril alba alegría alegria alma amada amado amor amparo ángel angel ángeles
  angustias aurora blanca blanco branca branco bravo brisa bueno calle campo
  campos caridad casas cielo clara consuelo costa cruz delgado dias dolores
  domingo dores dulce esperanza esperança estrella estrela fe fé felicidad
  felicidade feliz flor flores franco gloria glória graça graças guerra julio
  justo leal libertad linda lua luna luz mar marco mesa milagros nieves norma
  paloma paz pena piedad piedade pilar prado remedios reyes ríos rios rocío rosa
  salud santos serena sierra socorro sol soledad tomas victoria vitória vida
  april autumn bill chance dawn faith grace hope joy june love mark may
  patience rose summer will young`.split(/\s+/),
);
