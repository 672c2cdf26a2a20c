import {useEffect, useState, type ReactNode} from 'react';
import {Keyboard, View} from 'react-native';
import {stopAll} from '../api/store';
import {CoveredContext} from '../contexts/CoveredContext';
import {useDevice} from '../contexts/DeviceContext';
import {useSession} from '../contexts/SessionContext';
import {readSignInLink, type SignInLink} from '../lib/signInLinks';
import {LinkStep} from '../screens/account/signIn/LinkStep';

/** Opens a code email's link over whatever is showing, so a half-filled form or a held alert is still there afterwards. */
export function SignInLinks({children}: {children: ReactNode}): ReactNode {
  const {links} = useDevice();
  const {session} = useSession();
  const [link, setLink] = useState<SignInLink | null>(null);

  useEffect(() => {
    let timesIdle = 0;
    return stopAll([
      // One that was left open on a shared device is not for whoever comes next.
      session.subscribe(() => {
        const state = session.get();
        if (state.status !== 'locked' || state.timesIdle === timesIdle) return;
        timesIdle = state.timesIdle;
        links.forget();
        setLink(null);
      }),
      links.follow(url => {
        const opened = readSignInLink(url);
        if (!opened) return;
        session.lock.noteActivity();
        Keyboard.dismiss();
        setLink(opened);
      }),
    ]);
  }, [links, session]);

  function close(): void {
    links.forget();
    setLink(null);
  }

  const isCovered = link !== null;
  return (
    <>
      <View
        collapsable={false}
        className="flex-1"
        aria-hidden={isCovered}
        {...{inert: isCovered}}>
        <CoveredContext value={isCovered}>{children}</CoveredContext>
      </View>
      {link && (
        <View className="absolute inset-0">
          <LinkStep key={link.code} link={link} onClose={close} />
        </View>
      )}
    </>
  );
}
