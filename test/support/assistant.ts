export const ALL_CONSENTS = ['healthData', 'remoteCare', 'assistant'];

export async function tellAssistant(phone, text) {
  await phone.page.getByPlaceholder('Escribe al asistente').fill(text);
  await phone.button('Enviar').click();
}
