export const es = {
  notAvailable: 'No puedes crear una cuenta desde este país.',
  crisisLinesOnly:
    'Amaina no está disponible en este país. Sus líneas de ayuda sí: están en Crisis, sin necesidad de cuenta.',
  notBookable: 'Tu perfil no aparece en las búsquedas.',
  noTherapistsHere:
    'Amaina no trabaja con profesionales de este país. Necesitarás una licencia y una cuenta bancaria de alguno de estos: {{countries}}.',
  refusals: {
    patientCountryNotServed:
      'Amaina no puede aceptar pagos desde tu país, así que no puedes reservar sesiones. El diario y las líneas de ayuda sí funcionan.',
    licenseCountryNotServed:
      'Amaina no opera en el país de esta licencia, así que este perfil no admite reservas.',
    bankCountryNotServed:
      'Amaina no puede transferir al país de tu banco. Indica una cuenta de otro país.',
    currencyNotServed:
      'Amaina no puede cobrar en la moneda del precio, así que no se pueden reservar sesiones.',
  },
};

export const en: typeof es = {
  notAvailable: 'You cannot create an account from this country.',
  crisisLinesOnly:
    'Amaina is not available in this country. Its helplines are: they are under Crisis, with no account needed.',
  notBookable: 'Your profile does not show in searches.',
  noTherapistsHere:
    'Amaina does not work with professionals from this country. You will need a licence and a bank account from one of these: {{countries}}.',
  refusals: {
    patientCountryNotServed:
      'Amaina cannot take payments from your country, so you cannot book sessions. The journal and the helplines still work.',
    licenseCountryNotServed:
      'Amaina does not operate in the country of this licence, so this profile cannot be booked.',
    bankCountryNotServed:
      'Amaina cannot send transfers to your bank’s country. Give an account in another country.',
    currencyNotServed:
      'Amaina cannot charge in the price’s currency, so sessions cannot be booked.',
  },
};

export const pt: typeof es = {
  notAvailable: 'Não é possível criar uma conta a partir deste país.',
  crisisLinesOnly:
    'A Amaina não está disponível neste país. As linhas de ajuda estão: ficam em Crise, sem precisar de conta.',
  notBookable: 'Seu perfil não aparece nas buscas.',
  noTherapistsHere:
    'A Amaina não trabalha com profissionais deste país. Você vai precisar de um registro e de uma conta bancária de um destes: {{countries}}.',
  refusals: {
    patientCountryNotServed:
      'A Amaina não pode aceitar pagamentos do seu país, então você não pode reservar sessões. O diário e as linhas de ajuda funcionam.',
    licenseCountryNotServed:
      'A Amaina não opera no país deste registro, então este perfil não aceita reservas.',
    bankCountryNotServed:
      'A Amaina não pode transferir para o país do seu banco. Informe uma conta de outro país.',
    currencyNotServed:
      'A Amaina não pode cobrar na moeda do preço, então não é possível reservar sessões.',
  },
};
