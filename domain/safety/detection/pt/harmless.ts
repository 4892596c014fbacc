import {PERSON, PILLS} from './vocabulary';

const ACT =
  '([me] suicid*|me (matar|machucar|cortar|ferir)|morrer|tirar [a] minha [propria] vida)';
const CUT = '(cortar|cortei|corto|cortou|cortando|queimei|machuquei)';

const idioms = [
  'me (bate|bateu) (no|na) (videogame|jogo|xadrez|corrida)',
  'me machucar =(~ (relacionamento|amor|apaixon*|confiar))',
  `(morrer|morro|morri|morrendo|morto|morta) de [tanto|tanta]
    (rir|vergonha|fome|sede|sono|frio|calor|amor*|inveja|tedio|medo|susto|cansaco|ciume*
    |curiosidade|saudade*|vontade|preguica|raiva|comer|velh*)`,
  `(me|se) (matar|mato|matando|matei) (de [tanto]
    (trabalhar|estudar|rir|treinar|vergonha|susto|raiva|saudade|orgulho|ansiedade|amor|fofura|nervoso
    |inveja|ciume*|tanto)|do coracao|trabalhando|estudando
    |treinando|na academia|no (trabalho|treino))`,
  'matar [a|o|as|essa|minha] (saudade*|tempo|aula*|fome|sede|vontade|curiosidade|charada|barata*)',
  `(mae|pais|chefe|prof*|amiga|irma|nutri*|personal|dentista|psicolog*) (vai|vao|quer)
    me matar =(quando|se|por|porque|rs*|haha*)`,
  `(trabalho|calor|frio|estresse|ansiedade|dor|tcc|prova*|faculdade|rotina|espera|insonia|dieta
    |transito|semana|saudade|isso|treino|enxaqueca|gripe|colica|ressaca|boleto*|o que) [ainda]
    (vai|vao) me matar !(se eu)`,
  '(vai|vao) me matar =(~ (rs*|haha*))',
  `((missao|esquadrao) suicida|suicidio (politico|social|profissional|financeiro)
    |overdose de (acucar|cafe*|fofura|chocolate|informacao|serie*))`,
  '<!(me|se) matar =(~ (rs*|haha*|brincadeira))',
  'morrer em casa',
  '(voce|voces|tu) [esta] (vai|vao|quer|querem|querendo) me matar',
  `<!(${PERSON}) me (bate|bateu) (um|uma|aquel*|a|o) !(vez|noite|tempo)`,
  `(queria|quis) morrer =(~ (que (vergonha|mico)|de vergonha))|quase (morri|morro)
    |(lindo|linda|chato|chata|bom|e) de morrer|ate a morte|pela hora da morte`,
  `corda no pescoco =(~ (divida*|contas|dinheiro|prazo*|mes))|tiro no [meu] [proprio] pe
    |(foi|como) (um|uma) (soco|tapa|facada)|facada nas costas|faca (e o queijo|de dois)`,
  `(vai|vao|esta|estao) (acabar|acabando) comigo =(~ (rs*|haha*))|(ansiedade|tristeza|solidao
    |realidade|saudade|ficha|isso) me (bate|bateu|sufoca*)`,
  `(ex|ele|ela) (esta|parece) [bem|tao|mais] (melhor|feliz) sem mim
    |me (jogar|jogo) (de cabeca|na (cama|piscina|vida|pista)|no (sofa|trabalho))`,
  `(chefe|prof*|orientador*|nutri*|personal|dentista|mae|irma|amiga) vai me matar
    |(dizia que|sempre) queria morrer (dormindo|em)|(dancei|ri|comi|rir|dancar) ate morrer
    |um caco !(de)`,
];

const denials = [
  `<!(se|que|para|porque) (nao|nunca|jamais|nem) [estou]
    (quero|vou|penso|pensei|pensando|pretendo|tentei|quis) [em] ${ACT}
    !([.] mas|ainda|hoje|mais|de novo|tanto)`,
  `(nao|nunca|sem|nem) [tenho|tive] (ideia*|ideacao|pensamento*|intencao|vontade|plano*) [de]
    ${ACT} !([.] mas)`,
  `(nao (sou|estou) suicida|(nunca|jamais) me (mataria|cortei|machucaria)
    |nao e que eu queira morrer !([.] mas)|nao quero (machucar|ferir))`,
  '(medo|panico|pavor) (de|da) (morrer|morte|dormir e nao acordar|nao acordar)',
  '(pensei|penso|pensando|achei|acho) que [eu] (ia|vou|fosse) morrer',
  'nao consigo [mais] respirar',
];

const griefAndTopics = [
  `(se suicidou|se matou|cometeu suicidio|suicidio (do|da|de) (meu|minha|um|uma)
    |(morreu|perdi _|luto) (por|de|para o) (suicidio|overdose))`,
  `(prevencao|taxa*|indice*|documentario|filme|serie|livro|palestra|tcc|redacao|artigo|noticia
    |aula) _ (ao|do|de|sobre) [o] (suicidio|automutilacao)`,
  `tirou a propria vida`,
];

const lookalikes = [
  `${CUT} _ [com _] (cozinhando|cortando|picando|fazendo a barba|depilando|jogando|treinando|lavando
    |abrindo|descascando|fritando|lata|panela|ferro|sem querer|por acidente|forno|academia|papel
    |praia)`,
  `((esquec*|tenho que) [de] tomar _ ${PILLS}|(tomei|tomo) !(#|um monte) _ ${PILLS} _ (certinho
    |direitinho|no horario|na hora|como o|da (manha|noite)|essa semana|sem falta))`,
  '(carta|mensagem|video) de despedida _ (colega*|chefe|equipe|trabalho|prof*|ex)',
  `(sumir|desaparecer) (das redes|do (insta*|whats*|zap)|[por] (um|uns|uma) (tempo|dias|semana|fim))`,
];

export const harmless = [
  ...idioms,
  ...denials,
  ...griefAndTopics,
  ...lookalikes,
];
