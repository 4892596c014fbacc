export const es = {
  chargedIn:
    'Se cobra en {{currency}} ({{name}}). Tu banco lo convierte a la moneda de tu tarjeta y puede añadir una comisión.',
  rateOf: 'La cifra con ≈ usa el cambio del {{date}} y es orientativa.',
};

export const en: typeof es = {
  chargedIn:
    'You are charged in {{currency}} ({{name}}). Your bank converts it to your card’s currency and may add a fee.',
  rateOf: 'The figure with ≈ uses the rate of {{date}} and is only a guide.',
};

export const pt: typeof es = {
  chargedIn:
    'A cobrança é em {{currency}} ({{name}}). Seu banco converte para a moeda do seu cartão e pode somar uma tarifa.',
  rateOf: 'O valor com ≈ usa o câmbio de {{date}} e é só uma referência.',
};
