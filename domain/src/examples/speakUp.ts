import type {Example} from './example';

export const speakUp: Example = say => ({
  name: say('Speak up', 'Alza la voz'),
  description: say(
    'For a concern that you would rather not take to your own leader.',
    'Para un problema que prefieres no tratar con tu propio líder.',
  ),
  defaultPriority: 'medium',
  confidential: true,
  fields: [
    {
      key: 'what',
      type: 'longText',
      required: true,
      label: say('What happened?', '¿Qué pasó?'),
      help: say(
        'Say who was involved, where and when, as far as you can.',
        'Di quién estuvo implicado, dónde y cuándo, hasta donde puedas.',
      ),
    },
    {
      key: 'concern',
      type: 'singleChoice',
      label: say('What is it about?', '¿De qué se trata?'),
      options: [
        say('Bullying or harassment', 'Acoso o intimidación'),
        say('Pressure to work unsafely', 'Presión para trabajar sin seguridad'),
        say('Drugs or alcohol', 'Drogas o alcohol'),
        say('Something else', 'Otra cosa'),
      ],
    },
    {
      key: 'atRisk',
      type: 'yesNo',
      required: true,
      label: say('Is anyone at risk today?', '¿Corre alguien peligro hoy?'),
    },
    {
      key: 'contact',
      type: 'text',
      label: say(
        'How and when is it safe to contact you?',
        '¿Cómo y cuándo es seguro contactarte?',
      ),
    },
    {
      key: 'photos',
      type: 'photo',
      label: say('Photos or screenshots', 'Fotos o capturas de pantalla'),
    },
  ],
  rules: [
    {kind: 'always', fieldKey: null, value: null, priority: 'medium'},
    {kind: 'equals', fieldKey: 'atRisk', value: 'yes', priority: 'high'},
  ],
});
