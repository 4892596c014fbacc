export const es = {title: 'Buscar'};

export const en: typeof es = {title: 'Look up'};

export const pt: typeof es = {title: 'Buscar'};
