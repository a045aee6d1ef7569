import { useEffect, useState } from 'react';

import { useIsInForeground } from '../api/useIsInForeground';
import { useServices } from '../context/ServicesContext';
import type { AuthenticationMethod } from '../services/types';

/** Returns how the phone authenticates its user, or undefined until that is known. */
export function useAuthenticationMethod(): AuthenticationMethod | undefined {
  const { deviceAuthentication, crashReporter } = useServices();
  const isInForeground = useIsInForeground();
  const [method, setMethod] = useState<AuthenticationMethod>();

  // The user may be returning from the system settings.
  useEffect(() => {
    if (isInForeground) {
      deviceAuthentication
        .getMethod()
        .then(setMethod, crashReporter.recordError);
    }
  }, [deviceAuthentication, crashReporter, isInForeground]);

  return method;
}
