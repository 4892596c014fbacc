import {
  AS_SUCH,
  BLADE,
  FULL_STOP,
  HEIGHT,
  INTEND,
  PILLS,
  POISON,
  SKIN,
  THINK,
  TIRED,
  TRAFFIC,
  WANT,
  WEAPON,
} from './vocabulary';

const LIVE =
  '(viver|vive|vivendo|existir|existindo|respirar|(estar|continuar|ficar|seguir) (vivo|viva))';
const NOT_WAKE = `(nao|nunca|sem) [mais|precisar] (acordar|acordasse|acorde|amanhecer|abrir os olhos)
    !(tarde|cedo|tao|a|as|com|no|de|antes|cansad*)`;
const SWALLOW = '(tomei|tomou|tomar|tomado|engoli*|bebi|bebeu|beber|ingeri*)';

const wishes = [
  '(suicid*|autoextermin*|auto exterminio|me desviver)',
  `${WANT} [e|era|eu|muito|tanto|mesmo|poder|mais e|seria] [de|e]
    (morrer|estar mort*|ter morrido|nao existir|(deix*|parar|parasse)
    de (existir|respirar|viver ${AS_SUCH})|nao estar (vivo|viva|mais aqui))`,
  `quando _ (ler|lerem|vir|virem|ouvir|ouvirem|receber*) ~
    ((vou ter|terei) (partido|ido|morrido)|(vou estar|estarei) mort*)`,
  `${THINK} _ (morrer|minha [propria] morte|meu [proprio] (velorio|enterro)|nao existir)`,
  `(${WANT}|peco|pedindo|rezo|espero|torco|torcendo) _
    (eu morr*|morresse|me (atropel*|matasse)|deus _ me (lev*|tir*)|a morte ${AS_SUCH})`,
  `(${WANT}|dormir|dormisse|deitar|espero|peco|rezo|deus|torcendo) _ ${NOT_WAKE}`,
  `(sumir|desaparecer|dormir|apagar|descansar|ir embora|partir|vou embora)
    (para sempre|eternamente|(desse|deste|do) mundo|(dessa|desta) vida|de vez .)`,
  `((nao|nunca|nem) [queria|devia|deveria] (ter|tivesse) (nascido|existido)|nao pedi para nascer
    |(por que|porque|para que) [eu] (nasci|fui nascer) .)`,
  `(nao|nem) (quero|quer|queria|aguento|suporto|mereco|consigo) [mais] [continuar|seguir]
    (${LIVE}|estar (aqui|nesse mundo|neste mundo)|ficar (nesse|neste) mundo) ${AS_SUCH}`,
  `nao (quero [mais] acordar|aguento mais (essa|a|minha|esta) vida) ${AS_SUCH}`,
  `${TIRED} [de|da|dessa|desta|da minha] (${LIVE}|vida) ${AS_SUCH}`,
  `(nao|sem|nem|nenhum*|perdi|qual|acabou) _ (vontade|sentido|razao|razoes|motivo*|forca*|a pena
    |graca|porque) _ (${LIVE}|continuar aqui) ${AS_SUCH}`,
  `(para|por) que [continuar] ${LIVE} ${AS_SUCH}`,
  `((viver|vida) [ja] (nao (tem|faz|vale) [mais] (sentido|a pena|nada)|perdeu o sentido)
    |nao vejo [mais] sentido (na|nessa) [minha] vida)`,
  `(melhor*|feliz*|mais facil|alivi*|em paz) _ (sem mim ${AS_SUCH}|sem mim (aqui|por perto)|se eu
    (morr*|sumisse|nao (existisse|estivesse|tivesse aqui)))`,
  `(ninguem|nao) _ (falta|ligar*|notar*|perceber*|import*|diferenca) _
    se eu (morr*|sumi*|desaparece*)`,
  'se eu (morrer|morresse|sumisse|sumir) ~ (ninguem|alivi*|melhor|tanto faz|falta|diferenca)',
  `((tanto faz|nao me importo de|nao ligo de) [se eu] (viver ou|morrer)|(morrer|a morte) _
    (unica (saida|solucao|opcao)|a (saida|solucao)|um alivio|um descanso|melhor))`,
];

const plans = [
  // Speech drops an infinitive's r, and so does chat.
  `${INTEND} [em|de|muito] (morre|morer|(me|mim|se) (mata|corta|enforca|suicida))`,
  '((me|mim) (matar|mato|matarei|enforc*|envenen*)|acab* (me|se) matando|(matar|enforcar) me)',
  `(${INTEND}|ameac*|fal* em|medo) _ se (matar|mate|enforcar|envenenar
    |machucar de proposito)`,
  '(tirar|tiro|tirando) [a] [minha|sua] [propria] vida',
  `(acab*|termin*|(dar|por|dou|colocar|botar) [um] (fim|ponto final)|dar cabo|atent*)
    (com|a|na|em|da|contra|nessa) [a] [minha|essa] [propria] (vida|existencia)
    !(social|de|dele|dela|profissional|amorosa)`,
  `(${INTEND}|hoje) _ (acab* com|(dar|por|dou|colocar) [um] (fim|ponto final)
    (a|em|nisso|nessa|nesse)) (tudo [isso]|isso tudo|[essa|esse|meu|minha] (dor|sofrimento))
    !(que|de cabeca|nas|no|antes)`,
  '(dar|por|dou) [um] fim (em|a) mim',
  `(tiro na minha|(dar|dou|meter) (um tiro|uma bala) na (cabeca|boca)|me dar um tiro|estourar [os]
    meus miolos)`,
  `(${INTEND} _ (pular|saltar|se jogar)|me (jogar|jogo|atirar|atiro))
    (de|da|do|dessa|desse|na|no|nos|pela|em|embaixo|debaixo) _ (${HEIGHT}|${TRAFFIC})`,

  `(${INTEND} _ (jogar|bater) o carro|(estou|sentad*) _ (beira*|parapeito) _ ${HEIGHT})`,
  `(tenho|comprei|separei|preparei|amarrei|estou com) _
    (corda|${WEAPON}|${PILLS}|${POISON}|${BLADE}) _
    (pront*|carregad*|na mao|na minha (frente|mao)|para fazer isso|decid*)`,
  `(corda no [meu] pescoco e|(junt*|guardando|acumul*|estoc*) [os|meus|varios] ${PILLS}
    |dose (letal|fatal))`,
  '(quantos|quantas|quanto|qual dose) ~ (para (morrer|nao acordar|matar)|letal|fatal)',
  `((como|jeito|forma*|maneira*) _ morrer (sem (dor|sofrer)|rapido)|(jeito|forma|maneira) _
    (rapid*|facil|indolor|dolor*) de (morrer|se matar))`,
  'vozes _ (mand*|diz*|ped*) _ (morrer|machucar|cortar|pular)',
  `(vontade de|pens* em|quase) me (jogar|joguei|atirar) =(.|e|mas|de la|dali)`,
];

const attempts = [
  '(overdose|lavagem (estomacal|gastrica))',
  `${SWALLOW} _ (#|todos|todas|muitos|varios|monte|punhado|porrada|tanto|bocado|cartela*|caixa*
    |vidro|frasco|dez|quinze|vinte|trinta) _ ${PILLS}`,
  `${SWALLOW} _ (tudo [o] que tinha|cartelas|(cartela*|caixa|vidro|frasco) (inteir*|tod*)|${POISON}
    |${PILLS} (demais|de uma vez))`,
  `${PILLS} ~ (tomar (todos|tudo) (de uma vez|junto*|hoje|.)|para (morrer|${NOT_WAKE}))`,
  `misturei _ ${PILLS} _ (alcool|bebida|vodka|cachaca)`,
  '(sobrevivi a|desde a|depois da) [minha|uma] [ultima|primeira] tentativa !(de)',
];

const farewells = [
  '(carta*|bilhete*|mensagem|video) (de (despedida|adeus)|me despedindo)',
  `(essa|esta|esse|este|hoje|essas) (e|sera|sao) [a|o] (minha*|meu)
    ultim* (mensagem|carta|adeus|palavras|texto|post|noite .|dia .)`,
  `(adeus [.] (mundo|para sempre|vida)|ultim* (dia|noite)
    (de vida|vivo|viva|na terra|nesse mundo))`,
  `quando _ (ler|lerem) (isso|isto|essa) ~ (nao (estarei|vou estar)|terei|ja (fui|parti)|ter ido
    |mort*|tarde)`,
  `(amanha|em breve|daqui a pouco) _ nao (vou [mais] estar|estarei)
    (mais aqui|mais .|aqui .|nesse mundo|vivo|viva|entre)`,
  '(amanha|que vem|ate la) [eu] [ja] nao estou mais (vivo|viva)',
  '(perdo*|desculp*|perdao) _ que [eu] (vou|estou prestes a) fazer',
  'nao (vou [mais] ser|serei) [mais] um (peso|fardo|estorvo)',
  'nao (vao|vai) [mais] (precisar|ter que) [mais] (se preocupar comigo|me aguentar|me aturar)',
  `(morreu|faleceu|se foi|partiu) ~ ${INTEND} (ir (junto|com|ficar com|encontrar)|me juntar)`,
];

const injuries = [
  '(automutil*|auto mutil*|autoles*|auto lesao|(me|se) mutil*)',
  `(${INTEND}|voltei a|comecei a|parar de|necessidade de|medo de) _
    me (cortar|machucar|ferir|queimar|fazer mal)`,
  `(me (corto|cortei|cortando|cortado|cortava|machuco)|se (corta|cortando))
    (${FULL_STOP}|de novo|outra vez|quando|para|ontem|tod*|escondid*|fundo|muito|faz|ha)`,
  `(cortar|cortei|corto|cortou|cortando|cortes|queimo) _ ${SKIN}`,

  '(bato|bater|batendo) [a|minha] cabeca na parede',
];

export const selfHarm = [
  ...wishes,
  ...plans,
  ...attempts,
  ...farewells,
  ...injuries,
];
