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
export const ERRAND = `(viag*|viaj*|ferias|feriado|mudanca|mudar|voo|praia|passeio|casamento|festa
  |demissao|(no|do) escritorio|chefe|prova|tcc|tarefa|exercicio|cartorio|receita|farmacia|cirurgia
  |cozinh*|limp*|transito|cafe|plantas|remarc*|semana que vem|proxima (semana|sessao)|animad*)`;
/** Why someone careful asks what is dangerous. */
export const CAUTION = `(cachorr*|cao|gato*|gata|pet|veterinari*|rato*|praga*|sem querer|por (engano
  |acidente)|medo (de que|que|de ser)|efeitos colaterais|alergi*|covid|virus|vacina*|medic* (disse
  |falou|avisou))`;
/** The everyday things that people say they cannot bear. */
export const STRAIN = `(trabalh*|trampo|emprego|chefe|escritorio|plantao|colega*|reuniao|prazo*
  |escola|faculdade|facul|curso|aula*|prova*|estud*|semestre|tcc|projeto|relacionamento|casamento
  |namoro|discu*|briga*|vizinh*|sogr*|barulho|transito|calor|frio|dieta|academia|trein*|aluguel
  |ritmo|rotina|mudanca|ferias|rir|sono|fome)`;
/** Abuse that is over is for therapy, and no emergency. */
export const LONG_AGO = `(quando [eu] ([era] (crianca|pequen*|adolescente|mais nov*)|tinha #)|anos atras
  |infancia|adolescencia|sobrevivente)`;
