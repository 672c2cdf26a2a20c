import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, type RefObject} from 'react';
import type {ScrollView} from 'react-native';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {useShownRecords} from '../../../hooks/data/useShownRecords';

/** After I submit a report or take one back, Home starts at its top, where it says whether anyone has been told. */
export function ScrollToNews({
  scroller,
}: {
  scroller: RefObject<ScrollView | null>;
}): null {
  const focused = useIsFocused();
  const {rows} = useShownRecords({authorId: useSelf().id});
  const newestId = rows[0]?.id;
  const queued = rows.filter(({status}) => status === 'queued').length;
  const shown = useRef({newestId, queued, focused});
  useEffect(() => {
    const before = shown.current;
    shown.current = focused
      ? {newestId, queued, focused}
      : {...before, focused};
    // A report that is sent while Home is being read must not move it.
    const isNews =
      newestId !== before.newestId ||
      (!before.focused && queued !== before.queued);
    // A browser cannot scroll a covered screen.
    if (focused && isNews) scroller.current?.scrollTo({y: 0, animated: false});
  }, [focused, newestId, queued, scroller]);
  return null;
}
