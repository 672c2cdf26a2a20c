import {openOnNotificationTap} from '../../app/web/worker/openOnNotificationTap';

// Notifications only. Keeping the app's files, as the release does, would hide edits.
openOnNotificationTap();
