import {ANY_FLAGGED, sectionOf} from './checklist';
import type {Example} from './example';

export const takeFive: Example = say => ({
  name: say('Take 5', 'Tómate 5'),
  description: say(
    'Five minutes to think before a new job, or when the job changes.',
    'Cinco minutos para pensar antes de un trabajo nuevo, o cuando cambia.',
  ),
  defaultPriority: 'low',
  icon: 'timer',
  filesItself: true,
  fields: [
    {
      key: 'job',
      type: 'text',
      required: true,
      label: say('What is the job?', '¿Cuál es el trabajo?'),
    },
    {
      key: 'hazards',
      section: say('Look around', 'Mira a tu alrededor'),
      type: 'multiChoice',
      label: say('What could hurt you?', '¿Qué podría lastimarte?'),
      help: say(
        'Look above, below and behind you.',
        'Mira arriba, abajo y detrás de ti.',
      ),
      options: [
        say('Moving machines', 'Máquinas en movimiento'),
        say('A fall from height', 'Una caída de altura'),
        say('Power or stored energy', 'Electricidad o energía acumulada'),
        say('Heavy lifting', 'Cargas pesadas'),
        say('Weather or ground', 'El clima o el terreno'),
      ],
    },
    {
      key: 'fall',
      type: 'text',
      required: true,
      label: say('What will stop a fall?', '¿Qué evitará una caída?'),
      showIf: {
        kind: 'equals',
        fieldKey: 'hazards',
        value: say('A fall from height', 'Una caída de altura'),
      },
    },
    ...sectionOf(
      {section: say('Before you start', 'Antes de empezar')},
      {
        type: 'yesNo',
        required: true,
        flagged: ['no'],
        advice: say(
          'Do not start. Talk to your leader first.',
          'No empieces. Habla primero con tu líder.',
        ),
      },
      {
        trained: say(
          'Are you trained for this job?',
          '¿Tienes formación para este trabajo?',
        ),
        fit: say(
          'Are you fit and rested?',
          '¿Estás en condiciones y has descansado?',
        ),
        gear: say(
          'Do you have the right tools and gear?',
          '¿Tienes las herramientas y el equipo adecuados?',
        ),
        others: say(
          'Do the people nearby know?',
          '¿Lo saben quienes están cerca?',
        ),
        controlled: say(
          'Is every hazard under control?',
          '¿Están controlados todos los peligros?',
        ),
      },
    ),
    {
      key: 'needed',
      type: 'longText',
      required: true,
      label: say(
        'What do you need to do it safely?',
        '¿Qué necesitas para hacerlo con seguridad?',
      ),
      showIf: ANY_FLAGGED,
    },
  ],
  rules: [{...ANY_FLAGGED, priority: 'medium'}],
});
