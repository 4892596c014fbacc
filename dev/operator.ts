/** Who runs the development stack, as the preview and the public pages name them. */
export const SAMPLE_OPERATOR = {
  name: 'Amaina Salud S.A.S.',
  email: 'ayuda@amaina.example',
  privacyPolicyUrl: 'https://amaina.example/privacidad',
  termsUrl: 'https://amaina.example/terminos',
};
