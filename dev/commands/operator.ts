import {runOperatorCommand} from '../../scripts/runOperatorCommand';
import {DEV_PORT} from '../addresses';
import {devContext} from '../stack/devContext';
import {pointAtEmulators} from '../stack/pointAtEmulators';

runOperatorCommand(() => devContext(pointAtEmulators(DEV_PORT)));
