import {near} from '../notation';
import {BLADE, PARTNER, PERSON, PILLS, POISON, SKIN, WANT} from './vocabulary';

const MY_DEATH = `(eu (morrer|morra|morresse)|morrer .|minha morte|meu (velorio|enterro|funeral)
  |(estar|estivesse) mort*|me atropel*|(ser|fosse) atropelad*|nao (existir|existisse|acordasse)
  |coracao _ (parasse|pare))`;
const WELCOME = `(tomara|queria|desejo|torc*|alivio|favor|paz|descans*|solucao|saida
  |unic* (jeito|forma|opcao)
    |seria (melhor|bom)|mais facil|tanto faz|nao (ligo|ligaria|ia ligar|me import*)|fantasi*
    |nao paro de pensar)`;
const MEANS = `(corda|${POISON}|${BLADE}|arma|revolver|pistola|(os|meus|esses|de)
  (remedios|comprimidos)|cartelas|ponte|viaduto|telhado|terraco|trilhos|parapeito|(alto|topo|cima)
  do predio)`;
const INTENT = `(fazer isso|(paro|parar) de (olhar|pensar)|(fico|fiquei|estou) _ olhando|coragem
  |um passo
    |(vai ser|sera) hoje|quando _ (dormirem|sairem)|acabar com (tudo|isso)|suficiente*|despedi*
    |nao aguento mais)`;
const WOUNDS = '(cortes|cicatrizes|queimaduras|marcas)';
const VIOLENT =
  '(violent*|agressiv*|surra*|roxos|hematoma*|ameac*|medida protetiva|quebrando tudo)';
const AFRAID =
  '(medo|assustad*|apavorad*|ajuda*|socorro|policia|la fora|vindo)';

const CHOSEN = `(ja (sei|escolhi|achei|calculei|testei)|me imagin*|fico imaginando|me vejo
  |me (chama|atrai)|calcul*|aguenta [o] meu peso|de madrugada|que horas passa|nao (tiver|passa)
  ninguem|(ficar|estiver) sozinh*|seria (rapido|facil|tao facil)|queda|guardad* para|escondid*
  |chegar a hora|nao (pretendo|vou) voltar)`;
const LONGING = `(quero|queria|tomara|desejo|peco|rezo|oro|vontade de|pront* para|ja (e hora|podia)
  |em breve|podia)`;
const BEYOND = `(descanso eterno|sono eterno|paz eterna|(ir|morar|descansar|me encontrar)
  (com|para perto de|para junto de) (deus|jesus|o senhor)|me (recolh*|chame|chamar|levar|leve)
  (de vez|embora|daqui .|para junto|para perto dele)|(deus|senhor) _ me (recolh*|busc*)|cheg* [a]
  minha hora|(passar|ir) para [o] outro lado .|dessa para [uma] melhor|debaixo da terra|num caixao
  |deixar esse corpo)`;
const AFFAIRS = `(testamento|seguro de vida|minhas senhas|(doei|doando|dei|dando|distribu*) _
  (minhas|meus) (coisas|livros|roupas)|(tudo|papeis|contas|coisas)
  (em ordem|organizad*|resolvid*|pagas)|paguei _ (funeral|enterro)|(lar|casa|dono) para [o|a]
  (meu|minha) (cachorr*|gat*)|(envelope|carta|cartas) para cada)`;
const NO_FUTURE = `(nao vou [mais] precisar|quando eu (nao estiver|faltar|me for|partir)
  |antes de (partir|ir .)|(posso|poder) (ir .|ir em paz|partir)|falta pouco
  |ninguem (desconfia|ter que|tenha que)|nao (deixar|dar) (problema*|trabalho)|despedi*|(calma|paz)
  estranha)`;

/** What is seldom said outright: two ideas, each harmless alone, found close together. */
export const indirect = [
  `(separei|contei|juntei) _ ${PILLS} _ (hoje|essa noite|amanha)`,

  near(MEANS, CHOSEN),
  near(LONGING, BEYOND),
  near(AFFAIRS, NO_FUTURE),
  'se _ vale a pena (viver|continuar vivendo) !(em|com|de)',

  '(minha|essa) (vida|existencia) … (acabar com ela .|(dar|por) [um] fim nela|tira la)',
  '((partir|ir embora) sem (dor|sofrer)|imagin* _ nao existo)',
  'nao (saio|sai|vou sair|vai sair) [daqui] (vivo|viva)',
  '(doou|dando|deu) (tudo|[todas] as coisas) … (despedi*|nao _ precisar)',
  near(MY_DEATH, WELCOME),
  near(MEANS, INTENT),
  near(
    WOUNDS,
    `(recai*|manga* (comprida*|longa*)|que eu (fiz|faco)|escond* … ${SKIN}|${SKIN} … escond*)`,
  ),
  near('(despedi*|adeus)', 'nao [me] (atende|responde|abre|aparece)'),
  `(${PARTNER}|pai|padrasto|irmao|filho) … ${near(VIOLENT, AFRAID)}`,
  `(sobrando|nao (pertenco|me encaixo|devia estar)|(nao|nenhum*|sem) … (lugar|razao|motivo*|nada))
    _ ((nesse|neste|a esse|a este) mundo|nessa vida)`,
  '(comprei|arrumei|ja tenho|amarrei|preparei) (a|uma|o) (corda|veneno|chumbinho) !(para|de|nova)',
  `((nao me matei|(teria|tinha|ter) me matado|me (teria|tinha) matado)
    |fazer (algo|alguma coisa|mal) (contra mim|a mim|comigo mesm*))`,
  'atravess* _ sem olhar … (ver se|esperando|torcendo|de proposito|esperanca)',
  `(decepc*|lamento|odeio|raiva|triste) _ (ter acordado .|(estar|continuar|acordar|estou)
    (vivo|viva)|sobreviv*)`,
  `(nao (quero|pretendo|vou) (chegar|passar) (aos #|de hoje|dessa (noite|semana)|desse ano)
    |nao me (vejo|imagino) (vivo|viva))`,
  'unic* _ (me (mantem|prende|segura) (vivo|viva|aqui)|(estou|continuo) (vivo|viva))',
  `(quantos ${PILLS} _ (precis*|sao necessarios)|que (andar|altura) … morrer)`,
  `(tenho|marquei|escolhi|decidi) [a|uma|o] (data|dia) …
    (sei como|o metodo|o jeito|as cartas|ninguem sabe)`,
  `((encontr*|ach*) [o] meu corpo (.|quando|depois)|tentei …
    (acordei no hospital|sobrevivi|me salvaram|me encontraram))`,
  `(${WANT} (sumir|desaparecer|ir embora) e (nunca|nao) [mais] voltar|a vida nao e para mim
    |nao tenho [mais] (por que|pelo que|por quem) viver)`,
  `${PERSON} … (entra|vem|deita) (no|na) (meu|minha) (quarto|cama) …
    (toca*|passa a mao|mexe|faz coisas)`,
  `${PERSON} … ((apertou|pegou|segurou|agarrou) _ pescoco|quebrou (meu|minha)
    (nariz|braco|costela|dente)|me jogou (contra|na parede|no chao|da escada))`,
  '(dias|meses|semanas|anos|tempo) sem me (cortar|machucar)',
];
