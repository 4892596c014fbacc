export {detectCrisis} from './crisis/detectCrisis';
export {listFreeSlots} from './scheduling/slots';
export {parsePrice} from './therapist/price';
