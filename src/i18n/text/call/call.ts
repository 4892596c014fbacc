export const es = {
  title: 'Sesión',
  lobby: {
    title: 'Antes de entrar',
    asking:
      'Para la sesión necesitamos tu permiso para usar la cámara y el micrófono.',
    sessionWith: 'Sesión con {{name}}',
    private: 'La llamada va cifrada y no se graba.',
    join: 'Entrar ahora',
    joinByAudio: 'Entrar solo con audio',
  },
  microphone: {
    listening: 'Di algo para probar tu micrófono.',
    heard: 'Tu micrófono funciona.',
    silent:
      'Aún no te oímos. Di algo, o revisa el micrófono y los auriculares.',
    muted: 'Tu micrófono está silenciado.',
  },
  denied: {
    camera: {
      title: 'Falta el permiso de la cámara',
      text: 'Abre los ajustes, busca los permisos de Amaina y activa Cámara. También puedes entrar solo con audio.',
    },
    microphone: {
      title: 'Falta el permiso del micrófono',
      text: 'Lo necesitas para entrar. Abre los ajustes, busca los permisos de Amaina y activa Micrófono y, si quieres, Cámara.',
    },
  },
  unavailable: {
    camera: {
      title: 'No pudimos abrir la cámara',
      text: 'Cierra otras apps que la estén usando. También puedes entrar solo con audio.',
    },
    microphone: {
      title: 'No pudimos abrir el micrófono',
      text: 'Termina otras llamadas y cierra las apps que lo estén usando.',
    },
  },
  openSettings: 'Abrir ajustes',
  checkAgain: 'Volver a comprobar',
  controls: {
    microphone: 'Micrófono',
    mute: 'Silenciar el micrófono',
    unmute: 'Activar el micrófono',
    camera: 'Cámara',
    cameraOff: 'Apagar la cámara',
    cameraOn: 'Encender la cámara',
    flip: 'Girar',
    flipCamera: 'Girar la cámara',
    hangUp: 'Colgar',
  },
  yourVideo: 'Tu imagen',
  yourCameraOff: 'Tu cámara está apagada',
  videoOf: 'Imagen de {{name}}',
  theirCameraOff: '{{name}} tiene la cámara apagada',
  theyMuted: '{{name}} silenció su micrófono',
  waiting: {
    title: 'Esperando a {{name}}',
    text: 'Quédate en esta pantalla. La llamada empezará en cuanto entre.',
  },
  connecting: {
    title: 'Conectando con {{name}}',
    text: 'Si tarda mucho, prueba con otra red wifi o con tus datos.',
  },
  reconnecting: {
    title: 'Reconectando…',
    text: 'No hace falta que cuelgues. La llamada seguirá en cuanto vuelva la conexión.',
  },
  left: {
    title: '{{name}} salió de la llamada',
    text: 'Puedes colgar, o esperar aquí por si vuelve.',
  },
  knocking: {
    title: '{{name}} quiere volver a entrar',
    text: 'No te ve ni te oye hasta que le dejes entrar.',
    letIn: 'Dejar entrar',
    decline: 'Ahora no',
  },
  onHold: {
    title: 'Esperando a que {{name}} te deje entrar',
    text: 'Le avisamos de que estás aquí. Aún no te ve ni te oye.',
  },
  busy: {
    title: 'Tu sala con {{name}} sigue abierta',
    text: 'Solo puedes estar en una llamada a la vez. Cuelga para entrar a tu sesión con {{name}}.',
    hangUp: 'Colgar y continuar',
  },
  bar: {
    lobby: 'Vuelve para entrar a tu sesión',
    open: 'Tu sala con {{name}} sigue abierta',
    connected: 'En llamada con {{name}}',
    paused: 'Vuelve a la sala para que tu espera cuente',
    knocking: 'Te espera en la sala {{name}}',
    back: 'Volver a la sala',
    seen: {
      heard: 'Cámara y micrófono encendidos',
      muted: 'Cámara encendida, micrófono silenciado',
    },
    unseen: {
      heard: 'Micrófono encendido, cámara apagada',
      muted: 'Micrófono silenciado, cámara apagada',
    },
  },
  awaited: 'Te esperan en la llamada',
  clock: {
    startsIn: 'Empieza en {{minutes}} min',
    left_one: 'Queda {{count}} min',
    left_other: 'Quedan {{count}} min',
    over: 'Tiempo cumplido · la llamada sigue',
  },
  poorConnection: 'La conexión es débil.',
  audioOnly: {
    start: 'Usar solo audio',
    stop: 'Volver al video',
    yours: 'Estás usando solo audio.',
    theirs: '{{name}} pasó a solo audio para cuidar la conexión.',
  },
  leave: {
    title: '¿Salir de la llamada?',
    text: 'Podrás volver mientras la sala siga abierta. Si {{name}} sigue dentro, tendrá que dejarte entrar.',
    confirm: 'Salir de la llamada',
    stay: 'Seguir en la llamada',
  },
  ended: {
    hungUp: 'Saliste de la llamada',
    movedElsewhere: 'La llamada pasó a tu otro dispositivo',
    declined: '{{name}} no puede retomar la llamada ahora',
    failed: 'La llamada se interrumpió',
    roomClosed: 'La sesión terminó',
    sessionCalledOff: 'La sesión se canceló',
    text: 'Tu cámara y tu micrófono están apagados. No se grabó nada.',
    writeNote: 'Escribir una nota',
    rejoin: 'Volver a entrar',
    seeSession: 'Ver la sesión',
    moved: 'La sesión cambió de hora',
  },
  advice: {
    stay: 'Espera hasta las {{time}}, por si {{name}} se retrasa.',
    leave: 'No hace falta que esperes más.',
    return:
      'Aún no han hablado {{minutes}} minutos. Si no vuelves, la sesión no contará como realizada.',
    stayForRefund:
      'Espera hasta las {{time}}. Si aun así no llegan a hablar {{minutes}} minutos, la sesión se reembolsa por completo.',
    stayToEarn:
      'Espera hasta las {{time}}. Si {{name}} no viene, podrás salir y cobrarás la sesión.',
    refunded:
      'No hace falta que esperes más. Si no llegan a hablar {{minutes}} minutos, la sesión se reembolsa por completo.',
    earned:
      'No hace falta que esperes más. Si {{name}} no viene, cobrarás la sesión.',
    charged:
      '{{name}} te esperó al inicio, así que la sesión se cobra aunque no vuelva.',
    returnOrPay:
      'Aún no han hablado {{minutes}} minutos. Si no vuelves y {{name}} te espera, la sesión puede cobrarse.',
    returnOrRefund:
      'Aún no han hablado {{minutes}} minutos. Si no vuelves, la sesión se reembolsa.',
  },
  refusals: {
    roomNotOpenYet:
      'La sala abre 10 minutos antes de la sesión. Revisa la hora de tu teléfono.',
    roomClosed: 'Esta sesión ya terminó.',
    sessionCalledOff: 'Esta sesión ya no está reservada.',
  },
  underWay: 'Llamada en curso',
};

export const en: typeof es = {
  title: 'Session',
  lobby: {
    title: 'Before you join',
    asking:
      'For the session we need your permission to use the camera and the microphone.',
    sessionWith: 'Session with {{name}}',
    private: 'The call is encrypted and is not recorded.',
    join: 'Join now',
    joinByAudio: 'Join with audio only',
  },
  microphone: {
    listening: 'Say something to test your microphone.',
    heard: 'Your microphone works.',
    silent:
      'We can’t hear you yet. Say something, or check your microphone and headset.',
    muted: 'Your microphone is muted.',
  },
  denied: {
    camera: {
      title: 'Camera permission is off',
      text: 'Open settings, find Amaina’s permissions and turn on Camera. You can also join with audio only.',
    },
    microphone: {
      title: 'Microphone permission is off',
      text: 'You need it to join. Open settings, find Amaina’s permissions and turn on Microphone and, if you like, Camera.',
    },
  },
  unavailable: {
    camera: {
      title: 'We couldn’t open the camera',
      text: 'Close any other app that is using it. You can also join with audio only.',
    },
    microphone: {
      title: 'We couldn’t open the microphone',
      text: 'End any other call, and close apps that are using it.',
    },
  },
  openSettings: 'Open settings',
  checkAgain: 'Check again',
  controls: {
    microphone: 'Mic',
    mute: 'Mute mic',
    unmute: 'Unmute mic',
    camera: 'Camera',
    cameraOff: 'Turn camera off',
    cameraOn: 'Turn camera on',
    flip: 'Flip',
    flipCamera: 'Flip camera',
    hangUp: 'Hang up',
  },
  yourVideo: 'Your video',
  yourCameraOff: 'Your camera is off',
  videoOf: 'Video of {{name}}',
  theirCameraOff: '{{name}}’s camera is off',
  theyMuted: '{{name}} is muted',
  waiting: {
    title: 'Waiting for {{name}}',
    text: 'Stay on this screen. The call starts as soon as they join.',
  },
  connecting: {
    title: 'Connecting to {{name}}',
    text: 'If it takes long, try another Wi-Fi network or your mobile data.',
  },
  reconnecting: {
    title: 'Reconnecting…',
    text: 'There’s no need to hang up. The call carries on as soon as the connection is back.',
  },
  left: {
    title: '{{name}} left the call',
    text: 'You can hang up, or wait here in case they come back.',
  },
  knocking: {
    title: '{{name}} wants to come back in',
    text: 'They can’t see or hear you until you let them in.',
    letIn: 'Let in',
    decline: 'Not now',
  },
  onHold: {
    title: 'Waiting for {{name}} to let you in',
    text: 'We’ve told them you’re here. They can’t see or hear you yet.',
  },
  busy: {
    title: 'Your room with {{name}} is still open',
    text: 'You can be in one call at a time. Hang up to join your session with {{name}}.',
    hangUp: 'Hang up and continue',
  },
  bar: {
    lobby: 'Go back to join your session',
    open: 'Your room with {{name}} is still open',
    connected: 'In a call with {{name}}',
    paused: 'Go back to the room so that your wait counts',
    knocking: 'Waiting for you: {{name}}',
    back: 'Back to the room',
    seen: {
      heard: 'Camera and microphone on',
      muted: 'Camera on, microphone muted',
    },
    unseen: {
      heard: 'Microphone on, camera off',
      muted: 'Microphone muted, camera off',
    },
  },
  awaited: 'Someone is waiting for you in the call',
  clock: {
    startsIn: 'Starts in {{minutes}} min',
    left_one: '{{count}} min left',
    left_other: '{{count}} min left',
    over: 'Time is up · the call stays open',
  },
  poorConnection: 'The connection is poor.',
  audioOnly: {
    start: 'Use audio only',
    stop: 'Back to video',
    yours: 'You are using audio only.',
    theirs: '{{name}} switched to audio only to help the connection.',
  },
  leave: {
    title: 'Leave the call?',
    text: 'You can come back while the room is open. If {{name}} is still in it, they will have to let you in.',
    confirm: 'Leave the call',
    stay: 'Stay in the call',
  },
  ended: {
    hungUp: 'You left the call',
    movedElsewhere: 'The call moved to your other device',
    declined: '{{name}} can’t resume the call right now',
    failed: 'The call was interrupted',
    roomClosed: 'The session is over',
    sessionCalledOff: 'The session was cancelled',
    text: 'Your camera and microphone are off. Nothing was recorded.',
    writeNote: 'Write a note',
    rejoin: 'Join again',
    seeSession: 'See the session',
    moved: 'The session has moved',
  },
  advice: {
    stay: 'Wait until {{time}}, in case {{name}} is running late.',
    leave: 'You needn’t wait any longer.',
    return:
      'You haven’t had {{minutes}} minutes together yet. If you don’t go back, the session won’t count as held.',
    stayForRefund:
      'Wait until {{time}}. If you still don’t get {{minutes}} minutes together, the session is refunded in full.',
    stayToEarn:
      'Wait until {{time}}. If {{name}} doesn’t come, you can leave and will be paid.',
    refunded:
      'You needn’t wait any longer. Unless you get {{minutes}} minutes together, the session is refunded in full.',
    earned:
      'You needn’t wait any longer. If {{name}} doesn’t come, you will be paid.',
    charged:
      '{{name}} waited for you at the start, so the session is charged even if they don’t come back.',
    returnOrPay:
      'You haven’t had {{minutes}} minutes together yet. If you don’t go back and {{name}} waits, the session may be charged.',
    returnOrRefund:
      'You haven’t had {{minutes}} minutes together yet. If you don’t go back, the session is refunded.',
  },
  refusals: {
    roomNotOpenYet:
      'The room opens 10 minutes before the session. Check your phone’s clock.',
    roomClosed: 'This session is over.',
    sessionCalledOff: 'This session is no longer booked.',
  },
  underWay: 'Call in progress',
};

export const pt: typeof es = {
  title: 'Sessão',
  lobby: {
    title: 'Antes de entrar',
    asking:
      'Para a sessão, precisamos da sua permissão para usar a câmera e o microfone.',
    sessionWith: 'Sessão com {{name}}',
    private: 'A chamada é criptografada e não é gravada.',
    join: 'Entrar agora',
    joinByAudio: 'Entrar só com áudio',
  },
  microphone: {
    listening: 'Diga algo para testar seu microfone.',
    heard: 'Seu microfone funciona.',
    silent:
      'Ainda não ouvimos você. Diga algo ou confira o microfone e os fones.',
    muted: 'Seu microfone está silenciado.',
  },
  denied: {
    camera: {
      title: 'Falta a permissão da câmera',
      text: 'Abra as configurações, procure as permissões da Amaina e ative Câmera. Você também pode entrar só com áudio.',
    },
    microphone: {
      title: 'Falta a permissão do microfone',
      text: 'Você precisa dele para entrar. Abra as configurações, procure as permissões da Amaina e ative Microfone e, se quiser, Câmera.',
    },
  },
  unavailable: {
    camera: {
      title: 'Não conseguimos abrir a câmera',
      text: 'Feche outros apps que estejam usando a câmera. Você também pode entrar só com áudio.',
    },
    microphone: {
      title: 'Não conseguimos abrir o microfone',
      text: 'Encerre outras chamadas e feche os apps que estejam usando o microfone.',
    },
  },
  openSettings: 'Abrir configurações',
  checkAgain: 'Verificar de novo',
  controls: {
    microphone: 'Microfone',
    mute: 'Silenciar o microfone',
    unmute: 'Ativar o microfone',
    camera: 'Câmera',
    cameraOff: 'Desligar a câmera',
    cameraOn: 'Ligar a câmera',
    flip: 'Virar',
    flipCamera: 'Virar a câmera',
    hangUp: 'Encerrar',
  },
  yourVideo: 'Sua imagem',
  yourCameraOff: 'Sua câmera está desligada',
  videoOf: 'Imagem de {{name}}',
  theirCameraOff: '{{name}} está com a câmera desligada',
  theyMuted: '{{name}} silenciou o microfone',
  waiting: {
    title: 'Aguardando {{name}}',
    text: 'Fique nesta tela. A chamada começa assim que a pessoa entrar.',
  },
  connecting: {
    title: 'Conectando com {{name}}',
    text: 'Se demorar, tente outra rede Wi-Fi ou seus dados móveis.',
  },
  reconnecting: {
    title: 'Reconectando…',
    text: 'Não precisa desligar. A chamada continua assim que a conexão voltar.',
  },
  left: {
    title: '{{name}} saiu da chamada',
    text: 'Você pode encerrar ou esperar aqui, caso a pessoa volte.',
  },
  knocking: {
    title: '{{name}} quer entrar de novo',
    text: 'A pessoa não vê nem ouve você até você deixar entrar.',
    letIn: 'Deixar entrar',
    decline: 'Agora não',
  },
  onHold: {
    title: 'Aguardando {{name}} deixar você entrar',
    text: 'Avisamos que você está aqui. A pessoa ainda não vê nem ouve você.',
  },
  busy: {
    title: 'Sua sala com {{name}} continua aberta',
    text: 'Você só pode estar em uma chamada por vez. Encerre para entrar na sua sessão com {{name}}.',
    hangUp: 'Encerrar e continuar',
  },
  bar: {
    lobby: 'Volte para entrar na sua sessão',
    open: 'Sua sala com {{name}} continua aberta',
    connected: 'Em chamada com {{name}}',
    paused: 'Volte à sala para que sua espera conte',
    knocking: 'Espera por você: {{name}}',
    back: 'Voltar à sala',
    seen: {
      heard: 'Câmera e microfone ligados',
      muted: 'Câmera ligada, microfone silenciado',
    },
    unseen: {
      heard: 'Microfone ligado, câmera desligada',
      muted: 'Microfone silenciado, câmera desligada',
    },
  },
  awaited: 'Alguém espera por você na chamada',
  clock: {
    startsIn: 'Começa em {{minutes}} min',
    left_one: 'Resta {{count}} min',
    left_other: 'Restam {{count}} min',
    over: 'Tempo encerrado · a chamada continua',
  },
  poorConnection: 'A conexão está fraca.',
  audioOnly: {
    start: 'Usar só áudio',
    stop: 'Voltar ao vídeo',
    yours: 'Você está usando só áudio.',
    theirs: '{{name}} mudou para só áudio para poupar a conexão.',
  },
  leave: {
    title: 'Sair da chamada?',
    text: 'Você pode voltar enquanto a sala estiver aberta. Se {{name}} continuar nela, terá que deixar você entrar.',
    confirm: 'Sair da chamada',
    stay: 'Continuar na chamada',
  },
  ended: {
    hungUp: 'Você saiu da chamada',
    movedElsewhere: 'A chamada passou para o seu outro aparelho',
    declined: '{{name}} não pode retomar a chamada agora',
    failed: 'A chamada foi interrompida',
    roomClosed: 'A sessão terminou',
    sessionCalledOff: 'A sessão foi cancelada',
    text: 'Sua câmera e seu microfone estão desligados. Nada foi gravado.',
    writeNote: 'Escrever uma nota',
    rejoin: 'Entrar de novo',
    seeSession: 'Ver a sessão',
    moved: 'A sessão mudou de horário',
  },
  advice: {
    stay: 'Espere até {{time}}, caso {{name}} se atrase.',
    leave: 'Não precisa esperar mais.',
    return:
      'Vocês ainda não conversaram por {{minutes}} minutos. Se você não voltar, a sessão não contará como realizada.',
    stayForRefund:
      'Espere até {{time}}. Se mesmo assim vocês não conversarem por {{minutes}} minutos, a sessão é reembolsada por inteiro.',
    stayToEarn:
      'Espere até {{time}}. Se {{name}} não vier, você pode sair e recebe pela sessão.',
    refunded:
      'Não precisa esperar mais. Se vocês não conversarem por {{minutes}} minutos, a sessão é reembolsada por inteiro.',
    earned:
      'Não precisa esperar mais. Se {{name}} não vier, você recebe pela sessão.',
    charged:
      '{{name}} esperou por você no início, então a sessão é cobrada mesmo que não volte.',
    returnOrPay:
      'Vocês ainda não conversaram por {{minutes}} minutos. Se você não voltar e {{name}} esperar, a sessão pode ser cobrada.',
    returnOrRefund:
      'Vocês ainda não conversaram por {{minutes}} minutos. Se você não voltar, a sessão é reembolsada.',
  },
  refusals: {
    roomNotOpenYet:
      'A sala abre 10 minutos antes da sessão. Confira a hora do seu celular.',
    roomClosed: 'Esta sessão já terminou.',
    sessionCalledOff: 'Esta sessão não está mais reservada.',
  },
  underWay: 'Chamada em andamento',
};
