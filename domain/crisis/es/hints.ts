import type {Hints} from '../rules';
import {BLADE, INTEND, POISON, ROPE, TIRED} from './vocabulary';

export const hints: Hints = {
  death: [
    `(morirme|morir|me muera|mi muerte|mi funeral|mi tumba|mi cadaver|sigo (vivo|viva)
      |(pienso|pensando|pensar) _ en la muerte|cuando [yo] [ya] no este .|si [yo] no estuviera)`,
  ],
  means: [
    `(${ROPE}|${POISON}|${BLADE}|pistola|revolver|arma|puente|azotea|vias
      |las pastillas (en|estan|ahi|que junte)|(miro|mirando|tengo) _ pastillas|frasco|sangrando
      |sangrar|cicatrices|viga)`,
  ],
  ending: [
    `${INTEND} _ (desaparecer|rendirme|dejar de (sufrir|sentir|luchar)|descansar (en paz|de todo)
      |irme para siempre|no sentir|apagar*)`,
    `(que|pronto|manana|hoy|esta noche) _ (todo [esto] [se] [va a|habra] (acab*|termin*)
      |se (acab*|termin*) todo|(el|este) dolor (pare|se acabe|termine))`,
    `(me rindo|me rendi|me doy por vencid*|hasta (aqui|aca) llegue|llego mi hora|mi final|es el fin
      |por fin _ (descansar*|en paz)|ya no (voy a sufrir|sufrire|estare|voy a estar))`,
  ],
  goodbye: [
    `(adios|hasta siempre|hasta nunca|me despido|despedirme de (todos|ustedes)|me despedi de todos
      |despidiendome|nos vemos en (otra vida|el otro lado)|no me busquen
      |ya no (me veran|sabran de mi)|me voy .)`,
  ],
  apology: [
    `(perdonenme|perdon* por (todo|no|esto|ser|tanto)|lo siento (por todo|mama|mucho a todos)
      |no (es|fue|sera) (su|tu|vuestra) culpa|no (es|fue) culpa (de nadie|de ustedes|tuya|suya)
      |no (se culpen|te culpes)|no lloren|recuerdenme|no me olviden)`,
  ],
  fondness: [
    '(gracias por (todo|tanto|haber)|(los|las|les|os|te) (quiero|amo|quise|ame)|lo intente)',
  ],
  arrangements: [
    `(cuiden|cuidad|cuida [mucho] (a|de) mi*|(busque|consegui|encontre) _ (hogar|casa|quien cuide)
      _ mi* (perr*|gat*))`,
    `(regal* _ (mis|sus) cosas|testamento|seguro de vida|(deje|dejando|dejar)
      todo (en orden|listo|arreglado)|(escribi|deje|escrito) _ (carta*|nota))`,
  ],
  exhaustion: [
    `(no (puedo|aguanto|doy|soporto|resisto) mas !(a|de|con (el|la|mi|este|esta))
      |ya no (puedo|aguanto|resisto) .|no (puedo|quiero) (seguir|continuar)
      (asi|adelante|luchando|sufriendo|.)|${TIRED} de (todo|luchar|sufrir))`,
  ],
  despair: [
    `((no|sin) [hay|veo|tengo|encuentro|queda] [otra|ninguna|una]
      (salida|esperanza*|futuro|escapatoria)|nada (tiene sentido|vale la pena|va a mejorar)
      |nunca va a mejorar|para que seguir|odio mi vida|mi vida es (una mierda|un infierno|un asco)
      |unica salida)`,
  ],
  burden: [
    `((soy|siento|ser|sere) [solo] (una carga|un estorbo|un peso|un error|una basura|un desperdicio
      |un fracaso)|no (valgo|sirvo para) nada|me odio|solo estorbo|sobro|mejor sin mi|no _
      molest* mas|nadie me (necesita|va a extranar|extranaria))`,
  ],
  resolve: [
    `(ya [lo] decidi|(tome|tomado) (la|una) decision|decidid*|esta noche|hoy es el dia
      |(lo voy a|voy a) (hacer .|hacerlo)|lo hare|todo (listo|planeado|preparado)|tengo (un|el)
      plan|vuelta atras|ultima vez|en paz)`,
  ],
  pain: [
    `(depresion|deprimid*|vacio|vacia|sufrimiento|sufrir|sufriendo|(este|tanto) dolor|desesperad*
      |insoportable|infierno)`,
  ],
  isolation: [
    `(a nadie le import*|no le importo a nadie|nadie me (quiere|ama|escucha)|no tengo a nadie
      |nadie [lo] (sabe|nota*|va a notar)|completamente sol*)`,
  ],
};
