import {buildSync} from 'esbuild';
import {productionBuild} from './functionsBuild';
import {lockFunctions} from './lockFunctions';

buildSync(productionBuild);
lockFunctions();
