import {pointAtEmulators} from '../../dev/stack/pointAtEmulators';

// Only `npm run dev` may talk to a real model server.
delete process.env.AMAINA_MODEL;

export const ports = pointAtEmulators(4800);
