import {lightTheme} from '../../src/context/theme';

export const documentOf = (blocks, more?) => ({
  title: 'Historia clínica',
  issuer: 'Sara Quintero',
  credentials: 'Licencia 148302',
  subject: 'Elena Paz',
  blocks,
  madeAt: Date.UTC(2027, 0, 7),
  language: 'es',
  paper: 'A4',
  colors: lightTheme.colors,
  words: {
    footer: 'Pie',
    codes: 'Leyenda',
    page: (number, total) => `Página ${number} de ${total}`,
  },
  ...more,
});

export const entriesOf = texts =>
  texts.map((text, at) => ({
    kind: 'entry',
    title: `${at + 1}. Nota`,
    aside: '7 ene 2027',
    blocks: [
      {kind: 'text', label: 'Lo que trajo', text},
      {kind: 'small', text: 'Firma: Sara Quintero'},
    ],
  }));
