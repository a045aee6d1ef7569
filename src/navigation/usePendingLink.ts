import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { linkHandled } from '../store/pendingLinkSlice';
import { navigationRef } from './navigationRef';

/** Opens the pending link as soon as the navigator is ready and contains the link's route. */
export function usePendingLink(isNavigatorReady: boolean): void {
  const link = useAppSelector(state => state.pendingLink.link);
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (
      !link ||
      !isNavigatorReady ||
      !navigationRef.getRootState()?.routeNames.includes(link.name)
    ) {
      return;
    }
    navigationRef.dispatch(
      CommonActions.navigate(link.name, link.params, { pop: true }),
    );
    // An invitation stays pending until its screen closes, so that it reopens after sign-in.
    if (link.name !== 'InvitationJoin') {
      dispatch(linkHandled());
    }
  }, [link, isNavigatorReady, dispatch]);
}
