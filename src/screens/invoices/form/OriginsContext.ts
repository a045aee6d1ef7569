import { createContext } from 'react';

import type { FieldOrigin } from '../../../api/invoices';

/** Where the form's fields to check were read. */
export const OriginsContext = createContext<readonly FieldOrigin[]>([]);
