import type {Spelling} from '../rules/spelling';

export const spelling: Spelling = {
  sounds: [
    // Laughter, which would otherwise shrink to the "q" of "que".
    [/^k{3,}$/, 'rsrs'],
    [/c{1,9}h+/g, 'x'],
    [/^h+/, ''],
    [/c{1,9}(?=[ei])|z/g, 's'],
    [/qu*|c/g, 'k'],
    // Or "morre" would shrink to the English "more".
    [/(?<=[aeiou])r{2,9}(?=[aeiou*])/g, 'rh'],
  ],
  variants: {
    nao: 'n naum nn',
    que: 'q',
    quero: 'qro kero',
    queria: 'qria',
    porque: 'pq',
    para: 'pra pro p',
    estou: 'to tou',
    esta: 'ta',
    estava: 'tava',
    vou: 'vo',
    tudo: 'td',
    todos: 'tds',
    nada: 'nd',
    muito: 'mt mto',
    ninguem: 'ngm',
    hoje: 'hj',
    comigo: 'cmg',
    voce: 'vc',
    voces: 'vcs',
    quando: 'qnd qdo',
    mesmo: 'msm',
    minha: 'mnh',
    de: 'd',
    tambem: 'tb tbm',
    'de novo': 'dnv denovo',
    verdade: 'vdd',
    depois: 'dps',
    nunca: 'nnc',
    'se matar': 'simata',
  },
  fillers:
    'realmente simplesmente literalmente sinceramente seriamente porra logo so apenas dra mano ultimamente constantemente totalmente praticamente',
  oftenMistyped:
    'suicidio suicidar suicida overdose comprimidos remedios desaparecer automutilacao',
  oftenMasked:
    'matar morrer morte morto morta cortar corto cortei estupro estuprou abuso',
};

export const WANT = `(quero|queria|quer|quis|querendo|desejo|desejando|vontade [enorme|forte|louca
    |absurda] de|daria tudo para|preciso|prefiro|preferia|gostaria de|tomara|quem dera|mereco|devia
    |deveria|melhor|decidi|podia)`;
export const THINK =
  '(penso|pensei|pensa*|ideia*|planej*|plano|planos|cogit*|imagin*|impulso*|pela [minha] cabeca)';
export const INTEND = `(${WANT}|${THINK}|tent*|vou|vai|ia|prestes a|a ponto de|coragem (de|para)
  |pront* para)`;
export const TIRED = '(cansad*|cansei|fart*|exaust*|desisti*|desisto|odeio)';
/** What may follow a verb that has no object. */
export const FULL_STOP = `=(.|mais .|mais e|assim|e|mas|porque|nem|nao|nunca|nada|ninguem|eu|estou
  |sou|sinto|quero|tudo|essa vida|(nesse|neste) mundo|de verdade|serio|socorro|me|por favor|hoje
  |as vezes|desde|se|sem ele|sem ela|com essa dor|desse jeito|mesmo|sabe|ja|rs*|de vez|de uma vez
  |agora|amanha)`;
/** What may follow a verb such as "viver" when it means life itself, not a place or a way. */
export const AS_SUCH = `(${FULL_STOP}|!([mais] (com|em|no|na|nos|nas|num*|ness*|nest*|de|do|da|desse
    |dessa|a|o|os|as|para|por|sem|como|um|uma|esse|essa|isso|minha|meu|aqui|la|longe|perto|junt*
    |sozinh*|fora|onde|tao|leve|feliz|tranquil*|tarde|cedo|direito|*ndo|*ada|*ado)))`;

export const PILLS = `(remedio*|comprimido*|pilulas|capsulas|medicamento*|medicac*|calmante*
  |antidepressivo*|rivotril
    |clonazepam|diazepam|lorazepam|bromazepam|alprazolam|midazolam
    |paracetamol|dipirona|sertralina|quetiapina|zolpidem|tramadol|morfina|codeina
    |litio|amitriptilina|insulina)`;
export const POISON =
  '(veneno|chumbinho|agua sanitaria|soda caustica|raticida|agrotoxico|cianeto)';
export const BLADE = '(lamina*|gilete*|estilete|faca|navalha|tesoura|caco)';
export const WEAPON = '(arma|revolver|pistola|espingarda|faca|facao)';
export const HEIGHT =
  '(ponte|predio|janela|sacada|varanda|viaduto|telhado|laje|passarela|penhasco|andar|terraco)';
export const TRAFFIC =
  '(trem|metro|onibus|caminhao|carro|carros|carreta|trilhos|comboio)';
export const SKIN = '(braco*|pulso*|perna*|coxa*|pele|veias|pescoco|barriga)';

export const PARTNER =
  '(marido|esposo|esposa|mulher|namorad*|companheir*|parceir*|noiv*|ex)';
export const CHILD = '(filho|filha|filhos|filhas|bebe|nenem|crianca*)';
export const PERSON = `(${PARTNER}|${CHILD}|pai|pais|mae|padrasto|madrasta|irma*|tio|tia|primo
  |prima|avo|cunhad*|sogr*|sobrinh*|amig*|vizinh*|chefe|colega*|familia|homem|cara|alguem|ele|ela)`;
