import {productionContext} from '../functions/src/productionContext';
import {runOperatorCommand} from './runOperatorCommand';

runOperatorCommand(productionContext);
