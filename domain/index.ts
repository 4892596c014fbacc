export {detectCrisis} from './safety/detection/detectCrisis';
export {listFreeSlots} from './scheduling/slots';
export {parsePrice} from './directory/price';
export {scoreAnswers} from './scales/score';
export {readFhirQuestionnaire} from './scales/fhir/readQuestionnaire';
