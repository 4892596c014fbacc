export const es = {
  title: 'Google Calendar',
  promise:
    'Tus horas ocupadas dejan de ofrecerse y tus sesiones aparecen en tu calendario. No leemos tus eventos ni escribimos nombres de pacientes.',
  connecting: 'Conectando con Google…',
  lastSync: 'Última sincronización · {{when}}',
  neverSynced: 'Aún no se ha sincronizado.',
  syncNow: 'Sincronizar ahora',
  reconnect: 'Volver a conectar',
  accessLost:
    'Perdimos el acceso a tu calendario. Tus reservas siguen funcionando, pero no vemos tus nuevas horas ocupadas.',
  refused:
    'Google no nos deja usar tu calendario. Tus reservas siguen funcionando. Vuelve a conectar o, si es una cuenta de trabajo, consulta a quien la administra.',
  outage:
    'La última sincronización falló. Seguiremos intentándolo; si no se arregla, vuelve a conectar.',
  disconnect: 'Desconectar',
  disconnectTitle: '¿Desconectar Google Calendar?',
  disconnectText:
    'Tus horas ocupadas volverán a ofrecerse y quitaremos de tu calendario las próximas sesiones. Ninguna sesión se cancela.',
  disconnectBroken:
    'Tus horas ocupadas volverán a ofrecerse y ninguna sesión se cancela. Sin acceso a tu calendario, no podemos quitar de él las próximas sesiones.',
  eventsLeft:
    'Ya está desconectado, pero Google no nos dejó quitar las próximas sesiones.',
  howToRemove:
    'Para quitarlas, abre Google Calendar en un navegador y, en Configuración, elimina el calendario «Amaina».',
  refusals: {
    calendarNotGranted:
      'Google no nos dio acceso a tu calendario. Inténtalo de nuevo.',
    calendarScopesMissing:
      'Necesitamos los dos permisos de calendario. Inténtalo de nuevo y marca ambas casillas.',
    calendarUnreachable: 'Google no responde ahora. Inténtalo en unos minutos.',
  },
};

export const en: typeof es = {
  title: 'Google Calendar',
  promise:
    'Your busy hours stop being offered, and your sessions appear in your calendar. We neither read your events nor write patients’ names.',
  connecting: 'Connecting to Google…',
  lastSync: 'Last synced · {{when}}',
  neverSynced: 'Not synced yet.',
  syncNow: 'Sync now',
  reconnect: 'Reconnect',
  accessLost:
    'We lost access to your calendar. Bookings still work, but we cannot see your new busy hours.',
  refused:
    'Google does not let us use your calendar. Bookings still work. Reconnect or, for a work account, ask its administrator.',
  outage:
    'The last sync failed. We will keep trying; if that does not mend it, reconnect.',
  disconnect: 'Disconnect',
  disconnectTitle: 'Disconnect Google Calendar?',
  disconnectText:
    'Your busy hours will be offered again, and we will take upcoming sessions off your calendar. No session is cancelled.',
  disconnectBroken:
    'Your busy hours will be offered again, and no session is cancelled. Without access to your calendar, we can’t take upcoming sessions off it.',
  eventsLeft:
    'It is disconnected, but Google didn’t let us remove your upcoming sessions.',
  howToRemove:
    'To remove them, open Google Calendar in a browser and, in Settings, delete the “Amaina” calendar.',
  refusals: {
    calendarNotGranted:
      'Google did not give us access to your calendar. Try again.',
    calendarScopesMissing:
      'We need both calendar permissions. Try again and tick both boxes.',
    calendarUnreachable: 'Google is not answering. Try again in a few minutes.',
  },
};

export const pt: typeof es = {
  title: 'Google Agenda',
  promise:
    'Seus horários ocupados deixam de ser oferecidos e suas sessões aparecem na sua agenda. Não lemos seus eventos nem escrevemos nomes de pacientes.',
  connecting: 'Conectando ao Google…',
  lastSync: 'Última sincronização · {{when}}',
  neverSynced: 'Ainda não foi sincronizada.',
  syncNow: 'Sincronizar agora',
  reconnect: 'Reconectar',
  accessLost:
    'Perdemos o acesso à sua agenda. As reservas continuam funcionando, mas não vemos seus novos horários ocupados.',
  refused:
    'O Google não nos deixa usar sua agenda. As reservas continuam funcionando. Reconecte ou, se for uma conta de trabalho, fale com quem a administra.',
  outage:
    'A última sincronização falhou. Vamos continuar tentando; se não resolver, reconecte.',
  disconnect: 'Desconectar',
  disconnectTitle: 'Desconectar o Google Agenda?',
  disconnectText:
    'Seus horários ocupados voltarão a ser oferecidos e vamos tirar as próximas sessões da sua agenda do Google. Nenhuma sessão é cancelada.',
  disconnectBroken:
    'Seus horários ocupados voltarão a ser oferecidos e nenhuma sessão é cancelada. Sem acesso à sua agenda, não podemos tirar dela as próximas sessões.',
  eventsLeft:
    'A agenda foi desconectada, mas o Google não nos deixou tirar as próximas sessões.',
  howToRemove:
    'Para tirá-las, abra o Google Agenda em um navegador e, em Configurações, exclua a agenda “Amaina”.',
  refusals: {
    calendarNotGranted:
      'O Google não nos deu acesso à sua agenda. Tente de novo.',
    calendarScopesMissing:
      'Precisamos das duas permissões de agenda. Tente de novo e marque as duas caixas.',
    calendarUnreachable:
      'O Google não está respondendo. Tente em alguns minutos.',
  },
};
