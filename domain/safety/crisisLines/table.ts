import type {Country} from '../../core/places';
import type {CrisisHelp} from './lines';

/**
 * Above each country stand its numbers' sources, and what they disagree on.
 * Four sources go by a letter:
 *
 *   L  libphonenumber
 *   F  fernando-195/emergency-and-helplines-api@9f4dd6d, on GitHub
 *   C  craigrallen/world-emergency-hotlines@9c0cf29, on GitHub
 *   A  another app's table, of unknown origin, dated October 2026
 */
export const CRISIS_HELP: Record<Country, CrisisHelp> = {
  // 911: L, F, A
  // 0800 999 0091: ospia.org.ar, mediosdelsur.com.ar, F, A
  // https://www.ospia.org.ar/?p=1635
  // https://mediosdelsur.com.ar/2022/10/20/salud-mental-ya-funciona-la-linea-de-contencion-y-ayuda-que-opera-las-24-horas
  AR: {
    emergency: [{number: '911', service: 'general'}],
    lines: [
      {
        name: 'Línea nacional de salud mental',
        number: '0800 999 0091',
        hours: 'always',
      },
    ],
  },
  // 110: L, eju.tv
  // 168: minsalud.gob.bo, eju.tv
  // 800 11 3040: unicef.org, jms.com.bo, F
  // 168 was listed for five departments only. The newest sign of Familia Segura
  // is from October 2023.
  // https://eju.tv/2025/08/para-las-elecciones-se-desplazan-45-ambulancias-a-escala-nacional-estos-son-los-numeros-para-casos-de-emergencia/
  // https://www.minsalud.gob.bo/3026-bolivia-presenta-numero-unico-de-emergencias-168-para-todo-el-pais
  // https://www.unicef.org/bolivia/historias/en-bolivia-una-l%C3%ADnea-gratuita-busca-prevenir-la-violencia-en-tiempos-de-pandemia
  // https://jms.com.bo/mediamonitor/2023/10/12/con-terapia-gratuita-unicef-apoyo-a-110-000-personas-con-problemas-emocionales
  BO: {
    emergency: [
      {number: '110', service: 'police'},
      {number: '168', service: 'ambulance', reach: 'someRegions'},
    ],
    lines: [
      {
        name: 'Familia Segura (UNICEF)',
        number: '800 11 3040',
        hours: [{days: 'daily', from: '06:00', to: '24:00'}],
      },
    ],
  },
  // 192: L, C, F
  // 190: L, C
  // 188: claudia.abril.com.br, horahnoticia.com.br, F
  // https://claudia.abril.com.br/noticias/suicidio-cvv-ligacao-gratuita/
  // https://horahnoticia.com.br/boa-noticia-cvv-188-atende-gratuitamente-em-todo-o-pais-inclusive-marilia/
  BR: {
    emergency: [
      {number: '192', service: 'ambulance'},
      {number: '190', service: 'police'},
    ],
    lines: [{name: 'CVV', number: '188', hours: 'always'}],
  },
  // 131: L, C, F
  // 133: L, C
  // *4141: latercera.com, radiopolar.com, F
  // 600 360 7777: latribuna.cl, elcalbucano.cl, A
  // Sources give different menu options for Salud Responde, so none is shown.
  // https://www.latercera.com/nacional/noticia/fono-4141-de-prevencion-del-suicidio-mas-de-227000-llamadas-atendidas-en-tres-anos/
  // https://www.radiopolar.com/salud-mental-prevencion-suicidio-foco-especialistas-refuerzan-linea-4141-region
  // https://www.latribuna.cl/salud/2022/10/07/destacan-las-ventajas-de-la-linea-de-atencion-salud-responde-en-casos-de-enfermedad-leve.html
  // https://elcalbucano.cl/2022/09/invitan-a-conocer-plataformas-de-ayuda-para-prevenir-el-suicidio
  CL: {
    emergency: [
      {number: '131', service: 'ambulance'},
      {number: '133', service: 'police'},
    ],
    lines: [
      {
        name: 'Línea de Prevención del Suicidio',
        number: '*4141',
        hours: 'always',
        reach: 'mobile',
      },
      {name: 'Salud Responde', number: '600 360 7777', hours: 'always'},
    ],
  },
  // 123: L, C, radiosantafe.com
  // 106: semana.com, bogota.gov.co, F, A
  // The press calls Línea 106 national; the one official page covers Bogotá.
  // https://www.radiosantafe.com/2025/09/11/bogota-refuerza-su-apoyo-en-el-dia-mundial-para-la-prevencion-del-suicidio/
  // https://www.semana.com/nacion/articulo/se-siente-solo-llame-a-estas-lineas-para-recibir-atencion-sobre-salud-mental/202644/
  // http://www.bogota.gov.co/servicios/guia-de-tramites-y-servicios/linea-106
  CO: {
    emergency: [{number: '123', service: 'general'}],
    lines: [{name: 'Línea 106', number: '106', hours: 'always'}],
  },
  // 911: L, C, F
  // 800 273 7869: crc891.com, F, A
  // The press also gives 2272-3774 and 1322 for Aquí Estoy.
  // https://crc891.com/nacionales/sanamente-enfoca-su-cuarta-edicion-en-la-violencia-y-la-salud-mental-en-costa-rica
  CR: {
    emergency: [{number: '911', service: 'general'}],
    lines: [
      {
        name: 'Aquí Estoy',
        number: '800 273 7869',
        hours: [
          {days: 'weekdays', from: '14:00', to: '22:00'},
          {days: 'saturday', from: '09:00', to: '16:00'},
        ],
      },
    ],
  },
  // 104: L, C, F
  // 106: L, C
  // 103: juventudrebelde.cu, tiempo21.cu, cadenagramonte.cu
  // Sources give different hours for 103, so none are shown.
  // https://juventudrebelde.cu/index.php/cuba/2020-09-03/una-linea-de-orientacion-y-apoyo-sicologico
  // https://www.tiempo21.cu/2025/09/25/al-alcance-de-todos-en-las-tunas-por-un-mejor-bienestar-de-la-familia-linea-103/
  // https://www.cadenagramonte.cu/?p=33205
  CU: {
    emergency: [
      {number: '104', service: 'ambulance'},
      {number: '106', service: 'police'},
    ],
    lines: [{name: 'Línea Confidencial 103', number: '103'}],
  },
  // 911: L, C, F
  // 811: diariolibre.com, hoy.com.do, A
  // 809 200 1400: diariolibre.com, m.n.com.do, F
  // 811 was announced in February 2026 to replace 809 200 1400. Both are shown.
  // https://www.diariolibre.com/actualidad/salud/2026/02/09/8-1-1-el-nuevo-numero-de-atencion-gratuita-de-salud-mental-gratuita/3431795
  // https://hoy.com.do/el-pais/gobierno-reforzara-atencion-salud-mental_1075824.html
  // https://m.n.com.do/2024/07/29/amplian-horario-del-centro-de-contacto-cuida-tu-salud-mental
  DO: {
    emergency: [{number: '911', service: 'general'}],
    lines: [
      {name: 'Línea 811 de Salud Mental', number: '811', unconfirmed: true},
      {
        name: 'Cuida tu Salud Mental',
        number: '809 200 1400',
        hours: [{days: 'daily', from: '08:00', to: '24:00'}],
        unconfirmed: true,
      },
    ],
  },
  // 911: L, C, F
  // 171: teleamazonas.com, tuvoz.tv, expreso.ec, A
  // 171 is open 07:00–20:00 or all day. The narrower hours are shown.
  // https://www.teleamazonas.com/actualidad/noticias/sociedad/atencion-gratuita-salud-mental-ecuador-prevencion-suicidio-102251/
  // https://tuvoz.tv/quito-es-la-ciudad-con-mas-intentos-de-suicidio
  // https://www.expreso.ec/buenavida/el-pacto-nacional-por-la-salud-mental-5-servicios-gratuitos-en-ecuador-274020.html
  EC: {
    emergency: [{number: '911', service: 'general'}],
    lines: [
      {
        name: 'Línea 171 (MSP)',
        number: '171',
        hours: [{days: 'daily', from: '07:00', to: '20:00'}],
        menuOption: '6',
      },
    ],
  },
  // 112: L, F
  // 024: rtve.es, farodevigo.es, F
  // 717 003 717: maldita.es, meetlaprensa.com
  // https://www.rtve.es/noticias/20220509/sanidad-presenta-telefono-prevencion-suicidio/2347183.shtml
  // https://www.farodevigo.es/galicia/2025/10/11/medio-millar-gallegos-mes-024-linea-suicidio-122499662.html
  // https://maldita.es/index.php/malditaciencia/20220510/024-numero-telefono-atencion-suicidio-espana-gratuito
  // https://meetlaprensa.com/servicios-disponibles-en-crisis-de-salud-mental/
  ES: {
    emergency: [{number: '112', service: 'general'}],
    lines: [
      {name: 'Línea 024', number: '024', hours: 'always'},
      {
        name: 'Teléfono de la Esperanza',
        number: '717 003 717',
        hours: 'always',
      },
    ],
  },
  // 110: L, emisorasunidas.com, tn23.tv
  // 122 (Bomberos Voluntarios): emisorasunidas.com, tn23.tv, F
  // 123 (Bomberos Municipales): L, emisorasunidas.com, tn23.tv
  // https://emisorasunidas.com/nacional/2025/12/24/guia-de-numeros-de-emergencia-por-celebraciones-de-fin-de-ano/
  // https://www.tn23.tv/conred-en-alerta-por-fiestas-de-navidad-y-ano-nuevo/
  GT: {
    emergency: [
      {number: '110', service: 'police'},
      {number: '122', service: 'rescue'},
      {number: '123', service: 'localRescue'},
    ],
    lines: [],
  },
  // 911: elheraldo.hn
  // 150: tiempo.hn, laprensa.hn, F
  // Official data shows 911 in service; older tables give 199 or 195.
  // https://www.elheraldo.hn/honduras/al-menos-170-llamadas-diarias-recibe-911-por-apoyo-psicologico-2025-DF27774403
  // https://tiempo.hn/telefono-de-la-esperanza-una-mano-amiga/
  // https://www.laprensa.hn/premium/series/salud-mental/honduras-depresion-telefono-esperanza-salvar-vidas-JB19818441
  HN: {
    emergency: [{number: '911', service: 'general'}],
    lines: [
      {
        name: 'Teléfono de la Esperanza',
        number: '150',
        hours: [{days: 'daily', from: '08:00', to: '20:00'}],
      },
    ],
  },
  // 911: L, C, F
  // 800 911 2000: eluniversal.com.mx, cronica.com.mx, A
  // https://www.eluniversal.com.mx/nacion/promueven-la-linea-de-la-vida-tras-presentar-encuesta-sobre-consumo-de-drogas-asi-puedes-pedir-ayuda/
  // https://www.cronica.com.mx/nacional/2025/09/19/jornada-para-la-prevencion-del-suicidio/
  MX: {
    emergency: [{number: '911', service: 'general'}],
    lines: [
      {name: 'Línea de la Vida', number: '800 911 2000', hours: 'always'},
    ],
  },
  // 118 (also dispatches fire and prehospital care): L, el19digital.news
  // 128: L, F, diariobarricada.com
  // https://www.el19digital.news/articulos/ver/173131--centro-de-emergencia-comandante-edmundo-perez-flores-contribuye-a-la-seguridad-y-tranquilidad-de-las-familias-nicaraguenses
  // https://diariobarricada.com/nacionales/cruz-blanca-fortalece-la-atencion-de-emergencias-durante-temporada-de-verano
  NI: {
    emergency: [
      {number: '118', service: 'police'},
      {number: '128', service: 'ambulance'},
    ],
    lines: [],
  },
  // 911: L, C, F
  // 147: telemetro.com, prensa.com, F
  // https://www.telemetro.com/nacionales/necesitas-ayuda-linea-147-del-mides-no-estas-solo-n6053730
  // https://prensa.com/sociedad/salud-mental-98-consultas-por-ansiedad-y-49-por-ideacion-suicida-a-la-linea-147
  PA: {
    emergency: [{number: '911', service: 'general'}],
    lines: [{name: 'Línea 147 (MIDES)', number: '147', hours: 'always'}],
  },
  // 105: L, C, cronicaviva.com.pe
  // 106: C, cronicaviva.com.pe, A
  // 116: L, C, cronicaviva.com.pe
  // 113: panamericana.pe, infobae.com, F
  // https://cronicaviva.com.pe/central-911-atendera-emergencias-y-urgencias-en-lima-metropolitana-y-el-callao
  // https://panamericana.pe/salud/466160-minsa-refuerza-lineas-gratuitas-atencion-salud-mental-nivel-nacional
  // https://www.infobae.com/peru/2024/12/29/linea-113-recibio-mas-de-135-mil-llamadas-de-apoyo-en-salud-mental-en-2024
  PE: {
    emergency: [
      {number: '105', service: 'police'},
      {number: '106', service: 'ambulance'},
      {number: '116', service: 'fire'},
    ],
    lines: [
      {
        name: 'Línea 113 Salud',
        number: '113',
        hours: 'always',
        menuOption: '5',
      },
    ],
  },
  // 911: L, F
  // 1 800 981 0023: primerahora.com, wiac740.com, A
  // 988: primerahora.com, wiac740.com, F
  // https://www.primerahora.com/noticias/policia-tribunales/notas/linea-pas-recibe-en-diciembre-322-llamadas-sobre-el-sucidio/
  // https://wiac740.com/index.php/2022/07/12/assmca-anuncia-nueva-linea-telefonica-para-que-ciudadanos-reciban-servicios-de-emergencias-en-salud-mental
  PR: {
    emergency: [{number: '911', service: 'general'}],
    lines: [
      {name: 'Línea PAS (ASSMCA)', number: '1 800 981 0023', hours: 'always'},
      {name: '988', number: '988', hours: 'always'},
    ],
  },
  // 911: L, C, F
  // 155: abc.com.py, rcc.com.py, F
  // https://www.abc.com.py/nacionales/2026/01/11/salud-mental-van-casi-10000-llamadas-a-la-linea-155-de-contencion-psicologica/
  // https://rcc.com.py/nacionales/linea-155-paraguay-habilita-asistencia-gratuita-para-crisis-psicologicas-y-de-salud-mental
  PY: {
    emergency: [{number: '911', service: 'general'}],
    lines: [{name: '155 Te Escucha', number: '155', hours: 'always'}],
  },
  // 911: L, C
  // 7071 1302: noticiaslagaceta.com, A
  // 131: noticiaslagaceta.com, A
  // https://www.noticiaslagaceta.com/el-isss-mantiene-habilitado-servicio-gratuito-de-atencion-psicologica-y-psiquiatrica-24-7/
  SV: {
    emergency: [{number: '911', service: 'general'}],
    lines: [
      {
        name: 'Te Escucho (ISSS)',
        number: '7071 1302',
        hours: 'always',
        unconfirmed: true,
      },
      {name: 'Línea 131 (Fosalud)', number: '131', unconfirmed: true},
    ],
  },
  // 911: L, F
  // 0800 0767: subrayado.com.uy, jbcdepiriapolis.com.uy, A
  // *0767: subrayado.com.uy, jbcdepiriapolis.com.uy, A
  // https://www.subrayado.com.uy/cada-tres-dias-un-adolescente-se-suicida-uruguay-n648093
  // https://www.jbcdepiriapolis.com.uy/2020/07/linea-vida-0800-0767.html
  UY: {
    emergency: [{number: '911', service: 'general'}],
    lines: [
      {
        name: 'Línea Vida',
        number: '0800 0767',
        hours: 'always',
        reach: 'landline',
      },
      {
        name: 'Línea Vida (celular)',
        number: '*0767',
        hours: 'always',
        reach: 'mobile',
      },
    ],
  },
  // 911: L, F
  // 171: L, F
  // 0424 290 7338: F, A
  VE: {
    emergency: [
      {number: '911', service: 'general'},
      {number: '171', service: 'general'},
    ],
    lines: [
      {
        name: 'LAPSI (Federación de Psicólogos)',
        number: '0424 290 7338',
        hours: [{days: 'fridayToSunday', from: '08:00', to: '20:00'}],
        unconfirmed: true,
      },
    ],
  },
};
