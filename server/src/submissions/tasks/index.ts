import {
  countSchema,
  idSchema,
  newTaskSchema,
  pageOf,
  taskChangeSchema,
  taskCheckResultSchema,
  taskCheckSchema,
  taskDetailSchema,
  taskFiltersSchema,
  taskOwnerQuerySchema,
  taskOwnerSchema,
  taskQuerySchema,
  taskSchema,
} from '@crewline/domain';
import {orgItemParams, orgParams, type Api} from '../../http/api';
import type {Services} from '../../services';
import {addTask} from './addTask';
import {changeTask} from './changeTask';
import {countTasks, findMissingEvents, listTasks} from './list';
import {findTaskOwners} from './owners';
import {readTask} from './read';

export function registerTasks(api: Api, services: Services): void {
  api.put(
    '/orgs/:orgId/submissions/:id/tasks/:taskId',
    {
      config: {access: 'member'},
      schema: {
        summary:
          'Add a task to a submission. Sending the same one again changes nothing.',
        params: orgItemParams.extend({taskId: idSchema}),
        body: newTaskSchema,
        response: {200: taskDetailSchema, 201: taskDetailSchema},
      },
    },
    async ({caller, params, body}, reply) => {
      const ids = {id: params.taskId, submissionId: params.id};
      const isNew = await addTask(services, caller, ids, body);
      const task = await readTask(services, caller, ids.id);
      return reply.code(isNew ? 201 : 200).send(task);
    },
  );

  api.post(
    '/orgs/:orgId/tasks/:id/events',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Mark a task done, or reopen, redate, reassign or cancel it',
        params: orgItemParams,
        body: taskChangeSchema,
        response: {200: taskDetailSchema},
      },
    },
    async ({caller, params, body}) => {
      await changeTask(services, caller, params.id, body);
      return readTask(services, caller, params.id);
    },
  );

  api.get(
    '/orgs/:orgId/tasks',
    {
      config: {access: 'member'},
      schema: {
        summary: 'List my open tasks, or the open or overdue ones of my units',
        params: orgParams,
        querystring: taskQuerySchema,
        response: {200: pageOf(taskSchema)},
      },
    },
    ({caller, query}) => listTasks(services, caller, query),
  );

  api.get(
    '/orgs/:orgId/tasks/count',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Count the tasks of a list, up to 100',
        params: orgParams,
        querystring: taskFiltersSchema,
        response: {200: countSchema},
      },
    },
    ({caller, query}) => countTasks(services, caller, query),
  );

  api.post(
    '/orgs/:orgId/tasks/check',
    {
      config: {access: 'member', line: 'reads'},
      schema: {
        summary: 'Find which of the tasks and changes that I sent are missing',
        params: orgParams,
        body: taskCheckSchema,
        response: {200: taskCheckResultSchema},
      },
    },
    ({caller, body}) =>
      findMissingEvents(services.db, caller.member.id, body.ids),
  );

  api.get(
    '/orgs/:orgId/tasks/:id',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Read a task with its history',
        params: orgItemParams,
        response: {200: taskDetailSchema},
      },
    },
    ({caller, params}) => readTask(services, caller, params.id),
  );

  api.get(
    '/orgs/:orgId/task-owners',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Find active members by name, to give one of them a task',
        params: orgParams,
        querystring: taskOwnerQuerySchema,
        response: {200: pageOf(taskOwnerSchema)},
      },
    },
    async ({caller, query}) => ({
      items: findTaskOwners(caller, query),
      nextCursor: null,
    }),
  );
}
