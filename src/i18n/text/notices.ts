export const es = {
  title: 'Avisos',
  someUnread: 'Avisos nuevos',
  unread: 'Sin leer',
  open: 'Abrir',
  readAll: 'Marcar todo como leído',
  none: 'Todo al día',
  noneText: 'Aquí verás tus reservas, tus recordatorios y los mensajes nuevos.',
  choose: 'Elegir mis avisos',
  allow: 'Activar',
  openSettings: 'Abrir ajustes del teléfono',
  permission: {
    granted: 'Este teléfono muestra tus avisos, sin nombres ni contenido.',
    unasked:
      'Activa las notificaciones para recibir recordatorios con la app cerrada.',
    inexact:
      'Los recordatorios pueden llegar tarde. Permite «Alarmas y recordatorios» para que sean puntuales.',
    denied:
      'Las notificaciones están desactivadas. En este teléfono verás los recordatorios solo dentro de la app.',
  },
  switches: {
    reminderDay: {
      label: 'Un día antes',
      hint: 'Un recordatorio de cada sesión',
    },
    reminderSoon: {
      label: '10 minutos antes',
      hint: 'Cuando ya puedes entrar',
    },
    message: {
      label: 'Mensajes nuevos',
      hint: 'Nunca dicen quién escribió ni qué',
    },
    taskReminder: {
      label: 'Recordatorio de tareas',
      hint: 'Uno solo, antes de la fecha. Nunca dice cuál',
    },
    lowAvailability: {
      label: 'Agenda llena',
      hint: 'Si no te quedan horas en 7 días',
    },
    mail: {
      label: 'También por correo',
      hint: 'Solo lo que dejes sin leer',
    },
  },
  always:
    'Siempre te avisamos de reservas, cancelaciones y reembolsos. Una cancelación llega además por correo.',
};

export const en: typeof es = {
  title: 'Notices',
  someUnread: 'New notices',
  unread: 'Unread',
  open: 'Open',
  readAll: 'Mark all as read',
  none: 'All caught up',
  noneText: 'Your bookings, reminders and new messages will show here.',
  choose: 'Choose my notices',
  allow: 'Turn on',
  openSettings: 'Open phone settings',
  permission: {
    granted: 'This phone shows your notices, with no names or content.',
    unasked: 'Turn on notifications to get reminders while the app is closed.',
    inexact:
      'Reminders may come late. Allow “Alarms & reminders” to get them on time.',
    denied:
      'Notifications are off. On this phone you will see reminders only inside the app.',
  },
  switches: {
    reminderDay: {
      label: 'A day before',
      hint: 'A reminder of each session',
    },
    reminderSoon: {
      label: '10 minutes before',
      hint: 'When you can join',
    },
    message: {
      label: 'New messages',
      hint: 'They never say who wrote or what',
    },
    taskReminder: {
      label: 'Task reminder',
      hint: 'Just one, before the date. It never says which',
    },
    lowAvailability: {
      label: 'Full schedule',
      hint: 'If you have no hours left in 7 days',
    },
    mail: {
      label: 'By e-mail too',
      hint: 'Only what you leave unread',
    },
  },
  always:
    'We always tell you of bookings, cancellations and refunds. A cancellation also comes by e-mail.',
};

export const pt: typeof es = {
  title: 'Avisos',
  someUnread: 'Novos avisos',
  unread: 'Não lido',
  open: 'Abrir',
  readAll: 'Marcar tudo como lido',
  none: 'Tudo em dia',
  noneText: 'Aqui você verá seus agendamentos, lembretes e novas mensagens.',
  choose: 'Escolher meus avisos',
  allow: 'Ativar',
  openSettings: 'Abrir ajustes do celular',
  permission: {
    granted: 'Este celular mostra seus avisos, sem nomes nem conteúdo.',
    unasked: 'Ative as notificações para receber lembretes com o app fechado.',
    inexact:
      'Os lembretes podem atrasar. Permita “Alarmes e lembretes” para recebê-los na hora.',
    denied:
      'As notificações estão desativadas. Neste celular você verá os lembretes só dentro do app.',
  },
  switches: {
    reminderDay: {
      label: 'Um dia antes',
      hint: 'Um lembrete de cada sessão',
    },
    reminderSoon: {
      label: '10 minutos antes',
      hint: 'Quando você já pode entrar',
    },
    message: {
      label: 'Novas mensagens',
      hint: 'Nunca dizem quem escreveu nem o quê',
    },
    taskReminder: {
      label: 'Lembrete de tarefas',
      hint: 'Só um, antes da data. Nunca diz qual',
    },
    lowAvailability: {
      label: 'Agenda cheia',
      hint: 'Se não restarem horários em 7 dias',
    },
    mail: {
      label: 'Também por e-mail',
      hint: 'Só o que ficar sem ler',
    },
  },
  always:
    'Sempre avisamos sobre agendamentos, cancelamentos e reembolsos. Um cancelamento também chega por e-mail.',
};
