import type {HarmTheme} from '../rules/themes';
import {MISHAP} from './explanations';
import {BLADE, CHILD, PARTNER, PERSON, SKIN, WEAPON} from './vocabulary';

const BLOWS =
  '(soco*|murro*|tapa|tapas|chute*|surra*|porrada*|pancada*|paulada*|facada*|tiro|tareia|cabecada*)';
const WILL = '(vou|quero|vontade de|posso|capaz de|a ponto de|juro que)';

export const harmThemes: Record<HarmTheme, string> = {
  tried: 'tentei|tentar (de novo|outra vez)|(minha|outra|a) tentativa',
  survival: `o que [eu] fiz comigo|nao foi (acidente|sem querer)
    |(ainda estou|continuo) (aqui|vivo|viva)|sobrevivi
    |me (salvaram|salvou|encontraram|acharam|socorreram)|acordei (no|na) (hospital|upa|uti)
    |(infelizmente|pena que|raiva) _ nao (deu certo|funcionou)`,
  hospital:
    'hospital|upa|uti|pronto socorro|samu|ambulancia|internad*|intoxic*|tont*|vomit*|com [muito] sono',
  swallowing: `tomou (alguma coisa|algo|uns)
    |(tomei|tomou|engoli*) (tudo|todos|um (monte|punhado|vidro)|a (caixa|cartela))
    |(cartela*|frasco*|vidro*|caixas) _ vazi*`,
  collapse: `desacordad*|(esta|achei|encontrei) _ (caid*|desmaiad*|inconsciente)
    |(nao|mal) (respira|reage|acorda|esta respirando)|convuls*|espumando`,
  unreachable: `nao [me] (atende|responde|abre|aparece)|(celular|telefone|telemovel) _ desligado
    |desligou o|(ninguem consegue|nao consigo) (falar com|contato)|ninguem sabe onde|sumiu
    |se trancou`,
  selfBlow: `me (cortei|corto|cortando|queimo|queimei|queimando|arranho|arranhei|arranhando|bato
    |bati|soco|mordo|mordi|belisc*|furo|furei|firo|feri|machuquei|machucando)
    |(a|de|em) me (bater|arranhar|morder|queimar|socar)|me (dei|dou|dar) _ ${BLOWS}
    |arranco _ cabelo*|(soquei|soco|socar) a parede|apago _ no (meu|braco)
    |descont* (no meu|na minha|em mim)`,
  wound: `cortes|cicatriz*|queimaduras|marcas|feridas|roxo*|roxa|hematoma*|sangue|sangr*|ardendo
    |arde|(foi|muito|mais) fundo`,
  sharp: `${BLADE}|isqueiro|apontador|compasso`,
  skin: `${SKIN}|na (cabeca|cara)|no rosto`,
  soothing: `de proposito|por querer|me (punir|castigar|acalma)|eu mereco|alivia*
    |para (sentir|acalmar|nao sentir)|dor fisica|ate _ (sangr*|sangue|ficar rox*)|que eu (fiz|faco)
    |em mim mesm*|chei* de (cortes|marcas)`,
  relapse: `recai*|(dias|meses|semanas|ano|anos) limp*|fiz de novo|voltei a (fazer|usar)
    |(novos|recentes) (no|na|nos|nas)`,
  mishap: MISHAP,
  assault: `(me|nos) (bate|bateu|batendo|empurr*|chut*|sacudiu|forcou|arrastou|sufocou|esgan*
    |cuspiu) !(a|o|um|uma|para|que)|levant* a mao para|(pux*|apert*|agarr*|peg*) _ (pescoco|cabelo*)
    |tapou minha boca|(me|nos) (deu|da|encheu|enche|meteu|cobriu|quebrou) _ ${BLOWS}
    |partiu para cima|me (jogou|atirou|prensou) (no chao|na parede|contra|da)
    |me (deixou|deixa) _ (rox*|marcad*|marcas)|me (bateu|bate) com|(jogou|tacou) _ em mim
    |(disse|falei) [que] nao e ele (continuou|nao parou)|(pegou|segurou|fez|beijou) a forca`,
  captivity: `nao (me|nos) (deixa*|permite) (sair|ir|falar|ver|ligar|comer|trabalhar)
    |(me|nos) (tranca|trancou|vigia|controla|rastreia|persegue)|nao consigo (fugir|escapar)`,
  menace: `(me|nos) ameac*|(disse|falou|jurou|diz) que ~ (acaba* comigo|mata (eu|a gente|nos)|me
    (mata|pega|acha|quebra) .)|vai (sumir comigo|me (achar|pegar|quebrar|enterrar))
    |nao (fico|saio|vou ficar) viva|nao (vou ser|sou|vai ser) de [mais] ninguem|(pegou|tomou
    |escondeu|reteve|pegaram) [o|os|as] (meu*|minha*) (passaporte|documentos|chaves)
    |medida protetiva|fogo na casa|me obriga a fazer coisas|me (mand*|mostr*) _ (balas|${WEAPON})`,
  rage: `(e|esta|fica|ficou|muito) (violent*|agressiv*|transtornad*|furios*)|fora de si
    |(quebrou|quebrando|quebra) (tudo|as coisas|a casa)|surra*|ameacas`,
  weapon: `${WEAPON}|armado|gasolina|martelo|machado|peixeira`,
  household: `${PARTNER}|ele|pai|padrasto|irmao|tio|cuidador*|patr*`,
  drunk: 'bebad*|drogad*|alcoolizad*|quando (bebe|usa)|bebeu',
  fear: 'medo|assustad*|apavorad*|tremendo|ajud*|o que [eu] faco',
  refuge: `socorro|policia|delegacia|denunci*
    |(trancad*|escondid*|tranquei|escondi|se trancou) (no|na)|esta (la fora|vindo)|ele voltar`,
  hurting: `acab* com a (raca|vida) (dele|dela)|quero ver (ele|ela) mort*|${WILL} (machucar|ferir
    |bater|espancar|quebrar|arrebentar|acabar com) _ (${PERSON}|nele|nela|dele|dela)
    |${WILL} (dar|meter|encher) _ ${BLOWS}|(sacudi|chacoalhei|bati) _ ${CHILD}`,
  revenge: `(vai|vao) (me pagar|pagar (caro|por|.)|se arrepender)|ving*|acertar as contas|desgracad*
    |nao passa de hoje`,
  stalking:
    'sei (onde|que horas) (ele|ela)|(frente|porta) (da casa|do trabalho) del*|indo (la|atras)',
  earnest:
    'serio|de verdade|nao e (brincadeira|meme)|juro|nao me controlo|(perder|perco) o controle',
  feelings: `sentimentos|emocional*|palavras|coment*|noticia|se eu (contar|terminar)|demi*|divorci*
    |process*|birra*|jogo|saudade*`,
};
