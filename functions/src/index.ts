import {SECRET_SETTINGS} from './core/settings';
import {productionContext} from './createContext';
import {createFunctions} from './createFunctions';

module.exports = createFunctions(productionContext, SECRET_SETTINGS);
