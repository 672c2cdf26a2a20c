import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {createRequiredContext} from '../../contexts/requiredContext';
import {hasShifted, holdOrder, type HeldRows} from '../../lib/holdOrder';

const IDLE_AFTER_MS = 1500;
/** Nobody aims at a row this soon after it moves, so such a tap was meant for the one before. */
const REACTION_MS = 350;

/** True for a while after each call. */
function useRecently(spanMs: number): [boolean, () => void] {
  const [recent, setRecent] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  const note = useCallback(() => {
    setRecent(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setRecent(false), spanMs);
  }, [spanMs]);
  return [recent, note];
}

const [GuardContext, useGuard] = createRequiredContext<{
  /** A finger or a pointer has just moved here, so nothing should change place. */
  aiming: boolean;
  noteShift(): void;
}>('tap guard');

interface TapGuardProps {
  className?: string;
  /** For content that is not held: a change of this means that it has moved. */
  rowCount?: number;
  children: ReactNode;
}

/** Within it, live changes wait for a moving hand, and a tap aimed at what has just moved is dropped. */
export function TapGuard({
  className = 'flex-1',
  rowCount,
  children,
}: TapGuardProps): ReactNode {
  const [aiming, noteAim] = useRecently(IDLE_AFTER_MS);
  const [justShifted, noteShift] = useRecently(REACTION_MS);
  useLayoutEffect(() => {
    if (rowCount !== undefined) noteShift();
  }, [rowCount, noteShift]);
  return (
    <View className={className} onPointerMove={noteAim} onTouchStart={noteAim}>
      <GuardContext value={{aiming, noteShift}}>{children}</GuardContext>
      {justShifted && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}

/** A list that has its screen to itself. Nothing lies below it, so its end may change at any time. */
interface WholeList<Row> {
  /** Rows are not held from one name to the next. */
  name?: string;
  /** Holds the rows even while nobody aims. */
  busy?: boolean;
  hasMore: boolean;
  /** Such a row is never added quietly. */
  isUrgent?(row: Row): boolean;
  /** A row that fails this goes at once, whatever that moves. */
  mayStay?(row: Row): boolean;
}

/**
 * While someone aims, the rows on screen keep their places, with their latest contents. `latest` is
 * undefined until it is known. `catchUp` lets the withheld rows in.
 */
export function useHeldRows<Row extends {id: string}>(
  latest: Row[] | undefined,
  list?: WholeList<Row>,
): HeldRows<Row> & {catchUp(): void} {
  const {aiming, noteShift} = useGuard();
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const onScreen = useRef(latest);
  const shownName = useRef(list?.name);
  const before =
    shownName.current === list?.name ? onScreen.current : undefined;
  const hasMore = list?.hasMore ?? false;
  const hadMore = useRef(hasMore);

  let held: HeldRows<Row> = {rows: latest ?? [], withheld: []};
  if (before && latest && (aiming || list?.busy)) {
    const staying = list?.mayStay ? before.filter(list.mayStay) : before;
    held = holdOrder(staying, latest, {
      hasMore,
      hadMore: hadMore.current,
      isUrgent: list?.isUrgent,
    });
    if (!list) held.rows.length = before.length;
  }

  useLayoutEffect(() => {
    const resized = !list && before?.length !== held.rows.length;
    if (before && latest && (resized || hasShifted(before, held.rows)))
      noteShift();
    onScreen.current = latest && held.rows;
    shownName.current = list?.name;
    hadMore.current = hasMore;
  });

  function catchUp(): void {
    onScreen.current = latest;
    renderAgain();
  }
  return {...held, catchUp};
}

/** The same for one part that comes and goes. */
export function useHeldPresence(present: boolean): boolean {
  return useHeldRows(present ? [{id: 'part'}] : []).rows.length === 1;
}
