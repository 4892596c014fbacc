export const es = {
  about: 'Acerca de Amaina',
  runBy: 'Un servicio de {{name}}',
  privacyPolicy: 'Política de privacidad',
  terms: 'Términos de uso',
  contact: 'Contacto',
  cannotOpen: 'Este teléfono no pudo abrir {{address}}',
};

export const en: typeof es = {
  about: 'About Amaina',
  runBy: 'A service of {{name}}',
  privacyPolicy: 'Privacy policy',
  terms: 'Terms of use',
  contact: 'Contact',
  cannotOpen: 'This phone couldn’t open {{address}}',
};

export const pt: typeof es = {
  about: 'Sobre a Amaina',
  runBy: 'Um serviço de {{name}}',
  privacyPolicy: 'Política de privacidade',
  terms: 'Termos de uso',
  contact: 'Contato',
  cannotOpen: 'Este celular não conseguiu abrir {{address}}',
};
