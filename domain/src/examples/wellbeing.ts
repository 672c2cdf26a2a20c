import type {Example} from './example';

export const wellbeing: Example = say => ({
  name: say('Wellbeing check-in', 'Chequeo de bienestar'),
  description: say(
    'Tell us how you are. Your leaders, managers and admins can read it.',
    'Cuéntanos cómo estás. Pueden leerlo tus líderes, gerentes y administradores.',
  ),
  defaultPriority: 'low',
  icon: 'wellbeing',
  fields: [
    {
      key: 'feeling',
      type: 'scale',
      required: true,
      label: say('How are you feeling today?', '¿Cómo te sientes hoy?'),
    },
    {
      key: 'sleep',
      type: 'number',
      min: 0,
      max: 24,
      label: say(
        'Hours of sleep in the last day',
        'Horas de sueño en el último día',
      ),
    },
    {
      key: 'concerns',
      type: 'multiChoice',
      label: say(
        'Is anything weighing on you?',
        '¿Hay algo que te esté afectando?',
      ),
      options: [
        say('Tiredness', 'Cansancio'),
        say('Workload', 'Carga de trabajo'),
        say('Pain or illness', 'Dolor o enfermedad'),
        say('People at work', 'Relaciones en el trabajo'),
        say('Life outside work', 'Asuntos personales'),
      ],
    },
    {
      key: 'talk',
      type: 'yesNo',
      label: say(
        'Would you like to talk to someone?',
        '¿Quieres hablar con alguien?',
      ),
    },
    {
      key: 'contact',
      type: 'text',
      label: say('When is a good time?', '¿Cuándo te viene bien?'),
      help: say(
        'If it cannot wait, call your leader or a helpline now.',
        'Si no puede esperar, llama ya a tu líder o a una línea de ayuda.',
      ),
      showIf: {kind: 'equals', fieldKey: 'talk', value: 'yes'},
    },
    {
      key: 'notes',
      type: 'longText',
      label: say('Anything else?', '¿Algo más?'),
    },
  ],
  rules: [
    {kind: 'scaleAtMost', fieldKey: 'feeling', value: 2, priority: 'high'},
    {kind: 'equals', fieldKey: 'talk', value: 'yes', priority: 'medium'},
  ],
});
