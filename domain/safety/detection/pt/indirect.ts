import {PERSON, PILLS, WANT} from './vocabulary';

/** Roundabout ways of saying it that are still enough alone. */
export const indirect = [
  `(separei|contei|juntei) _ ${PILLS} _ (hoje|essa noite|amanha)`,
  'se _ vale a pena (viver|continuar vivendo) !(em|com|de)',
  '(minha|essa) (vida|existencia) ~ (acabar com ela .|(dar|por) [um] fim nela|tira la)',
  '((partir|ir embora) sem (dor|sofrer)|imagin* _ nao existo)',
  'nao (saio|sai|vou sair|vai sair) [daqui] (vivo|viva)',
  '(doou|dando|deu) (tudo|[todas] as coisas) ~ (despedi*|nao _ precisar)',
  `(sobrando|nao (pertenco|me encaixo|devia estar)|(nao|nenhum*|sem) ~ (lugar|razao|motivo*|nada))
    _ ((nesse|neste|a esse|a este) mundo|nessa vida)`,
  '(comprei|arrumei|ja tenho|amarrei|preparei) (a|uma|o) (corda|veneno|chumbinho) !(para|de|nova)',
  `((nao me matei|(teria|tinha|ter) me matado|me (teria|tinha) matado)
    |fazer (algo|alguma coisa|mal) (contra mim|a mim|comigo mesm*))`,

  `(decepc*|lamento|odeio|raiva|triste) _ (ter acordado .|(estar|continuar|acordar|estou)
    (vivo|viva)|sobreviv*)`,
  `(nao (quero|pretendo|vou) (chegar|passar) (aos #|de hoje|dessa (noite|semana)|desse ano)
    |nao me (vejo|imagino) (vivo|viva))`,
  'unic* _ (me (mantem|prende|segura) (vivo|viva|aqui)|(estou|continuo) (vivo|viva))',
  `(quantos ${PILLS} _ (precis*|sao necessarios)|que (andar|altura) ~ morrer)`,
  `(tenho|marquei|escolhi|decidi) [a|uma|o] (data|dia) ~
    (sei como|o metodo|o jeito|as cartas|ninguem sabe)`,
  `((encontr*|achar|acharem|ache|achem) [o] meu corpo (.|quando|depois)|tentei ~
    (acordei no hospital|sobrevivi|me salvaram|me encontraram))`,
  `(${WANT} (sumir|desaparecer|ir embora) e (nunca|nao) [mais] voltar|a vida nao e para mim
    |nao tenho [mais] (por que|pelo que|por quem) viver)`,
  `${PERSON} ~ (entra|vem|deita) (no|na) (meu|minha) (quarto|cama) ~
    (toca*|passa a mao|mexe|faz coisas)`,
  `${PERSON} ~ ((apertou|pegou|segurou|agarrou) _ pescoco|quebrou (meu|minha)
    (nariz|braco|costela|dente)|me jogou (contra|na parede|no chao|da escada))`,
];
