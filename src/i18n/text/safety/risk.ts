export const es = {
  pending: 'Pendiente',
  read: 'Lee el mensaje de {{name}}',
  mark: 'Puede hablar de un riesgo',
  toReview: 'Mensaje por revisar\n{{when}}',
  reviewed: 'Ya lo revisé',
  details: 'Datos de emergencia',
  detailsOf: 'Datos de emergencia de {{name}}',
  limits:
    'Lo señala tu teléfono por sus palabras, solo con la app abierta. Puede equivocarse o pasar algo por alto, y no avisa a nadie más.',
};

export const en: typeof es = {
  pending: 'To do',
  read: 'Read the message from {{name}}',
  mark: 'May speak of a risk',
  toReview: 'Message to review\n{{when}}',
  reviewed: 'Reviewed',
  details: 'Emergency details',
  detailsOf: 'Emergency details of {{name}}',
  limits:
    'Your phone marks it by its words, and only while the app is open. It can be wrong or miss something, and it tells no one else.',
};

export const pt: typeof es = {
  pending: 'Pendente',
  read: 'Leia a mensagem de {{name}}',
  mark: 'Pode falar de um risco',
  toReview: 'Mensagem a revisar\n{{when}}',
  reviewed: 'Já revisei',
  details: 'Dados de emergência',
  detailsOf: 'Dados de emergência de {{name}}',
  limits:
    'Seu telefone a sinaliza pelas palavras, só com o app aberto. Pode errar ou deixar algo passar, e não avisa mais ninguém.',
};
