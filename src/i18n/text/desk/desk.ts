export const es = {title: 'Casos'};

export const en: typeof es = {title: 'Queue'};

export const pt: typeof es = {title: 'Casos'};
