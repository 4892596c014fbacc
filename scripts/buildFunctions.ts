import {buildSync} from 'esbuild';
import {productionBuild} from './functionsBuild';

buildSync(productionBuild);
