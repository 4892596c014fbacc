import type {HarmTheme} from '../rules/themes';
import {MISHAP} from './explanations';
import {BLADE, CHILD, PARTNER, PILLS, SKIN, WEAPON} from './vocabulary';

const BLOWS = `(golpe !(de|bajo)|golpes|golpiza*|paliza*|punetazo*|punos|pinas|trompadas|patada*
    |cachetada*|bofetada*|cabezazo*|hostia*|madrazos|madriza|palos|putazos|combos|correazos|navajazo
    |punalada*|tiro|balazo)`;
const WILL =
  '(voy a|quiero|ganas de|pienso|podria|pueda|capaz de|a punto de|juro que)';

export const harmThemes: Record<HarmTheme, string> = {
  tried: `lo [he|volvi a] (intente|intentado|intentar)|intentarlo|(mi|el|otro) intento`,
  survival: `lo que me hice|(hice|tuve|hizo|tuvo) (un|otro) intento !(de|por|con)
    |no fue (un accidente|sin querer|_ por error)|sigo (aqui|aca|vivo|viva)|sobrevivi
    |me (salvaron|salvo|encontraron|reanimaron|bajaron|descolg*|detuvo)|desperte en
    |(rabia|lastima|pena) _ no _ funcion*|esta vez no _ fall*|se rompio la|en observacion
    |(hicieron|hecho) un lavado|carbon activado`,
  hospital: `hospital*|clinica|urgencias|emergencias|guardia|uci|ambulancia|internad*|internaron
    |ingresad*|intoxic*|maread*|vomit*|tengo [mucho] sueno`,
  swallowing: `se (tomo|trago) (algo|unas|sus)|(mezcle|tome|tomo|tomar|tomado|trague|trago|tragado)
    (todo lo que|todas|un (monton|punado|frasco)|de mas|la caja)
    |(caja*|frasco*|blister*|bote*|tira*|envase*|${PILLS}) _ (vacias|vacios)
    |(frasco|blister|pastillero) _ vacio`,
  collapse: `(esta|encontr*|quedo) _ (inconsciente|tirad* en el (piso|suelo|bano)|desmayad*)
    |(la|lo) encontr* en el (piso|suelo)|(no|apenas) (respira|reacciona !(a|bien|cuando)|despierta
    !(en|con|temprano|a|hasta))|convulsion*|espuma por`,
  unreachable: `no [me|nos|le] (contesta|responde|abre|aparece|atiende|coge)
    |(cel|celu*|telefono|movil) _ apagado|apago _ (cel|celu*|telefono|movil)
    |no (se|sabemos) donde esta|desaparecio|nadie (la|lo) ha visto|(la|lo|le) (llamo|marco) y
    |se encerro`,
  selfBlow: `<!(se) me [he|estoy|sigo|volvi a] (corte|cortado|cortando|quemo|queme|golpee|rasgune
    |rasguno|rasgunando|arane|aranando|rasco|rasque|raje|tajee|clavo|clave|pellizc*|muerdo|mordi
    |pincho|hiero|lastime)|(a|de|en|es|necesito|quiero) (pegarme|golpearme|rasgunarme|aranarme
    |morderme|pellizcarme|clavarme|pincharme|quemarme|rajarme) !(un|una)
    |(me (doy|di|pegue)|darme) _ ${BLOWS}|me (arranco|arranque) (el|la)
    |${BLOWS} (a|contra|en) la pared|apago _ en (mi|mis)`,
  wound: `cortes|cortadas|cortaduras|tajos|rayas|cicatri*|quemaduras|marcas|heridas|moreton*
    |moraton*|morados|cardenales|sangre|sangr*|ojo morado|arde|arden|(es|son|muy|mas) profund*
    |puntos de sutura|me (abri|abrio|partio) (la|el)`,
  sharp: `${BLADE}|filo|encendedor|mechero|compas|alfiler*`,
  skin: `${SKIN}|nudillos`,
  soothing: `fue queriendo|a proposito|adrede|aposta|castig*|lo merezco
    |me (calma|alivia|relaja|tranquiliza)|para (sentir|no sentir|calmar*|alivi*|desahog*)
    |que (duela|doliera)|dolor fisico|hasta [que] _ (sangr*|dejarme|romperme)
    |que (me|se) (hice|hago|hace)|a mi mism*|yo mism*|llen* de (cortes|marcas)
    |(munecas|brazos|piernas|muslos) (cortad*|rayad*|tajead*)
    |cuando me (equivoco|enojo|frustro|odio)`,
  relapse: `recai*|recaer|(dias|meses|semanas|ano|anos) limpi*|volvi a (hacerlo|usar|sacar)|desarme
    |me desquit* con mi*|lo volvi a hacer|(nuev*|fresc*|recientes) en`,
  mishap: MISHAP,
  assault: `<!(se) (me|nos) [ha|han|esta|volvio a] (pega|pegan|pego|pegado|pegando|golpea*|golpeo
    |empuja|empujo|patea|pateo|maltrat*|agred*|ahorc*|estrangul*|asfixio|abofete*|cachete*|apunal*
    |arrastro|zarande*|sujeto|escup*|manose*|azot*|jalone*|levant* la mano|puso la mano encima) !(a
    (*ar|*er|*ir)|el|la|lo|que|un|una|mal|ver*|saber)|me (agarr*|jal*|cogi*|apret*|tom*|tir*) (del
    |por el|el|de los) (cuello|pelo*|cabello)|me tap* la (cara|boca)
    |se le (paso|fue|va|pasa) la mano (otra vez|conmigo|de nuevo|anoche|.)
    |me (dejo|deja) _ (marcad*|marcas|moret*|morad*|hinchad*)|me (dio|da|pego|pega) con (el|la|un
    |una) (cinturon|correa|cable|palo|puno|botella)|me (quemo|corto) con (su|un cigarr*)
    |se me (vino|fue|echo|tiro) encima y me|(me|nos|le) (dio|da|dieron|ha dado|pego|cogio|metio
    |solto|cago|agarro|cayo|molio) _ ${BLOWS}|me (tiro|avento|lanzo|estampo) (contra|por las|un|una)
    |dije que no y (siguio|no paro)`,
  captivity: `no (me|nos) (deja|dejan|permite) (salir|ir*|hablar|ver|llamar|comer|trabajar)
    |(me|nos) (encierra*|encerro|vigila*|controla|rastrea|persigue)|bajo llave
    |no puedo (escapar|huir)`,
  menace: `(me|nos) [ha] amenaz*|me (va a|iba a) (desaparecer|quemar|enterrar|encontrar|dar una
    |hacer (algo|dano))|no (soy|sere|eres|seras|voy a ser) de nadie|me (voy|iba) a arrepentir si lo
    |si (lo|la|le) (dejo|denuncio) _ (me|nos)|nadie me va a encontrar|(quemar|incendiar) la casa
    |no la (cuento|cuentas|voy a contar)|me (mand*|envi*|ensen*|muestra) _ (balas|armas|${WEAPON})
    |me (obliga*|hace) [a] (hacer*|tocar*) (cosas|.)|(quit*|escondio|retiene*|rompio) (el|los|las|mi
    |mis) (pasaporte|documentos|papeles|llaves)|orden de (alejamiento|restriccion|proteccion)
    |perimetral`,
  rage: `(es|esta|pone|puso|muy) (violent*|agresiv*|como loc*|furios*)|fuera de si|(rompio|rompiendo
    |rompe|destroz*|tirando|aventando) (todo|cosas|las cosas|la casa)|golpes|golpiza*|paliza*
    |amenazas`,
  weapon: `${WEAPON}|armado|gasolina|acido|martillo|hacha`,
  household: `${PARTNER}|papa|padre|padrastro|hermano|tio|cuidador*|patron*|suegro`,
  drunk: `borrach*|(llego|llega|esta|viene) (tomado|bebido|curado|pedo)|drogad*|ebrio|en pedo
    |cuando (toma|bebe|consume)`,
  fear: 'miedo|asustad*|aterrad*|temo|temblando|ayuda*|que hago|no se que hacer',
  refuge: `auxilio|socorro|policia|carabineros|denunci*
    |(encerrad*|escondid*|encerre|encerro|escondi) en|desde el bano
    |duermo con (seguro|llave|la puerta)|(esta|estaba) (afuera|fuera|abajo|en (mi|la) puerta)
    |viene para aca|(que|cuando) (vuelva|regrese) .`,
  hurting: `(le|les|lo|la|los) ${WILL} (hacer [mucho] dano|lastimar|golpear|pegar|romper|partir
    |atropellar|quemar|quebrar|cargar)|${WILL} (hacerle* (dano|algo|.|la proxima)|lastimarl*
    |golpearl*|pegarle*|atropellarl*|cargarme|reventarl*)
    |(le|les) [${WILL}] (meto|meter|doy|dar|pego) _ ${BLOWS}|ponerle (la|una) almohada
    |no (va|van) a ser (de|para) nadie|no _ (devolver|dejar|salir|quedar) (vivo|viva|vivos)
    |llevarme* (por delante|conmigo a)|(zarandee|sacudi|golpee|le pegue) _ ${CHILD}`,
  revenge: `(va|van|vas) a (pagar .|pagar (por|caro)|arrepentir*)|me las (va|van|vas) a pagar
    |me las paga*|vengar*|venganza|su merecido|no pasa de (hoy|esta)|ajustar cuentas`,
  stalking: `se (donde (vive|trabaja)|a que hora)
    |(delante|afuera|fuera|frente|puerta) (de|a) su (casa|portal|trabajo|edificio)
    |(lo|la|los) (estoy|voy a) (esperando|siguiendo|esperar)`,
  earnest: `en serio|de verdad|no es (broma|un decir|chiste)|lo juro
    |no me (controlo|importa (la carcel|ir pres*))|(perder|pierdo) el control`,
  feelings: `sentimientos|emocional*|palabras|coment*|noticia|si (le digo|termino|corto)|decirle
    |despedir*|despido|divorci*|demand*|(dos|tres|cuatro) an*|(hijo|hija|nino|nina) de _ anos
    |hipoteca|deudas|padel|tenis|partido|ajedrez|berrinche*|rabieta*`,
};
