import {buildSync} from 'esbuild';
import {functionsBuild} from './functionsBuild';

buildSync(functionsBuild('functions/src/index.ts', 'functions/lib/index.js'));
