import type {Option} from '../../../core/forms/form';
import {UnfitScale, type ScaleFile} from './file';
import {
  extensionsOf,
  type AnswerOption,
  type Concept,
  type Element,
  type QuestionnaireItem,
  type ValueSet,
} from './resources';
import type {QuestionnaireWording} from './wording';

/** The names that a weight has had in FHIR's releases. */
export const WEIGHT_NAMES = [
  'itemWeight',
  'ordinalValue',
  'questionnaire-ordinalValue',
  'valueset-ordinalValue',
  'codesystem-ordinalValue',
  'iso21090-CO-value',
];

/** An option, with every place in the file that describes it. */
interface Described {
  id?: string;
  label: string;
  places: (Element | Concept | undefined)[];
}

const flattened = (concepts: Concept[] = []): Concept[] =>
  concepts.flatMap(one => [one, ...flattened(one.concept ?? one.contains)]);

const isSame = (one: Concept, other: Concept) =>
  one.code === other.code &&
  (!one.system || !other.system || one.system === other.system);

/** Whether a reference, which may carry a version, is to this resource. */
const names = (reference: string, {id, url}: {id?: string; url?: string}) =>
  reference === `#${id}` || reference.split('|')[0] === url;

const conceptsOf = ({codeSystems}: ScaleFile, system = '') =>
  flattened(codeSystems.find(one => names(system, one))?.concept);

const listedIn = (part: NonNullable<ValueSet['compose']>['include'] = []) =>
  part.flatMap(({system, concept}) => concept.map(one => ({...one, system})));

function membersOf(
  item: QuestionnaireItem,
  valueSet: ValueSet,
  file: ScaleFile,
) {
  const {compose: {include = [], exclude = []} = {}, expansion} = valueSet;
  if (expansion?.contains.length) {
    return flattened(expansion.contains).filter(one => !one.abstract);
  }
  const included = include.map(part =>
    part.concept.length > 0
      ? listedIn([part])
      : conceptsOf(file, part.system).map(one => ({
          ...one,
          system: part.system,
        })),
  );
  const isByRule = [...include, ...exclude].some(
    part => part.filter.length + part.valueSet.length > 0,
  );
  if (
    isByRule ||
    included.some(some => some.length === 0) ||
    exclude.some(part => part.concept.length === 0)
  ) {
    throw new UnfitScale(
      `The value set of item ${item.linkId} does not list its options. Use a file in which it is expanded.`,
    );
  }
  return included
    .flat()
    .filter(one => !listedIn(exclude).some(other => isSame(one, other)));
}

function describeAll(
  item: QuestionnaireItem,
  file: ScaleFile,
  wording: QuestionnaireWording,
) {
  function describeCoding(coding: Concept, others: Concept[] = []): Described {
    const places = [
      coding,
      ...[...others, ...conceptsOf(file, coding.system)].filter(other =>
        isSame(coding, other),
      ),
    ];
    const worded = places.find(({display}) => display) ?? coding;
    const designations = places.flatMap(({designation}) => designation);
    const label = wording(worded.display, worded._display, designations);
    return {id: coding.code ?? worded.display, label, places};
  }

  function describeOption(option: AnswerOption): Described {
    const {valueCoding, valueString, _valueString, _valueInteger} = option;
    if (valueCoding) {
      const described = describeCoding(valueCoding);
      return {...described, places: [option, ...described.places]};
    }
    const id = valueString ?? option.valueInteger?.toString();
    const places = [option, _valueString, _valueInteger];
    return {id, label: wording(id, _valueString), places};
  }

  const reference = item.answerValueSet;
  if (item.answerOption.length > 0 || reference === undefined) {
    return item.answerOption.map(describeOption);
  }
  const valueSet = file.valueSets.find(one => names(reference, one));
  if (!valueSet) {
    throw new UnfitScale(
      `The options of item ${item.linkId} are in the value set ${reference}, which is not in the file.`,
    );
  }
  return membersOf(item, valueSet, file).map(member =>
    describeCoding(member, listedIn(valueSet.compose?.include)),
  );
}

const weightsIn = (place: Element | Concept | undefined) =>
  [
    ...extensionsOf(place, ...WEIGHT_NAMES),
    ...(place && 'property' in place ? place.property : []).filter(({code}) =>
      WEIGHT_NAMES.includes(code ?? ''),
    ),
  ].flatMap(
    ({valueDecimal, valueInteger}) => valueDecimal ?? valueInteger ?? [],
  );

/** An item's options in the file's order, with whatever weights the file gives them. */
export function optionsOf(
  item: QuestionnaireItem,
  file: ScaleFile,
  wording: QuestionnaireWording,
): Option[] {
  const seen = new Set<string>();
  return describeAll(item, file, wording).map(({id, label, places}) => {
    if (!id || !label) {
      throw new UnfitScale(`An option of item ${item.linkId} has no wording.`);
    }
    if (seen.has(id)) {
      throw new UnfitScale(`Item ${item.linkId} has the option ${id} twice.`);
    }
    seen.add(id);
    const [weight, other] = new Set(places.flatMap(weightsIn));
    if (other !== undefined) {
      throw new UnfitScale(
        `The option ${id} of item ${item.linkId} has two weights, ${weight} and ${other}.`,
      );
    }
    return weight === undefined ? {id, label} : {id, label, weight};
  });
}
