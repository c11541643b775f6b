import { getActionFromState, getStateFromPath, type NavigationContainerRef } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import * as z from 'zod';
import { useToast } from '../components/common';
import type { StackRoutes } from '../routes';
import { useServices } from '../services';
import { selectAccount, selectStage, useAppSelector } from '../store';
import { reportFailure } from '../store/report';

const paths = {
  screens: {
    Tabs: {
      screens: {
        Dashboard: 'dashboard',
        Feed: 'feed',
        Calendar: 'calendar',
        Inbox: 'inbox',
        Groups: 'groups',
      },
    },
    RequestDetail: 'request/:id',
    AfterCover: 'after-cover/:id',
    AlertSettings: 'settings/alerts',
    NewPassword: 'new-password',
    EnterCode: 'sign-in',
  },
};

const mailedCode = z.object({ email: z.string(), code: z.string() });

type Target = NonNullable<ReturnType<typeof getActionFromState>>;

const pathOf = (url: string) => url.replace(/^(https?:\/\/[^/]+|[\w.+-]+:\/\/)/, '');

/** Follows links and notification taps. A target waits for the navigator, and for sign-in. */
export function useLinks(navigator: NavigationContainerRef<StackRoutes>, mounted: boolean) {
  const { notifications } = useServices().device;
  const stage = useAppSelector(selectStage);
  const ownEmail = useAppSelector(selectAccount)?.email;
  const toast = useToast();
  const [target, setTarget] = useState<Target>();
  const [signIn, setSignIn] = useState<z.infer<typeof mailedCode>>();

  const openPath = useCallback((path: string) => {
    const state = getStateFromPath<StackRoutes>(path, paths);
    const route = state?.routes[0];
    if (route?.name === 'EnterCode') setSignIn(mailedCode.safeParse(route.params).data);
    else if (state) setTarget(getActionFromState(state, paths));
  }, []);

  useEffect(() => {
    const openUrl = (url: string | null) => openPath(pathOf(url ?? ''));
    Linking.getInitialURL().then(openUrl, reportFailure('read the link that opened the app'));
    const links = Linking.addEventListener('url', ({ url }) => openUrl(url));
    const stopTaps = notifications.onTap(openPath);
    return () => {
      links.remove();
      stopTaps();
    };
  }, [notifications, openPath]);

  useEffect(() => {
    if (!mounted || !target || stage !== 'ready') return;
    setTarget(undefined);
    navigator.dispatch(target);
  }, [mounted, navigator, stage, target]);

  useEffect(() => {
    if (!mounted || !signIn || stage === 'starting') return;
    setSignIn(undefined);
    const screen = navigator.getCurrentRoute()?.name;
    if (stage === 'signedOut') navigator.navigate('EnterCode', signIn, { merge: true });
    else if (stage === 'unproven') navigator.navigate('ProveAddress', signIn);
    else if (signIn.email !== ownEmail) toast('That link is for another account. Sign out first to use it.');
    else if (screen === 'Password' || screen === 'NewPassword')
      navigator.navigate(screen, { code: signIn.code });
    else toast('You are already signed in.');
  }, [mounted, navigator, ownEmail, signIn, stage, toast]);

  return openPath;
}
