import {SECRET_SETTINGS} from './core/settings';
import {createFunctions} from './createFunctions';
import {productionContext} from './productionContext';

module.exports = createFunctions(productionContext, SECRET_SETTINGS);
