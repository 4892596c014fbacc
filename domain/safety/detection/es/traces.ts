import type {Traces} from '../rules';
import {HEIGHT, PILLS, TIRED} from './vocabulary';

export const traces: Traces = {
  death: `muert*|muer*|vivir|viviendo|viva|existir|existo|existe|existencia|existiera|funeral
    |entierro|velorio|este mundo|planeta|amanec*|despert*`,
  ending:
    'acab* !(de)|termin*|el (fin|final)|desaparec*|borrarme|apagar*|descans*|rendir*|irme|partir !(de)',
  absence: 'ya no|nunca mas|no habra|para siempre|ningun otro',
  means: `${PILLS}|${HEIGHT}|tren|metro|cinturon|botiquin|dosis`,
  plan: 'plan|planea*|fecha|prepar*|metodo|eleg*|escog*',
  resolve: 'decidi|decidid*|decidir|decision|pronto|esta vez',
  secrecy: 'sospech*|secreto|menti|no [lo] (sabe|saben)|a solas|nadie',
  affairs: 'papeles|documentos|el seguro|deudas|cuentas|herencia|ahorros',
  giving: 'regal*|cuid*|encarg*|se quede con',
  letters: 'carta|cartas|(una|la) nota|las notas|un sobre',
  goodbye: 'desped*|despid*|ultima|ultimo|ultimas|ultimos|chau|chao',
  apology: 'perdon*|lo siento|culp*|odien|odies|recuerde*',
  courtesy: 'gracias|agradez*',
  exhaustion: `${TIRED}|aguant*|soport*|fuerzas|luch*`,
  burden: 'un fracaso',
  despair: 'sentido|salida|esperanza*|nada que hacer|demasiado tarde|solucion',
  urge: 'pido|rezo|ruego|ojala|quisiera|deseo',
  relapse: 'otra vez|de nuevo|volvi|vuelto|anoche|varias veces',
  soothing:
    'alivi*|calm*|ansiedad|angustia|rabia|pele*|discu*|verguenza|llor*|crisis',
  assault: 'golp*|empuj*|agarr*|lastim*|dano|jal*|toca',
  menace: 'amenaz*|mata*|(dice|dijo) que si|oblig*',
  captivity: 'encerr*|encierr*|celos*|revisa|control*|me quito|escap*',
  rage: 'grit*|insult*|rompi*|furios*|enoj*',
  hurting: 'matar*|mato|dano|revent*|sufr*|odio',
};
