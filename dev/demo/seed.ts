import {secondsAfter} from '../../server/src/clock';
import type {Database} from '../../server/src/db/database';
import {localTime} from './calendar';
import {setUpOrganisation} from './organisation';
import {momentsOf} from './play';
import {openStage} from './stage';
import {HAZARDS} from './stories/hazards';
import {INJURIES} from './stories/injuries';
import {NEAR_MISSES} from './stories/nearMisses';
import {routineStories} from './stories/routine';
import {taskStories} from './stories/tasks';
import {TODAY} from './stories/today';
import {HISTORY_DAYS} from './story';

const MINUTES_BETWEEN_TODAYS = 47;

/** Makes the demo organisation, and plays twelve weeks of its work through the server's routes. */
export async function seedDemo(database: Database): Promise<void> {
  const now = new Date();
  const stage = await openStage(database, localTime(now, HISTORY_DAYS + 1, 9));
  try {
    const organisation = await setUpOrganisation(stage);
    const past = [
      ...HAZARDS,
      ...NEAR_MISSES,
      ...INJURIES,
      ...routineStories(now),
      ...taskStories(now),
    ].flatMap(story =>
      momentsOf(
        stage,
        organisation,
        story,
        localTime(now, story.daysAgo, story.hour),
      ),
    );
    const today = TODAY.flatMap((story, index) =>
      momentsOf(
        stage,
        organisation,
        story,
        secondsAfter(now, -(index + 0.3) * MINUTES_BETWEEN_TODAYS * 60),
      ),
    );

    const moments = [...past, ...today]
      .filter(({at}) => at < now)
      .sort((one, other) => one.at.getTime() - other.at.getTime());
    for (const {at, play} of moments) {
      stage.moveClockTo(at);
      await play();
      await stage.alertsSent();
    }
    stage.moveClockTo(now);
    await stage.remindersQueued();
    await stage.alertsSent();
    await organisation.switchOnPush();
  } finally {
    await stage.close();
  }
}
