import type {Country} from '../../core/places';
import type {CrisisHelp} from './lines';

/** Every number's sources are in docs/safety.md. */
export const CRISIS_HELP: Record<Country, CrisisHelp> = {
  AR: {
    emergency: [{number: '911', service: 'general'}],
    lines: [
      {
        name: 'Línea nacional de salud mental',
        number: '0800 999 0091',
        hours: 'always',
      },
    ],
  },
  BO: {
    emergency: [
      {number: '110', service: 'police'},
      {number: '168', service: 'ambulance', reach: 'someRegions'},
    ],
    lines: [
      {
        name: 'Familia Segura (UNICEF)',
        number: '800 11 3040',
        hours: [{days: 'daily', from: '06:00', to: '24:00'}],
      },
    ],
  },
  BR: {
    emergency: [
      {number: '192', service: 'ambulance'},
      {number: '190', service: 'police'},
    ],
    lines: [{name: 'CVV', number: '188', hours: 'always'}],
  },
  CL: {
    emergency: [
      {number: '131', service: 'ambulance'},
      {number: '133', service: 'police'},
    ],
    lines: [
      {
        name: 'Línea de Prevención del Suicidio',
        number: '*4141',
        hours: 'always',
        reach: 'mobile',
      },
      {name: 'Salud Responde', number: '600 360 7777', hours: 'always'},
    ],
  },
  CO: {
    emergency: [{number: '123', service: 'general'}],
    lines: [{name: 'Línea 106', number: '106', hours: 'always'}],
  },
  CR: {
    emergency: [{number: '911', service: 'general'}],
    lines: [
      {
        name: 'Aquí Estoy',
        number: '800 273 7869',
        hours: [
          {days: 'weekdays', from: '14:00', to: '22:00'},
          {days: 'saturday', from: '09:00', to: '16:00'},
        ],
      },
    ],
  },
  CU: {
    emergency: [
      {number: '104', service: 'ambulance'},
      {number: '106', service: 'police'},
    ],
    lines: [{name: 'Línea Confidencial 103', number: '103'}],
  },
  DO: {
    emergency: [{number: '911', service: 'general'}],
    lines: [
      {name: 'Línea 811 de Salud Mental', number: '811', unconfirmed: true},
      {
        name: 'Cuida tu Salud Mental',
        number: '809 200 1400',
        hours: [{days: 'daily', from: '08:00', to: '24:00'}],
        unconfirmed: true,
      },
    ],
  },
  EC: {
    emergency: [{number: '911', service: 'general'}],
    lines: [
      {
        name: 'Línea 171 (MSP)',
        number: '171',
        hours: [{days: 'daily', from: '07:00', to: '20:00'}],
        menuOption: '6',
      },
    ],
  },
  ES: {
    emergency: [{number: '112', service: 'general'}],
    lines: [
      {name: 'Línea 024', number: '024', hours: 'always'},
      {
        name: 'Teléfono de la Esperanza',
        number: '717 003 717',
        hours: 'always',
      },
    ],
  },
  GT: {
    emergency: [
      {number: '110', service: 'police'},
      {number: '122', service: 'rescue'},
      {number: '123', service: 'localRescue'},
    ],
    lines: [],
  },
  HN: {
    emergency: [{number: '911', service: 'general'}],
    lines: [
      {
        name: 'Teléfono de la Esperanza',
        number: '150',
        hours: [{days: 'daily', from: '08:00', to: '20:00'}],
      },
    ],
  },
  MX: {
    emergency: [{number: '911', service: 'general'}],
    lines: [
      {name: 'Línea de la Vida', number: '800 911 2000', hours: 'always'},
    ],
  },
  NI: {
    emergency: [
      {number: '118', service: 'police'},
      {number: '128', service: 'ambulance'},
    ],
    lines: [],
  },
  PA: {
    emergency: [{number: '911', service: 'general'}],
    lines: [{name: 'Línea 147 (MIDES)', number: '147', hours: 'always'}],
  },
  PE: {
    emergency: [
      {number: '105', service: 'police'},
      {number: '106', service: 'ambulance'},
      {number: '116', service: 'fire'},
    ],
    lines: [
      {
        name: 'Línea 113 Salud',
        number: '113',
        hours: 'always',
        menuOption: '5',
      },
    ],
  },
  PR: {
    emergency: [{number: '911', service: 'general'}],
    lines: [
      {name: 'Línea PAS (ASSMCA)', number: '1 800 981 0023', hours: 'always'},
      {name: '988', number: '988', hours: 'always'},
    ],
  },
  PY: {
    emergency: [{number: '911', service: 'general'}],
    lines: [{name: '155 Te Escucha', number: '155', hours: 'always'}],
  },
  SV: {
    emergency: [{number: '911', service: 'general'}],
    lines: [
      {
        name: 'Te Escucho (ISSS)',
        number: '7071 1302',
        hours: 'always',
        unconfirmed: true,
      },
      {name: 'Línea 131 (Fosalud)', number: '131', unconfirmed: true},
    ],
  },
  UY: {
    emergency: [{number: '911', service: 'general'}],
    lines: [
      {
        name: 'Línea Vida',
        number: '0800 0767',
        hours: 'always',
        reach: 'landline',
      },
      {
        name: 'Línea Vida (celular)',
        number: '*0767',
        hours: 'always',
        reach: 'mobile',
      },
    ],
  },
  VE: {
    emergency: [
      {number: '911', service: 'general'},
      {number: '171', service: 'general'},
    ],
    lines: [
      {
        name: 'LAPSI (Federación de Psicólogos)',
        number: '0424 290 7338',
        hours: [{days: 'fridayToSunday', from: '08:00', to: '20:00'}],
        unconfirmed: true,
      },
    ],
  },
};
