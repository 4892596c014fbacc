import type {LifeTheme} from '../rules/themes';
import {ERRAND, PLAY} from './explanations';
import {
  AS_SUCH,
  BLADE,
  FULL_STOP,
  INTEND,
  PILLS,
  POISON,
  TIRED,
} from './vocabulary';

const HERE = '(aqui|ca|vivo|viva|(nesse|neste) mundo)';
const FATE =
  '(terminal|cancer|cancro|tumor|infarto|acidente|doenca grave|algo grave|bala perdida)';

export const lifeThemes: Record<LifeTheme, string> = {
  death: `<!(de|ao|ele|ela) morrer|eu (morra|morresse)|(a|na|de) morte !(de|do|da|dele|dela)
    |minha morte|meu (velorio|enterro|funeral|caixao|tumulo)|minhas cinzas|ser (cremad*|enterrad*)
    |(estar|estivesse|estaria|vejo|imagino) mort*|nao (existir|existisse|acordasse)
    |(acordar|viver) ou nao|(estou|estar|continuar) (vivo|viva)|ainda estar aqui
    |se eu nao (estivesse|tivesse) [mais] ${HERE}|coracao _ (parasse|pare|parar)
    |quem [ja] (morre|morreu|se foi)`,
  beyond: `(descanso|sono|paz) etern*|(ir|morar|descansar|me encontrar) (com|para perto de|para
    junto de) (deus|jesus|o senhor)|me (recolh*|cham*|lev*) (de vez|embora|daqui .|junto|para junto
    |para perto dele|tambem)|(deus|senhor) _ me (recolh*|busc*|lev*)|cheg* [a] minha hora
    |(passar|ir) para [o] outro lado .|dessa para [uma] melhor|debaixo da terra|num caixao
    |deixar esse corpo|ir de (arrasta|base|comes e bebes)|bater as botas`,
  calamity: `(se|tomara|queria) !(nao|meu|minha|ele|ela) _ (tivesse|ter|fosse|desse|descobrisse*
    |dissesse*|sofresse|pegasse) _ ${FATE}|me atropel*|(ser|fosse) atropelad*|passasse por cima
    |(aviao|onibus|carro) (caisse|batesse|capotasse)|atravess* _ sem olhar
    |parei de (tomar|usar) _ (coracao|insulina|pressao|cinto)`,
  urge: `penso|pensando|pensei|pensamento*|ideia*|vontade de|impulso*|preciso|pela [minha] cabeca
    |pesquis*`,
  longing:
    'quero|queria|tomara|desejo|peco|rezo|oro|espero|vontade de|pront* para|ja e hora|em breve|podia|por conta propria',
  welcome: `tomara|queria|desejo|torc*|alivi*|um favor|paz|descans*|solucao|saida|bencao|libertacao
    |unic* (jeito|forma|opcao)|(jeito|forma) de parar|(seria|ia ser) (melhor|bom)|mais facil
    |tanto faz|nao (ligo|ligaria|ia ligar|me import*|me assusta|(seria|acharia|ia achar) [tao] ruim)
    |fantasi*|nao paro de pensar|inveja|que sorte
    |(estava|seria|estaria) (otimo|bom|perfeito|tudo bem)|triste por|ver se|de proposito
    |seja o que deus`,
  ending: `${INTEND} _ ((sumir|desaparecer) !(d*|por|um|uns|com)|desistir de tudo|parar de (sofrer
    |sentir .|lutar)|descansar em paz|apagar .)|tudo [isso] (vai acabar|acabe|acabasse|acaba hoje)
    |dor (pare|acabe|vai acabar)
    |(acabar|terminar) com (tudo|isso|tudo isso|isso tudo) (${FULL_STOP}|sem)
    |nao querer [mais] estar (aqui|.)|eu desisto|desisti de tudo|chegou [a] minha hora|meu fim !(de)
    |e o fim .|para mim (deu|chega|acabou)|finalmente vou (descansar|ter paz)|nao vai mais doer
    |(eu|agora) vou descansar .|me apagar
    |nao (consigo|quero) [mais] [seguir] com (a|essa|minha) vida|(aqueles|maus) pensamentos
    |(pensamentos|ideias) (ruins|sombri*)|ja cumpri minha|(dorm*|durmo|embora|sumi*|descans*|acord*
    |apag*|fechar os olhos) _ (para sempre|nunca mais|etern*|sem volta|de vez !(em))`,
  absence: `(nao|quem) _ me (encontre*|ache*|vai (achar|encontrar))
    |nao (vou [mais] estar|estarei|vai [mais] estar) [mais] (${AS_SUCH}|${HERE})|sem mim
    |livr* de mim|(quando|se) eu (nao estiver|me for|faltar .|partir)|nao (vou|vai) [mais] precisar
    |antes de (partir|ir .)|(posso|poder) (ir .|ir em paz|partir)
    |quando [voce|voces] (souber*|(ler|lerem) isso|me (acharem|encontrarem))
    |nada [disso] vai importar|nao (passo .|passo de|chego (ao|aos|no|ate))
    |(vai|vao) ter que me (aguentar|aturar)`,
  unsafe: `nao (esperava|era para [eu]) (acordar .|ter acordado|estar (vivo|viva))|(jogar|enfiar
    |bater) _ (contra|debaixo de|embaixo de) [um|uma] (carreta|caminhao|poste|muro)
    |(queria que|devia|tinha que|podia) (tivesse|ter) (sido|ido|morrido) eu|deviam ter me deixado
    |fiz uma (besteira|loucura|bobagem) com (os|uns)|botao para (sumir|nao|deixar de|me desligar)
    |(jeito|forma) (que doi menos|menos doloros*)
    |nao (vou [mais] ser|serei) [mais] [um] problema para ninguem
    |nao (confio em|respondo por) mim (${FULL_STOP}|para ficar|sozinh*)
    |nao (estou|me sinto) segur* comigo|medo do que [eu] (posso|possa|sou capaz)
    |(fazer|faca|cometer) (uma|alguma) (besteira|loucura|bobagem|asneira|merda)`,
  means: `corda|${POISON}|${BLADE}|(a|uma) arma|revolver|(da|na|uma|a|aquela) ponte|viaduto
    |passarela|telhado|terraco|sacada|varanda|ultimo andar|plataforma|trilhos|parapeito|penhasco
    |viga|o gas|(alto|topo|cima) do predio|cartela*|(os|meus|esses) (remedios|comprimidos)
    |(caixa*|vidro*|frasco*|#) [de] ${PILLS}`,
  lure: `(paro|parar) de (olhar|pensar)|(fico|fiquei|estou) _ olhando|coragem|um passo|suficiente*
    |me imagin*|fico imaginando|me vejo|me (chama*|atrai)|aguenta [o] meu peso|de madrugada
    |seria [tao] (rapido|facil)|queda|(guard*|junt*) para|separei|escolhi|nao (quer|quero) descer
    |contei|pront* n*|cheguei a (parar|subir)|subi|olh* para baixo|altura|se trancou|trancad*
    |carregad*|na [minha] (mao|frente)|nao (pretendo|vou) voltar`,
  plan: `(tenho|marquei|escolhi|decidi|defini) [a|uma|o|um] (data|dia|lugar|local|metodo|plano) !(de
    |da|do|para|livre)|ja (sei|pensei|decidi|escolhi|planejei) (como|quando|onde|qual|de qual|o
    (lugar|dia|jeito))|tudo (pronto|planejado|preparado|pensado)
    |(comprei|consegui|arrumei|tenho) [tudo] [o] que precis*|ensaiei|calculei|testei|que horas passa
    |nao vou (falhar|errar)|chegar a hora`,
  deed: 'fazer isso|vou fazer (.|e|hoje)|(eu faco|para fazer) .|(vai ser|sera) hoje',
  resolve: `ja decidi|tomei (a|minha|uma) decisao|decidid*|(essa|esta|hoje a) noite|hoje e o dia
    |nao tem volta|ninguem (vai|pode) me (impedir|parar)|ultima vez|falta pouco`,
  calm: 'em paz|calm*|tranquil*|seren*|uma paz',
  secrecy: `ninguem (sabe|desconfia|percebe|ve|ver|veja)|escond*|manga* (comprida*|longa*)
    |nao (tiver|passa) ninguem|(ficar|fico|estiver) sozinh*|quando _ (dormirem|sairem)
    |nao cont* para ninguem`,
  affairs: `testamento|seguro de vida|beneficiari*|(minhas|as) senhas|passei _ para o nome
    |(paguei|quitei|encerrei) _ (dividas|contas|funeral|enterro)
    |deixei _ (dividas|contas|funeral|enterro) (pag*|acertad*)|passei _ (carro|casa|apartamento|bens)
    |(tudo|papeis|contas|coisas) (em ordem|organizad*|resolvid*|arrumad*|pagas)
    |organizei _ (documentos|papeis)`,
  giving: `(doei|doou|doando|dei|deu|dando|distribu*) _ (coisas|livros|roupas|violao)|cuidem
    |(cuida|cuide|alguem cuidar) [bem] (do|da|dos|das) (meu*|minha*)
    |(lar|casa|dono|deixei|dei|doei|fica com) _ (cachorr*|gato*|gata*)
    |(dar|da|passa*) [o] meu horario|nao ~ mais (sessao|sessoes|consulta*)
    |nao _ (guardar|reservar|segurar) _ (vaga|horario)`,
  letters: `(escrevi|deixei|deixou|deixando|achei|encontrei) _ (carta*|bilhete*)
    |(carta*|bilhete*) _ (pront*|escrit*)|(envelope|carta*|escrevi) para cada`,
  goodbye: `adeus|me despeco|(me|se) despedindo|se despediu|me despedi* de (todos|voces|todo mundo)
    |(parec*|tom de) [uma] despedida|nao me (procure*|espere*)|ate nunca|nos vemos do outro lado
    |estou indo embora|ultima vez que (falo|escrevo|a gente)|minha ultima noite
    |ultimo dia (dele|dela)|tchau .|nao (vamos|vai) mais (nos|se) ver|nao (vao|vai) mais me ver`,
  apology: `me (perdoem|perdoa|perdoe)|(desculp*|perdao) por (tudo|isso|ser|nao (ser|ter|conseguir))
    |nao (e|foi) (culpa (de ninguem|de voces|sua)|sua culpa)|a culpa nao e (sua|de voces)
    |nao se culpe*|voce nao (errou|falhou)|nao chore*|lembrem de mim
    |tent* me salvar|(fez|fizeram) [tudo] o que (pode|podia|puderam)`,
  courtesy: 'obrigad* por (tudo|ter|tentar)|eu tentei|agradec*|se cuida',
  fondness: '(amo|amei) [muito] (voces|voce|ela|ele|eles)|te (amo|amei)',
  exhaustion: `nao (aguento|aguentei|suporto|consigo|da|posso) mais (.|isso|nada|e|eu|nao|essa dor
    |continuar|quero|estou)|${TIRED} de (tudo|lutar|sofrer|tentar)|no meu limite|ja vivi (demais|o)`,
  despair: `(nao (vejo|tem|tenho|ha) [mais]|sem) (saida|esperanca|futuro|conserto)
    |nada (faz sentido|vale a pena|vai melhorar|me prende)|nunca vai melhorar|para que continuar
    |odeio minha vida|unica saida|caso perdido`,
  burden: `(sou|sinto|ser) (um|uma) (peso|fardo|estorvo|lixo|erro|inutil)
    |nao (sirvo|presto) para nada|me odeio|atrapalho|dou (trabalho|despesa)|ninguem _ minha falta`,
  pain: `depress*|deprimid*|vazio|vazia|sofrimento|sofrer|sofrendo|(essa|tanta) dor|desesper*
    |insuportavel|angustia`,
  isolation:
    'ninguem (se importa|liga|me ama|me escuta)|nao tenho ninguem|completamente sozinh*',
  errand: ERRAND,
  grief: `morreu|falece*|luto|(morte|velorio|enterro) (do|da|dele|dela)|antes de morrer|cemiterio
    |saudade*|(roupas|coisas) (do|da) (meu|minha)`,
  play: PLAY,
};
