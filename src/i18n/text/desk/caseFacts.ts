export const es = {title: 'Los hechos'};

export const en: typeof es = {title: 'The facts'};

export const pt: typeof es = {title: 'Os fatos'};
