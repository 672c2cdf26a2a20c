import {ANY_FLAGGED, passOrFail, sectionOf} from './checklist';
import type {Example} from './example';

export const preStart: Example = say => {
  const advice = say(
    'Do not operate. Tag it out.',
    'No lo uses. Márcalo fuera de servicio.',
  );
  const check = passOrFail(say, advice);
  return {
    name: say('Pre-start check', 'Inspección preoperacional'),
    description: say(
      'Walk around your machine or vehicle before you use it.',
      'Revisa tu máquina o vehículo antes de usarlo.',
    ),
    defaultPriority: 'low',
    icon: 'checklist',
    filesItself: true,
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
        key: 'service',
        type: 'date',
        label: say('Next service due', 'Próximo mantenimiento'),
      },
      ...sectionOf(
        {
          section: say('Walk around', 'Vuelta al equipo'),
          sectionHelp: say(
            'Engine off, attachments on the ground.',
            'Con el motor apagado y los implementos en el suelo.',
          ),
        },
        check,
        {
          tyres: say('Tyres or tracks', 'Neumáticos u orugas'),
          hoses: say('Hoses and rams', 'Mangueras y cilindros'),
          fluids: say('Oil and coolant', 'Aceite y refrigerante'),
          guards: say('Guards and steps', 'Protecciones y peldaños'),
        },
      ),
      ...sectionOf({section: say('In the cab', 'En la cabina')}, check, {
        belt: say('Seat belt', 'Cinturón de seguridad'),
        extinguisher: say('Fire extinguisher', 'Extintor'),
        lights: say('Lights, horn and alarm', 'Luces, bocina y alarma'),
        brakes: say('Brakes and steering', 'Frenos y dirección'),
      }),
      {
        key: 'safe',
        section: say('Sign off', 'Conformidad'),
        type: 'yesNo',
        required: true,
        label: say('Is it safe to use?', '¿Se puede usar con seguridad?'),
        flagged: ['no'],
        advice,
      },
      {
        key: 'wrong',
        type: 'longText',
        required: true,
        label: say('What is wrong?', '¿Qué falla?'),
        showIf: ANY_FLAGGED,
      },
      {
        key: 'photos',
        type: 'photo',
        label: say('Photos of the faults', 'Fotos de las fallas'),
        showIf: ANY_FLAGGED,
      },
      {
        key: 'signature',
        type: 'signature',
        label: say('Operator’s signature', 'Firma del operador'),
      },
    ],
    rules: [{...ANY_FLAGGED, priority: 'high'}],
  };
};
