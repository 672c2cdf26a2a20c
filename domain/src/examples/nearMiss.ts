import type {Example} from './example';

export const nearMiss: Example = say => ({
  name: say('Near miss', 'Casi accidente'),
  description: say(
    'Nobody was hurt, but someone could have been.',
    'Nadie salió herido, pero pudo haber pasado.',
  ),
  defaultPriority: 'medium',
  icon: 'nearMiss',
  fields: [
    {
      key: 'what',
      type: 'longText',
      required: true,
      label: say('What happened?', '¿Qué pasó?'),
    },
    {
      key: 'when',
      type: 'dateTime',
      required: true,
      dateInput: 'popup',
      label: say('When did it happen?', '¿Cuándo pasó?'),
    },
    {
      key: 'potential',
      type: 'singleChoice',
      required: true,
      label: say('How bad could it have been?', '¿Qué tan grave pudo ser?'),
      options: [
        say('Damage only', 'Solo daños materiales'),
        say('Minor injury', 'Lesión leve'),
        say('Serious injury', 'Lesión grave'),
        say('Fatal', 'Mortal'),
      ],
      help: say(
        'The worst that was likely, with a little less luck.',
        'Lo peor que era probable, con un poco menos de suerte.',
      ),
      flagged: [say('Serious injury', 'Lesión grave'), say('Fatal', 'Mortal')],
      advice: say(
        'Stop the job until your leader has looked at it.',
        'Detén el trabajo hasta que tu líder lo revise.',
      ),
    },
    {key: 'where', type: 'location', label: say('Where?', '¿Dónde?')},
    {key: 'photos', type: 'photo', label: say('Photos', 'Fotos')},
    {
      key: 'prevent',
      type: 'text',
      label: say(
        'What would stop it happening again?',
        '¿Qué evitaría que vuelva a pasar?',
      ),
    },
  ],
  rules: [
    {
      kind: 'equals',
      fieldKey: 'potential',
      value: say('Fatal', 'Mortal'),
      priority: 'high',
    },
    {
      kind: 'equals',
      fieldKey: 'potential',
      value: say('Serious injury', 'Lesión grave'),
      priority: 'high',
    },
  ],
});
