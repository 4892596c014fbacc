import {writeFileSync} from 'node:fs';
import {digestOf, trainingCases} from './cases';
import {train} from './train';

const MODEL = 'domain/safety/detection/classifier/model.json';

const cases = trainingCases();
const model = {trainedOn: digestOf(cases), weights: train(cases)};
writeFileSync(MODEL, `${JSON.stringify(model, null, 2)}\n`);
console.log(`Wrote ${MODEL}`);
