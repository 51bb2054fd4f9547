import type en from '../en/assign';

export default {
  title: 'Asignar un turno',
  service: 'Servicio',
  chooseService: 'Elige un servicio.',
  technician: 'Manicurista',
  source: 'Cómo llegó el cliente',
  notCounted: 'Esto no contará como turno.',
  customer: 'Cliente (opcional)',
  customerPlaceholder: 'Nombre o silla',
  note: 'Nota (opcional)',
  notePlaceholder: 'Forma, color, algún detalle',
  doesNotDo: 'No hace {{service}}',
  passedOver_one: '{{names}} no hace {{service}} y conserva su posición.',
  passedOver_other: '{{names}} no hacen {{service}} y conservan su posición.',
  noLongerAvailable: '{{name}} ya no está disponible.',
  nobodyFree: 'Nadie está libre ahora. Agrega al cliente a la lista de espera.',
  submit: 'Asignar a {{name}}',
  addToWaitlist: 'Agregar a la lista de espera',
  waitFor: 'Poner en espera para {{name}}',
  assigned: 'Asignado a {{name}}',
  waitlisted: 'Agregado a la lista de espera',
  noServices: {
    title: 'Aún no hay servicios',
    message: 'Agrega lo que ofrece tu salón y asigna el primer turno.',
    action: 'Agregar servicios',
  },
} satisfies typeof en;
