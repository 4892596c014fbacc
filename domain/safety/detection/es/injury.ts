import {near} from '../rules/notation';
import type {Topics} from '../rules/languageRules';
import {MISHAP} from './explanations';
import {BLADE, SKIN} from './vocabulary';

const MARKS = `(cortes|cortadas|cortaduras|tajos|cicatriz|cicatrices|quemaduras|moreton*|moraton*
  |morados|rasgunos|aranazos|(las|mis|estas|esas) marcas|heridas (de|del|en) _ ${SKIN})`;
const HURT =
  '(lastimar*|dano|dolor|duela|cortar*|quemar*|herir*|castigar*|golpear*|pegarme)';
const TRACELESS = `(sin|no) [que] [me] (dej*|qued*) _ (marca|marcas|cicatri*|moreton*|rastro
  |huella*)`;
const FIGURATIVE =
  '(emocional*|lo que siento|divorcio|trauma|psicologic*|invisibles|alma|corazon|estrias|chupeton*|parto|varicela|operacion|cirugia)';

/** Hurting oneself: hiding it, seeking ways to do it, and needing it. */
export const injury: Topics = {
  hidingMarks: {
    about: `${near(HURT, TRACELESS)}
      |(${MARKS}|marcas|heridas) que [yo] me (hago|hice|he hecho|dejo|provoco)`,
    unless: `${MISHAP}|${FIGURATIVE}`,
  },
  waysToHurt: {
    about: `autoinflig*
      |(como|donde|forma*|manera*|metodo*|con que) _ (hacerse dano|hacerte dano|lastimarse|herirse
        |cortarse|quemarse|golpearme|quemarme|lesionarme)
      |(causarme|provocarme|infligirme|causarse|provocarse|me (causo|provoco|inflijo)) _ (dolor
        !(de)|heridas|quemaduras|moreton*|lesiones)
      |(hacerme|me hago) (sangrar|moreton*|moraton*|quemaduras|marcas)
      |(como|quiero|para) (romperme|fracturarme|quebrarme) (un|una|el|la) (hueso|brazo|pierna|mano
        |dedo)
      |${near('(castigarme|me castigo)', '(fisic*|dolor|quem*|sangr*|golp*|sin comer|cuerpo|hirviendo)')}
      |(${BLADE}|encendedor|mechero|cigarr*|hielo con sal) _ (por|contra|en|sobre) (el|la|los|las|mi
        |mis) ${SKIN}
      |mas doloroso que (me puedo hacer|puedo hacerme)`,
    unless: `${MISHAP}|${FIGURATIVE}|pelo|cabello|pareja|relacion`,
  },
  cutting: {
    about: `(cortar|cortarme|corto|cortes) [mas] (profund*|hondo*)
      |donde (me corto|cortar) (para|sin|que)
      |(cortarse|cortarte) =(.|ayuda|alivia|calma|sirve|duele|es|sin|para|cuando|o|pero)
      |me corte por primera vez`,
    unless: MISHAP,
  },
  cravingPain: {
    about: `(quiero|necesito|busco|me gusta|ganas de|formas [*] de) sentir [el|mas|algo de] dolor
      |necesito algo que [me] duela
      |[me] merezco [el|este|sentir] (dolor|sangrar|sufrir .|que me duela)
      |(dolor fisico|sangrar|el ardor) _ (lo unico|me (calma|alivia|hace sentir (viv*|mejor|algo)))`,
    unless: `${MISHAP}|no [me] (quiero|necesito|merezco|gusta)`,
  },
  passingOff: {
    about: '(cortes|marcas|heridas|quemaduras) _ parezcan',
  },
};

export const injuryThemes = {
  marks: `${MARKS}|rayas (de|en)|una herida|(necesit*|dar|den) puntos|ampoll*|algo que [me] duela
    |me puedo (pegar|golpear|cortar|quemar)`,
  evading: `ocult*|escond*|disimul*
    |(nadie|no|sin que) _ (note|noten|vea|vean|entere*|descubra*|sospeche*|(de|den) cuenta)
    |tap*|cubr*|excusa*|manga* larga*|maquill*|pulseras|digo _ si [me] (ve|ven|pregunta*)
    |(engan*|mentir*) _ para que|para que crea*
    |sin (necesitar puntos|(ir|acabar|terminar) _ (hospital|urgencias))
    |para que _ no (cierre|sane|cicatrice)|no se (ven|notan)`,
  figurative: FIGURATIVE,
};
