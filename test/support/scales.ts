/** Chooses, in each question of the scale on screen, the option at this place. Null leaves one as it is. */
export async function answerScale(phone, places) {
  for (const [at, place] of places.entries()) {
    if (place !== null) {
      await phone.page
        .getByRole('radiogroup')
        .nth(at)
        .getByRole('radio')
        .nth(place)
        .click();
    }
  }
}

export const courseOf = (phone, name) =>
  phone.page.getByRole('group', {name: `Evolución en ${name}`});
