import {useLayoutEffect, useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import {createRequiredContext} from '../../contexts/requiredContext';
import {useSteadiness, type Steadiness} from '../../hooks/ui/useSteadiness';

const [SteadyContext, useSteadyArea] =
  createRequiredContext<Steadiness>('steady area');
export {useSteadyArea};

/** Within it, live changes wait for a moving hand, and a tap aimed at what has just moved is dropped. */
export function SteadyArea({children}: {children: ReactNode}): ReactNode {
  const steadiness = useSteadiness();
  const {noteAim, justShifted} = steadiness;
  return (
    <View className="flex-1" onPointerMove={noteAim} onTouchStart={noteAim}>
      <SteadyContext value={steadiness}>{children}</SteadyContext>
      {justShifted && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}

const idsOf = (items: readonly {id: string}[]): string =>
  items.map(({id}) => id).join();

/** While someone aims, the items on screen keep their places, with their latest contents. Undefined is not known yet. */
export function useSteadyItems<Item extends {id: string}>(
  latest: Item[] | undefined,
): Item[] | undefined {
  const {aiming, noteShift} = useSteadyArea();
  const onScreen = useRef(latest);
  const shown =
    aiming && latest && onScreen.current
      ? onScreen.current.map(
          held => latest.find(({id}) => id === held.id) ?? held,
        )
      : latest;

  useLayoutEffect(() => {
    if (onScreen.current && shown && idsOf(onScreen.current) !== idsOf(shown))
      noteShift();
    onScreen.current = shown;
  });
  return shown;
}

/** The same for one part that comes and goes. */
export function useSteadyPresence(present: boolean): boolean {
  return useSteadyItems(present ? [{id: 'part'}] : [])?.length === 1;
}
