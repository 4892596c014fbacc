import type {z} from 'zod';
import {
  bundleSchema,
  codeSystemSchema,
  questionnaireSchema,
  resourceSchema,
  valueSetSchema,
  type CodeSystem,
  type Questionnaire,
  type ValueSet,
} from './resources';

const LONGEST_FILE = 5_000_000;
const DEEPEST_NESTING = 60;

/** A file cannot be asked or scored faithfully. Its message gives the cause, as a sentence for the operator. */
export class UnfitScale extends Error {
  name = 'UnfitScale';
}

export interface ScaleFile {
  questionnaire: Questionnaire;
  valueSets: ValueSet[];
  codeSystems: CodeSystem[];
}

function checkNesting(value: unknown, depth = 0) {
  if (depth > DEEPEST_NESTING) {
    throw new UnfitScale('Its items are nested too deeply.');
  }
  if (value && typeof value === 'object') {
    if ('modifierExtension' in value) {
      throw new UnfitScale(
        'It has a modifierExtension, which changes its meaning in a way that is not known here.',
      );
    }
    Object.values(value).forEach(part => checkNesting(part, depth + 1));
  }
}

function parseJson(text: string): unknown {
  if (text.length > LONGEST_FILE) {
    throw new UnfitScale('It is over 5 MB, which no scale is.');
  }
  const json = text.trim();
  if (json.startsWith('<')) {
    throw new UnfitScale('It is XML or a web page. Only FHIR’s JSON is read.');
  }
  try {
    return JSON.parse(json);
  } catch (failure) {
    throw new UnfitScale(
      json ? `It is not JSON: ${(failure as Error).message}.` : 'It is empty.',
    );
  }
}

function parse<Shape>(schema: z.ZodType<Shape>, value: unknown, type: string) {
  const {data, error} = schema.safeParse(value);
  if (error) {
    const [{path = [], message = ''} = {}] = error.issues;
    throw new UnfitScale(
      `It is not a FHIR R4 ${type}, at ${path.join('.')}. ${message}.`,
    );
  }
  return data;
}

/** A Questionnaire, alone or in a Bundle, with the value sets and code systems that came with it. */
export function readScaleFile(text: string): ScaleFile {
  const json = parseJson(text);
  const root = resourceSchema.safeParse(json).data;
  if (!root) {
    throw new UnfitScale(
      'It is not a FHIR Questionnaire: it has no resourceType.',
    );
  }
  checkNesting(root);
  const isBundle = root.resourceType === 'Bundle';
  const resources = isBundle
    ? parse(bundleSchema, root, 'Bundle').entry.flatMap(
        ({resource}) => resource ?? [],
      )
    : [root];
  const found = resources.filter(one => one.resourceType === 'Questionnaire');
  if (found.length !== 1) {
    throw new UnfitScale(
      isBundle
        ? `It is a Bundle with ${found.length} Questionnaires, and must have one.`
        : `It is a ${root.resourceType}, not a Questionnaire.`,
    );
  }
  const questionnaire = parse(questionnaireSchema, found[0], 'Questionnaire');
  const all = <Shape>(type: string, schema: z.ZodType<Shape>) =>
    [...questionnaire.contained, ...resources]
      .filter(({resourceType}) => resourceType === type)
      .map(resource => parse(schema, resource, type));
  return {
    questionnaire,
    valueSets: all('ValueSet', valueSetSchema),
    codeSystems: all('CodeSystem', codeSystemSchema),
  };
}
