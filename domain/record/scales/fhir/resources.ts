import {z} from 'zod';

// The parts of FHIR R4 that a scale is read from. Anything else in a file is passed over.

const list = <Part extends z.ZodType>(part: Part) => z.array(part).default([]);
const text = z.string().optional();

const extensionSchema = z.object({
  url: z.string().default(''),
  valueDecimal: z.number().optional(),
  valueInteger: z.number().optional(),
  valueBoolean: z.boolean().optional(),
  // Published files have numbers here, in extensions that do not matter.
  valueString: text.catch(undefined),
  valueCode: text,
  valueMarkdown: text,
  valueCoding: z.object({code: text}).optional(),
  valueExpression: z
    .object({name: text, language: text, expression: text})
    .optional(),
  get extension() {
    return z.array(extensionSchema).optional();
  },
});

export type Extension = z.infer<typeof extensionSchema>;

const elementSchema = z.object({extension: list(extensionSchema)});

export type Element = z.infer<typeof elementSchema>;

const element = elementSchema.optional();

const codingSchema = elementSchema.extend({
  system: text,
  code: text,
  display: text,
  _display: element,
  abstract: z.boolean().optional(),
  designation: list(z.object({language: text, value: text})),
  property: list(
    z.object({
      code: text,
      valueDecimal: z.number().optional(),
      valueInteger: z.number().optional(),
    }),
  ),
});

/** A coding, or a concept of a value set or a code system. */
export interface Concept extends z.infer<typeof codingSchema> {
  concept?: Concept[];
  contains?: Concept[];
}

const concepts = z.lazy(() => z.array(conceptSchema)).optional();

const conceptSchema: z.ZodType<Concept> = codingSchema.extend({
  concept: concepts,
  contains: concepts,
});

const answerOptionSchema = elementSchema.extend({
  valueCoding: conceptSchema.optional(),
  valueInteger: z.number().optional(),
  _valueInteger: element,
  valueString: text,
  _valueString: element,
});

export type AnswerOption = z.infer<typeof answerOptionSchema>;

const leafSchema = elementSchema.extend({
  linkId: z.string().default(''),
  type: z.string(),
  code: list(conceptSchema),
  text,
  _text: element,
  repeats: z.boolean().optional(),
  readOnly: z.boolean().optional(),
  enableWhen: list(z.unknown()),
  answerOption: list(answerOptionSchema),
  answerValueSet: text,
});

export interface QuestionnaireItem extends z.infer<typeof leafSchema> {
  item?: QuestionnaireItem[];
}

const itemSchema: z.ZodType<QuestionnaireItem> = leafSchema.extend({
  item: z.lazy(() => z.array(itemSchema)).optional(),
});

const selectionSchema = z.object({
  system: text,
  concept: list(conceptSchema),
  filter: list(z.unknown()),
  valueSet: list(z.unknown()),
});

export const valueSetSchema = z.object({
  id: text,
  url: text,
  compose: z
    .object({include: list(selectionSchema), exclude: list(selectionSchema)})
    .optional(),
  expansion: z.object({contains: list(conceptSchema)}).optional(),
});

export type ValueSet = z.infer<typeof valueSetSchema>;

export const codeSystemSchema = z.object({
  id: text,
  url: text,
  concept: list(conceptSchema),
});

export type CodeSystem = z.infer<typeof codeSystemSchema>;

export const resourceSchema = z.looseObject({resourceType: z.string()});

export const bundleSchema = z.object({
  entry: list(z.object({resource: resourceSchema.optional()})),
});

export const questionnaireSchema = elementSchema.extend({
  id: text,
  url: text,
  name: text,
  title: text,
  _title: element,
  language: text,
  code: list(conceptSchema),
  contained: list(resourceSchema),
  item: list(itemSchema),
});

export type Questionnaire = z.infer<typeof questionnaireSchema>;

/** The extensions whose address ends in one of these names. */
export const extensionsOf = (
  owner: {extension?: Extension[]} | undefined,
  ...names: string[]
): Extension[] =>
  (owner?.extension ?? []).filter(({url}) =>
    names.includes(url.slice(url.lastIndexOf('/') + 1)),
  );
