import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, type RefObject} from 'react';
import type {ScrollView} from 'react-native';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {useShownRecords} from '../../../hooks/data/useShownRecords';

/** After each report of mine Home starts at its top, where it says whether anyone has been told. */
export function ScrollToNews({
  scroller,
}: {
  scroller: RefObject<ScrollView | null>;
}): null {
  const focused = useIsFocused();
  const newestId = useShownRecords({authorId: useSelf().id}).rows[0]?.id;
  const shownId = useRef(newestId);
  useEffect(() => {
    // A browser cannot scroll a covered screen.
    if (!focused || shownId.current === newestId) return;
    shownId.current = newestId;
    scroller.current?.scrollTo({y: 0, animated: false});
  }, [focused, newestId, scroller]);
  return null;
}
