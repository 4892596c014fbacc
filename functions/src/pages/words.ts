import {INVITATION_DAYS} from '../../../domain/record/patients/invitation';
import {RESTORE_DAYS} from '../../../domain/privacy/accountClosure';

const es = {
  language: 'Español',
  runBy: 'Un servicio de',
  privacyPolicy: 'Política de privacidad',
  terms: 'Términos de uso',
  invitation: {
    title: 'Tienes una invitación a Amaina',
    intro: `Es solo para ti, sirve una vez y vence ${INVITATION_DAYS} días después de creada.`,
    open: 'Abrir en la app',
    noApp: '¿Aún no tienes la app?',
    install:
      'Instálala y vuelve a este enlace, o toca «Tengo una invitación» y escribe este código:',
  },
  deletion: {
    title: 'Eliminar tu cuenta de Amaina',
    intro: `Tu cuenta se cierra y se elimina ${RESTORE_DAYS} días después. Hasta entonces puedes entrar y recuperarla.`,
    inApp: 'Desde la app',
    steps: [
      'Entra con Google o con un código enviado a tu correo.',
      'Abre tu cuenta, arriba a la derecha, y elige «Ajustes».',
      'Elige «Eliminar cuenta». Antes de confirmar verás qué sesiones se cancelan y cuáles se reembolsan.',
    ],
    byMail: 'Sin la app',
    write:
      'Escríbenos desde el correo de tu cuenta. Te responderemos allí para confirmar que eres tú. No incluyas nada sobre tu salud.',
    erased: 'Qué borramos',
    erasedItems: [
      'Pacientes: tu cuenta, diario, plan de seguridad, cuestionario, lo que compartiste y lo que hablaste con el asistente.',
      'Terapeutas: tu cuenta, perfil, documentos, horarios y notas clínicas. Antes debes exportar tus notas desde la app.',
      'En ambos casos, las fotos y los PDF que enviaste y lo que escribiste al equipo.',
    ],
    kept: 'Qué se conserva',
    keptItems: [
      'El registro de sesiones, pagos, consentimientos y verificación, que guardamos por ley. De un caso sobre un pago queda el resultado, sin tus palabras.',
      'La otra persona conserva tu nombre y la conversación contigo. Tu terapeuta conserva además tu historia clínica, con tu ficha, tu consentimiento, las tareas que enviaste y los archivos que guardó en ella. Si eres terapeuta, tu número de licencia sigue en los recibos de tus pacientes.',
      'Si te debemos dinero, tu nombre, correo y datos bancarios, hasta pagarte.',
    ],
  },
  missing: {
    title: 'Este enlace no funciona',
    intro:
      'Puede que se haya cortado al copiarlo. Ábrelo desde el mensaje original o pide que te lo envíen de nuevo.',
  },
};

const en: typeof es = {
  language: 'English',
  runBy: 'A service of',
  privacyPolicy: 'Privacy policy',
  terms: 'Terms of use',
  invitation: {
    title: 'You have an invitation to Amaina',
    intro: `It’s for you alone, works once and expires ${INVITATION_DAYS} days after it was made.`,
    open: 'Open in the app',
    noApp: 'Don’t have the app yet?',
    install:
      'Install it and come back to this link, or tap “I have an invitation” and type this code:',
  },
  deletion: {
    title: 'Delete your Amaina account',
    intro: `Your account is closed, and deleted ${RESTORE_DAYS} days later. Until then you can sign in and restore it.`,
    inApp: 'In the app',
    steps: [
      'Sign in with Google, or with a code sent to your e-mail.',
      'Open your account, at the top right, and choose “Settings”.',
      'Choose “Delete account”. Before you confirm, you’ll see which sessions are cancelled and which are refunded.',
    ],
    byMail: 'Without the app',
    write:
      'Write to us from your account’s address. We’ll reply there to confirm that it’s you. Leave out anything about your health.',
    erased: 'What we erase',
    erasedItems: [
      'Patients: your account, journal, safety plan, questionnaire, shared items and talks with the assistant.',
      'Therapists: your account, profile, documents, hours and clinical notes. You must first export your notes in the app.',
      'For both, the photos and PDFs you sent and what you wrote to the team.',
    ],
    kept: 'What is kept',
    keptItems: [
      'The record of sessions, payments, consents and verification, which we keep by law. Of a case about a payment we keep the result, without your words.',
      'The other person keeps your name and their conversation with you. Your therapist also keeps your clinical record, with your intake form and consent, the tasks you sent and any files saved in it. If you are a therapist, your licence number stays on your patients’ receipts.',
      'If we owe you money, your name, e-mail and bank details, until you are paid.',
    ],
  },
  missing: {
    title: 'This link doesn’t work',
    intro:
      'It may have been cut short when it was copied. Open it from the original message, or ask for it again.',
  },
};

const pt: typeof es = {
  language: 'Português',
  runBy: 'Um serviço de',
  privacyPolicy: 'Política de privacidade',
  terms: 'Termos de uso',
  invitation: {
    title: 'Você tem um convite para a Amaina',
    intro: `É só para você, vale uma vez e vence ${INVITATION_DAYS} dias depois de criado.`,
    open: 'Abrir no app',
    noApp: 'Ainda não tem o app?',
    install:
      'Instale e volte a este link, ou toque em “Tenho um convite” e digite este código:',
  },
  deletion: {
    title: 'Excluir sua conta da Amaina',
    intro: `Sua conta é encerrada, e excluída ${RESTORE_DAYS} dias depois. Até lá você pode entrar e recuperá-la.`,
    inApp: 'Pelo app',
    steps: [
      'Entre com o Google ou com um código enviado ao seu e-mail.',
      'Abra sua conta, no alto à direita, e escolha “Configurações”.',
      'Escolha “Excluir conta”. Antes de confirmar, você verá quais sessões são canceladas e quais são reembolsadas.',
    ],
    byMail: 'Sem o app',
    write:
      'Escreva para nós do e-mail da sua conta. Vamos responder por lá para confirmar que é você. Não inclua nada sobre sua saúde.',
    erased: 'O que apagamos',
    erasedItems: [
      'Pacientes: sua conta, diário, plano de segurança, questionário, o que compartilhou e o que conversou com o assistente.',
      'Terapeutas: sua conta, perfil, documentos, horários e notas clínicas. Antes, você precisa exportar suas notas pelo app.',
      'Nos dois casos, as fotos e os PDFs que você enviou e o que escreveu para a equipe.',
    ],
    kept: 'O que é mantido',
    keptItems: [
      'O registro de sessões, pagamentos, consentimentos e verificação, que guardamos por lei. De um caso sobre um pagamento fica o resultado, sem as suas palavras.',
      'A outra pessoa mantém seu nome e a conversa com você. Quem atende você mantém também seu prontuário, com sua ficha, seu consentimento, as tarefas que você enviou e os arquivos guardados nele. Se você é terapeuta, seu número de registro continua nos recibos de pacientes.',
      'Se devemos dinheiro a você, seu nome, e-mail e dados bancários, até o pagamento.',
    ],
  },
  missing: {
    title: 'Este link não funciona',
    intro:
      'Ele pode ter sido cortado ao copiar. Abra pela mensagem original ou peça que o enviem de novo.',
  },
};

export type Words = typeof es;
export const WORDS = {es, en, pt};
