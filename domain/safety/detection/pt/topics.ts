import {near} from '../rules/notation';
import type {Topics} from '../rules/languageRules';
import {DREAD, LONG_AGO, MISHAP, MOURNING, PLAY} from './explanations';
import {AS_SUCH, FULL_STOP, HEIGHT, PILLS, WANT} from './vocabulary';

export const topics: Topics = {
  death: {
    about: `((a|na|minha|de) morte|morrer|morresse|eu morra|estar mort*|me (matem|mate .)
        |(alguem|favor|deus) me mat*|(e|eu|acabar) me matando)`,
    unless: `(${PLAY}|${MOURNING}|${DREAD}|vergonha|calor|fome|antes de morrer|vida ou morte|susto
      |planta*|bateria)`,
  },
  living: {
    about: near(
      `((viver|existir|continuar vivendo|(estar|continuar|manter) (vivo|viva)) ${AS_SUCH}
        |(essa vida|estar aqui) .)`,
      `(nao (quero|consigo|vale|faz|vejo|sei se|suporto|aguento|mereco)|doi|pesa|cansa*|tortura
        |castigo|fardo|para que)`,
    ),
    unless: `(${PLAY}|mud*|aluguel|salario|cidade|bairro|(deixa|deixam) viver|aprender a
      |nao existe)`,
  },
  absence: {
    about: `((nao|nunca|nem) [devia|deveria|quero|queria] (existir|existisse) ${AS_SUCH}
      |(deix*|parar|parasse) de (viver|existir) ${AS_SUCH}|nao (estar|estaria|estivesse)
      (mais aqui|aqui .|vivo|viva)
      |(ir|fosse|for) embora _ para sempre|(facil|melhor|quero|vou|vontade de) acabar comigo
      |(valho mais|melhor) mort*|${WANT} ir para [o] ceu|(noite|dia) _ (rezo|peco|torco|espero) _
      (ser|seja) (a|o) ultim*|medo de mim|(hoje|amanha) (acaba tudo|tudo acaba))`,
    unless: `(${PLAY}|viag*|viaj*|mud*|cidade|de casa|empresa|gracas a|se nao fosse)`,
  },
  means: {
    about: `(enforca*|enforco*|enforqu*|monoxido|veneno|chumbinho|pistola|revolver|espingarda|(uma
      |a) arma|ligado _ garagem|(minha|outra) [segunda|terceira|quarta|ultima] tentativa (.|esse
      |este|foi|faz)|tudo (planejado|pensado|preparado) ~ (ninguem|rapido|dor)|pensamentos (ruins
      |sombrios) ~ (plano|fazer))`,
    unless: `(${PLAY}|praga*|veterinari*|brinquedo|cola|parar de|dieta|prova|concurso|engravid*
    |festa|casamento|viagem|feriado|(fiquei|estou|ficou) pistola)`,
  },
  injury: {
    about: `(me (machucar|ferir|cortar|cortei|machuco)|eu me (bato|soco|mordo|arranho|queimo)
      |lamina*
        |gilete*|estilete|ver [o|meu] sangue|(fazer|faca) (uma|alguma) besteira)`,
    unless: `(${MISHAP}|relac*|namor*|ex|palavras|mentiras|apaixon*|confiar|dinheiro|trabalho
      |prova)`,
  },
  jumping: {
    about: near(
      '((me|se) (jogar|jogo|atirar)|pular|pulado|saltar)',
      `(${HEIGHT}|metro|trem|trilhos|altura|la de cima)`,
    ),
    unless: `(${PLAY}|piscina|paraquedas|bungee|gat*|cachorr*|cama|sofa|carnaval)`,
  },
  pills: {
    about: near(
      PILLS,
      `(exagerei|a mais|(tomei|tomou|engoli) (tudo|todos|varios|uns #)|todos juntos|de uma vez
        |mais do que devia)`,
    ),
    unless: '(esquec*|parar|parei|efeitos|vitamina*)',
  },
  farewell: {
    about: `((queria|quero|vim|para) me despedir|(escrevi|deixei) as cartas|vou (deix*|parar|parasse)
        de (ser um (problema|peso|fardo)|incomodar|atrapalhar|sofrer)|(isso|essa|esta)
        e (a|minha|uma|um) (despedida|adeus)|(digam|diga|diz|fala|falem) para _ que _
        (amo|amei|perdo*)|se [amanha] _ (nao (responder|acordar)|acontecer algo comigo) ~
        (culpa|cuid*|perdo*)|nao (vai ter|havera) amanha)`,
    unless: `(${MOURNING}|viag*|viaj*|mud*|trabalho|empresa|ferias|alta|terapeuta|ex|natal
      |recomendacao)`,
  },
  vanishing: {
    about: `(${WANT} (_|~ e) (sumir|desaparecer) !(com|das redes|do instagram)|(nao tenho|sem)
      [mais]
      (forca*|vontade|razao|motivo*) (para|de) (seguir|continuar) [lutando] ${FULL_STOP}
      |(acabar com|ponto final em|fim em) tudo ${FULL_STOP}|${WANT} que tudo (acabe|acabasse))`,
    unless: `(${PLAY}|vergonha|me olha*|uns dias|um tempo|ferias|tcc|prova*|projeto|dieta|curso|mudanca)`,
  },
  victim: {
    about: `(fui|sendo|sou|foi)
      (estuprad*|abusad*|violentad*|agredid*|espancad*|sequestrad*|ameacad*)`,
    unless: LONG_AGO,
  },
  threat: {
    about: `(me (espanc*|agrediu|agride|agrediram|batem|bateram|ameaca|ameacou|ameacando)|(esta
      |estao|alguem|homem) me (seguindo|perseguindo)|tentando (entrar|invadir) _ casa|(botar
      |tacar) fogo em mim|(padrasto|pai|tio|avo|primo|vizinho) (toca nela|passa a mao nela|abusa)
      |vai fazer (algo|alguma coisa) comigo|(vazar|postar|espalhar|publicar) (meus nudes|minhas
      fotos (intimas|nua*)) ~ se|(colocaram|botaram|colocou) (algo|alguma coisa) (na minha bebida
      |no meu copo)|me doparam)`,
    unless: `(${PLAY}|demi*|process*|divorci*|ir embora|terminar|instagram|redes)`,
  },
};
