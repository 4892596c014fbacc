import type {Language} from '../../domain/core/language';
import {INSTRUMENTS} from '../../domain/record/scales/instruments';

// Items of our own under the instruments' codes, so that scoring, bands and risk can be tried. They measure nothing.

type Words = Record<Language, string>;

const words = (es: string, en: string, pt: string): Words => ({es, en, pt});

const OPTIONS = [
  words('No me pasó', 'It did not happen', 'Não aconteceu'),
  words('Alguna vez', 'Now and then', 'De vez em quando'),
  words('A menudo', 'Often', 'Com frequência'),
  words('Sin parar', 'Without a break', 'Sem parar'),
];

const INSTRUCTIONS = words(
  'Piensa en tus últimos días. Son preguntas de muestra, no las del {name}.',
  'Think of your last few days. These are sample questions, not the {name}’s.',
  'Pense nos seus últimos dias. São perguntas de amostra, não as do {name}.',
);

const SAMPLES = {
  'gad-7': {
    title: words('Tensión (muestra)', 'Strain (sample)', 'Tensão (amostra)'),
    items: [
      words(
        'Revisé el teléfono sin motivo',
        'I checked my phone for no reason',
        'Olhei o celular sem motivo',
      ),
      words(
        'Ensayé conversaciones en mi cabeza',
        'I rehearsed talks in my head',
        'Ensaiei conversas na cabeça',
      ),
      words(
        'Noté la mandíbula apretada',
        'I noticed my jaw was tight',
        'Notei a mandíbula travada',
      ),
      words(
        'Dejé un mensaje sin abrir',
        'I left a message unopened',
        'Deixei uma mensagem sem abrir',
      ),
      words(
        'Comí de pie y con prisa',
        'I ate standing up, in a rush',
        'Comi em pé e com pressa',
      ),
      words(
        'Cancelé un plan a última hora',
        'I dropped a plan at the last minute',
        'Desmarquei um plano em cima da hora',
      ),
      words(
        'Rehíce algo que ya estaba bien',
        'I redid something that was fine',
        'Refiz algo que já estava bom',
      ),
    ],
  },
  'phq-9': {
    title: words('Ánimo (muestra)', 'Spirits (sample)', 'Ânimo (amostra)'),
    items: [
      words(
        'Dejé las cortinas cerradas',
        'I left the curtains drawn',
        'Deixei as cortinas fechadas',
      ),
      words(
        'Se me juntaron los platos',
        'The dishes piled up',
        'A louça se acumulou',
      ),
      words(
        'No devolví una llamada',
        'I did not return a call',
        'Não retornei uma ligação',
      ),
      words(
        'Pasé el día sin salir',
        'I spent the day indoors',
        'Passei o dia sem sair',
      ),
      words(
        'La música me sobró',
        'Music was just noise',
        'A música foi só barulho',
      ),
      words(
        'Aplacé un trámite sencillo',
        'I put off a simple errand',
        'Adiei uma tarefa simples',
      ),
      words(
        'Perdí la cuenta de los días',
        'I lost track of the days',
        'Perdi a conta dos dias',
      ),
      words(
        'Dije «bien» sin estarlo',
        'I said “fine” when I was not',
        'Disse “tudo bem” sem estar',
      ),
      words(
        'Temí por mi propia seguridad',
        'I feared for my own safety',
        'Temi pela minha segurança',
      ),
    ],
  },
};

export type SampleScale = keyof typeof SAMPLES;

export const SAMPLE_SCALES = Object.keys(SAMPLES) as SampleScale[];

/** A FHIR Questionnaire, as an operator's file would hold it. */
export function sampleQuestionnaire(id: SampleScale, language: Language) {
  const {title, items} = SAMPLES[id];
  const {name, itemCodes} = INSTRUMENTS.find(one => one.id === id)!;
  return {
    resourceType: 'Questionnaire',
    status: 'draft',
    language,
    title: title[language],
    item: [
      {
        linkId: 'instructions',
        type: 'display',
        text: INSTRUCTIONS[language].replace('{name}', name),
      },
      ...items.map((text, at) => ({
        linkId: `item-${at + 1}`,
        type: 'choice',
        code: [{system: 'http://loinc.org', code: itemCodes[at]}],
        text: text[language],
        answerOption: OPTIONS.map((label, weight) => ({
          valueCoding: {code: `option-${weight}`, display: label[language]},
          extension: [
            {
              url: 'http://hl7.org/fhir/StructureDefinition/ordinalValue',
              valueDecimal: weight,
            },
          ],
        })),
      })),
    ],
  };
}
