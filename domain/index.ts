export {detectCrisis} from './safety/detection/detectCrisis';
export {listFreeSlots} from './scheduling/slots';
export {parsePrice} from './directory/price';
export {scoreAnswers} from './record/scales/score';
export {readFhirQuestionnaire} from './record/scales/fhir/readQuestionnaire';
