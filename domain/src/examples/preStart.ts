import type {Example} from './example';

export const preStart: Example = say => ({
  name: say('Pre-start check', 'Inspección preoperacional'),
  description: say(
    'Walk around your machine or vehicle before you use it.',
    'Revisa tu máquina o vehículo antes de usarlo.',
  ),
  defaultPriority: 'low',
  fields: [
    {
      key: 'machine',
      type: 'text',
      required: true,
      label: say('Machine or vehicle', 'Máquina o vehículo'),
    },
    {
      key: 'start',
      type: 'time',
      dateInput: 'inline',
      label: say('Shift start', 'Inicio del turno'),
    },
    {
      key: 'hours',
      type: 'number',
      min: 0,
      max: 100_000,
      label: say('Hour meter', 'Horómetro'),
    },
    {
      key: 'faults',
      type: 'multiChoice',
      label: say('Any faults?', '¿Alguna falla?'),
      options: [
        say('Brakes or steering', 'Frenos o dirección'),
        say('Tyres or tracks', 'Neumáticos u orugas'),
        say('Lights, horn or alarm', 'Luces, bocina o alarma'),
        say('Leaks or hoses', 'Fugas o mangueras'),
        say('Guards or seat belt', 'Protecciones o cinturón'),
        say('Fire extinguisher', 'Extintor'),
      ],
    },
    {
      key: 'safe',
      type: 'yesNo',
      required: true,
      label: say('Is it safe to use?', '¿Se puede usar con seguridad?'),
    },
    {
      key: 'service',
      type: 'date',
      dateInput: 'popup',
      label: say('Next service due', 'Próximo mantenimiento'),
    },
    {
      key: 'photos',
      type: 'photo',
      label: say('Photos of any faults', 'Fotos de las fallas'),
    },
    {
      key: 'signature',
      type: 'signature',
      label: say('Operator’s signature', 'Firma del operador'),
    },
  ],
  rules: [{kind: 'equals', fieldKey: 'safe', value: 'no', priority: 'high'}],
});
