export const es = {
  title: 'Ficha y consentimiento',
  summary: 'Adapta lo que reciben tus pacientes',
  parts: {questions: 'Ficha', consent: 'Consentimiento'},
  alwaysAsked:
    'La ficha ya pide identificación, motivo de consulta, antecedentes, medicación y un contacto de emergencia. Tus preguntas van al final.',
  notSealed:
    'Estos textos son iguales para cada paciente y no van cifrados: no escribas en ellos datos de nadie. Las respuestas sí van cifradas.',
  notAdvice:
    'El texto de Amaina es un punto de partida, no asesoría legal. Tus pacientes lo reciben como tuyo: adáptalo a tu país y a tu forma de trabajar.',
  language: 'Idioma del texto',
  otherLanguage:
    'Quien use este idioma recibe por ahora el texto que escribiste en otro ({{language}}).',
  useThis: 'Usar el de abajo',
  text: 'Texto del consentimiento',
  textHint: 'Quien ya aceptó conserva el texto que leyó.',
  restore: 'Volver al texto de Amaina',
  restoreText: 'Reemplazará lo que escribiste en este idioma.',
  restoreYes: 'Sí, reemplazar',
  tooLong: 'Las preguntas ocupan demasiado. Acorta o quita alguna.',
  checkText:
    'El consentimiento ({{language}}) no puede estar vacío ni pasar de {{max}} caracteres.',
  offline: 'Guardar necesita internet. Tu borrador sigue en este teléfono.',
  unsaved: 'Tienes cambios sin guardar, que tus pacientes aún no ven.',
  outdated:
    'Se guardó otra versión después de empezar este borrador. Si guardas, la reemplazas.',
  saved: 'Guardado. Tus pacientes verán esta versión.',
};

export const en: typeof es = {
  title: 'Intake and consent',
  summary: 'Adapt what your patients receive',
  parts: {questions: 'Intake', consent: 'Consent'},
  alwaysAsked:
    'The form already asks for identification, the reason for consulting, history, medication and an emergency contact. Your questions come last.',
  notSealed:
    'These texts are the same for every patient and are not encrypted: write nobody’s details in them. The answers are encrypted.',
  notAdvice:
    'Amaina’s text is a starting point, not legal advice. Your patients receive it as yours: adapt it to your country and your way of working.',
  language: 'Language of the text',
  otherLanguage:
    'For now, people who use this language receive the text you wrote in another ({{language}}).',
  useThis: 'Use the one below',
  text: 'Consent text',
  textHint: 'Whoever has already accepted keeps the text they read.',
  restore: 'Go back to Amaina’s text',
  restoreText: 'It will replace what you wrote in this language.',
  restoreYes: 'Yes, replace it',
  tooLong: 'The questions are too long together. Shorten or remove some.',
  checkText:
    'The consent ({{language}}) can’t be empty or exceed {{max}} characters.',
  offline: 'Saving needs the internet. Your draft stays on this phone.',
  unsaved: 'You have unsaved changes, which your patients don’t see yet.',
  outdated:
    'Another version was saved after this draft was begun. Saving replaces it.',
  saved: 'Saved. Your patients will see this version.',
};

export const pt: typeof es = {
  title: 'Ficha e consentimento',
  summary: 'Adapte o que cada paciente recebe',
  parts: {questions: 'Ficha', consent: 'Consentimento'},
  alwaysAsked:
    'A ficha já pede identificação, motivo da consulta, histórico, medicação e um contato de emergência. Suas perguntas vêm no final.',
  notSealed:
    'Estes textos são iguais para cada paciente e não são criptografados: não escreva neles dados de ninguém. As respostas são criptografadas.',
  notAdvice:
    'O texto da Amaina é um ponto de partida, não assessoria jurídica. Cada paciente o recebe como seu: adapte-o ao seu país e ao seu jeito de trabalhar.',
  language: 'Idioma do texto',
  otherLanguage:
    'Por enquanto, quem usa este idioma recebe o texto que você escreveu em outro ({{language}}).',
  useThis: 'Usar o de baixo',
  text: 'Texto do consentimento',
  textHint: 'Quem já aceitou mantém o texto que leu.',
  restore: 'Voltar ao texto da Amaina',
  restoreText: 'Ele substituirá o que você escreveu neste idioma.',
  restoreYes: 'Sim, substituir',
  tooLong: 'As perguntas estão longas demais. Encurte ou remova alguma.',
  checkText:
    'O consentimento ({{language}}) não pode ficar vazio nem passar de {{max}} caracteres.',
  offline: 'Salvar precisa de internet. Seu rascunho continua neste celular.',
  unsaved: 'Você tem alterações não salvas, que ninguém vê ainda.',
  outdated:
    'Outra versão foi salva depois que este rascunho começou. Salvar a substitui.',
  saved: 'Salvo. Cada paciente verá esta versão.',
};
