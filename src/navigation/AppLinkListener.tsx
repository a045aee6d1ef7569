import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { linkReceived } from '../store/pendingLinkSlice';
import { parseAppLink } from './appLinks';

/** Stores the link or notification that launched the app, and each later one, as the pending link. */
export function AppLinkListener() {
  const { links, notifications, crashReporter } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    function handleUrl(url: string | null) {
      const link = url && parseAppLink(url, links.prefix);
      if (link) {
        dispatch(linkReceived(link));
      }
    }
    links.getInitialUrl().then(handleUrl, crashReporter.recordError);
    const subscriptions = [
      links.subscribe(handleUrl),
      notifications.subscribeToPresses(linkPath =>
        handleUrl(links.prefix + linkPath),
      ),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [links, notifications, crashReporter, dispatch]);

  return null;
}
