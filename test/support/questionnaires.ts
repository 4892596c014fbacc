import {sampleQuestionnaire} from '../../dev/samples/questionnaires';
import {readFhirQuestionnaire} from '../../domain/record/scales/fhir/readQuestionnaire';

export const FHIR = 'http://hl7.org/fhir/StructureDefinition';
const SDC = 'http://hl7.org/fhir/uv/sdc/StructureDefinition';

export const weighing = (valueDecimal, name = 'ordinalValue') => ({
  extension: [{url: `${FHIR}/${name}`, valueDecimal}],
});

/** Its options are `o0`, `o1`…, with these weights. */
export const choice = (linkId, more = {}, weights = [0, 1, 2, 3]) => ({
  linkId,
  type: 'choice',
  text: `Question ${linkId}`,
  answerOption: weights.map((weight, at) => ({
    valueCoding: {code: `o${at}`, display: `Option ${at}`},
    ...(weight !== null && weighing(weight)),
  })),
  ...more,
});

export const coded = code => ({code: [{system: 'http://loinc.org', code}]});

export const totalBy = (expression, language = 'text/fhirpath') => ({
  linkId: 'sum',
  type: 'decimal',
  text: 'Sum',
  extension: [
    {
      url: `${SDC}/sdc-questionnaire-calculatedExpression`,
      valueExpression: {language, expression},
    },
  ],
});

export const variables = definitions => ({
  extension: Object.entries(definitions).map(([name, expression]) => ({
    url: `${FHIR}/variable`,
    valueExpression: {name, expression},
  })),
});

export const questionnaire = (item, more = {}) => ({
  resourceType: 'Questionnaire',
  title: 'Our scale',
  item,
  ...more,
});

export const read = resource => readFhirQuestionnaire(JSON.stringify(resource));

export const sampleForm = (id, language = 'es') =>
  read(sampleQuestionnaire(id, language));

/** Answers the questions in order with the options at these places. A hole skips one. */
export const answering = (form, places) =>
  Object.fromEntries(
    form.questions.flatMap(({id, options}, at) =>
      options?.[places[at]] ? [[id, options[places[at]].id]] : [],
    ),
  );
