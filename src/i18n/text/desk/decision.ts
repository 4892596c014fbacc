export const es = {title: 'Decidir'};

export const en: typeof es = {title: 'Decide'};

export const pt: typeof es = {title: 'Decidir'};
