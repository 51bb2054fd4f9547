import type en from '../en/notifications';

export default {
  channels: {
    alerts: 'Turnos y descansos',
    connection: 'Tu posición durante la jornada',
  },
  turnAssigned: 'Es tu turno',
  turnCancelled: 'Tu turno se canceló',
  nextBody: 'Estás en la primera posición de la rotación.',
  breakStarted: {
    auto: 'Es hora de tu descanso',
    manual: 'Tu gerente inició tu descanso',
    body: 'Tu descanso dura {{duration}}.',
  },
  breakEnded: {
    title: 'Tu descanso terminó',
    body: 'Ya estás de vuelta en la rotación.',
  },
  connection: {
    working: 'Con un cliente',
    onBreak: 'En descanso hasta: {{time}}',
    clockedIn: 'En jornada en {{shopName}}',
    reconnecting:
      'Los avisos de turno no llegarán hasta que vuelva la conexión.',
  },
  lockedPhone: {
    ios: 'Un iPhone bloqueado puede recibir avisos de descanso, pero no de turnos nuevos. Deja Turnbloom en pantalla mientras esperas.',
    android:
      'Con las notificaciones activadas, los turnos llegan aunque el teléfono esté bloqueado. Cerrar Turnbloom o el ahorro de batería pueden impedirlo.',
  },
  prompt: {
    title: 'No te pierdas ningún turno',
    turn: 'Cuando un turno es tuyo',
    next: 'Cuando sigues tú',
    break: 'Al empezar o terminar un descanso',
    message: 'Ya marcaste entrada. Recibe un aviso con sonido:',
  },
  turnOn: 'Activar notificaciones',
} satisfies typeof en;
