import {describeBatch} from './batch';

describeBatch(__filename);
