import {openOnNotificationTap} from '../../app/web/worker/openOnNotificationTap';
import {sendOnSync} from '../../app/web/worker/sendOnSync';

// Keeping the app's files, as the release does, would hide edits.
openOnNotificationTap();
sendOnSync();
