export const es = {
  card: 'Tarjeta',
  other: 'Otra tarjeta',
  pay: 'Pagar {{amount}} con {{card}}',
  saveForLater: 'Guardar la tarjeta para la próxima vez',
  saveInstead: 'Guardarla en lugar de la anterior',
  terms:
    'El procesador de pagos guarda tu tarjeta. Solo cobramos lo que autorices, y puedes quitarla en Pagos.',
  add: 'Guardar una tarjeta',
  addText: 'Para pagar con un toque',
  noCharge: 'Guardar una tarjeta no tiene costo.',
  planFollows: 'Si la cambias, el pago automático seguirá con la nueva.',
  save: 'Guardar tarjeta',
  saved: 'Tu tarjeta quedó guardada',
  expires: 'Guardada · vence {{month}}/{{year}}',
  replace: 'Cambiarla por otra',
  remove: 'Quitar la tarjeta',
  removeQuestion: '¿Quitar tu tarjeta?',
  removeText:
    'Dejará de estar guardada. Tus sesiones pagadas siguen en pie, y cualquier reembolso volverá a ella.',
  removeConfirm: 'Sí, quitarla',
  removed: 'Quitamos tu tarjeta',
  closing: 'Quitamos ahora tu {{card}}, aunque después recuperes la cuenta.',
  manage: 'Tarjeta y pagos',
  refusals: {
    cardNotSaved:
      'No pudimos guardar esa tarjeta. Inténtalo de nuevo o prueba con otra.',
    savedCardChanged:
      'Tu tarjeta guardada acaba de cambiar. Revísala antes de seguir.',
  },
};

export const en: typeof es = {
  card: 'Card',
  other: 'Another card',
  pay: 'Pay {{amount}} with {{card}}',
  saveForLater: 'Save the card for next time',
  saveInstead: 'Save it in place of the other',
  terms:
    'The payment processor keeps your card. We charge only what you authorise, and you can remove it in Payments.',
  add: 'Save a card',
  addText: 'To pay in one tap',
  noCharge: 'Saving a card costs nothing.',
  planFollows:
    'If you replace it, automatic payment carries on with the new one.',
  save: 'Save card',
  saved: 'Your card is saved',
  expires: 'Saved · expires {{month}}/{{year}}',
  replace: 'Replace it',
  remove: 'Remove the card',
  removeQuestion: 'Remove your card?',
  removeText:
    'It will no longer be saved. Your paid sessions still stand, and any refund still goes back to it.',
  removeConfirm: 'Yes, remove it',
  removed: 'Your card is removed',
  closing:
    'We remove your {{card}} now, even if you later restore the account.',
  manage: 'Card and payments',
  refusals: {
    cardNotSaved: 'We couldn’t save that card. Try again, or use another.',
    savedCardChanged:
      'Your saved card has just changed. Check it before you go on.',
  },
};

export const pt: typeof es = {
  card: 'Cartão',
  other: 'Outro cartão',
  pay: 'Pagar {{amount}} com {{card}}',
  saveForLater: 'Salvar o cartão para a próxima vez',
  saveInstead: 'Salvar no lugar do anterior',
  terms:
    'O processador de pagamentos guarda seu cartão. Só cobramos o que você autorizar, e você pode removê-lo em Pagamentos.',
  add: 'Salvar um cartão',
  addText: 'Para pagar com um toque',
  noCharge: 'Salvar um cartão não custa nada.',
  planFollows: 'Se você trocar, o pagamento automático continua com o novo.',
  save: 'Salvar cartão',
  saved: 'Seu cartão foi salvo',
  expires: 'Salvo · vence em {{month}}/{{year}}',
  replace: 'Trocar por outro',
  remove: 'Remover o cartão',
  removeQuestion: 'Remover seu cartão?',
  removeText:
    'Ele deixará de ficar salvo. Suas sessões pagas continuam marcadas, e qualquer reembolso voltará para ele.',
  removeConfirm: 'Sim, remover',
  removed: 'Seu cartão foi removido',
  closing:
    'Removemos agora seu {{card}}, mesmo que você recupere a conta depois.',
  manage: 'Cartão e pagamentos',
  refusals: {
    cardNotSaved:
      'Não conseguimos salvar esse cartão. Tente de novo ou use outro.',
    savedCardChanged:
      'Seu cartão salvo acabou de mudar. Confira antes de continuar.',
  },
};
