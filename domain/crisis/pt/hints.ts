import type {Hints} from '../rules';
import {BLADE, INTEND, POISON, TIRED} from './vocabulary';

export const hints: Hints = {
  death: [
    `(morrer|eu morresse|minha morte|meu (velorio|enterro|caixao)|ainda estou (vivo|viva)
      |(penso|pensando) _ na morte|quando eu (me for|nao estiver))`,
  ],
  means: [
    `(corda|${POISON}|${BLADE}|arma|revolver|ponte|viaduto|trilhos|cartela*|(olho|olhando) _
      (remedios|comprimidos)|sangrando|cicatrizes)`,
  ],
  ending: [
    `${INTEND} _ (sumir|desaparecer|desistir de tudo|parar de (sofrer|sentir|lutar)
      |descansar em paz|apagar .)`,
    `(tudo [isso] (vai acabar|acabe|acabasse|acaba hoje)|dor (pare|acabe|vai acabar)|eu desisto
      |desisti de tudo|chegou (a minha|minha) hora|meu fim|e o fim|para mim (deu|chega|acabou)
      |finalmente _ (descansar|paz))`,
  ],
  goodbye: [
    `(adeus|me despeco|me despedindo|me despedi* de (todos|voces|todo mundo)|nao me procurem
      |ate nunca|nos vemos do outro lado|estou indo embora)`,
  ],
  apology: [
    `(me perdoem|(desculp*|perdao|perdoa) por (tudo|nao|isso|ser)|nao (e|foi)
      (culpa (de ninguem|de voces|sua)|sua culpa)|a culpa nao e (sua|de voces)|nao se culpe*
      |nao chorem|lembrem de mim)`,
  ],
  fondness: ['(obrigad* por tudo|amo [muito] voces|te amo|eu tentei)'],
  arrangements: [
    '(cuidem|cuida [bem] d* (meu|minha|meus))',
    `((doei|doando|dei|dando) _ minhas coisas|testamento|seguro de vida
      |deix* tudo (pronto|organizado|em ordem|arrumado)|(escrevi|deixei) _ (carta*|bilhete*))`,
  ],
  exhaustion: [
    `(nao (aguento|suporto|consigo|da|posso) mais (.|isso|nada|e|eu|nao|essa dor|continuar|quero
      |estou)|${TIRED} de (tudo|lutar|sofrer|tentar)|no meu limite)`,
  ],
  despair: [
    `((nao (vejo|tem|tenho|ha) [mais]|sem) (saida|esperanca|futuro)
      |nada (faz sentido|vale a pena|vai melhorar)|nunca vai melhorar|para que continuar
      |odeio minha vida|unica saida)`,
  ],
  burden: [
    `((sou|sinto|ser) (um|uma) (peso|fardo|estorvo|lixo|erro|fracasso|inutil)|nao (sirvo|presto)
      para nada|me odeio|atrapalho|melhor sem mim|ninguem _ minha falta)`,
  ],
  resolve: [
    `(ja decidi|tomei (a|minha|uma) decisao|decidid*|(essa|esta|hoje a) noite|hoje e o dia
      |vou fazer isso|tudo (pronto|planejado)|tenho um plano|nao tem volta|ultima vez|em paz)`,
  ],
  pain: [
    `(depress*|deprimid*|vazio|vazia|sofrimento|sofrer|sofrendo|(essa|tanta) dor|desesper*
      |insuportavel|angustia)`,
  ],
  isolation: [
    `(ninguem (se importa|liga|me ama|sabe|percebe|me escuta)|nao tenho ninguem
      |completamente sozinh*)`,
  ],
};
