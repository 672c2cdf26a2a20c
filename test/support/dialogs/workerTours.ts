import {restoreNetwork, signIn} from '../browser';
import {callStore} from '../browser/storedData';
import {ok} from '../http';
import {makeJpeg, makePhoto} from '../images';
import {inviteLinkFor, newAddress} from '../steps/account';
import {attachPhotos, loseSignal, reportHazard} from '../steps/forms';
import {choosePin} from '../steps/people';
import {
  closed,
  confirming,
  eachWayOut,
  see,
  type,
  visit,
  type Scene,
  type Step,
  type Tour,
} from './tour';

function sign({page}: Scene): Promise<void> {
  const pad = page.getByRole('img', {name: 'Signature pad'});
  return pad.dragTo(pad, {
    sourcePosition: {x: 40, y: 300},
    targetPosition: {x: 300, y: 40},
  });
}

export const FILLING: Tour = {
  InstallOffer: eachWayOut('Show me how', 'Dismiss', 'Done'),
  PopupWheel: [
    ['Check-in', see('Saves as you go')],
    eachWayOut(/^Date of birth/, 'Dismiss', 'Done', 'Clear'),
  ],
  'SelectChip ChoiceDialog': [
    ({company: {admin, worker, units}}) =>
      ok(
        admin.org.put(`/members/${worker.id}/roles/${units.region}`, {
          role: 'worker',
        }),
      ),
    eachWayOut(/^Unit:/, 'Dismiss', /^North Region/),
  ],
  ChoiceInput: eachWayOut(/^Gear worn/, 'Dismiss', 'Done'),
  'SignatureInput SigningScreen': [
    eachWayOut('Sign', 'Cancel', [sign, 'Clear', sign, 'Done', closed]),
    confirming('Clear', 'Remove'),
  ],
  'PhotoTile PhotoViewer': [
    async ({page}) => attachPhotos(page, [await makeJpeg()]),
    ['Photo 1', 'Zoom in', 'Dismiss'],
    ['Photo 1', ({page}) => page.evaluate('history.back()')],
    confirming('Remove photo 1', 'Remove'),
  ],
  Readers: [/will be able to read this/, 'Dismiss'],
  RestartOffer: [
    ({company, formId}) =>
      ok(company.admin.org.post(`/templates/${formId}/publish`, {})),
    eachWayOut(
      'Restart on version 2',
      'Dismiss',
      'Stay on version 1',
      'Restart',
    ),
  ],
  DiscardDraft: confirming('Discard draft', 'Discard'),
  Drafts: [
    ['Hazard', type('What is the hazard?', 'Rut'), 'Back'],
    confirming('Discard the draft of Hazard', 'Discard'),
  ],
};

function report(text: string): Step {
  return ({page}) => reportHazard(page, text);
}

async function damageDraft({page}: Scene): Promise<void> {
  const keys = await callStore<string[]>(page, 'storage', 'getAllKeys');
  const draft = keys.find(key => key.includes('/draft/'))!;
  await callStore(page, 'storage', 'put', '{"v": 1', draft);
}

/** As a server would whose restore took the form. */
function refuseNextReport({page}: Scene): Promise<unknown> {
  const fields = {templateVersion: 'invalid'};
  const error = {code: 'invalid_values', message: 'Invalid', fields};
  return page.route(
    url => url.pathname.startsWith('/submissions/'),
    route => route.fulfill({status: 422, json: {error}}),
    {times: 1},
  );
}

async function replaceHazard({company}: Scene): Promise<void> {
  const {admin, hazard} = company;
  const {name, unitIds, fields} = await ok(
    admin.org.post(`/templates/${hazard.id}/archive`, {}),
  );
  const {id} = await ok(admin.org.post('/templates', {name, unitIds, fields}));
  await ok(admin.org.post(`/templates/${id}/publish`, {}));
}

const TAKING_BACK = eachWayOut('Take back', 'Dismiss', 'Leave it', 'Take back');

function signingOut(opener: string, confirm = 'Sign out'): Step[] {
  return eachWayOut(opener, 'Dismiss', 'Stay signed in', confirm);
}

export const OUTBOX: Tour = {
  'ActionBar TakeBack': [
    [({page}) => loseSignal(page), report('Wrong site'), /Not sent yet/],
    [...TAKING_BACK, see('1 of 2 answered')],
  ],
  Outbox: [
    [report('Wrong day'), /1 report in your outbox/, ...TAKING_BACK],
    [see('Report something'), ({page}) => restoreNetwork(page)],
  ],
  DamagedRow: [damageDraft, visit('home'), confirming(/^Damaged/, 'Discard')],
  Repairs: [
    [refuseNextReport, report('Turned down'), 'Open outbox'],
    confirming('Discard', 'Discard'),
  ],
  MoveOffer: [
    ['Back', refuseNextReport, report('Lost'), 'Open outbox'],
    'Reopen as a draft',
    eachWayOut('Move to the current version', 'Dismiss', 'Cancel'),
    replaceHazard,
    eachWayOut('Move to another form', 'Dismiss', [/^Hazard$/, 'Move']),
  ],
  PhotoRepairs: [
    visit('home'),
    async ({page}) => {
      const error = {code: 'wrong_image', message: 'Another picture'};
      await page
        .context()
        .route('**/full?offset=*', route =>
          route.fulfill({status: 422, json: {error}}),
        );
      await reportHazard(page, 'Slip', [await makePhoto()]);
    },
    visit('outbox'),
    confirming('Skip the full size', 'Discard', see('Your outbox is empty')),
  ],
  StrandedReports: [
    [visit('home'), ({page}) => loseSignal(page)],
    [report('Fumes'), report('Dust')],
    async ({page, company: {admin, worker}}) => {
      await ok(admin.org.patch(`/members/${worker.id}`, {active: false}));
      await restoreNetwork(page);
    },
    [see('Its admins were told'), ...confirming('Discard', 'Discard')],
  ],
  ChooseOrganisation: signingOut('Sign out', 'Sign out anyway'),
};

const signInAgain: Step = ({page, server, company}) =>
  signIn(page, server, company.worker);

export const ACCOUNT: Tour = {
  'ActionBar NoteDialog': [
    visit(({recordId}) => `submissions/${recordId}`),
    confirming('Withdraw', 'Withdraw'),
  ],
  DetailsCard: [visit('profile'), confirming('Edit name and phone', 'Save')],
  'AccountCard PasswordDialog': [
    eachWayOut('Change password', 'Dismiss', ['Save', 'Cancel']),
    ({server, company}) =>
      server.database.db
        .updateTable('users')
        .set({passwordHash: null})
        .where('id', '=', company.worker.userId)
        .execute(),
    visit('profile'),
    eachWayOut('Set a password', 'Cancel', [
      'Email me a code',
      'Save',
      'Dismiss',
    ]),
  ],
  Profile: signingOut('Sign out'),
  ChangeAccount: [
    signInAgain,
    async ({page, server, company: {admin, units}}) => {
      const email = newAddress('ana');
      const invite = {email, role: 'worker', unitId: units.crew};
      await ok(admin.org.post('/invites', invite));
      await page.goto(await inviteLinkFor(server.mailer.sent, email));
    },
    signingOut('Sign out and continue'),
  ],
};

export const SHARING: Tour = {
  'SharingCard ChoosePin': [
    visit('profile'),
    eachWayOut(/^Switch person/, 'Cancel', ({page}) => choosePin(page, '2749')),
    'Add someone',
    ({page, server, company}) => signIn(page, server, company.leader),
    signingOut('Sign out'),
  ],
  Unlock: [
    [/Tama Reed/, 'Forgot your PIN?'],
    confirming('Remove this name', 'Remove', see('nobody is signed in')),
  ],
};
