import type {FieldInput} from '../fields';
import {ANY_FLAGGED, passOrFail, sectionOf} from './checklist';
import type {Example} from './example';

export const siteInspection: Example = say => {
  const check = passOrFail(
    say,
    say(
      'Make it safe, or keep people away.',
      'Corrígelo o mantén a la gente alejada.',
    ),
  );
  /** Each area asks about its own failures, while the inspector is still there. */
  const area = (
    key: string,
    section: string,
    labels: Record<string, string>,
  ): FieldInput[] => [
    ...sectionOf({section}, check, labels),
    {
      key,
      type: 'longText',
      required: true,
      label: say(`${section}: what is wrong?`, `${section}: ¿qué falla?`),
      showIf: {...ANY_FLAGGED, inSection: true},
    },
  ];
  return {
    name: say('Site inspection', 'Inspección del sitio'),
    description: say(
      'A weekly walk around the whole site.',
      'Un recorrido semanal por todo el sitio.',
    ),
    defaultPriority: 'low',
    icon: 'site',
    filesItself: true,
    fields: [
      {
        key: 'site',
        type: 'text',
        required: true,
        label: say('Which site?', '¿Qué sitio?'),
      },
      ...area('accessFaults', say('Access', 'Accesos'), {
        signs: say('Signs and barriers', 'Señales y barreras'),
        walkways: say('Walkways are clear', 'Pasos despejados'),
        traffic: say(
          'People and vehicles are kept apart',
          'Personas y vehículos separados',
        ),
      }),
      ...area('workFaults', say('Work areas', 'Zonas de trabajo'), {
        edges: say('Edges and holes are guarded', 'Bordes y huecos protegidos'),
        leads: say('Leads and power tools', 'Cables y herramientas eléctricas'),
        chemicals: say(
          'Fuel and chemical storage',
          'Almacén de combustible y químicos',
        ),
        protection: say(
          'Protective gear is worn',
          'Se usa el equipo de protección',
        ),
      }),
      ...area('emergencyFaults', say('Emergencies', 'Emergencias'), {
        firstAid: say('First aid kit', 'Botiquín'),
        extinguishers: say('Fire extinguishers', 'Extintores'),
        plan: say(
          'The emergency plan is on show',
          'El plan de emergencia está a la vista',
        ),
      }),
      {
        key: 'photos',
        section: say('Sign off', 'Conformidad'),
        type: 'photo',
        label: say('Photos of the faults', 'Fotos de las fallas'),
        showIf: ANY_FLAGGED,
      },
      {
        key: 'signature',
        type: 'signature',
        label: say('Inspector’s signature', 'Firma de quien inspecciona'),
      },
    ],
    rules: [{...ANY_FLAGGED, priority: 'medium'}],
  };
};
