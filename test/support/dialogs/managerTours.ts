import {randomUUID} from 'node:crypto';
import {ok} from '../http';
import {actElsewhere} from '../steps/submissions';
import {
  closed,
  confirming,
  eachWayOut,
  see,
  type,
  visit,
  type Tour,
} from './tour';

const openRecord = visit(({recordId}) => `submissions/${recordId}`);

export const RECORD: Tour = {
  PushBanner: eachWayOut(/^Turn on/, 'Dismiss', 'Done'),
  PictureRow: [openRecord, ['Photo 1', 'Zoom in', 'Dismiss']],
  EscalateDialog: [
    confirming(
      'Escalate',
      ({page}) => page.getByRole('radio', {name: 'North Region'}).click(),
      'Escalate',
    ),
    [closed, 'Escalate', 'Escalate'],
  ],
  'ActionBar NoteDialog': [
    confirming('Close', type('What was done?', '  '), 'Close'),
    see('Say what was done'),
    [type('What was done?', 'Culvert replaced'), 'Close'],
  ],
};

export const LIST: Tour = {
  ActionBar: [
    ({company: {leader, units}, recordId}) =>
      actElsewhere(leader, {id: recordId, unitId: units.crew}, 'acknowledge'),
    openRecord,
    confirming('Take over', 'Take over', see('You have it')),
  ],
  RefusedResponse: [
    'Close',
    ({company: {leader}, recordId}) =>
      ok(
        leader.org.post(`/submissions/${recordId}/comments`, {
          id: randomUUID(),
          text: 'It is getting worse',
        }),
      ),
    'Close',
    confirming('Close anyway', 'Close'),
  ],
  BulkBar: [
    ({company}) => Promise.all([company.submit(), company.submit()]),
    [visit('submissions'), see('Needs action 2'), 'Select', 'Select all'],
    confirming('Close 2', 'Close'),
  ],
  'ListSearch FilterDialog SelectField': [
    ['Filter', ...eachWayOut(/^Form:/, 'Dismiss', /^Hazard$/), 'Show results'],
    eachWayOut(/^Filter/, 'Dismiss', 'Clear filters'),
  ],
};

export const TASKS: Tour = {
  'RecordTasks TaskDialog OwnerField': [
    openRecord,
    confirming('Add a task', type('What needs doing?', 'Order a culvert')),
    eachWayOut(/^Who will do it/, 'Dismiss', /^Jo Park/),
    [...eachWayOut(/^By which day/, 'Dismiss', 'Done'), 'Add task'],
  ],
  TaskFacts: [
    /^Order a culvert/,
    eachWayOut('Change day', 'Dismiss', ['Change day', 'Cancel']),
    confirming('Reassign'),
    [...eachWayOut(/^Who will do it/, 'Dismiss', /^Mere Hall/), 'Reassign'],
    'Mark as done',
    confirming('Reopen', 'Reopen'),
    eachWayOut('Cancel task', 'Dismiss', 'Keep it', 'Cancel task'),
  ],
};
