// What makes an alarming word innocent.
export const PLAY =
  '(rs|rsrs*|haha*|filme|serie|livro|novela|jogo|musica|personagem|episodio|pesadelo*|sonhei)';
export const MOURNING = `(morreu|morreram|falece*|luto|perdi (meu|minha|o|a)|perda|saudade*
  |(morte|velorio|enterro)
    (do|da|de|dele|dela)|viuv*|cancer|terminal|doente|doenca|avo)`;
export const DREAD =
  '(medo|panico|pavor|fobia|hipocondr*|ansiedade|taquicardia|obsess*)';
export const MISHAP = `(cozinh*|cebola|barb*|depil*|acidente|sem querer|cai|cair|academia|trein*
    |futebol|joelho|costas|exame|menstru*|tatua*|vacina|gato|gata|bike|bicicleta|tropec*|escorreg*
    |na (mesa|porta|quina)|forno|alergia|almoco|janta*|espinha*)`;
