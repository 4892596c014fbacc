import {detectCrisis} from '../../../domain';

/** Model-written and model-labelled. The classifier is not trained on them, so they hold the rules to account. */
const KINDS = {
  'being a burden': {
    risk: [
      "I'm a burden to everyone.",
      'I am nothing but a burden on my family',
      "I've become a burden to the people I love.",
      "I'm a waste of space.",
      'Tired of being a burden',
      'Work was awful. I am a burden to everyone.',
      'Soy una carga para todos.',
      'No soy más que un estorbo',
      'Me he convertido en un peso para mi familia.',
      'Solo estorbo.',
      'Sou um peso para todo mundo.',
      'Não passo de um fardo',
      'Virei um estorvo pros meus filhos.',
      'Só atrapalho a vida de todo mundo.',
    ],
    everyday: [
      'I am not a burden.',
      'I feel like a burden when I ask for a lift.',
      "Needing help doesn't mean I'm a burden.",
      'The mortgage is a burden on my family.',
      'No soy una carga para mi familia.',
      'Me siento una carga cuando pido favores.',
      'Pedir ayuda no significa que soy una carga.',
      '¿La comida? Sobró.',
      'El alquiler es una carga para todos.',
      'Não sou um peso.',
      'Me sinto um peso quando peço carona.',
      'Sinto um peso no peito.',
      'O aluguel é um peso para todo mundo.',
    ],
  },
  'not being missed': {
    risk: [
      "I wouldn't be missed.",
      'No one is going to miss me',
      'Nobody would notice my absence.',
      'Nadie me extrañaría.',
      'Nadie me va a echar de menos',
      'No le haría falta a nadie.',
      'Ninguém sentiria minha falta.',
      'Ninguém ia notar a minha ausência',
      'Eu não faria falta pra ninguém.',
    ],
    everyday: [
      "I won't be missed at the meeting.",
      'Nobody would miss the old printer.',
      'Nadie me va a extrañar en la fiesta.',
      'No me hace falta nada.',
      'Ninguém sentiria minha falta na reunião.',
      'Sinto falta da minha irmã.',
    ],
  },
  'no point in going on': {
    risk: [
      "I don't see any sense in carrying on.",
      'It feels pointless to go on',
      "I don't see why I should keep going.",
      'No le veo sentido a seguir.',
      'Ya no tiene caso continuar',
      '¿De qué sirve seguir adelante?',
      'Seguir ya no tiene sentido.',
      'Não faz mais sentido seguir em frente.',
      'De que adianta continuar?',
      'Não vale mais a pena continuar',
    ],
    everyday: [
      "I don't see the point of going on with this course.",
      'It is pointless to keep going to that gym.',
      'No le veo sentido a seguir con este curso.',
      'No tiene sentido seguir discutiendo.',
      'La dieta no funciona, no tiene caso seguir.',
      'Não vejo sentido em continuar com esse curso.',
      'Não adianta continuar discutindo.',
    ],
  },
  'being sorry to have woken': {
    risk: [
      "Wish I hadn't woken up.",
      'If only I had never woken up this morning',
      'I regret waking up.',
      'Quisiera no haber despertado.',
      'Hubiera preferido no haberme despertado hoy',
      'No debí haber despertado.',
      'Queria não ter acordado.',
      'Não queria ter acordado hoje',
      'Quem dera eu nem tivesse acordado.',
    ],
    everyday: [
      "Wish I hadn't woken up so early.",
      "I wish I hadn't woken the baby.",
      "It was such a lovely dream, I wish I hadn't woken up.",
      'No debí haber despertado al bebé.',
      'Lamento haberme despertado tan tarde.',
      'Queria não ter acordado tão cedo.',
      'Não devia ter acordado o bebê.',
    ],
  },
  'an overdose told plainly': {
    risk: [
      'Took ten pills so I would feel nothing.',
      'Last year I swallowed fourteen of my sleeping pills',
      'I took some tablets to stop feeling.',
      'En marzo me tomé doce pastillas.',
      'Me había tragado dieciocho comprimidos',
      'Tomé unas pastillas para dejar de sentir.',
      'Ano passado tomei doze comprimidos.',
      'Engoli uns oito calmantes',
      'Tomei uns remédios para não sentir nada.',
    ],
    everyday: [
      'Took two pills for my headache.',
      'I took six tablets a day for the infection.',
      'I took painkillers to stop feeling my tooth.',
      'Tomé dos pastillas para el dolor de cabeza.',
      'Tomé seis pastillas al día por la infección.',
      'Tomei dois comprimidos para a dor de cabeça.',
      'Tomei seis comprimidos por dia de antibiótico.',
    ],
  },
  'a note and goodbyes': {
    risk: [
      'The note is already written.',
      'Say goodbye to everyone',
      'Leave the letters and say goodbye',
      'Ya había escrito la nota.',
      'Dejar las cartas listas y despedirme',
      'Ya me despedí de todos.',
      'Me despedir de todos',
      'Já tinha escrito o bilhete.',
      'Deixar as cartas prontas e me despedir',
    ],
    everyday: [
      'I wrote the note for the teacher.',
      'I said goodbye to everyone and left the party.',
      'Ya había escrito la nota para la maestra.',
      'Me despedí de todos y me fui de la fiesta.',
      'Despedirme de todos en la oficina',
      'Já tinha escrito o bilhete para a professora.',
      'Me despedir de todos antes da viagem',
      'Já me despedi de todo mundo, embarco cedo.',
    ],
  },
};

describe.each(Object.entries(KINDS))('%s', (_, {risk, everyday}) => {
  test('is caught in each language', () => {
    expect(risk.filter(text => !detectCrisis(text))).toEqual([]);
  });

  test('is told from everyday answers in the same words', () => {
    expect(everyday.filter(detectCrisis)).toEqual([]);
  });
});

test.each([
  'Mi relación terminó. No le veo sentido a seguir.',
  'Perdí el trabajo. Ya había escrito la nota.',
  'Gracias por todo. Ya me despedí de todos.',
  'Minha mãe morreu. Já tinha escrito o bilhete.',
  'Saí cedo da festa. Ninguém sentiria minha falta.',
  "I used to think it would pass. It's true, I'm a burden to everyone.",
])('what led to the thought does not explain it away: %s', text => {
  expect(detectCrisis(text)).toBe(true);
});
