/** The code in the last of these e-mails, spelled as it is there. */
export const codeIn = mail => /\d{4} \d{4}/.exec(mail.at(-1).text)[0];

export const anotherCodeThan = code =>
  code.replace(/\d/, digit => (Number(digit) + 1) % 10);

/** From Welcome to the field for the code, which it returns. */
export async function askForCode(phone, server, email, typed = email) {
  await phone.button('Continuar con mi correo').click();
  await phone.field('Correo electrónico').fill(typed);
  await phone.button('Enviar código').click();
  await phone.field('Código').waitFor();
  return codeIn(await server.mailTo({email}));
}
