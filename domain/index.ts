export {detectCrisis} from './crisis/detectCrisis';
export {listFreeSlots} from './scheduling/slots';
