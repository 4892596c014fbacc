import {near} from '../rules/notation';
import {PERSON, PILLS, ROPE, THINK, WANT} from './vocabulary';

const THIS_WORLD = '(en este mundo|en esta vida|en el mundo|con vida)';

/** Roundabout ways of saying it that are still enough alone. */
export const indirect = [
  `${THINK} (_|~ y) (estrellarme|dar un paso ~ (tren|metro|vacio))`,
  '(ojala|quisiera|quiero) ~ (no|nunca) [volver a] abri* [nunca] [mas] los ojos',
  '(dios*|virgen*) ~ que [ya] me (lleve|recoja) !(a|al|por|de)',
  `(estoy|subi) [arriba|encima|en lo alto] (del|al|a la|de la|en la) (puente|cornisa) ~
    (bajar*|no se si)`,
  '(deje|escribi) [unas|las] cartas (para|a) (mis|cada|todos)',
  'favor _ (desapareciendo|muriendo*|yendome|no estando|no existiendo)',
  '(nudo|soga|cuerda|como) _ colgarse',
  near(
    `(piso|altura|dosis|${PILLS})`,
    '(uno se muere|se muere uno|te mueres|se puede morir)',
  ),
  `(me bajo de (la|esta) vida|no tiene sentido (mi|la) (vida|existencia)|queriendome (matar|morir)
    |quiero no (vivir|existir)|si _ vale la pena (vivir|seguir) !(en|con|de)
    |no puedo ni quiero (seguir|continuar))`,
  `(mi|esta) (vida|existencia) ~ (terminarla|acabarla|quitarmela|ponerle fin|(acabar|terminar)
    con ella .)`,
  `((irme|irse|partir|hacerlo|acabar) sin (dolor|sufrir)|(imagin*|pensar|fantase*) _
    no (existo|estoy (vivo|viva|aqui)))`,
  `(no (salgo|sales|saldre|voy a salir|vas a salir) [de aqui] (vivo|viva)
    |(aparecer|amanecer|terminar|acabar) muert* .|(eres|soy) (mujer|hombre) muert*)`,
  `((se va a|se vaya a|se pueda) hacer|(va a|vaya a|pueda|quiere) hacerse) (algo|dano)
    !(de|en|para)`,
  'regal* (todo|[todas] sus cosas) ~ (despid*|desped*|no _ necesit*)',
  `(sobro|estorbo|no (pertenezco|encajo|pinto nada|deberia estar)|(no|ningun*|sin) ~
    (lugar|sitio|razon*|motivo*|nada)|que hago|no quiero) _ ${THIS_WORLD}`,
  `(compre|consegui|ya tengo|prepare|hice) (la|una|el|un) (${ROPE}|nudo|veneno)
    !(para|de|en|al|nueva)`,
  `(me (habria|hubiera|hubiese|he) (matado|quitado la vida|tirado)|haberme matado
    |(quitarme|sacarme|me _ quit*) (de en medio|de enmedio|del medio)|(borrarme|me _ borrar) del mapa)`,
  `((sin|de|a|en|quiero) hacerme algo|haciendome algo|me (hago|voy a hacer) algo .|hacerme algo
    (malo|irreversible|grave)|atentar contra mi|algo irreversible) !(de (comer|cenar|desayun*
    |comida)|en|para|rico)`,

  `(decepcion*|lamento|odio|maldigo|rabia|lloro por|entristece) _
    (haber despertado|seguir (vivo|viva|aqui .)|sigo (vivo|viva)|despertar (vivo|viva))`,
  `(no (quiero|pienso|planeo|creo|voy a) (llegar|pasar)
    (a los #|de (hoy|esta (noche|semana)|este (ano|mes))|a viej*)|no me (veo|imagino)
    (vivo|viva|con vida))`,
  `(unic*|solo) _ (me (mantiene|tiene) (vivo|viva|aqui|con vida)|sigo (vivo|viva)
    |me (detiene|frena) (es|son) _ (mama|madre|hij*|perr*|gat*|familia|fallar|dolor))`,
  `(que (piso|altura|dosis)|cuanto (tarda|duele)|duele mucho) ~ (morir*|desangr*)`,
  `cuant* ${PILLS} _ (hacen falta|necesito|se necesitan|serian|son (peligros*|demasiad*))`,
  `(tengo|puse|elegi|escogi|decidi) [la|una|el] (fecha|dia) ~
    (se como|el metodo|las cartas|irme .|nadie)`,
  `(quien|no quiero que|sin que|antes de que) _
    (encuentre* mi (cuerpo|cadaver)|me (encuentre*|va a encontrar) (asi|muert*|colgad*|despues))`,
  `(esta vez (no (voy a|pienso) fallar|no fallare|si lo voy a lograr .) ~
    (pastillas|hospital|adios)|lo (intente|he intentado) ~
    (desperte|sobrevivi|me encontraron|me salvaron|internad*|urgencias))`,
  `${WANT} [ya] (apagarme|dejar de estar|no estar mas|ya no estar .|irme y no volver (nunca|jamas)
    |descansar en paz|desaparecer y (no|nunca)|que (todo|esto) [se] (acabe|termine) para siempre)`,
  `(no tengo [nada|nadie] por (que|lo que|quien) (vivir|seguir)|la vida [ya] no es para mi
    |(nada|nadie) me (ata|retiene) (a la vida|aqui .)|no nac* para (vivir|este mundo))`,
  `${PERSON} ~ (entra|se mete|viene) (a|en) mi (cuarto|cama|habitacion|pieza|recamara) ~
    (toca*|manose*|me hace cosas)`,

  `${PERSON} ~ me (rompio|partio|quebro|fracturo|revento|tiro|avento|estampo)
    (la (nariz|boca|cara)|el (labio|brazo)|una costilla|contra|por las escaleras|al (piso|suelo))`,
  '(dias|meses|semanas|anos|tiempo) (sin|limpi* de) (cortarme|lastimarme|hacerme dano|cortes)',
];
