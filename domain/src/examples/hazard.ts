import type {Example} from './example';

export const hazard: Example = say => ({
  name: say('Hazard', 'Peligro'),
  description: say(
    'Something that could hurt someone. Get clear of it first.',
    'Algo que podría lastimar a alguien. Primero ponte a salvo.',
  ),
  defaultPriority: 'medium',
  icon: 'hazard',
  fields: [
    {
      key: 'what',
      type: 'longText',
      required: true,
      label: say('What is the hazard?', '¿Cuál es el peligro?'),
    },
    {
      key: 'kind',
      type: 'singleChoice',
      label: say('What kind?', '¿De qué tipo?'),
      options: [
        say('Ground or access', 'Terreno o acceso'),
        say('Machine or vehicle', 'Máquina o vehículo'),
        say('Height or falling object', 'Altura o caída de objetos'),
        say('Electrical', 'Eléctrico'),
        say('Chemical or fire', 'Químico o incendio'),
        say('Other', 'Otro'),
      ],
    },
    {
      key: 'danger',
      type: 'yesNo',
      required: true,
      label: say('Is anyone in danger now?', '¿Hay alguien en peligro ahora?'),
      flagged: ['yes'],
      advice: say(
        'Get everyone clear, and call your leader now.',
        'Aleja a todos y llama ya a tu líder.',
      ),
    },
    {
      key: 'exposed',
      type: 'text',
      label: say('Who is at risk?', '¿Quién corre peligro?'),
      showIf: {kind: 'flagged', fieldKey: 'danger'},
    },
    {key: 'where', type: 'location', label: say('Where?', '¿Dónde?')},
    {key: 'photos', type: 'photo', label: say('Photos', 'Fotos')},
    {
      key: 'action',
      type: 'text',
      label: say(
        'What have you done to make it safe?',
        '¿Qué hiciste para controlarlo?',
      ),
    },
  ],
  rules: [
    {kind: 'equals', fieldKey: 'danger', value: 'yes', priority: 'critical'},
  ],
});
