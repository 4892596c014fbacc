import type {Traces} from '../rules';
import {HEIGHT, PILLS, TIRED} from './vocabulary';

/** Stems shared with Spanish are listed there, since every text is read in all three languages. */
export const traces: Traces = {
  death:
    'morte|morto|morta|mortos|viver|vivendo|velorio|enterro|(esse|nesse|desse) mundo|amanhec*|acordar',
  ending: 'o fim|um fim|sumi*|embora',
  absence: 'nao _ mais|nunca mais|para sempre',
  means: `${PILLS}|${HEIGHT}|trem|(o|um) cinto|dose`,
  plan: 'plano|planej*|a data|escolh*',
  resolve: 'decisao|em breve|dessa vez|finalmente',
  secrecy: 'desconfi*|segredo|nao (sabe|sabem|contei)|ninguem',
  affairs: 'papeis|o seguro|dividas|contas|heranca',
  giving: 'doei|doar|fique com',
  letters: 'bilhete*|envelope*',
  goodbye: 'tchau',
  apology: 'perdo*|perdao|desculp*|odeiem|lembre*',
  courtesy: 'obrigad*',
  exhaustion: `${TIRED}|aguent*|suporto|suportar|suportando|forcas|lutar|lutei`,
  burden: 'um fracasso',
  despair: 'saida|nao tem [mais] (jeito|o que fazer)|tarde demais|solucao',
  urge: 'tomara|desejo',
  relapse: 'de novo|outra vez|voltei|varias vezes',
  soothing: 'acalm*|ansiedade|raiva|brig*|vergonha|chor*|crise|nervos*',
  assault: 'bateu|empurr*|machuc*|puxou',
  menace: 'ameac*|(disse|falou|diz) que se|obriga|obrigou',
  captivity: 'tranc*|ciume*|tomou meu|fugir',
  rage: 'xing*|quebr*|surt*',
  hurting: 'arrebent*|sofrer',
};
