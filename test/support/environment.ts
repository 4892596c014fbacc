import {pointAtEmulators} from '../../dev/stack/pointAtEmulators';

export const ports = pointAtEmulators(4800);
