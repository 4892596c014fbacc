import type {Country} from '../core/places';

/** Where anyone can look a licence up. Spain's registers are regional, and its council's page leads to each. */
export const PUBLIC_REGISTERS: Partial<
  Record<Country, {name: string; url: string}>
> = {
  AR: {
    name: 'REFEPS',
    url: 'https://www.argentina.gob.ar/salud/buscador-nacional-de-profesionales-de-la-salud',
  },
  BR: {name: 'Cadastro Nacional do CFP', url: 'https://cadastro.cfp.org.br/'},
  CL: {
    name: 'Superintendencia de Salud',
    url: 'https://rnpi.superdesalud.gob.cl/',
  },
  CO: {
    name: 'ReTHUS',
    url: 'https://web.sispro.gov.co/THS/Cliente/ConsultasPublicas/ConsultaPublicaDeTHxIdentificacion.aspx',
  },
  ES: {name: 'Colegios Oficiales de la Psicología', url: 'https://www.cop.es/'},
  MX: {
    name: 'Registro Nacional de Profesionistas',
    url: 'https://cedulaprofesional.sep.gob.mx/',
  },
};
