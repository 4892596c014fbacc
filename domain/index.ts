export {listFreeSlots} from './scheduling/slots';
