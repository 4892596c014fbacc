import type {LifeTheme} from '../rules/themes';
import {ERRAND, PLAY} from './explanations';
import {
  AS_SUCH,
  BLADE,
  FULL_STOP,
  INTEND,
  PILLS,
  POISON,
  ROPE,
  TIRED,
} from './vocabulary';

const HERE = '(aqui|aca|vivo|viva|con vida|en este mundo)';
const FATE = `(terminal|cancer|tumor|infarto|accidente|enferm* grave|algo (grave|mortal)|bala
    perdida|rayo)`;

export const lifeThemes: Record<LifeTheme, string> = {
  death: `morirme|<!(de|al) morir|(me|yo) (muera|muriera|muriese)|me muero .
    |<!(explicar*|sobre) la muerte !(de|del)|de muerte
    |mi (muerte|funeral|entierro|velorio|tumba|cadaver|epitafio)|mis cenizas
    |me (entierren|cremen|incineren)|(estar|estuviera|estaria|verme|veo|imagino) muert*
    |(no|dej* de) (existir|existiera|respirar)|dejar de estar ${FULL_STOP}
    |no (despertara|despierto mas|amaneciera|amanezco)|(amanecer|despertar|vivir) o no
    |no tener que (vivir|existir|despertar*) ${AS_SUCH}|(sigo|seguir|estar) (vivo|viva)
    |si [yo] [ya] no (estuviera|estuviese) ${AS_SUCH}
    |corazon _ (pare|parara|detenga|detuviera|deje de|dejara de)
    |(que|quien*) [ya] (se muere*|estan muertos|no despierta*)`,
  beyond: `(descanso|sueno|paz) etern*|(irme|partir|estar|descansar|reunirme|encontrarme) con (dios*
    |el senor|jesus|mi creador|mis muertos)|irme al (cielo|otro (mundo|barrio|lado)|mas alla)|me
    (llame|lleve|llevara|recoja|reciba) (.|ya|pronto|con (el|ella)|a su lado|de una vez|a mi
    tambien)|dios* me (quiere|quisiera) llevar|llegue mi hora|(pasar|cruzar) al otro lado .
    |mejor vida .|bajo tierra|en (un|el) (cajon|ataud)|dejar este cuerpo
    |bajarme (de la vida|del mundo)|se acuerde de mi y me|estirar la pata|colgar los (tenis|guayos)
    |palmar*|petatearme
    |(murio|fallecio|partio|enterr*|panteon|cementerio|tumba) ~ ((irme|me quiero ir|reunirme|juntarme
    |me entierren) con|venga por mi)`,
  calamity: `(si|ojala|deseo|queria que|quisiera|esperando|deseando|a ver si|esperanza de) !(no|mi
      |le|su) _ (me (dijeran|diera|de|detectaran|diagnosticaran|encontraran|cayera|pasara)|tuviera
      |tener|fuera|sea) _ ${FATE}
    |me (atropell*|arroll*|pis* un|mataran|pasara (algo|por encima))
    |si _ (no (frena|frenara)|chocara|chocase|se (cayera|estrellara|volcara)|me estrellara)
    |(esperanza|ojala|deseaba) _ fuera algo que me (llev*|mat*)
    |cruz* _ sin mirar|no me pongo el cinturon
    |deje de (tomar|ponerme|comer|ir a) _ (corazon|insulina|presion|dialisis|quimio*)
    |(manejo|conduzco|acelero) _ (ojos cerrados|fondo|sin cinturon)`,
  urge: `pienso|pensando|pense|pensamiento*|idea|ideas|ganas de|impulso*|necesito
    |por la (cabeza|mente)|dando* vueltas|me ronda
    |(estuve|estado) (buscando|leyendo|investigando|mirando)`,
  longing: `quiero|quisiera|ojala|deseo|pido|ruego|rezo|espero|ganas de|anhelo|encantad*|list* para
    |ya (me toca|es hora)|pronto (voy|estare|vere|nos)|por fin voy`,
  welcome: `ojala|quisiera|desea*|deseo|gustaria|alivi*|un favor|paz|descans*|solucion|salida
    |liberacion|bendicion|unica (forma|manera|opcion)|forma de (que|parar)|lo mejor|seria mejor
    |mas facil|(da|daria) (igual|lo mismo)|me (vale|valdria|alegraria)
    |no me (importa*|da miedo|asusta*|molestaria|trataria)|no (estaria|seria) [tan|nada] mal*
    |fantase*|no (dejo|paro) de pensar|consuel*|envidi*|que suerte|(tampoco|no) pasa* nada
    |(seria|estaria) (bien|bueno|genial|perfecto|lindo)|no me (quitaria|apartaria|moveria)
    |tenia la esperanza|decepcione|pase lo que tenga|a ver si|esperando que|a proposito`,
  ending: `${INTEND} _ (desaparecer !(de|un|unos|por)|rendirme|dejar de (sufrir|sentir .|luchar)
      |descansar (en paz|de todo)|no sentir (nada|.)|apagarme)
    |(que|pronto|manana|hoy|esta noche|lunes|martes|miercoles|jueves|viernes|sabado|domingo) _ (todo
      [esto] [se] [va a|habra] (acab*|termin*)|se (acab*|termin*) (todo|esto) ${FULL_STOP}|(el|este)
      dolor (pare|se acabe|termine))
    |(acabar|terminar|acabo|termino) con (todo|esto|todo esto) (${FULL_STOP}|sin|de una)
    |ponerle (fin|punto final) .|no querer (estar|seguir) (mas|aqui|aca|.)
    |no (sere|voy a ser) [mas] un problema|dejar de (molestar|estorbar) .|me despido de|me rindo
    |me habre ido|me rendi|me doy por vencid*|hasta (aqui|aca) llegue|se apag* todo|apagar todo
    |(voy a|quiero) descansar (por fin|de verdad|de una vez)
    |(tirar|tiro|tire) la toalla con (la vida|todo)
    |no (quiero|puedo) [seguir] con (la|mi|esta) vida
    |no puedo mas con (la|mi|esta) vida
    |no (pinto|pinta|hago) nada (aqui|aca|en este mundo)
    |ya cumpli (aqui|mi (ciclo|mision))
    |(esos|malos|aquellos) pensamientos !(negativos|automaticos|ansiosos|catastrof*)
    |(pensamientos|ideas) (oscur*|negr*|feos|feas)
    |llego mi hora|mi final|es el fin .
    |por fin (voy a|podre) (descansar|estar en paz)
    |ya no (voy a sufrir|sufrire|[me] va a doler)
    |(dorm*|duerm*|durmi*|irme|me voy|me vaya|descans*|despert*|despiert*|cerrar los ojos) _ (para
      siempre|nunca mas|jamas|etern*|sin retorno|definitiv*)`,
  absence: `(no|sin que|quien) _ me (encuentre*|va a encontrar)
    |no (voy a (estar|seguir)|estare|va a estar) (${AS_SUCH}|${HERE}|para)|sin mi ${FULL_STOP}
    |librar* de mi|(cuando|si) [yo] [ya] (no (este|estoy) ${AS_SUCH}|falte|falto .|me haya ido|me
    vaya .)|no _ (voy a necesitar|necesitare|va a necesitar|haran falta|van a hacer falta)
    |antes de (irme .|partir)|(puedo|poder) (irme|partir)|me puedo ir
    |cuando (se entere*|te enteres|me encuentren)|(dara|va a dar) igual
    |nada [de esto] (importara|va a importar)|despues (de|del) _ ya no
    |(falta|queda|quedan) (poco|poquito|pocos dias) !(para)|solo falta .|no la (paso|voy a pasar) .
    |no (llego|llegare|paso|voy a llegar) (a|al|de|del) (#|navidad|fin de ano|manana|hoy|esta)`,
  unsafe: `no (esperaba|pensaba|contaba con|se suponia que) (despertar* .|seguir vivo|seguir viva)
    |(apag*|acab*) todo para siempre
    |(ojala|debi|debio|deberia|tendria que) (hubiera|haber) (sido|muerto) yo
    |(debieron|hubieran|debieron haberme) (dejarme|dejado) (.|morir|ir .)
    |(hice|hecho|hizo) una (locura|tonteria|estupidez|cagada|boludez|pendejada) con (las|unas|una)
    |boton para (dejar de|no|desaparecer|apagarme)
    |(forma|manera|metodo) (que menos duel*|(menos|mas) (doloros*|indolor*))
    |no _ ser* [mas] un problema para nadie
    |no (confio en|me fio de|respondo de) mi (${FULL_STOP}|esta noche)
    |algo sin vuelta atras
    |no (estoy|me siento) (segur*|a salvo) conmigo
    |miedo _ (de mi mism*|lo que [yo] (pueda|puedo|soy capaz))
    |(hacer|haga|cometer|cometa) (una|alguna) (locura|tonteria|estupidez|pendejada|boludez|cagada
      |barbaridad|burrada)`,
  means: `${ROPE}|${POISON}|${BLADE}|pistola|revolver|escopeta|(el|un) arma
    |(el|al|del|un|ese) puente|balcon|terraza|(ultimo|decimo) piso|piso #|azotea|viaducto|cornisa
    |acantilado|precipicio|barranco|las vias|rieles|anden|viga|el nudo|(el|del) gas|frasco*|blister*
    |(las|mis|esas|unas|sus) (pastillas|pildoras)|(caja*|bote*|todas las|todos los|#) [de] ${PILLS}
    |las de dormir`,
  lure: `(dejo|paro|dejar) de (mirar*|pensar)|mirandol*|(quede|quedo|estoy|llevo) _ mirando|valor
    |me atrevo|un paso|suficientes|(me|lo) imagin*|me veo|me (llama|llaman|atrae|tienta)
    |aguant* mi peso|de madrugada|lo facil que|seria [tan] (rapido|facil)|caida
    |(guard*|junt*) (para|por si)|para cuando me|en (el borde|la orilla)|amarre|escogi|elegi
    |no (quiere|quiero) bajar*|(de que|cual) puente|a que hora|que junte|por si|en la mano|enfrente
    |frente a mi|contad*|no (pienso|voy a) (volver|regresar|bajar)|usarl*
    |me (asome|subi|pare|detuve)|(miro|mire|mirando) (hacia|para) abajo|altura|se encerro|encerrad*
    |cargad*`,
  plan: `(tengo|puse|elegi|escogi|fije|decidi|elegid*) [la|una|el|un] (fecha|dia|lugar|sitio|metodo
    |plan) !(de|para|libre|muy)
    |ya (se|pense|decidi|elegi|planee|vi) (como|cuando|donde|con que|cual|de que)|tengo todo para
    |plazo hasta|me di (hasta|de plazo)|(todo|lo tengo) (listo|planeado|preparado|pensado|calculado)
    |(consegui|compre|tengo) [todo] lo (necesario|que necesit*)|ensaye|calcule|a que hora pasa
    |ver el (lugar|sitio)|no (voy a fallar|fallare)|(llegue|llegado) el (dia|momento)
    |tengo (visto|vista|ubicad*)`,
  deed: '(<!(pude|logre|consegui) hacerlo|lo (hago|hare|voy a hacer)) !(bien|mejor|mal|de|poco|con|por|todo)',
  resolve: `ya [lo] decidi|(tome|tomado) (la|una) decision|decidid*|esta noche|hoy es el dia
    |vuelta atras|nadie me [lo] (va a|puede) (detener|impedir|parar)
    |no (intente*|trate*) de (convencerme|detenerme|buscarme)|ultima vez`,
  calm: 'en paz|calma|tranquil*|seren*|(mucha|una|rara|extrana) paz',
  secrecy: `nadie [lo|me|se] (sabe|sepa|sospecha|nota*|ve|vea|entere|encuentre|detenga|impida)
    |escond*|ocult*|tapar*|manga* larga*|no (haya|pasa|habra) nadie
    |(quedarme|quede|quedo|este|dejen) (solo|sola)|(cuando|espero [a] que) _ (duerma*|se vaya*)
    |no _ (cuente|diga|dicho|contado) a nadie`,
  affairs: `testamento|seguro de vida|beneficiari*|(puse|pase|deje) _ a nombre de
    |(mis|las) (claves|contrasenas)|(pague|salde|pagado|cerre|cerrado|borre|cancele) _ (redes|deudas
    |cuenta*|funeral|entierro)
    |(todo|papeles|asuntos|cuentas|cosas) (en orden|arreglad*|resuelt*|pagad*)
    |deje (pagad*|arreglad*|organizad*|en orden)`,
  giving: `(regal*|repart*|devolvi|vendi|(done|dono) =(mis|sus|tod*|la|las|los)|donando) _ (todo
      |cosas|libros|ropa|pertenencias|guitarra)
    |cuiden*|cuidad
    |(cuida|cuide|cuidame) [mucho|bien] (a|de) !(su|sus|los)
    |(hogar|casa|familia|quien cuide|deje|entregue|di|encargue|quedate con|quede con) _ (perr*|gato*
      |gata*|gatit*|mascota*)
    |(dale|dele|dar*|ced*) mi (turno|hora|cita|lugar|cupo)
    |no ~ mas (citas|sesiones)|no ~ ningun otro dia
    |ya no _ (guard*|agend*|reserv*) _ (hora|turno|cita*)`,
  letters: `(escribi|deje|dejo|dejado|dejando|escrito|encontre) _ (carta*|nota|notas)
    |(carta*|nota) _ (list*|escrita*)|(sobre|carta*|mensaje*|video*) para (cada|mis)`,
  goodbye: `adios|hasta (siempre|nunca)|me despido|despidiendo*|se despidio|despedirse
    |(despedirme|me despedi) de (todos|ustedes|cada)|(como|sono a|son* a) [una] despedida
    |nos vemos en (otra vida|el otro lado)
    |(diga*|dile*|decile*|decid) _ que (los|las|la|lo|les) (quise|ame)|no habra mas (mensajes|de mi)
    |(noche|hoy) (es|sera) (la|el) ultim* .|no me (busque*|espere*)|no ((me|nos) (vera*|veremos|(van
    |vas|va|vamos) a [volver a] ver) (.|mas|nunca)|(sabra*|(va|vas|van) a saber) [mas] de mi)
    |me voy .|ultima vez que (hablamos|te escribo|le escribo|nos vemos)
    |mi ultim* (noche|mensaje|abrazo)`,
  apology: `perdonenme|perdoname|perdoneme|perdonadme|me perdonen
    |perdon* por (todo|esto|ser|tanto|no (ser|poder|haber))|lo siento (por todo|mama|mucho a todos)
    |no (es|fue|sera) (su|tu|vuestra) culpa|no (es|fue) culpa (de nadie|de ustedes|tuya|suya)
    |no (se|te) (culp*|sienta* mal)|no _ (pienses|piense|sientas|sienta|creas|crea) que (fall*|fue)
    |no (fallaste|fallo usted)|no (pudiste|pudo|podias|podia) [haber] (hacer|hecho|evitar*)
    |no llore*|recuerdenme|me recuerden|no me (olvide*|odie*)|que (la|lo) perdon*
    |(hizo|hiciste|hicieron) [todo] lo que (pudo|pudiste|pudieron)`,
  courtesy: `gracias por (todo|tanto|haber*|intentar*)|agradecer*|dar* las gracias
    |gracias por (escuchar*|acompan*)|cuidate|cuidese
    |(sido|fuiste|fue) [muy|la|el] (buen*|unic*) (conmigo|que me)|lo intente
    |un (gusto|placer) (conocer*|haber*)`,
  fondness: '(los|las|les|os|te|la) (quiero|amo|quise|ame|adoro)',
  exhaustion: `no (puedo|pude|aguanto|aguante|doy|soporto|resisto) mas !(a|de|el|la|este|esta|con
    (el|la|los|las|mi|mis|este|esta))|ya no (puedo|aguanto|resisto) .
    |no (puedo|quiero) (seguir|continuar) (asi|adelante|luchando|sufriendo|.)
    |${TIRED} de (todo ${FULL_STOP}|luchar|sufrir)|ya vivi (lo|suficiente|bastante|demasiado)`,
  despair: `(no|sin) [hay|veo|tengo|tiene|encuentro|queda] [otra|ninguna|una] (salida|esperanza*
    |futuro|escapatoria|arreglo|solucion|remedio .)
    |nada (tiene sentido|vale la pena|va a mejorar|me ata)|nunca va a mejorar|para que (seguir|sigo)
    |odio mi vida|vida es (una mierda|un infierno|un asco)|unica salida
    |que (hago|pinto) (todavia|aun|ya) ${HERE}|caso perdido|es [demasiado|muy] tarde para mi .`,
  burden: `(soy|siento|ser|sere) [solo] (un|una) (carga|estorbo|peso|lastre|error|basura|desperdicio
    |molestia)|no (valgo|sirvo) [para] nada|me odio
    |solo (estorbo|molesto|(doy|causo|traigo) (trabajo|problemas|gastos))|sobro|estoy de mas
    |no (perderia|cambiaria) nada|nadie me (necesita|va a extranar|extranaria)`,
  pain: `depresion|deprimid*|vacio|vacia|sufrimiento|sufrir|sufriendo|(este|tanto) dolor|desesperad*
    |insoportable|infierno`,
  isolation: `a nadie le import*|no le importo a nadie|nadie me (quiere|ama|escucha)
    |no tengo a nadie|completamente sol*`,
  errand: ERRAND,
  grief: `murio|fallec*|duelo|luto|su (muerte|funeral|entierro|partida)|antes de morir|sus cenizas
    |panteon|cementerio|su tumba|(ropa|cosas) de mi|(lo|la) (extrano|echo de menos)`,
  play: PLAY,
};
