import {productionContext} from '../functions/src/createContext';
import {runOperatorCommand} from './runOperatorCommand';

runOperatorCommand(productionContext);
