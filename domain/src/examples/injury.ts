import type {Example} from './example';

export const injury: Example = say => ({
  name: say('Injury report', 'Informe de lesión'),
  description: say(
    'Someone was hurt or taken ill at work. Get help first.',
    'Alguien se lesionó o se enfermó en el trabajo. Primero pide ayuda.',
  ),
  defaultPriority: 'high',
  icon: 'injury',
  fields: [
    {
      key: 'what',
      type: 'longText',
      required: true,
      label: say('What happened?', '¿Qué pasó?'),
    },
    {
      key: 'who',
      type: 'text',
      required: true,
      label: say('Who was hurt?', '¿Quién se lesionó?'),
    },
    {
      key: 'when',
      type: 'dateTime',
      required: true,
      dateInput: 'inline',
      label: say('When did it happen?', '¿Cuándo pasó?'),
    },
    {
      key: 'body',
      section: say('The injury', 'La lesión'),
      type: 'multiChoice',
      label: say('Which parts of the body?', '¿En qué partes del cuerpo?'),
      options: [
        say('Head or neck', 'Cabeza o cuello'),
        say('Eye', 'Ojo'),
        say('Back', 'Espalda'),
        say('Chest or stomach', 'Pecho o abdomen'),
        say('Arm or hand', 'Brazo o mano'),
        say('Leg or foot', 'Pierna o pie'),
      ],
    },
    {
      key: 'treatment',
      type: 'singleChoice',
      required: true,
      label: say('What care was needed?', '¿Qué atención necesitó?'),
      options: [
        say('None', 'Ninguna'),
        say('First aid', 'Primeros auxilios'),
        say('Doctor or clinic', 'Médico o clínica'),
        say('Hospital', 'Hospital'),
      ],
      flagged: [say('Hospital', 'Hospital')],
      advice: say(
        'Call your leader now, and leave the scene as it is.',
        'Llama ya a tu líder y deja el lugar como está.',
      ),
    },
    {
      key: 'hospital',
      type: 'text',
      label: say('Which hospital?', '¿A qué hospital?'),
      showIf: {
        kind: 'equals',
        fieldKey: 'treatment',
        value: say('Hospital', 'Hospital'),
      },
    },
    {
      key: 'where',
      section: say('The scene', 'El lugar'),
      type: 'location',
      label: say('Where?', '¿Dónde?'),
    },
    {
      key: 'photos',
      type: 'photo',
      label: say('Photos of the scene', 'Fotos del lugar'),
    },
    {
      key: 'witnesses',
      type: 'text',
      label: say('Who saw it?', '¿Quién lo vio?'),
    },
    {
      key: 'signature',
      type: 'signature',
      label: say('Signature', 'Firma'),
    },
  ],
  rules: [
    {
      kind: 'equals',
      fieldKey: 'treatment',
      value: say('Hospital', 'Hospital'),
      priority: 'critical',
    },
  ],
});
